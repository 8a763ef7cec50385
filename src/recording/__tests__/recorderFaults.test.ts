import fc from "fast-check";
import { WaveFile } from "wavefile";
import { z } from "zod";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";

const launchWithFaults = async () => {
  const services = createTestServices();
  const faults = injectStorageFaults(services);
  const app = await launchRecorder({ services: faults.services });
  return { app, faults, relaunchApp: () => launchRecorder({ services }) };
};

/** Asserts that rows and files correspond one to one, and that each session is complete. */
const expectConsistentStorage = async (app) => {
  const { audioFileStore } = app.services;
  const sessions = await app.listSessions();
  expect(await app.sql.query(z.unknown(), "SELECT id FROM sessions")).toHaveLength(sessions.length);
  expect(await app.sql.query(z.unknown(), "PRAGMA foreign_key_check")).toEqual([]);
  expect((await audioFileStore.listPaths()).sort()).toEqual(
    sessions.map(({ audioPath }) => audioPath).sort(),
  );
  for (const { id, audioPath, durationMs, hesitationCount } of sessions) {
    const detail = await app.sessionRepository.getSessionDetail(id);
    expect(new WaveFile(audioFileStore.getBytes(audioPath)).data.chunkSize).toBe(durationMs * 32);
    expect(detail.peaks).toHaveLength(Math.ceil(durationMs / 100));
    expect(detail.hesitations).toHaveLength(hesitationCount);
    expect(detail.segments.filter(({ status }) => status === "queued")).toEqual([]);
    expect(detail.transcript !== null).toBe(detail.words.length > 0);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(() => jest.useRealTimers());

describe("a storage fault at any step from Start to the end of the save", () => {
  const samples = createFakeAudio(["speech", 900], ["hesitation", 400], ["speech", 1000]);

  /** Returns the duration that the microphone delivered. Commands never settle after a kill. */
  const runSession = async (app, isKilled) => {
    const { microphone } = app.services;
    let capturedMs = 0;
    void app.startSession();
    await flushPromises();
    while (capturedMs < 2300 && microphone.isCapturing()) {
      microphone.emitSamples(samples.subarray(capturedMs * 16, (capturedMs + 100) * 16));
      capturedMs += 100;
      await flushPromises();
      if (isKilled()) {
        return capturedMs;
      }
    }
    void app.recorder.stop();
    await flushPromises();
    return capturedMs;
  };

  it.each(["kill", "fail-once", "fail-always"])(
    "%s loses at most 1 s and leaves no orphan",
    async (kind) => {
      for (let stepIndex = 0; ; stepIndex++) {
        const { app, faults, relaunchApp } = await launchWithFaults();
        faults.scheduleFault(kind, stepIndex);
        const capturedMs = await runSession(
          app,
          () => kind === "kill" && faults.hasFaultOccurred(),
        );
        if (!faults.hasFaultOccurred()) {
          expect(stepIndex).toBeGreaterThan(40);
          break;
        }

        const relaunchedApp = await relaunchApp();

        const [session] = await relaunchedApp.listSessions();
        expect(capturedMs - (session?.durationMs ?? 0)).toBeLessThanOrEqual(1000);
        await expectConsistentStorage(relaunchedApp);
      }
    },
  );
});

describe("a kill during a session", () => {
  const killAfterAudio = async (...parts) => {
    const { app, faults, relaunchApp } = await launchWithFaults();
    await app.startSession();
    await app.emitAudio(...parts);
    faults.scheduleFault("kill");
    return { services: app.services, faults, relaunchApp };
  };

  it("leaves a recovered session with its hesitations and pauses", async () => {
    const { relaunchApp } = await killAfterAudio(
      ["hesitation", 400],
      ["silence", 2000],
      ["speech", 1300],
    );

    const app = await relaunchApp();

    expect(await app.getStoredSession()).toMatchObject({
      endReason: "recovered",
      durationMs: 3500,
      hesitationCount: 1,
      pauseCount: 1,
    });
  });

  it("refunds none of the recovered time", async () => {
    const { relaunchApp } = await killAfterAudio(["speech", 3700]);

    const app = await relaunchApp();

    expect(app.quotaTracker.getRemainingMs()).toBe(596_500);
  });

  it("keeps the transcribed words, and offers the rest for transcription", async () => {
    const { relaunchApp } = await killAfterAudio(
      ["speech", 6000],
      ["silence", 400],
      ["speech", 2600],
    );

    const session = await (await relaunchApp()).getStoredSession();

    expect(session.transcript).toMatch(/^I have spent six years/);
    expect(session.segments).toEqual([
      { startMs: 0, endMs: 6300, status: "done" },
      { startMs: 6300, endMs: 9000, status: "failed" },
    ]);
  });

  it("is recovered by a later launch when the recovery is killed at any step", async () => {
    for (let stepIndex = 0; ; stepIndex++) {
      const { services, faults, relaunchApp } = await killAfterAudio(["speech", 1000]);
      faults.scheduleFault("kill", stepIndex);
      void launchRecorder({ services });
      await flushPromises();
      if (!faults.hasFaultOccurred()) {
        expect(stepIndex).toBeGreaterThan(8);
        break;
      }

      const app = await relaunchApp();

      expect((await app.getStoredSession()).durationMs).toBe(1000);
      await expectConsistentStorage(app);
    }
  });
});

describe("a full disk", () => {
  it("ends the session while the database still has room", async () => {
    const app = await launchRecorder();
    await app.startSession();
    app.services.audioFileStore.capacityBytes = 8_100_000;

    await app.emitAudio(["speech", 5000]);

    expect(await app.getStoredSession()).toMatchObject({
      durationMs: 5000,
      endReason: "storage-failure",
    });
  });

  it("that comes without warning keeps the audio written before", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["speech", 2000]);

    app.services.audioFileStore.capacityBytes = 0;
    await app.emitAudio(["speech", 500]);

    expect(await app.getStoredSession()).toMatchObject({
      durationMs: 2000,
      endReason: "storage-failure",
    });
  });

  it("that fails the save lets it be repeated", async () => {
    const { app, faults } = await launchWithFaults();
    await app.startSession();
    await app.emitAudio(["speech", 2000]);
    faults.scheduleFault("fail-always");
    await app.recorder.stop();
    expect(app.getPhase().status).toBe("save-failed");

    faults.clearFault();
    await app.recorder.retrySave();

    expect(await app.getStoredSession()).toMatchObject({ durationMs: 2000, endReason: "user" });
  });

  it("that has been cleared lets the session be saved when its screen closes", async () => {
    const { app, faults } = await launchWithFaults();
    await app.startSession();
    await app.emitAudio(["speech", 2000]);
    faults.scheduleFault("fail-always");
    await app.recorder.stop();

    faults.clearFault();
    await app.recorder.reset();

    expect(await app.listSessions()).toMatchObject([{ durationMs: 2000 }]);
  });
});

it("gives feedback while storage hangs", async () => {
  const { app, faults } = await launchWithFaults();
  await app.startSession();
  faults.scheduleFault("kill");

  await app.emitAudio(["speech", 2000], ["hesitation", 20]);

  expect(app.services.feedback.playedModes).toEqual(["beep"]);
});

describe("a revoked microphone permission", () => {
  it("saves a session that is listening", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["speech", 1700]);

    app.services.microphone.emitError(new Error("Permission revoked."));

    expect(await app.getStoredSession()).toMatchObject({
      durationMs: 1700,
      endReason: "microphone-failure",
    });
  });

  it("keeps a paused session paused", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.recorder.pause();
    app.services.microphone.permission = "denied";

    await app.recorder.resume();

    expect(app.getPhase()).toEqual({ status: "paused", reason: "microphone-denied" });
  });
});

it("saves the audio when inference fails", async () => {
  const app = await launchRecorder();
  const model = await app.services.hesitationModel.load("en");
  app.services.hesitationModel.load = async () => model;
  const runInference = jest.spyOn(model, "runInference");
  await app.startSession();
  await app.emitAudio(["speech", 1200]);

  runInference.mockRejectedValue(new Error("Inference failed."));
  await app.emitAudio(["speech", 100]);

  expect(await app.getStoredSession()).toMatchObject({
    durationMs: 1300,
    endReason: "model-failure",
  });
});

it("loses nothing over 50 interruptions", async () => {
  const app = await launchRecorder();
  await app.startSession();

  for (let index = 0; index < 50; index++) {
    await app.emitAudio(["speech", 430], ["hesitation", 200]);
    app.services.system.setForeground(false);
    await flushPromises();
    app.services.system.setForeground(true);
    await app.recorder.resume();
  }
  await app.recorder.stop();

  expect(await app.getStoredSession()).toMatchObject({ durationMs: 31_500, hesitationCount: 50 });
  await expectConsistentStorage(app);
});

it("stores every captured sample and releases everything after any burst of commands", async () => {
  const actionNames = fc.constantFrom("start", "stop", "pause", "resume", "reset", "emit", "wait");

  await fc.assert(
    fc.asyncProperty(fc.array(actionNames, { minLength: 10, maxLength: 40 }), async (names) => {
      const app = await launchRecorder();
      const { microphone, hesitationModel } = app.services;
      const model = await hesitationModel.load("en");
      const load = jest.spyOn(hesitationModel, "load").mockResolvedValue(model);
      const unload = jest.spyOn(model, "unload");
      let capturedMs = 0;
      const actions = {
        start: () => void app.startSession(),
        stop: () => void app.recorder.stop(),
        pause: () => void app.recorder.pause(),
        resume: () => void app.recorder.resume(),
        reset: () => void app.recorder.reset(),
        emit: () => {
          capturedMs += microphone.isCapturing() ? 330 : 0;
          void app.emitAudio(["speech", 330]);
        },
        wait: flushPromises,
      };

      for (const name of names) {
        await actions[name]();
      }
      await app.recorder.reset();
      await flushPromises();

      const sessions = await app.listSessions();
      expect(sessions.reduce((sum, { durationMs }) => sum + durationMs, 0)).toBe(capturedMs);
      expect(microphone.isCapturing()).toBe(false);
      expect(unload).toHaveBeenCalledTimes(load.mock.calls.length);
      await expectConsistentStorage(app);
    }),
    { seed: 20_270_109, numRuns: 100 },
  );
});
