import { computeMedian, computeRatio, sumValues } from "@/scripts/cli/statistics";
import { MS_PER_MINUTE } from "@/src/domain/rate";

import { isTarget, type ClipMatches, type FillerMatch } from "./matching";

const LENGTH_BUCKETS = [
  { name: "0-199ms", minMs: 0, maxMs: 200 },
  { name: "200-299ms", minMs: 200, maxMs: 300 },
  { name: "300-499ms", minMs: 300, maxMs: 500 },
  { name: "500-799ms", minMs: 500, maxMs: 800 },
  { name: "800ms+", minMs: 800, maxMs: Infinity },
];

const computeRecall = (fillers: FillerMatch[]) =>
  computeRatio(fillers.filter(({ detection }) => detection).length, fillers.length);

/** Pools the clips of one set. Metrics that need targets are null for a set without any. */
export const computeDetectionMetrics = (clipMatches: ClipMatches[]) => {
  const minutes = sumValues(clipMatches.map(({ clip }) => clip.durationMs)) / MS_PER_MINUTE;
  const falseCount = sumValues(clipMatches.map(({ falseDetections }) => falseDetections.length));
  const fillers = clipMatches.flatMap((matches) => matches.fillers);
  const targets = fillers.filter(isTarget);
  const matched = targets.flatMap(({ detection, ...filler }) =>
    detection ? [{ filler, detection }] : [],
  );
  const hasTargets = targets.length > 0;

  return {
    minutes,
    targetCount: targets.length,
    falseCount,
    falsePerMinute: computeRatio(falseCount, minutes),
    precision: hasTargets ? computeRatio(matched.length, matched.length + falseCount) : null,
    recall: computeRecall(targets),
    f1: hasTargets ? (2 * matched.length) / (targets.length + matched.length + falseCount) : null,
    allFillerRecall: computeRecall(fillers),
    medianLatencyMs: computeMedian(
      matched.map(({ filler, detection }) => detection.detectedAtMs - filler.startMs),
    ),
    medianOnsetErrorMs: computeMedian(
      matched.map(({ filler, detection }) => Math.abs(detection.offsetMs - filler.startMs)),
    ),
    tokenAccuracy: computeRatio(
      matched.filter(({ filler, detection }) => detection.token === filler.token).length,
      matched.length,
    ),
  };
};

/** Recall over clear fillers, those too short to be targets included. */
export const computeRecallByLength = (clipMatches: ClipMatches[]) => {
  const clearFillers = clipMatches
    .flatMap(({ fillers }) => fillers)
    .filter(({ isClear }) => isClear);
  return LENGTH_BUCKETS.map(({ name, minMs, maxMs }) => {
    const fillers = clearFillers.filter(
      ({ startMs, endMs }) => endMs - startMs >= minMs && endMs - startMs < maxMs,
    );
    return { name, fillerCount: fillers.length, recall: computeRecall(fillers) };
  }).filter(({ fillerCount }) => fillerCount > 0);
};

/** Locates each false detection and missed target, for error analysis. */
export const listErrors = (clipMatches: ClipMatches[]) => ({
  falseDetections: clipMatches.flatMap(({ clip: { audioPath }, falseDetections }) =>
    falseDetections.map((detection) => ({ audioPath, ...detection })),
  ),
  missedTargets: clipMatches.flatMap(({ clip: { audioPath }, fillers }) =>
    fillers
      .filter((filler) => isTarget(filler) && !filler.detection)
      .map(({ startMs, endMs, token }) => ({ audioPath, startMs, endMs, token })),
  ),
});
