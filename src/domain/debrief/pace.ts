import { clamp } from "@/src/domain/clamp";
import type { Language } from "@/src/domain/language";
import { MIN_RATED_DURATION_MS, MS_PER_MINUTE } from "@/src/domain/rate";
import type { Pause, TimeRange, Word } from "@/src/domain/session";

import { getLengthMs, getMidpointMs, getPauseRange, sumOverlapMs } from "./timeRanges";
import { createWordCounter } from "./words";

/** In words per minute; both ends are inclusive. */
export type PaceBand = { min: number; max: number };

export const COMFORTABLE_PACE: Record<Language, PaceBand> = {
  en: { min: 110, max: 170 },
  fr: { min: 120, max: 180 },
};

export type PacePoint = { offsetMs: number; wordsPerMinute: number };

/** The highest point above the band or, without one, the lowest point below it. */
export type PaceOutlier = PacePoint & {
  /** "pause" is a low point that silence explains. */
  kind: "rush" | "slowdown" | "pause";
};

export type Pace = {
  wordsPerMinute: number;
  verdict: "slow" | "comfortable" | "fast";
  band: PaceBand;
  /** The pace over time: one series for each run of transcribed speech. Never empty. */
  series: PacePoint[][];
  outlier: PaceOutlier | null;
};

type PaceInput = {
  language: Language;
  words: readonly Word[];
  pauses: readonly Pause[];
  speechRange: TimeRange;
  transcribedRanges: readonly TimeRange[];
};

type Bin = TimeRange & { wordCount: number; transcribedMs: number };

const TARGET_BIN_LENGTH_MS = 5000;
/** Bounds the size of the chart, and keeps the work for each bin linear in the session's length. */
const MAX_BIN_COUNT = 48;
/** A point averages this many bins on each side, with linearly decreasing weights. */
const SMOOTHING_RADIUS = 2;
/** The share of silence around a low point from which it counts as a pause. */
const MIN_SILENCE_RATIO = 0.25;

const computeWordsPerMinute = (wordCount: number, lengthMs: number): number =>
  Math.round((wordCount * MS_PER_MINUTE) / lengthMs);

/** Returns words per minute, or null under `MIN_RATED_DURATION_MS` and instead of 0. */
export const computeOverallPace = (wordCount: number, transcribedMs: number): number | null =>
  transcribedMs < MIN_RATED_DURATION_MS
    ? null
    : computeWordsPerMinute(wordCount, transcribedMs) || null;

const createBins = ({ language, words, speechRange, transcribedRanges }: PaceInput): Bin[] => {
  const lengthMs = Math.max(1, getLengthMs(speechRange));
  const binCount = Math.min(Math.floor(lengthMs / TARGET_BIN_LENGTH_MS) + 1, MAX_BIN_COUNT);
  const binLengthMs = lengthMs / binCount;
  const bins = Array.from({ length: binCount }, (_, index) => {
    const startMs = speechRange.startMs + index * binLengthMs;
    const range = { startMs, endMs: startMs + binLengthMs };
    return { ...range, wordCount: 0, transcribedMs: sumOverlapMs(transcribedRanges, range) };
  });
  const countWords = createWordCounter(language);
  for (const word of words) {
    const index = Math.floor((getMidpointMs(word) - speechRange.startMs) / binLengthMs);
    // The recognizer can time a word slightly outside the detected speech.
    const bin = bins[clamp(index, 0, binCount - 1)];
    bin.wordCount += countWords(word.text);
  }
  return bins;
};

const computeSmoothedPace = (bins: Bin[], centerIndex: number): number => {
  const getWeight = (index: number) =>
    Math.max(0, SMOOTHING_RADIUS + 1 - Math.abs(index - centerIndex));
  const sumField = (field: "wordCount" | "transcribedMs") =>
    bins.reduce((sum, bin, index) => sum + bin[field] * getWeight(index), 0);
  return computeWordsPerMinute(sumField("wordCount"), sumField("transcribedMs"));
};

const createSeries = (bins: Bin[]): PacePoint[][] => {
  // Relative to the best bin, so that a sparse transcript of a long session still has points.
  const minTranscribedMs = Math.max(...bins.map((bin) => bin.transcribedMs)) / 2;
  const series: PacePoint[][] = [[]];
  bins.forEach((bin, centerIndex) => {
    if (bin.transcribedMs < minTranscribedMs) {
      series.push([]);
      return;
    }
    series[series.length - 1].push({
      offsetMs: Math.round(getMidpointMs(bin)),
      wordsPerMinute: computeSmoothedPace(bins, centerIndex),
    });
  });
  return series.filter((points) => points.length > 0);
};

const findOutlier = (
  points: PacePoint[],
  band: PaceBand,
  pauses: readonly Pause[],
  binLengthMs: number,
): PaceOutlier | null => {
  const sortedPoints = [...points].sort((a, b) => a.wordsPerMinute - b.wordsPerMinute);
  const lowest = sortedPoints[0];
  const highest = sortedPoints[sortedPoints.length - 1];
  if (highest.wordsPerMinute > band.max) {
    return { ...highest, kind: "rush" };
  }
  if (lowest.wordsPerMinute >= band.min) {
    return null;
  }
  const range = { startMs: lowest.offsetMs - binLengthMs, endMs: lowest.offsetMs + binLengthMs };
  const silenceRatio = sumOverlapMs(pauses.map(getPauseRange), range) / getLengthMs(range);
  const isSilence = silenceRatio >= MIN_SILENCE_RATIO || lowest.wordsPerMinute === 0;
  return { ...lowest, kind: isSilence ? "pause" : "slowdown" };
};

const getVerdict = (wordsPerMinute: number, band: PaceBand): Pace["verdict"] => {
  if (wordsPerMinute < band.min) {
    return "slow";
  }
  return wordsPerMinute > band.max ? "fast" : "comfortable";
};

/** Analyzes the transcribed part of `speechRange`. Null where `computeOverallPace` is null. */
export const analyzePace = (input: PaceInput): Pace | null => {
  const bins = createBins(input);
  const wordsPerMinute = computeOverallPace(
    bins.reduce((sum, bin) => sum + bin.wordCount, 0),
    sumOverlapMs(input.transcribedRanges, input.speechRange),
  );
  if (wordsPerMinute === null) {
    return null;
  }
  const band = COMFORTABLE_PACE[input.language];
  const series = createSeries(bins);
  return {
    wordsPerMinute,
    verdict: getVerdict(wordsPerMinute, band),
    band,
    series,
    outlier: findOutlier(series.flat(), band, input.pauses, getLengthMs(bins[0])),
  };
};
