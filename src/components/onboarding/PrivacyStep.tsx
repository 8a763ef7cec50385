import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { IconListItem } from "@/src/components/ui/IconListItem";

import { DetectionExample } from "./DetectionExample";
import { StepLayout } from "./StepLayout";
import type { StepProps } from "./steps";

export const PrivacyStep = ({ navigation }: StepProps) => {
  const { t } = useTranslation("onboarding");
  return (
    <StepLayout
      pose="wince"
      badge={<DetectionExample />}
      title={t("privacy.title")}
      subtitle={t("privacy.subtitle")}
      footer={
        <Button
          label={t("continue")}
          onPress={() => navigation.navigate("LanguageStep")}
          testID="onboarding-privacy-continue"
        />
      }
      testID="onboarding-privacy"
    >
      <IconListItem
        icon="lock"
        title={t("privacy.audioTitle")}
        description={t("privacy.audioDescription")}
      />
      <IconListItem
        icon="plane"
        title={t("privacy.offlineTitle")}
        description={t("privacy.offlineDescription")}
      />
      <IconListItem
        icon="user-slash"
        title={t("privacy.accountTitle")}
        description={t("privacy.accountDescription")}
      />
    </StepLayout>
  );
};
