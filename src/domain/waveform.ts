import { clamp } from "./clamp";
import { PEAK_INTERVAL_MS, type Hesitation, type TimeRange } from "./session";

export type WaveformBar = {
  /** From 0 (silence) to 1 (the loudest bar). */
  level: number;
  hasHesitation: boolean;
};

/** A longer session is drawn one window at a time, so that its markers stay apart. */
const MAX_UNWINDOWED_DURATION_MS = 300_000;
const MAX_WINDOW_DURATION_MS = 120_000;

// Peaks are in decibels, 255 steps for 60 dB. Bars show the 26 dB below the loudest one.
const VISIBLE_PEAK_SPAN = 110;
/** Keeps room noise from being scaled up to look like speech. */
const MIN_REFERENCE_PEAK = 140;
/** A bar samples at most this many peaks, so that the cost does not grow with the duration. */
const MAX_PEAKS_PER_BAR = 32;

/** Returns the position of `timeMs` in `range`, clamped to 0..1. */
export const getRangeFraction = ({ startMs, endMs }: TimeRange, timeMs: number): number =>
  endMs > startMs ? clamp((timeMs - startMs) / (endMs - startMs), 0, 1) : 0;

/** The inverse of `getRangeFraction`. The result is before the range's exclusive end. */
export const getRangeTimeMs = ({ startMs, endMs }: TimeRange, fraction: number): number =>
  Math.max(startMs, Math.min(endMs - 1, Math.round(startMs + fraction * (endMs - startMs))));

export const isWaveformWindowed = (durationMs: number): boolean =>
  durationMs > MAX_UNWINDOWED_DURATION_MS;

/** Returns the range to draw: the whole of a short session, or the window holding `timeMs`. */
export const getWaveformWindow = (durationMs: number, timeMs: number): TimeRange => {
  if (!isWaveformWindowed(durationMs)) {
    return { startMs: 0, endMs: durationMs };
  }
  const windowCount = Math.ceil(durationMs / MAX_WINDOW_DURATION_MS);
  const windowDurationMs = Math.ceil(durationMs / windowCount);
  const startMs =
    clamp(Math.floor(timeMs / windowDurationMs), 0, windowCount - 1) * windowDurationMs;
  return { startMs, endMs: Math.min(durationMs, startMs + windowDurationMs) };
};

const computeMeanPeak = (peaks: Uint8Array, { startMs, endMs }: TimeRange): number => {
  const startIndex = Math.floor(startMs / PEAK_INTERVAL_MS);
  const peakCount = Math.max(1, Math.floor(endMs / PEAK_INTERVAL_MS) - startIndex);
  const sampleCount = Math.min(peakCount, MAX_PEAKS_PER_BAR);
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    sum += peaks[startIndex + Math.floor((index * peakCount) / sampleCount)] ?? 0;
  }
  return sum / sampleCount;
};

/** Divides `range` into `barCount` equal bars. */
export const computeWaveformBars = (
  { peaks, hesitations }: { peaks: Uint8Array; hesitations: Pick<Hesitation, "offsetMs">[] },
  range: TimeRange,
  barCount: number,
): WaveformBar[] => {
  const barDurationMs = (range.endMs - range.startMs) / barCount;
  const meanPeaks = Array.from({ length: barCount }, (_, index) => {
    const startMs = range.startMs + index * barDurationMs;
    return computeMeanPeak(peaks, { startMs, endMs: startMs + barDurationMs });
  });
  const referencePeak = Math.max(MIN_REFERENCE_PEAK, ...meanPeaks);
  const markedIndexes = new Set(
    hesitations.map(({ offsetMs }) => Math.floor((offsetMs - range.startMs) / barDurationMs)),
  );

  return meanPeaks.map((meanPeak, index) => ({
    level: Math.max(0, 1 - (referencePeak - meanPeak) / VISIBLE_PEAK_SPAN),
    hasHesitation: markedIndexes.has(index),
  }));
};

/** Counts the hesitations in each of `binCount` equal parts of the session. */
export const computeHesitationHistogram = (
  hesitations: Pick<Hesitation, "offsetMs">[],
  durationMs: number,
  binCount: number,
): number[] => {
  const counts = new Array<number>(binCount).fill(0);
  for (const { offsetMs } of hesitations) {
    counts[clamp(Math.floor((offsetMs * binCount) / durationMs), 0, binCount - 1)]++;
  }
  return counts;
};
