import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { LANGUAGE_TONES } from "@/src/components/ui/languagePresentation";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import type { Language } from "@/src/domain/language";
import type { TestTopic, TopicCategory } from "@/src/domain/testTopics";
import { LAYOUT, useColors } from "@/src/theme/theme";

const CATEGORY_ICONS: Record<TopicCategory, string> = {
  interview: "briefcase",
  pitch: "bullhorn",
  story: "book-open",
};

type Props = { topic: TestTopic; language: Language; onNextTopic: () => void };

export const TopicSuggestion = ({ topic, language, onNextTopic }: Props) => {
  const { t } = useTranslation("test");
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const tone = LANGUAGE_TONES[language];
  useAnnouncement(topic[language]);
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.category}>
        <Icon name={CATEGORY_ICONS[topic.category]} size={14} color={tone} />
        <AppText variant="caption" color={tone}>
          {t(`intro.categories.${topic.category}`)}
        </AppText>
      </View>
      <View style={styles.topic}>
        <AppText
          accessibilityLanguage={language}
          variant={isCompact ? "title" : "largeTitle"}
          isCentered
          testID="test-topic"
        >
          {topic[language]}
        </AppText>
      </View>
      <Button
        variant="secondary"
        icon="shuffle"
        label={t("intro.anotherTopic")}
        onPress={onNextTopic}
        style={styles.nextButton}
        testID="test-next-topic"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: LAYOUT.gap,
    borderRadius: LAYOUT.radius,
    padding: LAYOUT.margin,
  },
  category: { flexDirection: "row", alignItems: "center", gap: 8 },
  // The minimum height keeps the button still while topics of different lengths go by.
  topic: { flexGrow: 1, minHeight: 116, alignSelf: "stretch", justifyContent: "center" },
  nextButton: {
    maxWidth: "100%",
    minHeight: LAYOUT.minTouchSize,
    borderRadius: LAYOUT.minTouchSize / 2,
    paddingHorizontal: LAYOUT.margin,
  },
});
