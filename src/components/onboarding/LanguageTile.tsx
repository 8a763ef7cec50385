import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { LANGUAGE_TOKENS, LANGUAGE_TONES } from "@/src/components/ui/languagePresentation";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { LANGUAGE_NAMES, type Language } from "@/src/domain/language";
import { LAYOUT, useColors } from "@/src/theme/theme";

const QUOTED_TOKENS: Record<Language, string> = { en: "“um”", fr: "«\u00A0euh\u00A0»" };

type Props = { language: Language; isSelected: boolean; onPress: () => void };

export const LanguageTile = ({ language, isSelected, onPress }: Props) => {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const tone = LANGUAGE_TONES[language];
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <Touchable
      role="radio"
      aria-label={LANGUAGE_NAMES[language]}
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={onPress}
      style={[
        styles.tile,
        {
          minHeight: isCompact ? 150 : 190,
          backgroundColor,
          borderColor: isSelected ? colors[tone] : backgroundColor,
        },
      ]}
      testID={`onboarding-language-${language}`}
    >
      <View style={styles.checkmark}>
        {isSelected && <Icon name="circle-check" size={22} color={tone} />}
      </View>
      <View style={styles.example}>
        <AppText
          variant={isCompact ? "largeTitle" : "figure"}
          color={tone}
          allowFontScaling={false}
        >
          {QUOTED_TOKENS[language]}
        </AppText>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1.25}>
        {LANGUAGE_NAMES[language]}
      </AppText>
      <AppText
        variant="callout"
        weight="semibold"
        color={tone}
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {LANGUAGE_TOKENS[language].join(", ")}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    borderRadius: LAYOUT.radius,
    borderWidth: 3,
    paddingVertical: 11,
  },
  checkmark: { alignSelf: "flex-end", height: 22, marginRight: 11 },
  example: { flexGrow: 1, justifyContent: "center" },
});
