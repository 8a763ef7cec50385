import type { Detection } from "@/src/domain/detection/hesitationDetector";

import type { Clip, Filler } from "./corpus";

const EARLY_TOLERANCE_MS = 100;
const LATE_TOLERANCE_MS = 200;
const MIN_TARGET_LENGTH_MS = 200;

export type FillerMatch = Filler & { detection: Detection | null };

export type ClipMatches = { clip: Clip; fillers: FillerMatch[]; falseDetections: Detection[] };

export const isTarget = ({ isClear, startMs, endMs }: Filler): boolean =>
  isClear && endMs - startMs >= MIN_TARGET_LENGTH_MS;

const isWithinTolerance = ({ detectedAtMs }: Detection, startMs: number, endMs: number) =>
  startMs - EARLY_TOLERANCE_MS <= detectedAtMs && detectedAtMs <= endMs + LATE_TOLERANCE_MS;

/**
 * Matches each detection with the first unmatched filler within the tolerance. A detection without
 * a match is false, unless it is within the tolerance of an ignored interval.
 */
export const matchDetections = (clip: Clip, detections: Detection[]): ClipMatches => {
  const fillers: FillerMatch[] = clip.events.map((filler) => ({ ...filler, detection: null }));
  const falseDetections: Detection[] = [];
  for (const detection of detections) {
    const match = fillers.find(
      (filler) => !filler.detection && isWithinTolerance(detection, filler.startMs, filler.endMs),
    );
    if (match) {
      match.detection = detection;
    } else if (
      !clip.ignoredIntervals.some((interval) => isWithinTolerance(detection, ...interval))
    ) {
      falseDetections.push(detection);
    }
  }
  return { clip, fillers, falseDetections };
};
