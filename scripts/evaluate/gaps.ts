import {
  computeRms,
  concatenateSamples,
  convertDbToGain,
  createSilence,
  getDurationMs,
  iterateBuffers,
} from "@/dev/node/samples";
import { computeMedian, computeRatio } from "@/scripts/cli/statistics";
import { FRAME_SAMPLE_COUNT } from "@/src/domain/detection/frame";
import type { Pause } from "@/src/domain/session";

/** Cycled through. Gaps of `MIN_LONG_GAP_MS` or more must be found, and the others must not. */
const GAP_LENGTHS_MS = [1800, 1200, 2500, 1800, 1200, 4000];
const MIN_LONG_GAP_MS = 1800;
const LENGTH_TOLERANCE_MS = 200;

const SPEECH_DYNAMIC_RANGE_DB = 30;

export type Gap = { startMs: number; lengthMs: number };

/** Trims by level relative to the loudest frame, so the reference is independent of the model. */
export const trimToSpeech = (samples: Float32Array): Float32Array => {
  const frameLevels = [...iterateBuffers(samples, FRAME_SAMPLE_COUNT)].map(computeRms);
  const minLevel = Math.max(...frameLevels) * convertDbToGain(-SPEECH_DYNAMIC_RANGE_DB);
  const firstIndex = frameLevels.findIndex((level) => level >= minLevel);
  const lastIndex = frameLevels.findLastIndex((level) => level >= minLevel);
  return samples.subarray(firstIndex * FRAME_SAMPLE_COUNT, (lastIndex + 1) * FRAME_SAMPLE_COUNT);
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

export const computeGapMetrics = (gaps: Gap[], pauses: Pause[]) => {
  const longGaps = gaps.filter(({ lengthMs }) => lengthMs >= MIN_LONG_GAP_MS);
  const lengthErrorsMs = longGaps.flatMap((gap) => {
    const pause = pauses.find((candidate) => isOverlapping(gap, candidate));
    return pause ? [pause.lengthMs - gap.lengthMs] : [];
  });
  const foundCount = lengthErrorsMs.filter(
    (errorMs) => Math.abs(errorMs) <= LENGTH_TOLERANCE_MS,
  ).length;
  const falsePauses = pauses.filter((pause) => !longGaps.some((gap) => isOverlapping(gap, pause)));
  return {
    longGapCount: longGaps.length,
    recall: computeRatio(foundCount, longGaps.length),
    medianLengthErrorMs: computeMedian(lengthErrorsMs),
    shortGapCount: gaps.length - longGaps.length,
    falseCount: falsePauses.length,
  };
};
