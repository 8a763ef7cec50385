import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { LANGUAGE_TOKENS } from "@/src/components/ui/languagePresentation";
import { ListRow } from "@/src/components/ui/ListRow";
import { MicrophoneDeniedNotice } from "@/src/components/ui/MicrophoneDeniedNotice";
import { useMicrophoneGate } from "@/src/hooks/useMicrophoneGate";
import { usePreference } from "@/src/hooks/usePreference";
import { useSensitivityTrial } from "@/src/hooks/useSensitivityTrial";
import { TRIAL_DURATION_MS } from "@/src/recording/sensitivityTrial";

import { SensitivityTrialPanel } from "./SensitivityTrialPanel";

/** The trial runs in a modal sheet, so that the settings it started with cannot change under it. */
export const SensitivityTrialRow = () => {
  const { t } = useTranslation(["settings", "common"]);
  const [language] = usePreference("language");
  const { isMicrophoneDenied, runWithPermission } = useMicrophoneGate();
  const trial = useSensitivityTrial();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const startTrial = () => runWithPermission(trial.start);

  const openSheet = async () => {
    await startTrial();
    setIsSheetVisible(true);
  };

  const closeSheet = () => {
    setIsSheetVisible(false);
    void trial.stop();
  };

  return (
    <>
      <ListRow
        title={t("trial.title")}
        titleColor="accent"
        trailing={<Icon name="microphone" color="accent" />}
        onPress={openSheet}
        testID="settings-trial"
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("trial.title")}
        description={t("trial.description", {
          seconds: millisecondsToSeconds(TRIAL_DURATION_MS),
          filler: LANGUAGE_TOKENS[language][0],
        })}
        onDismiss={closeSheet}
        testID="trial-sheet"
      >
        {isMicrophoneDenied ? (
          <MicrophoneDeniedNotice />
        ) : (
          <SensitivityTrialPanel trial={trial} onStart={startTrial} onStop={trial.stop} />
        )}
        <Button
          variant="neutral"
          label={t("common:done")}
          onPress={closeSheet}
          testID="trial-done"
        />
      </BottomSheet>
    </>
  );
};
