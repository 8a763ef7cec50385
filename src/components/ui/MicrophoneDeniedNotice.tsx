import { useTranslation } from "react-i18next";

import { useDependencies } from "@/src/hooks/useDependencies";

import { Notice } from "./Notice";

export const MicrophoneDeniedNotice = () => {
  const { t } = useTranslation();
  const { system } = useDependencies().services;
  return (
    <Notice
      icon="microphone-slash"
      title={t("microphoneDenied.title")}
      message={t("microphoneDenied.message")}
      action={{
        label: t("openSettings"),
        onPress: () => void system.openSettings(),
        testID: "open-system-settings",
      }}
      testID="microphone-denied"
    />
  );
};
