import type { InferenceSession } from "@/modules/hesitation-model";
import { decodeFrameScores, FRAME_SAMPLE_COUNT } from "@/src/domain/detection/frame";
import type { Language } from "@/src/domain/language";
import type { Clock } from "@/src/services/clock/clock";

import type { HesitationModel } from "./hesitationModel";

export type ModelFile = { uri: string; stateLength: number };

type Dependencies = {
  clock: Clock;
  createSession: () => InferenceSession;
  getModelFile: (language: Language) => Promise<ModelFile>;
  logMessage: (message: string) => void;
};

const PROBE_FRAME_COUNT = 10;

/** Inference blocks the JavaScript thread, so it may take a quarter of each 20 ms frame. */
const MAX_INFERENCE_MS = 5;

/**
 * Returns the mean time per frame. A driver can accept a model and then fail on it, overflow float16
 * or run slower than real time; each of these throws.
 */
const probeAccelerator = (session: InferenceSession, clock: Clock): number => {
  const silence = new Float32Array(FRAME_SAMPLE_COUNT);
  // The first call initializes the accelerator, so it is not timed.
  let scores = session.runInference(silence);
  const startMs = clock.now().getTime();
  for (let frameIndex = 0; frameIndex < PROBE_FRAME_COUNT; frameIndex++) {
    scores = session.runInference(silence);
  }
  const inferenceMs = (clock.now().getTime() - startMs) / PROBE_FRAME_COUNT;
  session.resetState();

  if (!scores.every(Number.isFinite)) {
    throw new Error(`Scores for silence are [${scores.join(", ")}].`);
  }
  if (inferenceMs > MAX_INFERENCE_MS) {
    throw new Error(`A frame takes ${inferenceMs} ms; the limit is ${MAX_INFERENCE_MS} ms.`);
  }
  return inferenceMs;
};

/** Runs each model on Core ML or NNAPI, and on the CPU when the accelerator is unusable. */
export const createNativeHesitationModel = (dependencies: Dependencies): HesitationModel => ({
  load: async (language) => {
    const { clock, createSession, getModelFile, logMessage } = dependencies;
    const { uri, stateLength } = await getModelFile(language);
    const session = createSession();
    try {
      const provider = await session.loadModel(uri, stateLength, true);
      const inferenceMs = probeAccelerator(session, clock);
      logMessage(`Hesitation model "${language}" runs on ${provider}: ${inferenceMs} ms a frame.`);
    } catch (acceleratorError) {
      const provider = await session.loadModel(uri, stateLength, false);
      logMessage(`Hesitation model "${language}" runs on ${provider}: ${String(acceleratorError)}`);
    }

    return {
      runInference: async (frame) => decodeFrameScores(session.runInference(frame)),
      resetState: () => session.resetState(),
      unload: async () => session.unloadModel(),
    };
  },
});
