import { useTranslation } from "react-i18next";

import { TranscriptionSetup } from "@/src/components/transcription/TranscriptionSetup";
import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { IconListItem } from "@/src/components/ui/IconListItem";
import { usePreference } from "@/src/hooks/usePreference";
import { useTranscriberAvailability } from "@/src/hooks/useTranscriberAvailability";

import { StepLayout } from "./StepLayout";
import { useFinishOnboarding } from "./useFinishOnboarding";

export const MicrophoneGranted = () => {
  const { t } = useTranslation("onboarding");
  const [language] = usePreference("language");
  const { availability } = useTranscriberAvailability(language);
  const { openHome, openTest } = useFinishOnboarding();
  return (
    <StepLayout
      pose="happy"
      badge={<Chip tone="positive" icon="check" label={t("ready.microphoneOn")} />}
      title={t("ready.title")}
      subtitle={t("ready.subtitle")}
      footer={
        <>
          <Button
            icon="stopwatch"
            label={t("ready.startTest")}
            onPress={openTest}
            testID="onboarding-test"
          />
          <Button
            variant="link"
            label={t("ready.skipTest")}
            onPress={openHome}
            testID="onboarding-skip"
          />
        </>
      }
      testID="onboarding-ready"
    >
      <TranscriptionSetup language={language} />
      {/* The setup notice takes the room of this tip, which Home's greeting repeats. */}
      {availability === "available" && (
        <IconListItem
          icon="mobile-screen"
          title={t("ready.placementTitle")}
          description={t("ready.placementDescription")}
        />
      )}
      <IconListItem
        icon="volume-high"
        title={t("ready.volumeTitle")}
        description={t("ready.volumeDescription")}
      />
    </StepLayout>
  );
};
