import type { InferenceSession } from "@/modules/hesitation-model";
import { decodeFrameScores } from "@/src/domain/detection/frame";
import type { Language } from "@/src/domain/language";
import type { Clock } from "@/src/services/clock/clock";

import { assertAcceleratorUsable, probeSession } from "./acceleratorProbe";
import type { HesitationModel } from "./hesitationModel";

export type ModelFile = { uri: string; stateLength: number };

type Dependencies = {
  clock: Clock;
  createSession: () => InferenceSession;
  getModelFile: (language: Language) => Promise<ModelFile>;
  logMessage: (message: string) => void;
};

/** Returns a session on Core ML or NNAPI, or on the CPU when the accelerator is unusable. */
const openSession = async (dependencies: Dependencies, language: Language) => {
  const { clock, createSession, getModelFile, logMessage } = dependencies;
  const { uri, stateLength } = await getModelFile(language);

  const cpuSession = createSession();
  await cpuSession.loadModel(uri, stateLength, false);
  const cpuResult = probeSession(cpuSession, clock);
  logMessage(`Hesitation model "${language}" takes ${cpuResult.inferenceMs} ms a frame on cpu.`);

  const acceleratedSession = createSession();
  try {
    const provider = await acceleratedSession.loadModel(uri, stateLength, true);
    const result = probeSession(acceleratedSession, clock);
    assertAcceleratorUsable(result, cpuResult);
    logMessage(
      `Hesitation model "${language}" runs on ${provider}: ${result.inferenceMs} ms a frame.`,
    );
    cpuSession.unloadModel();
    return acceleratedSession;
  } catch (acceleratorError) {
    logMessage(`Hesitation model "${language}" runs on cpu: ${String(acceleratorError)}`);
    acceleratedSession.unloadModel();
    return cpuSession;
  }
};

export const createNativeHesitationModel = (dependencies: Dependencies): HesitationModel => {
  // An accelerator compiles the model for every new session, which delays the start of a recording.
  const idleSessions = new Map<Language, InferenceSession>();

  const acquireSession = async (language: Language) => {
    const idleSession = idleSessions.get(language);
    idleSessions.delete(language);
    return idleSession ?? openSession(dependencies, language);
  };

  const releaseSession = (language: Language, session: InferenceSession) => {
    idleSessions.get(language)?.unloadModel();
    idleSessions.set(language, session);
  };

  return {
    load: async (language) => {
      let session: InferenceSession | null = await acquireSession(language);
      session.resetState();

      return {
        runInference: async (frame) => {
          if (session === null) {
            throw new Error(`The model for language "${language}" is unloaded.`);
          }
          return decodeFrameScores(session.runInference(frame));
        },
        resetState: () => session?.resetState(),
        unload: async () => {
          if (session !== null) {
            releaseSession(language, session);
            session = null;
          }
        },
      };
    },
  };
};
