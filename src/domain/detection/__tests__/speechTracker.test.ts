import { createSpeechTracker } from "@/src/domain/detection/speechTracker";

const SPEECH = { speechProbability: 0.9, isHesitation: false };
const UNCERTAIN = { speechProbability: 0.4, isHesitation: false };
const SILENCE = { speechProbability: 0.05, isHesitation: false };
const HESITATION = { speechProbability: 0.05, isHesitation: true };

/** Each section is `[frame, durationMs]`. */
const trackSections = (...sections) => {
  const pauses = [];
  const frames = [];
  const tracker = createSpeechTracker({
    onPause: (pause) => pauses.push(pause),
    onFrame: (frame) => frames.push(frame),
  });
  sections
    .flatMap(([frame, durationMs]) => Array(durationMs / 20).fill(frame))
    .forEach((frame, index) => tracker.processFrame({ ...frame, endMs: (index + 1) * 20 }));
  return { pauses, frames, ...tracker.getSummary() };
};

describe("pauses", () => {
  it("reports a silence of over 1.5 s between two utterances, less 40 ms at each end", () => {
    const { pauses } = trackSections([SPEECH, 1000], [SILENCE, 1600], [SPEECH, 1000]);

    expect(pauses).toEqual([{ startMs: 1040, lengthMs: 1520 }]);
  });

  it("ignores a silence of exactly 1.5 s between the margins", () => {
    const { pauses } = trackSections([SPEECH, 1000], [SILENCE, 1580], [SPEECH, 1000]);

    expect(pauses).toEqual([]);
  });

  it("ignores silence before the first and after the last speech", () => {
    const { pauses } = trackSections([SILENCE, 20_000], [SPEECH, 1000], [SILENCE, 20_000]);

    expect(pauses).toEqual([]);
  });

  it.each([20, 400])("does not split a pause at a transient of %d ms", (transientMs) => {
    const { pauses } = trackSections(
      [SPEECH, 1000],
      [SILENCE, 2000],
      [SPEECH, transientMs],
      [SILENCE, 2000 - transientMs],
      [SPEECH, 1000],
    );

    expect(pauses).toEqual([{ startMs: 1040, lengthMs: 3920 }]);
  });

  it("splits a pause at a hesitation, however short and faint", () => {
    const { pauses } = trackSections(
      [SPEECH, 1000],
      [SILENCE, 2000],
      [HESITATION, 100],
      [SILENCE, 1800],
      [SPEECH, 1000],
    );

    expect(pauses).toEqual([
      { startMs: 1040, lengthMs: 1920 },
      { startMs: 3140, lengthMs: 1720 },
    ]);
  });

  it("starts a pause after a short last word that stands apart", () => {
    const { pauses } = trackSections(
      [SPEECH, 1000],
      [SILENCE, 600],
      [SPEECH, 200],
      [SILENCE, 2000],
      [SPEECH, 1000],
    );

    expect(pauses).toEqual([{ startMs: 1840, lengthMs: 1920 }]);
  });

  it("does not end a pause at a click shortly before the speech", () => {
    const { pauses } = trackSections(
      [SPEECH, 1000],
      [SILENCE, 1480],
      [SPEECH, 120],
      [SILENCE, 400],
      [SPEECH, 1000],
    );

    expect(pauses).toEqual([{ startMs: 1040, lengthMs: 1920 }]);
  });

  it("ends a pause at a short first word that stands apart", () => {
    const { pauses } = trackSections(
      [SPEECH, 1000],
      [SILENCE, 2000],
      [SPEECH, 240],
      [SILENCE, 600],
      [SPEECH, 240],
    );

    expect(pauses).toEqual([{ startMs: 1040, lengthMs: 1920 }]);
  });
});

describe("speech summary", () => {
  it("is empty without speech", () => {
    expect(trackSections([SILENCE, 5000])).toMatchObject({
      speechDurationMs: 0,
      speechRange: null,
    });
  });

  it("spans the first to the last speech", () => {
    const { speechRange } = trackSections(
      [SILENCE, 1000],
      [SPEECH, 1000],
      [SILENCE, 3000],
      [SPEECH, 1000],
      [SILENCE, 1000],
    );

    expect(speechRange).toEqual({ startMs: 1000, endMs: 6000 });
  });

  it("excludes transients before and after the speech", () => {
    const summary = trackSections(
      [SPEECH, 300],
      [SILENCE, 4700],
      [SPEECH, 1000],
      [SILENCE, 5000],
      [SPEECH, 60],
    );

    expect(summary).toMatchObject({
      speechDurationMs: 1000,
      speechRange: { startMs: 5000, endMs: 6000 },
    });
  });

  it("counts a short gap between words as speech", () => {
    const { speechDurationMs } = trackSections([SPEECH, 1000], [SILENCE, 300], [SPEECH, 1000]);

    expect(speechDurationMs).toBe(2300);
  });

  it("does not count the silence between utterances as speech", () => {
    const { speechDurationMs } = trackSections([SPEECH, 1000], [SILENCE, 1000], [SPEECH, 1000]);

    expect(speechDurationMs).toBe(2000);
  });
});

describe("speech frames", () => {
  it("keeps the previous state while the probability is between the two thresholds", () => {
    const { frames } = trackSections([UNCERTAIN, 20], [SPEECH, 20], [UNCERTAIN, 20], [SILENCE, 20]);

    expect(frames).toEqual([
      { endMs: 20, isSpeech: false },
      { endMs: 40, isSpeech: true },
      { endMs: 60, isSpeech: true },
      { endMs: 80, isSpeech: false },
    ]);
  });
});
