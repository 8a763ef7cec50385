import fc from "fast-check";
import { WaveFile } from "wavefile";
import { z } from "zod";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { createTestServices } from "@/dev/testing/testServices";

const LIFETIME = { isPro: true, kind: "lifetime", expiresAt: null };

const launchWithUsage = (listenedMs) =>
  launchRecorder({ preferences: { usageWeek: { weekStart: "2027-01-04", listenedMs } } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(() => jest.useRealTimers());

describe("a session", () => {
  it("is stored with its settings and totals", async () => {
    const app = await launchRecorder({ preferences: { language: "fr", sensitivity: 70 } });

    const session = await app.recordSession(
      ["speech", 1000],
      ["silence", 2000],
      ["hesitation", 400],
      ["speech", 850],
    );

    expect(session).toMatchObject({
      title: "Pitch",
      language: "fr",
      sensitivity: 70,
      durationMs: 4250,
      hesitationCount: 1,
      hesitations: [{ token: "euh" }],
      pauseCount: 1,
      endReason: "user",
      testScore: null,
    });
  });

  it("has a valid 16 kHz mono WAV file", async () => {
    const app = await launchRecorder();

    const { audioPath } = await app.recordSession(["speech", 1250]);

    const wav = new WaveFile(app.services.audioFileStore.getBytes(audioPath));
    expect(wav.fmt).toMatchObject({ sampleRate: 16_000, numChannels: 1, bitsPerSample: 16 });
    expect(wav.getSamples()).toHaveLength(20_000);
  });

  it("has its peaks in one row, the last partial interval included", async () => {
    const app = await launchRecorder();

    await app.recordSession(["speech", 1250]);

    const rows = await app.sql.query(z.unknown(), "SELECT length(peaks) AS count FROM peak_chunks");
    expect(rows).toEqual([{ count: 13 }]);
  });

  it("keeps a hesitation that is still going on at Stop", async () => {
    const app = await launchRecorder();

    const session = await app.recordSession(["speech", 300], ["hesitation", 1500]);

    expect(session.hesitations).toHaveLength(1);
  });

  it("takes its duration from the sample count, whatever the clock does", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["speech", 2000]);

    app.services.clock.setNow(new Date(2027, 0, 7, 15));
    await app.recorder.stop();

    expect((await app.getStoredSession()).durationMs).toBe(2000);
  });

  it("leaves nothing behind without audio", async () => {
    const app = await launchRecorder();
    await app.startSession();

    await app.recorder.stop();

    expect(app.getPhase()).toEqual({ status: "discarded" });
    expect(await app.sql.query(z.unknown(), "SELECT id FROM sessions")).toEqual([]);
    expect(await app.services.audioFileStore.listPaths()).toEqual([]);
  });

  it("leaves nothing behind when discarded", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["speech", 3000]);

    await app.recorder.discard();
    await flushPromises();

    expect(await app.sql.query(z.unknown(), "SELECT id FROM sessions")).toEqual([]);
    expect(await app.services.audioFileStore.listPaths()).toEqual([]);
  });
});

describe("feedback", () => {
  it("plays before the count changes", async () => {
    const app = await launchRecorder();
    const countsAtFeedback = [];
    app.services.feedback.play = () =>
      countsAtFeedback.push(app.recorder.store.getState().hesitationCount);

    await app.recordSession(["hesitation", 300], ["speech", 700], ["hesitation", 300]);

    expect(countsAtFeedback).toEqual([0, 1]);
  });

  it("follows a change of mode during the session", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["hesitation", 300], ["speech", 700]);

    await app.preferences.setPreference("feedback", "vibrate");
    await app.emitAudio(["hesitation", 300]);

    expect(app.services.feedback.playedModes).toEqual(["beep", "vibrate"]);
  });

  it("does not wait for a hung recognizer", async () => {
    const app = await launchRecorder();
    app.services.transcriber.replies = ["hang"];
    await app.startSession();
    await app.emitAudio(["speech", 6000], ["silence", 1000]);

    await app.emitAudio(["hesitation", 20]);

    expect(app.services.transcriber.requestCount).toBe(1);
    expect(app.services.feedback.playedModes).toEqual(["beep"]);
  });
});

describe("buffer splits", () => {
  const samples = createFakeAudio(
    ["hesitation", 300],
    ["speech", 4100],
    ["silence", 2000],
    ["hesitation", 700],
    ["speech", 1233],
  );

  const recordInBuffers = async (bufferLengths) => {
    const app = await launchRecorder();
    await app.startSession();
    for (let start = 0, index = 0; start < samples.length; index++) {
      const length = bufferLengths[index % bufferLengths.length];
      app.services.microphone.emitSamples(samples.subarray(start, start + length), length);
      start += length;
    }
    await app.recorder.stop();
    const { id, audioPath, ...session } = await app.getStoredSession();
    return {
      session,
      audio: Buffer.from(app.services.audioFileStore.getBytes(audioPath)).toString("base64"),
    };
  };

  it("stores the same session from 20 ms and 100 ms buffers", async () => {
    expect(await recordInBuffers([320])).toEqual(await recordInBuffers([1600]));
  });

  it("stores the same session from uneven buffers", async () => {
    const expected = await recordInBuffers([320]);
    const bufferLengths = fc.array(fc.integer({ min: 37, max: 20_000 }), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(bufferLengths, async (lengths) => {
        expect(await recordInBuffers(lengths)).toEqual(expected);
      }),
      { seed: 20_270_109, numRuns: 25 },
    );
  });
});

describe("pausing", () => {
  const INTERRUPTED = { status: "paused", reason: "interruption" };

  it("closes the microphone", async () => {
    const app = await launchRecorder();
    await app.startSession();

    await app.recorder.pause();

    expect(app.getPhase()).toEqual({ status: "paused", reason: "user" });
    expect(app.services.microphone.isCapturing()).toBe(false);
  });

  it("continues the same session on Resume", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["hesitation", 300], ["speech", 930]);
    await app.recorder.pause();

    await app.recorder.resume();
    await app.emitAudio(["hesitation", 300], ["speech", 700]);
    await app.recorder.stop();

    expect(await app.getStoredSession()).toMatchObject({ durationMs: 2230, hesitationCount: 2 });
  });

  it("happens when the app goes to the background, and lasts after it returns", async () => {
    const app = await launchRecorder();
    await app.startSession();

    app.services.system.setForeground(false);
    await flushPromises();
    app.services.system.setForeground(true);
    await flushPromises();

    expect(app.getPhase()).toEqual(INTERRUPTED);
  });

  it("keeps the microphone closed when the app goes to the background while starting", async () => {
    const app = await launchRecorder();

    const start = app.startSession();
    app.services.system.setForeground(false);
    await start;

    expect(app.getPhase()).toEqual(INTERRUPTED);
    expect(app.services.microphone.isCapturing()).toBe(false);
  });

  it("does not follow from Android's permission dialog", async () => {
    const app = await launchRecorder();
    const { microphone, system } = app.services;
    microphone.permission = "undetermined";
    microphone.requestPermission = async () => {
      system.setForeground(false);
      await flushPromises();
      system.setForeground(true);
      microphone.permission = "granted";
      return "granted";
    };

    await app.startSession();
    await flushPromises();

    expect(app.getPhase()).toEqual({ status: "listening" });
  });

  it.each([
    [900, { status: "listening" }],
    [1200, INTERRUPTED],
  ])("after %i ms without a buffer gives %j", async (gapMs, expectedPhase) => {
    const app = await launchRecorder();
    await app.startSession();
    await jest.advanceTimersByTimeAsync(900);
    await app.emitAudio(["speech", 100]);

    await jest.advanceTimersByTimeAsync(gapMs);

    expect(app.getPhase()).toEqual(expectedPhase);
  });

  it("happens after 10 s of zeros", async () => {
    const app = await launchRecorder();
    await app.startSession();

    app.services.microphone.emitSamples(new Float32Array(160_000));
    await flushPromises();

    expect(app.getPhase()).toEqual(INTERRUPTED);
  });

  it("does not follow from the zeros that a noise gate sends between sentences", async () => {
    const app = await launchRecorder();
    await app.startSession();

    app.services.microphone.emitSamples(new Float32Array(144_000));
    await app.emitAudio(["speech", 100]);
    app.services.microphone.emitSamples(new Float32Array(144_000));
    await flushPromises();

    expect(app.getPhase()).toEqual({ status: "listening" });
  });

  it("lasts when the microphone is still busy on Resume", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.recorder.pause();
    jest.spyOn(app.services.microphone, "startCapture").mockRejectedValueOnce(new Error("Busy."));

    await app.recorder.resume();

    expect(app.getPhase()).toEqual({ status: "paused", reason: "microphone-unavailable" });
  });
});

describe("the quota", () => {
  it("is charged the recorded time", async () => {
    const app = await launchRecorder();

    await app.recordSession(["speech", 2345]);

    expect(app.quotaTracker.getRemainingMs()).toBe(597_655);
  });

  it.each([
    [599_000, 1000],
    [599_999, 1000],
    [597_700, 3000],
  ])("with %i ms used ends the session at %i ms", async (listenedMs, durationMs) => {
    const app = await launchWithUsage(listenedMs);
    await app.startSession();

    await app.emitAudio(["speech", 5000]);

    expect(await app.getStoredSession()).toMatchObject({ durationMs, endReason: "quota" });
  });

  it("is renewed in a session that runs over Sunday midnight", async () => {
    const app = await launchWithUsage(598_000);
    await app.startSession();
    await app.emitAudio(["speech", 1000]);

    app.services.clock.setNow(new Date(2027, 0, 11));
    await app.emitAudio(["speech", 4000]);

    expect(app.getPhase()).toEqual({ status: "listening" });
  });

  it("does not limit a paid user", async () => {
    const app = await launchWithUsage(600_000);
    await app.preferences.setPreference("entitlement", LIFETIME);

    expect(await app.recordSession(["speech", 3000])).toMatchObject({ durationMs: 3000 });
  });
});

describe("the 60-second test", () => {
  it("ends and is scored at exactly 60 s, even without quota", async () => {
    const app = await launchWithUsage(600_000);
    await app.startSession({ isTest: true });

    await app.emitAudio(["hesitation", 400], ["speech", 59_600], ["hesitation", 400]);

    expect(await app.getStoredSession()).toMatchObject({
      durationMs: 60_000,
      testScore: 95,
      endReason: "test-complete",
    });
  });

  it("has no score when stopped early", async () => {
    const app = await launchRecorder();
    await app.startSession({ isTest: true });
    await app.emitAudio(["speech", 25_000]);

    await app.recorder.stop();

    expect(await app.getStoredSession()).toMatchObject({ isTest: true, testScore: null });
  });

  it("is not charged", async () => {
    const app = await launchRecorder();
    await app.startSession({ isTest: true });

    await app.emitAudio(["speech", 3000]);

    expect(app.quotaTracker.getRemainingMs()).toBe(600_000);
  });
});

describe("a failed start", () => {
  const rejectCall = () => Promise.reject(new Error("Injected failure."));

  it.each([
    ["microphone-denied", ({ microphone }) => (microphone.permission = "denied")],
    ["microphone-unavailable", ({ microphone }) => (microphone.startCapture = rejectCall)],
    ["model", ({ hesitationModel }) => (hesitationModel.load = rejectCall)],
    ["storage", ({ audioFileStore }) => (audioFileStore.capacityBytes = 9_000_000)],
  ])("reports %s and leaves nothing behind", async (failure, breakService) => {
    const services = createTestServices();
    breakService(services);
    const app = await launchRecorder({ services });

    await app.startSession();

    expect(app.getPhase()).toEqual({ status: "start-failed", failure });
    expect(await app.sql.query(z.unknown(), "SELECT id FROM sessions")).toEqual([]);
    expect(await services.audioFileStore.listPaths()).toEqual([]);
  });
});
