import type { Pause, TimeRange } from "@/src/domain/session";

export const getLengthMs = ({ startMs, endMs }: TimeRange): number => endMs - startMs;

export const getMidpointMs = ({ startMs, endMs }: TimeRange): number => (startMs + endMs) / 2;

export const getOverlapMs = (first: TimeRange, second: TimeRange): number =>
  Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));

/** Returns how much of `range` the disjoint `ranges` cover. */
export const sumOverlapMs = (ranges: readonly TimeRange[], range: TimeRange): number =>
  ranges.reduce((sum, other) => sum + getOverlapMs(other, range), 0);

export const getPauseRange = ({ startMs, lengthMs }: Pause): TimeRange => ({
  startMs,
  endMs: startMs + lengthMs,
});

/** Merges the ranges that touch or overlap. `ranges` must be ordered by `startMs`. */
export const mergeRanges = (ranges: readonly TimeRange[]): TimeRange[] => {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) {
      lastRange.endMs = Math.max(lastRange.endMs, endMs);
    } else {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
};
