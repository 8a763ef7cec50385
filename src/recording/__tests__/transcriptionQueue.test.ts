import { WaveFile } from "wavefile";
import { z } from "zod";

import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";
import { SEGMENT_TIMEOUT_MS } from "@/src/recording/recognizeSegment";

/** Audio for `count` segments, whose speech starts every 8 s. */
const createSegmentParts = (count) =>
  Array.from({ length: count }).flatMap(() => [
    ["speech", 6000],
    ["silence", 2000],
  ]);

const launchWithReplies = async (...replies) => {
  const app = await launchRecorder();
  app.services.transcriber.replies = replies;
  return app;
};

const getStatuses = (session) => session.segments.map((segment) => segment.status);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(() => jest.useRealTimers());

it("joins the segments into the transcript and counts its words without fillers", async () => {
  const app = await launchWithReplies("We um shipped it.", "It worked.");

  const session = await app.recordSession(...createSegmentParts(2));

  expect(session).toMatchObject({ transcript: "We um shipped it. It worked.", wordsCount: 5 });
});

it("finds a cautious phrase across the full stop of a cut", async () => {
  const app = await launchWithReplies("The launch went well and I.", "Think we can do it again.");

  await app.recordSession(["speech", 15_000]);

  expect(await app.sql.query(z.unknown(), "SELECT text FROM cautious_phrases")).toEqual([
    { text: "I Think" },
  ]);
});

it("gives the recognizer a WAV file of the segment, and removes it afterwards", async () => {
  const app = await launchRecorder();
  const { audioFileStore, transcriber } = app.services;
  const sampleCounts = [];
  transcriber.transcribe = async (path) => {
    sampleCounts.push(new WaveFile(audioFileStore.getBytes(path)).getSamples().length);
    return { text: "", words: null };
  };

  const { audioPath } = await app.recordSession(...createSegmentParts(1));

  expect(sampleCounts).toEqual([6300 * 16]);
  expect(await audioFileStore.listPaths()).toEqual([audioPath]);
});

it("reports words while the session is being recorded", async () => {
  const app = await launchWithReplies("Hello");
  const listener = jest.fn();
  app.transcriptionQueue.subscribeToWords(listener);
  await app.startSession();

  await app.emitAudio(...createSegmentParts(1));

  expect(listener).toHaveBeenCalledWith({
    sessionId: app.recorder.store.getState().sessionId,
    words: [{ text: "Hello", startMs: 0, endMs: 6000 }],
    endMs: 6300,
  });
});

it("makes no request for silence", async () => {
  const app = await launchRecorder();

  const session = await app.recordSession(["silence", 15_000]);

  expect(session).toMatchObject({ segments: [], transcript: null });
  expect(app.services.transcriber.requestCount).toBe(0);
});

it("keeps the other segments when one fails", async () => {
  const app = await launchWithReplies("One.", new Error("Recognizer crashed."), "Three.");

  const session = await app.recordSession(...createSegmentParts(3));

  expect(getStatuses(session)).toEqual(["done", "failed", "done"]);
  expect(session.transcript).toBe("One. Three.");
});

describe("a hung segment", () => {
  it("delays neither the save nor the earlier words, and no second request starts", async () => {
    const app = await launchWithReplies("One.", "hang", "Three.");

    const session = await app.recordSession(...createSegmentParts(3));

    expect(session.transcript).toBe("One.");
    expect(app.services.transcriber.requestCount).toBe(2);
  });

  it("times out even if the recognizer ignores the abort", async () => {
    const app = await launchWithReplies("Two.");
    jest.spyOn(app.services.transcriber, "transcribe").mockReturnValueOnce(new Promise(() => {}));
    await app.recordSession(...createSegmentParts(2));

    await jest.advanceTimersByTimeAsync(SEGMENT_TIMEOUT_MS);

    const session = await app.getStoredSession();
    expect(getStatuses(session)).toEqual(["failed", "done"]);
    expect(session.transcript).toBe("Two.");
  });

  it("is failed by the next launch if the app is killed meanwhile", async () => {
    const app = await launchWithReplies("One.", "hang");
    await app.recordSession(...createSegmentParts(2));

    const relaunchedApp = await launchRecorder({ services: app.services });

    expect(getStatuses(await relaunchedApp.getStoredSession())).toEqual(["done", "failed"]);
  });

  it("has its temporary file removed by the next launch if the app is killed meanwhile", async () => {
    const app = await launchWithReplies("hang");
    const { audioPath } = await app.recordSession(["speech", 1000]);

    await launchRecorder({ services: app.services });

    expect(await app.services.audioFileStore.listPaths()).toEqual([audioPath]);
  });
});

it("drops the queued segments of a deleted session", async () => {
  const app = await launchWithReplies("hang");
  const session = await app.recordSession(...createSegmentParts(3));

  await app.sessionRepository.deleteSession(session);
  await jest.advanceTimersByTimeAsync(SEGMENT_TIMEOUT_MS);
  await flushPromises();

  expect(app.services.transcriber.requestCount).toBe(1);
  expect(await app.services.audioFileStore.listPaths()).toEqual([]);
});

it("stores segments as failed, without a request, when recognition is unavailable", async () => {
  const app = await launchRecorder();
  app.services.transcriber.availability = "unsupported";

  const session = await app.recordSession(...createSegmentParts(2));

  expect(getStatuses(session)).toEqual(["failed", "failed"]);
  expect(app.services.transcriber.requestCount).toBe(0);
  expect(app.transcriptionQueue.store.getState().lastUnavailability).toBe("unsupported");
});

describe("transcribeSession", () => {
  it("transcribes a stored session once recognition is available", async () => {
    const app = await launchWithReplies("One.", "Two.");
    app.services.transcriber.availability = "service-disabled";
    const { id } = await app.recordSession(...createSegmentParts(2));
    app.services.transcriber.availability = "available";

    await app.transcriptionQueue.transcribeSession(id);

    expect((await app.getStoredSession()).transcript).toBe("One. Two.");
    expect(app.transcriptionQueue.store.getState().lastUnavailability).toBeNull();
  });

  it("requests only the failed segments, once, when called twice", async () => {
    const app = await launchWithReplies(new Error("Recognizer crashed."), "Two.", "One.");
    const { id } = await app.recordSession(...createSegmentParts(2));

    void app.transcriptionQueue.transcribeSession(id);
    void app.transcriptionQueue.transcribeSession(id);
    await flushPromises();

    expect((await app.getStoredSession()).transcript).toBe("One. Two.");
    expect(app.services.transcriber.requestCount).toBe(3);
  });

  it("lets a new session go ahead of its remaining segments", async () => {
    const app = await launchWithReplies("hang", "New session.", "hang");
    app.services.transcriber.availability = "language-not-installed";
    const { id } = await app.recordSession(...createSegmentParts(3));
    app.services.transcriber.availability = "available";
    await app.transcriptionQueue.transcribeSession(id);
    await app.startSession();
    await app.emitAudio(...createSegmentParts(1));
    await app.recorder.stop();

    await jest.advanceTimersByTimeAsync(SEGMENT_TIMEOUT_MS);

    const { sessionId } = app.recorder.store.getState();
    const newSession = await app.sessionRepository.getSessionDetail(sessionId);
    expect(newSession.transcript).toBe("New session.");
  });
});

describe("in the background", () => {
  it("no request starts", async () => {
    const app = await launchRecorder();
    await app.startSession();
    await app.emitAudio(["speech", 2000]);

    app.services.system.setForeground(false);
    await flushPromises();

    expect(app.services.transcriber.requestCount).toBe(0);
  });

  it("a failed request is repeated in the foreground", async () => {
    const app = await launchWithReplies("hang", "One.", "Two.");
    await app.recordSession(...createSegmentParts(2));
    app.services.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(SEGMENT_TIMEOUT_MS);

    app.services.system.setForeground(true);

    const session = await app.getStoredSession();
    expect(getStatuses(session)).toEqual(["done", "done"]);
  });
});

it("keeps a segment queued that is stored just as the previous one completes", async () => {
  const app = await launchWithReplies("hang");
  let resolveFirstRequest;
  jest
    .spyOn(app.services.transcriber, "transcribe")
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)));
  await app.startSession();
  await app.emitAudio(...createSegmentParts(1), ["speech", 2000]);
  let unlockDatabase;
  void app.sql.runTransaction(() => new Promise((resolve) => (unlockDatabase = resolve)));
  void app.recorder.stop();
  await flushPromises();

  resolveFirstRequest({ text: "One.", words: null });
  await flushPromises();
  unlockDatabase();

  expect(getStatuses(await app.getStoredSession())).toEqual(["done", "queued"]);
});

it("does as many writes for the 20th segment of a session as for the second", async () => {
  const faults = injectStorageFaults(createTestServices());
  const app = await launchRecorder({ services: faults.services });
  await app.startSession();
  const stepCounts = [];

  for (let index = 0; index < 20; index++) {
    const previousStepCount = faults.getStepCount();
    await app.emitAudio(...createSegmentParts(1));
    stepCounts.push(faults.getStepCount() - previousStepCount);
  }

  expect(stepCounts[19]).toBe(stepCounts[1]);
});
