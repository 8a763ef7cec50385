import fc from "fast-check";

import {
  computeHesitationHistogram,
  computeWaveformBars,
  getRangeTimeMs,
  getWaveformWindow,
} from "@/src/domain/waveform";

const computeLevels = (peaks, range, barCount) =>
  computeWaveformBars({ peaks: Uint8Array.from(peaks), hesitations: [] }, range, barCount).map(
    ({ level }) => level,
  );

describe("computeWaveformBars", () => {
  it("scales levels to the loudest bar", () => {
    const levels = computeLevels([200, 200, 145, 145, 30, 30], { startMs: 0, endMs: 600 }, 3);

    expect(levels).toEqual([1, 0.5, 0]);
  });

  it("leaves room noise flat when there is no speech", () => {
    expect(computeLevels([25, 30], { startMs: 0, endMs: 200 }, 2)).toEqual([0, 0]);
  });

  it("repeats a peak when there are more bars than peaks", () => {
    expect(computeLevels([200, 0], { startMs: 0, endMs: 200 }, 4)).toEqual([1, 1, 0, 0]);
  });

  it("treats missing peaks as silence", () => {
    expect(computeLevels([], { startMs: 0, endMs: 1000 }, 2)).toEqual([0, 0]);
  });

  it("marks only the hesitations inside the range", () => {
    const hesitations = [500, 2500, 4000].map((offsetMs) => ({ offsetMs }));
    const range = { startMs: 1000, endMs: 4000 };

    const bars = computeWaveformBars({ peaks: new Uint8Array(), hesitations }, range, 3);

    expect(bars.map(({ hasHesitation }) => hasHesitation)).toEqual([false, true, false]);
  });
});

describe("getWaveformWindow", () => {
  it("returns the whole of a five-minute session", () => {
    expect(getWaveformWindow(300_000, 250_000)).toEqual({ startMs: 0, endMs: 300_000 });
  });

  it("returns two minutes of a one-hour session", () => {
    expect(getWaveformWindow(3_600_000, 250_000)).toEqual({ startMs: 240_000, endMs: 360_000 });
  });

  it("returns the last window at the end of the session", () => {
    expect(getWaveformWindow(3_600_000, 3_600_000).startMs).toBe(3_480_000);
  });

  it("stays the same for a seek to any fraction of it", () => {
    const durationArbitrary = fc.integer({ min: 1, max: 7_200_000 });
    const fractionArbitrary = fc.double({ min: -1, max: 2, noNaN: true });
    fc.assert(
      fc.property(
        durationArbitrary,
        fc.nat(),
        fractionArbitrary,
        (durationMs, timeMs, fraction) => {
          const range = getWaveformWindow(durationMs, timeMs % durationMs);

          expect(getWaveformWindow(durationMs, getRangeTimeMs(range, fraction))).toEqual(range);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("computeHesitationHistogram", () => {
  it("counts the hesitations of each bin", () => {
    const hesitations = [0, 900, 2100, 3000].map((offsetMs) => ({ offsetMs }));

    expect(computeHesitationHistogram(hesitations, 3000, 3)).toEqual([2, 0, 2]);
  });
});
