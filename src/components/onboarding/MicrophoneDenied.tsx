import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { IconListItem } from "@/src/components/ui/IconListItem";
import { useDependencies } from "@/src/hooks/useDependencies";

import { StepLayout } from "./StepLayout";
import { useFinishOnboarding } from "./useFinishOnboarding";

export const MicrophoneDenied = () => {
  const { t } = useTranslation(["onboarding", "common"]);
  const { system } = useDependencies().services;
  const { openHome } = useFinishOnboarding();
  return (
    <StepLayout
      pose="paused"
      title={t("denied.title")}
      subtitle={t("denied.subtitle")}
      footer={
        <>
          <Button
            label={t("common:openSettings")}
            onPress={() => void system.openSettings()}
            testID="open-system-settings"
          />
          <Button
            variant="link"
            label={t("microphone.skip")}
            onPress={openHome}
            testID="onboarding-skip"
          />
        </>
      }
      testID="onboarding-denied"
    >
      <IconListItem
        icon="gear"
        title={t("denied.settingsTitle")}
        description={t("denied.settingsDescription")}
      />
      <IconListItem
        icon="toggle-on"
        title={t("denied.allowTitle")}
        description={t("denied.allowDescription")}
      />
    </StepLayout>
  );
};
