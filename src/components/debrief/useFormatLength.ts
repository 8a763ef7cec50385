import { useTranslation } from "react-i18next";

import { MS_PER_MINUTE } from "@/src/domain/rate";
import { formatDuration } from "@/src/i18n/formatters";

/** Returns a formatter for a length of speech: "32 s" under a minute, and "1:12" from there. */
export const useFormatLength = () => {
  const { t } = useTranslation("debrief");
  return (lengthMs: number): string =>
    lengthMs < MS_PER_MINUTE
      ? t("seconds", { seconds: Math.max(1, Math.floor(lengthMs / 1000)) })
      : formatDuration(lengthMs);
};
