import type { FakeServices } from "@/dev/fakes/fakeServices";
import type { AudioFile } from "@/src/services/audio-file-store/audioFileStore";

/**
 * - "kill": the step and every later one never settle, as when the process dies.
 * - "fail-once": the step rejects.
 * - "fail-always": the step and every later one reject.
 */
export type FaultKind = "kill" | "fail-once" | "fail-always";

/** Wraps the storage of `services`. Each file, SQL or preference write is one numbered step. */
export const injectStorageFaults = (services: FakeServices) => {
  const { audioFileStore, database, keyValueStore } = services;
  let stepCount = 0;
  let hasFaultOccurred = false;
  let fault: { kind: FaultKind; stepIndex: number } | null = null;

  const wrapStep =
    <Parameters extends unknown[], Result>(operation: (...args: Parameters) => Promise<Result>) =>
    (...args: Parameters): Promise<Result> => {
      const stepIndex = stepCount++;
      if (fault === null || stepIndex < fault.stepIndex) {
        return operation(...args);
      }
      hasFaultOccurred = true;
      if (fault.kind === "kill") {
        return new Promise(() => {});
      }
      if (fault.kind === "fail-once") {
        fault = null;
      }
      return Promise.reject(new Error(`ENOSPC: injected at step ${stepIndex}.`));
    };

  const wrapFile = (file: AudioFile): AudioFile => ({ ...file, write: wrapStep(file.write) });

  const faultyServices: FakeServices = {
    ...services,
    audioFileStore: {
      ...audioFileStore,
      create: wrapStep(async (path) => wrapFile(await audioFileStore.create(path))),
      open: wrapStep(async (path) => wrapFile(await audioFileStore.open(path))),
      remove: wrapStep(audioFileStore.remove),
    },
    database: {
      open: async () => {
        const connection = await database.open();
        const executeStep = wrapStep(connection.execAsync);
        return {
          ...connection,
          // A rollback needs no space, so it succeeds on a full disk.
          execAsync: (sql) => (sql === "ROLLBACK" ? connection.execAsync(sql) : executeStep(sql)),
          runAsync: wrapStep(connection.runAsync),
        };
      },
    },
    keyValueStore: { ...keyValueStore, setItem: wrapStep(keyValueStore.setItem) },
  };

  return {
    services: faultyServices,
    getStepCount: () => stepCount,
    hasFaultOccurred: () => hasFaultOccurred,
    /** Lets `successfulStepCount` more steps through before the fault. */
    scheduleFault: (kind: FaultKind, successfulStepCount = 0) => {
      fault = { kind, stepIndex: stepCount + successfulStepCount };
      hasFaultOccurred = false;
    },
    clearFault: () => {
      fault = null;
    },
  };
};
