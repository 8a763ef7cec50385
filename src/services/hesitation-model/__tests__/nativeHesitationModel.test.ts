import { createNativeHesitationModel } from "@/src/services/hesitation-model/nativeHesitationModel";

const ACCELERATOR_SCORES = [0.9, 0.75, 0.25, 0.5];
const CPU_SCORES = [0.1, 0.75, 0.25, 0.5];
const FRAME = new Float32Array(320);

const setUpModel = ({ isRefused = false, inferenceMs = 1, scores = ACCELERATOR_SCORES } = {}) => {
  let timeMs = 0;
  const sessions = [];
  const createSession = () => {
    let provider = null;
    const session = {
      frameCountInState: 0,
      loadModel: jest.fn(async (_fileUri, _stateLength, useAccelerator) => {
        if (useAccelerator && isRefused) {
          throw new Error("NNAPI is unavailable.");
        }
        provider = useAccelerator ? "nnapi" : "cpu";
        return provider;
      }),
      runInference: () => {
        if (provider === null) {
          throw new Error("This session has no model.");
        }
        session.frameCountInState++;
        timeMs += inferenceMs;
        return provider === "nnapi" ? scores : CPU_SCORES;
      },
      resetState: () => (session.frameCountInState = 0),
      unloadModel: () => (provider = null),
    };
    sessions.push(session);
    return session;
  };
  const logMessage = jest.fn();
  const hesitationModel = createNativeHesitationModel({
    clock: { now: () => new Date(timeMs) },
    createSession,
    getModelFile: async (language) => ({ uri: `file:///${language}.onnx`, stateLength: 64 }),
    logMessage,
  });
  return { hesitationModel, logMessage, sessions };
};

describe("createNativeHesitationModel", () => {
  it("loads the language's file on the accelerator", async () => {
    const { hesitationModel, sessions } = setUpModel();

    await hesitationModel.load("fr");

    expect(sessions[0].loadModel.mock.calls).toEqual([["file:///fr.onnx", 64, true]]);
  });

  it("names the scores of a frame", async () => {
    const model = await setUpModel().hesitationModel.load("en");

    expect(await model.runInference(FRAME)).toEqual({
      hesitationProbability: 0.9,
      umScore: 0.75,
      uhScore: 0.25,
      speechProbability: 0.5,
    });
  });

  it("leaves none of the probe's frames in the state", async () => {
    const { hesitationModel, sessions } = setUpModel();

    await hesitationModel.load("en");

    expect(sessions[0].frameCountInState).toBe(0);
  });

  it.each([
    ["refuses the model", { isRefused: true }],
    ["takes more than 5 ms a frame", { inferenceMs: 6 }],
    ["returns NaN", { scores: [NaN, 0, 0, 0] }],
  ])("falls back to the CPU when the accelerator %s", async (_description, accelerator) => {
    const model = await setUpModel(accelerator).hesitationModel.load("en");

    expect((await model.runInference(FRAME)).hesitationProbability).toBe(0.1);
  });

  it("logs why it fell back to the CPU", async () => {
    const { hesitationModel, logMessage } = setUpModel({ isRefused: true });

    await hesitationModel.load("en");

    expect(logMessage).toHaveBeenCalledWith(
      'Hesitation model "en" runs on cpu: Error: NNAPI is unavailable.',
    );
  });

  it("keeps a new model working when an older one is unloaded late", async () => {
    const { hesitationModel } = setUpModel();
    const oldModel = await hesitationModel.load("en");
    const newModel = await hesitationModel.load("en");

    await oldModel.unload();

    expect((await newModel.runInference(FRAME)).hesitationProbability).toBe(0.9);
  });

  it("rejects inference on an unloaded model", async () => {
    const model = await setUpModel().hesitationModel.load("en");

    await model.unload();

    await expect(model.runInference(FRAME)).rejects.toThrow("This session has no model.");
  });
});
