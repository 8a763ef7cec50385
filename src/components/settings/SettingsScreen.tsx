import { useTranslation } from "react-i18next";

import { CoachSettingsSection } from "@/src/components/coaching/CoachSettingsSection";
import { PlanSettingsSection } from "@/src/components/paywall/PlanSettingsSection";
import { TranscriptionSetup } from "@/src/components/transcription/TranscriptionSetup";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { usePreference } from "@/src/hooks/usePreference";

import { AboutSection } from "./AboutSection";
import { DetectionSection } from "./DetectionSection";
import { StorageSection } from "./StorageSection";

export const SettingsScreen = () => {
  const { t } = useTranslation("settings");
  const [language] = usePreference("language");
  return (
    <Screen header={<ScreenHeader title={t("title")} />} testID="settings-screen">
      <DetectionSection />
      <TranscriptionSetup language={language} />
      <CoachSettingsSection />
      <PlanSettingsSection />
      <StorageSection />
      <AboutSection />
    </Screen>
  );
};
