import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import type { TrialState } from "@/src/recording/sensitivityTrial";

import { SensitivitySlider } from "./SensitivitySlider";
import { TrialCounter } from "./TrialCounter";

type Props = { trial: TrialState; onStart: () => void; onStop: () => void };

export const SensitivityTrialPanel = ({ trial, onStart, onStop }: Props) => {
  const { t } = useTranslation("settings");
  const startButton = (
    <Button
      variant="accent"
      icon="microphone"
      label={t(trial.status === "idle" ? "trial.start" : "trial.tryAgain")}
      onPress={onStart}
      testID="trial-restart"
    />
  );

  switch (trial.status) {
    // The permission was missing when the sheet opened.
    case "idle":
      return startButton;
    case "starting":
    case "listening":
      return (
        <>
          <TrialCounter trial={trial} />
          <Button
            variant="accent"
            icon="stop"
            label={t("trial.stop")}
            isBusy={trial.status === "starting"}
            onPress={onStop}
            testID="trial-stop"
          />
        </>
      );
    case "finished":
      return (
        <>
          <TrialCounter trial={trial} />
          <AppText variant="callout" color="secondaryText">
            {t("trial.advice")}
          </AppText>
          <SensitivitySlider testID="trial-sensitivity" />
          {startButton}
        </>
      );
    case "failed":
      return (
        <>
          <ErrorNotice message={t("trial.failure")} />
          {startButton}
        </>
      );
  }
};
