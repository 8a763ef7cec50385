import { useTranslation } from "react-i18next";

import { FREE_ANALYSIS_COUNT, FREE_LIVE_COACH_SESSION_COUNT } from "@/src/coaching/aiAccess";
import type { PaywallReason } from "@/src/components/navigation/routes";
import { useQuotaResetText } from "@/src/components/quota/useQuotaResetText";
import { useQuota } from "@/src/hooks/useQuota";

/** Returns the sentence about the limit that opened the Paywall, if one did. */
export const usePaywallReasonText = (reason: PaywallReason): string | undefined => {
  const { t } = useTranslation("paywall");
  const { remainingMs, resetDate } = useQuota();
  const resetText = useQuotaResetText(resetDate);

  if (reason === "analysis") return t("reasons.analysis", { total: FREE_ANALYSIS_COUNT });
  if (reason === "live-coach")
    return t("reasons.liveCoach", { total: FREE_LIVE_COACH_SESSION_COUNT });
  return remainingMs === 0 ? resetText : undefined;
};
