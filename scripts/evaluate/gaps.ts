import {
  computeRms,
  concatenateSamples,
  convertDbToGain,
  createSilence,
  getDurationMs,
  iterateBuffers,
} from "@/dev/node/samples";
import { computeMedian, computeQuantile, computeRatio } from "@/scripts/cli/statistics";
import { FRAME_SAMPLE_COUNT } from "@/src/domain/detection/frame";
import type { Pause } from "@/src/domain/session";

/** Cycled through. Gaps of `MIN_LONG_GAP_MS` or more must be found, and the others must not. */
const GAP_LENGTHS_MS = [1800, 1200, 2500, 1800, 1200, 4000];
const MIN_LONG_GAP_MS = 1800;
const LENGTH_TOLERANCE_MS = 200;

// Levels relative to the loudest frame of a clip.
const SYLLABLE_LEVEL_DB = -20;
const WORD_EDGE_LEVEL_DB = -30;

const SYLLABLE_FRAME_COUNT = 4;
const NOISE_FLOOR_QUANTILE = 0.1;
const NOISE_FLOOR_MARGIN_DB = 6;

export type Gap = { startMs: number; lengthMs: number };

/** Finds the first syllable, then moves back for as long as the sound is continuous. */
const countFramesBeforeSpeech = (levels: number[]): number => {
  const peakLevel = Math.max(...levels);
  const syllableLevel = peakLevel * convertDbToGain(SYLLABLE_LEVEL_DB);
  const edgeLevel = Math.max(
    peakLevel * convertDbToGain(WORD_EDGE_LEVEL_DB),
    computeQuantile(levels, NOISE_FLOOR_QUANTILE) * convertDbToGain(NOISE_FLOOR_MARGIN_DB),
  );
  const syllableIndex = levels.findIndex((_, index) =>
    levels.slice(index, index + SYLLABLE_FRAME_COUNT).every((level) => level >= syllableLevel),
  );
  return levels.slice(0, syllableIndex).findLastIndex((level) => level < edgeLevel) + 1;
};

/**
 * Trims by level, so the reference is independent of the model. A single threshold would keep room
 * noise, breaths and clicks, and the silence between two clips would be longer than their gap.
 */
export const trimToSpeech = (samples: Float32Array): Float32Array => {
  const levels = [...iterateBuffers(samples, FRAME_SAMPLE_COUNT)].map(computeRms);
  const startIndex = countFramesBeforeSpeech(levels);
  const endIndex = levels.length - countFramesBeforeSpeech(levels.toReversed());
  return samples.subarray(startIndex * FRAME_SAMPLE_COUNT, endIndex * FRAME_SAMPLE_COUNT);
};

export const joinWithGaps = ([firstUtterance, ...laterUtterances]: Float32Array[]) => {
  const parts = [firstUtterance];
  const gaps: Gap[] = [];
  let startMs = getDurationMs(firstUtterance);
  laterUtterances.forEach((utterance, index) => {
    const lengthMs = GAP_LENGTHS_MS[index % GAP_LENGTHS_MS.length];
    gaps.push({ startMs, lengthMs });
    parts.push(createSilence(lengthMs), utterance);
    startMs += lengthMs + getDurationMs(utterance);
  });
  return { samples: concatenateSamples(parts), gaps };
};

const isOverlapping = (gap: Gap, pause: Pause) =>
  pause.startMs < gap.startMs + gap.lengthMs && gap.startMs < pause.startMs + pause.lengthMs;

/** Pauses away from every gap are the readers' own, and are not scored. */
export const computeGapMetrics = (gaps: Gap[], pauses: Pause[]) => {
  const longGaps = gaps.filter(({ lengthMs }) => lengthMs >= MIN_LONG_GAP_MS);
  const lengthErrorsMs = longGaps.flatMap((gap) => {
    const pause = pauses.find((candidate) => isOverlapping(gap, candidate));
    return pause ? [pause.lengthMs - gap.lengthMs] : [];
  });
  const foundCount = lengthErrorsMs.filter(
    (errorMs) => Math.abs(errorMs) <= LENGTH_TOLERANCE_MS,
  ).length;
  const shortGaps = gaps.filter(({ lengthMs }) => lengthMs < MIN_LONG_GAP_MS);
  return {
    longGapCount: longGaps.length,
    recall: computeRatio(foundCount, longGaps.length),
    medianLengthErrorMs: computeMedian(lengthErrorsMs),
    shortGapCount: shortGaps.length,
    falseCount: shortGaps.filter((gap) => pauses.some((pause) => isOverlapping(gap, pause))).length,
  };
};
