import type { InferenceSession, Tensor } from "onnxruntime-node";

import { decodeFrameScores, FRAME_SAMPLE_COUNT } from "@/src/domain/detection/frame";
import type { Language } from "@/src/domain/language";
import type { HesitationModel } from "@/src/services/hesitation-model/hesitationModel";

/** The API that onnxruntime-node and onnxruntime-web have in common. */
export type OnnxRuntime = { InferenceSession: typeof InferenceSession; Tensor: typeof Tensor };

const getStateLength = (session: InferenceSession, modelLocation: string): number => {
  const state = session.inputMetadata.find(({ name }) => name === "state");
  const stateLength = state?.isTensor ? state.shape[1] : undefined;
  if (typeof stateLength !== "number") {
    throw new Error(`Model ${modelLocation} has no "state" input of fixed shape [1, N]`);
  }
  return stateLength;
};

/** Runs the app's model files on one CPU thread, in Node or in a browser. */
export const createOnnxHesitationModel = (
  runtime: OnnxRuntime,
  getModelLocation: (language: Language) => string,
): HesitationModel => ({
  load: async (language) => {
    const modelLocation = getModelLocation(language);
    const session = await runtime.InferenceSession.create(modelLocation, {
      intraOpNumThreads: 1,
      interOpNumThreads: 1,
    });
    const stateLength = getStateLength(session, modelLocation);
    const zeroState = new runtime.Tensor(new Float32Array(stateLength), [1, stateLength]);
    let state: Tensor = zeroState;

    return {
      runInference: async (frame) => {
        const samples = new runtime.Tensor(frame, [1, FRAME_SAMPLE_COUNT]);
        const outputs = await session.run({ samples, state });
        state = outputs.next_state;
        return decodeFrameScores(outputs.scores.data as Float32Array);
      },
      resetState: () => {
        state = zeroState;
      },
      unload: () => session.release(),
    };
  },
});
