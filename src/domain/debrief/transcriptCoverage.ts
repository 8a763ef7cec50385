import type { TimeRange, TranscriptSegment } from "@/src/domain/session";

import { getLengthMs, mergeRanges, sumOverlapMs } from "./timeRanges";

export type TranscriptStatus =
  | "complete"
  /** Segments are still queued. */
  | "pending"
  /** Some segments failed and others have words. */
  | "partial"
  /** There are no words, and there are failed segments to transcribe again. */
  | "missing"
  /** Every segment was transcribed and none has words. */
  | "empty";

export type TranscriptCoverage = {
  status: TranscriptStatus;
  /** The transcribed parts of the speech range, disjoint and in order. */
  ranges: TimeRange[];
  /** The share of the speech range that `ranges` cover, from 0 to 1. */
  ratio: number;
};

const getStatus = (segments: readonly TranscriptSegment[], hasWords: boolean): TranscriptStatus => {
  if (segments.some(({ status }) => status === "queued")) {
    return "pending";
  }
  if (segments.some(({ status }) => status === "failed")) {
    return hasWords ? "partial" : "missing";
  }
  return hasWords ? "complete" : "empty";
};

/**
 * Each segment owns half of the silence on either side, so that a partial transcript keeps its
 * share of the pauses and its pace is comparable with that of a complete one.
 */
const getTranscribedRanges = (segments: readonly TranscriptSegment[], speechRange: TimeRange) =>
  mergeRanges(
    segments.flatMap(({ startMs, endMs, status }, index) => {
      const previous = segments[index - 1];
      const next = segments[index + 1];
      const ownedRange = {
        startMs: previous ? (previous.endMs + startMs) / 2 : speechRange.startMs,
        endMs: next ? (endMs + next.startMs) / 2 : speechRange.endMs,
      };
      return status === "done" ? ownedRange : [];
    }),
  );

export const computeTranscriptCoverage = (
  segments: readonly TranscriptSegment[],
  speechRange: TimeRange,
  hasWords: boolean,
): TranscriptCoverage => {
  const status = getStatus(segments, hasWords);
  const ranges =
    status === "complete" ? [speechRange] : getTranscribedRanges(segments, speechRange);
  return { status, ranges, ratio: sumOverlapMs(ranges, speechRange) / getLengthMs(speechRange) };
};
