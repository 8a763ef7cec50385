import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/ui/Notice";
import { useLatestSession } from "@/src/hooks/sessionQueries";
import { usePreference } from "@/src/hooks/usePreference";

/** Explains why the best score and the trend change with the sensitivity, and names the way back. */
export const SensitivityChangeNote = () => {
  const { t } = useTranslation("settings");
  const [sensitivity] = usePreference("sensitivity");
  const { data: latestSession } = useLatestSession();
  if (!latestSession || latestSession.sensitivity === sensitivity) {
    return null;
  }
  return (
    <Notice
      icon="circle-info"
      tone="accent"
      message={t("detection.sensitivityChanged", { sensitivity: latestSession.sensitivity })}
      testID="settings-sensitivity-note"
    />
  );
};
