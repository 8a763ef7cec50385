import { concatenateSamples, createSilence, getDurationMs } from "@/dev/node/samples";
import { computeGapMetrics, joinWithGaps, trimToSpeech } from "@/scripts/evaluate/gaps";

const createSignal = (durationMs, level = 0.5) => createSilence(durationMs).fill(level);

describe("trimToSpeech", () => {
  const getTrimmedMs = (...parts) => getDurationMs(trimToSpeech(concatenateSamples(parts)));

  it("removes silent ends and keeps inner silence", () => {
    const [silence, word] = [createSilence(300), createSignal(100)];

    expect(getTrimmedMs(silence, word, silence, word, silence)).toBe(500);
  });

  it("keeps the faint end of a word", () => {
    expect(getTrimmedMs(createSignal(200), createSignal(100, 0.02), createSilence(300))).toBe(300);
  });

  it("removes room noise that is within 30 dB of the speech", () => {
    expect(getTrimmedMs(createSignal(500, 0.03), createSignal(200))).toBe(200);
  });

  it("removes a click before the speech", () => {
    expect(getTrimmedMs(createSignal(40), createSilence(300), createSignal(200))).toBe(200);
  });
});

describe("joinWithGaps", () => {
  it("returns the position of each gap in the joined samples", () => {
    const { samples, gaps } = joinWithGaps([
      createSignal(100),
      createSignal(200),
      createSignal(300),
    ]);

    expect(getDurationMs(samples)).toBe(3600);
    expect(gaps).toEqual([
      { startMs: 100, lengthMs: 1800 },
      { startMs: 2100, lengthMs: 1200 },
    ]);
  });
});

describe("computeGapMetrics", () => {
  const GAPS = [
    { startMs: 1000, lengthMs: 1800 },
    { startMs: 9000, lengthMs: 1200 },
  ];

  it.each([
    [1580, 0],
    [1600, 1],
    [2000, 1],
    [2020, 0],
  ])("gives a pause of %d ms at a gap of 1800 ms a recall of %d", (lengthMs, expectedRecall) => {
    expect(computeGapMetrics(GAPS, [{ startMs: 1000, lengthMs }]).recall).toBe(expectedRecall);
  });

  it("counts a pause at a short gap as false", () => {
    expect(computeGapMetrics(GAPS, [{ startMs: 8800, lengthMs: 1600 }]).falseCount).toBe(1);
  });

  it("does not count a pause inside a clip as false", () => {
    expect(computeGapMetrics(GAPS, [{ startMs: 5000, lengthMs: 1600 }]).falseCount).toBe(0);
  });
});
