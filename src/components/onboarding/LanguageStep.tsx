import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { LANGUAGES } from "@/src/domain/language";
import { useDependencies } from "@/src/hooks/useDependencies";
import { usePreference } from "@/src/hooks/usePreference";
import { LAYOUT } from "@/src/theme/theme";

import { LanguageTile } from "./LanguageTile";
import { StepLayout } from "./StepLayout";
import type { StepProps } from "./steps";

export const LanguageStep = ({ navigation }: StepProps) => {
  const { t } = useTranslation("onboarding");
  const { system } = useDependencies().services;
  const [, saveLanguage] = usePreference("language");
  const [selectedLanguage, setSelectedLanguage] = useState(() => system.getInterfaceLanguage());

  const confirmLanguage = () => {
    saveLanguage(selectedLanguage);
    navigation.navigate("MicrophoneStep");
  };

  return (
    <StepLayout
      pose="idle"
      title={t("language.title")}
      subtitle={t("language.subtitle")}
      footer={
        <Button
          label={t("continue")}
          onPress={confirmLanguage}
          testID="onboarding-language-continue"
        />
      }
      testID="onboarding-language"
    >
      <View role="radiogroup" aria-label={t("language.title")} style={styles.tiles}>
        {LANGUAGES.map((language) => (
          <LanguageTile
            key={language}
            language={language}
            isSelected={language === selectedLanguage}
            onPress={() => setSelectedLanguage(language)}
          />
        ))}
      </View>
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: LAYOUT.gap },
});
