import { useTranslation } from "react-i18next";

import { WEEKLY_QUOTA_MINUTES } from "@/src/domain/quota";
import { useFormatters } from "@/src/hooks/useFormatters";

/** Returns the sentence that says when the free minutes return. */
export const useQuotaResetText = (resetDate: Date): string => {
  const { t } = useTranslation("paywall");
  const date = useFormatters().formatDate(resetDate).replace(/ /g, "\u00A0");
  return t("quota.resetDay", { minutes: WEEKLY_QUOTA_MINUTES, date });
};
