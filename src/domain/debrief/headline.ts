import { computeHesitationRate } from "@/src/domain/rate";
import type { Session } from "@/src/domain/session";

import type { Findings } from "./findings";

/** A smaller change in hesitations per minute is reported, but not called better or worse. */
const MIN_SIGNIFICANT_RATE_CHANGE = 0.3;

export type Headline = {
  kind:
    "short" | "mostly-silent" | "no-hesitations" | "first" | "best" | "better" | "steady" | "worse";
  /** This session's rate less the previous one's; null when either is missing. */
  rateChange: number | null;
};

/** Earlier sessions with the same language and sensitivity. */
export type Baseline = {
  previous: Pick<Session, "hesitationCount" | "durationMs"> | null;
  bestEarlierRate: number | null;
};

export const selectHeadline = (findings: Findings, baseline: Baseline): Headline => {
  const { rate, verdict } = findings.hesitationSummary;
  if (findings.isShort || rate === null) {
    return { kind: "short", rateChange: null };
  }
  if (!findings.isComparable) {
    return { kind: "mostly-silent", rateChange: null };
  }
  const previousRate = baseline.previous && computeHesitationRate(baseline.previous);
  const rateChange = previousRate === null ? null : Math.round((rate - previousRate) * 10) / 10;

  if (verdict === "none") {
    return { kind: "no-hesitations", rateChange };
  }
  if (rateChange === null) {
    return { kind: "first", rateChange };
  }
  if (baseline.bestEarlierRate !== null && rate < baseline.bestEarlierRate) {
    return { kind: "best", rateChange };
  }
  if (Math.abs(rateChange) < MIN_SIGNIFICANT_RATE_CHANGE) {
    return { kind: "steady", rateChange };
  }
  return { kind: rateChange < 0 ? "better" : "worse", rateChange };
};
