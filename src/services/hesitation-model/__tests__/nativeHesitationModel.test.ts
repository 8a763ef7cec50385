import { createNativeHesitationModel } from "@/src/services/hesitation-model/nativeHesitationModel";

const CPU_SCORES = [0.9, 0.75, 0.25, 0.5];
const ACCELERATOR_SCORES = [0.901, 0.75, 0.25, 0.5];
const FRAME = new Float32Array(320);

const setUpModel = ({ isRefused = false, inferenceMs = 1, scores = ACCELERATOR_SCORES } = {}) => {
  let timeMs = 0;
  const sessions = [];
  const createSession = () => {
    const session = {
      provider: null,
      frameCountInState: 0,
      loadModel: jest.fn(async (_fileUri, _stateLength, useAccelerator) => {
        if (useAccelerator && isRefused) {
          throw new Error("NNAPI is unavailable.");
        }
        session.provider = useAccelerator ? "nnapi" : "cpu";
        return session.provider;
      }),
      runInference: () => {
        if (session.provider === null) {
          throw new Error("This session has no model.");
        }
        session.frameCountInState++;
        timeMs += inferenceMs;
        return session.provider === "nnapi" ? scores : CPU_SCORES;
      },
      resetState: () => (session.frameCountInState = 0),
      unloadModel: () => (session.provider = null),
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
  const getLoadedSessions = () => sessions.filter((session) => session.provider !== null);
  const countLoads = () => sessions.flatMap((session) => session.loadModel.mock.calls).length;
  return { countLoads, getLoadedSessions, hesitationModel, logMessage };
};

describe("loading", () => {
  it("keeps the language's file loaded on the accelerator only", async () => {
    const { getLoadedSessions, hesitationModel } = setUpModel();

    await hesitationModel.load("fr");

    expect(getLoadedSessions().flatMap((session) => session.loadModel.mock.calls)).toEqual([
      ["file:///fr.onnx", 64, true],
    ]);
  });

  it("names the scores of a frame", async () => {
    const model = await setUpModel().hesitationModel.load("en");

    expect(await model.runInference(FRAME)).toEqual({
      hesitationProbability: 0.901,
      umScore: 0.75,
      uhScore: 0.25,
      speechProbability: 0.5,
    });
  });

  it("leaves none of the probe's frames in the state", async () => {
    const { getLoadedSessions, hesitationModel } = setUpModel();

    await hesitationModel.load("en");

    expect(getLoadedSessions()).toMatchObject([{ frameCountInState: 0 }]);
  });

  it.each([
    ["refuses the model", { isRefused: true }],
    ["takes more than 3 ms a frame", { inferenceMs: 4 }],
    ["returns NaN", { scores: [NaN, 0.75, 0.25, 0.5] }],
    ["disagrees with the CPU", { scores: [0.9, 0.75, 0.25, 0.4] }],
  ])("falls back to the CPU when the accelerator %s", async (_description, accelerator) => {
    const { getLoadedSessions, hesitationModel } = setUpModel(accelerator);

    const model = await hesitationModel.load("en");
    await model.runInference(FRAME);

    expect(getLoadedSessions()).toMatchObject([{ provider: "cpu", frameCountInState: 1 }]);
  });

  it("logs why it fell back to the CPU", async () => {
    const { hesitationModel, logMessage } = setUpModel({ isRefused: true });

    await hesitationModel.load("en");

    expect(logMessage).toHaveBeenCalledWith(
      'Hesitation model "en" runs on cpu: Error: NNAPI is unavailable.',
    );
  });
});

describe("unloading", () => {
  it("lets the next load of the language skip the compilation", async () => {
    const { countLoads, hesitationModel } = setUpModel();
    await (await hesitationModel.load("en")).unload();

    await hesitationModel.load("en");

    expect(countLoads()).toBe(2);
  });

  it("does not pass the session on to another language", async () => {
    const { countLoads, hesitationModel } = setUpModel();
    await (await hesitationModel.load("en")).unload();

    await hesitationModel.load("fr");

    expect(countLoads()).toBe(4);
  });

  it("gives the next load an empty state", async () => {
    const { getLoadedSessions, hesitationModel } = setUpModel();
    const model = await hesitationModel.load("en");
    await model.runInference(FRAME);
    await model.unload();

    await hesitationModel.load("en");

    expect(getLoadedSessions()).toMatchObject([{ frameCountInState: 0 }]);
  });

  it("keeps a new model working when an older one is unloaded late", async () => {
    const { hesitationModel } = setUpModel();
    const oldModel = await hesitationModel.load("en");
    const newModel = await hesitationModel.load("en");

    await oldModel.unload();

    expect((await newModel.runInference(FRAME)).hesitationProbability).toBe(0.901);
  });

  it("keeps one idle session for a language", async () => {
    const { getLoadedSessions, hesitationModel } = setUpModel();
    const oldModel = await hesitationModel.load("en");
    const newModel = await hesitationModel.load("en");

    await oldModel.unload();
    await newModel.unload();

    expect(getLoadedSessions()).toHaveLength(1);
  });

  it("rejects inference on an unloaded model", async () => {
    const model = await setUpModel().hesitationModel.load("en");

    await model.unload();

    await expect(model.runInference(FRAME)).rejects.toThrow(
      'The model for language "en" is unloaded.',
    );
  });
});
