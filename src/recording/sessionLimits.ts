import { millisecondsInHour, millisecondsInSecond } from "date-fns/constants";

import { TEST_DURATION_MS } from "@/src/domain/testScore";

import type { LiveEndReason } from "./recorderState";

export const MAX_SESSION_DURATION_MS = 2 * millisecondsInHour;

type Position = { elapsedMs: number; isTest: boolean; remainingQuotaMs: number };

/** Returns the limit that ends a session at `elapsedMs`. The quota ends it on a whole second. */
export const findReachedLimit = (position: Position): LiveEndReason | null => {
  const { elapsedMs, isTest, remainingQuotaMs } = position;
  if (isTest) {
    return elapsedMs >= TEST_DURATION_MS ? "test-complete" : null;
  }
  if (remainingQuotaMs <= 0 && elapsedMs % millisecondsInSecond === 0) {
    return "quota";
  }
  return elapsedMs >= MAX_SESSION_DURATION_MS ? "duration-limit" : null;
};
