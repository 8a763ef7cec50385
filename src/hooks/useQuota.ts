import { useEffect } from "react";

import { getQuotaResetDate, getRemainingQuotaMs, roundRemainingQuotaMs } from "@/src/domain/quota";

import { useDependencies } from "./useDependencies";
import { useTimeDependentValue } from "./useTimeDependentValue";

/**
 * Returns the free tier's listening time, whether or not the user is on it. `remainingMs` is
 * rounded as it is shown, so that Home does not render at each write of a running session.
 */
export const useQuota = (): { remainingMs: number; resetDate: Date } => {
  const { quotaTracker } = useDependencies();
  const remainingMs = useTimeDependentValue(({ usageWeek }, now) =>
    roundRemainingQuotaMs(getRemainingQuotaMs(usageWeek, now)),
  );
  const resetTimeMs = useTimeDependentValue(({ usageWeek }, now) =>
    getQuotaResetDate(usageWeek, now).getTime(),
  );

  // `resetTimeMs` changes whenever the clock moves to another week.
  useEffect(() => {
    quotaTracker.saveClockCorrection().catch((error: unknown) => {
      console.warn("The corrected usageWeek could not be persisted.", error);
    });
  }, [quotaTracker, resetTimeMs]);

  return { remainingMs, resetDate: new Date(resetTimeMs) };
};
