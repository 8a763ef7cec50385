import { launchRecorder } from "@/dev/testing/recorderHarness";
import { createSensitivityTrial } from "@/src/recording/sensitivityTrial";

let app;
let trial;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchRecorder();
  trial = createSensitivityTrial(app);
});

afterEach(() => jest.useRealTimers());

it("gives feedback and counts hesitations", async () => {
  await trial.start();

  await app.emitAudio(["hesitation", 400], ["speech", 2100]);

  expect(app.services.feedback.playedModes).toEqual(["beep"]);
  expect(trial.store.getState()).toEqual({
    status: "listening",
    remainingMs: 13_000,
    hesitationCount: 1,
  });
});

it("ends after exactly 15 s of audio", async () => {
  await trial.start();

  await app.emitAudio(["speech", 15_000], ["hesitation", 400]);

  expect(trial.store.getState()).toEqual({
    status: "finished",
    remainingMs: 0,
    hesitationCount: 0,
  });
  expect(app.services.microphone.isCapturing()).toBe(false);
});

it("stores nothing and uses no quota", async () => {
  await trial.start();

  await app.emitAudio(["speech", 15_000]);

  expect(await app.services.audioFileStore.listPaths()).toEqual([]);
  expect(app.quotaTracker.getRemainingMs()).toBe(600_000);
});

it("closes the microphone when it is stopped while starting", async () => {
  void trial.start();

  await trial.stop();

  expect(app.services.microphone.isCapturing()).toBe(false);
});

it("fails without the microphone permission", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  app.services.microphone.permission = "denied";

  await trial.start();

  expect(trial.store.getState().status).toBe("failed");
});
