import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/src/components/ui/ListRow";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { useDependencies } from "@/src/hooks/useDependencies";
import { usePreference } from "@/src/hooks/usePreference";
import { FEEDBACK_MODES, type FeedbackMode } from "@/src/services/feedback/feedback";

/** Pressing a mode selects it and plays a sample of it, also when it is selected already. */
export const FeedbackRow = () => {
  const { t } = useTranslation("settings");
  const { feedback } = useDependencies().services;
  const [selectedMode, setSelectedMode] = usePreference("feedback");
  const sample = useMutation({
    mutationFn: async (mode: FeedbackMode) => {
      await feedback.prepare();
      feedback.play(mode);
    },
  });

  const selectMode = (mode: FeedbackMode) => {
    setSelectedMode(mode);
    sample.mutate(mode);
  };

  return (
    <ListRow
      canWrap
      title={t("detection.feedback")}
      description={sample.isError ? t("detection.sampleFailure") : undefined}
      trailing={
        <SegmentedControl
          label={t("detection.feedback")}
          options={FEEDBACK_MODES.map((value) => ({
            value,
            label: t(`detection.feedbackModes.${value}`),
          }))}
          value={selectedMode}
          onChange={selectMode}
          testID="settings-feedback"
        />
      }
    />
  );
};
