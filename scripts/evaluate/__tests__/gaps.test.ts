import { concatenateSamples, createSilence, getDurationMs } from "@/dev/node/samples";
import { computeGapMetrics, joinWithGaps, trimToSpeech } from "@/scripts/evaluate/gaps";

const createSignal = (durationMs, level = 0.5) => createSilence(durationMs).fill(level);

describe("trimToSpeech", () => {
  it("removes faint ends and keeps inner silence", () => {
    const samples = concatenateSamples([
      createSignal(200, 0.01),
      createSignal(100),
      createSilence(300),
      createSignal(100, 0.02),
      createSignal(200, 0.01),
    ]);

    expect(getDurationMs(trimToSpeech(samples))).toBe(500);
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
});
