import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { AiAnalysis } from "@/src/domain/aiAnalysis";

/** Tells a screen reader how a pending analysis ended. A stored result is not announced. */
export const useAnalysisAnnouncement = (status: AiAnalysis["status"] | undefined) => {
  const { t } = useTranslation("coaching", { keyPrefix: "analysis" });
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === "pending" && (status === "done" || status === "failed")) {
      AccessibilityInfo.announceForAccessibility(t(status));
    }
    previousStatus.current = status;
  }, [status, t]);
};
