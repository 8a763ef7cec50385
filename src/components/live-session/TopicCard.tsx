import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import type { Language } from "@/src/domain/language";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";

type Props = { topic: string; language: Language };

export const TopicCard = ({ topic, language }: Props) => {
  const { t } = useTranslation("liveSession");
  return (
    <View style={styles.card}>
      <AppText variant="caption" style={styles.caption}>
        {t("topic")}
      </AppText>
      <AppText weight="semibold" color="onSolid" accessibilityLanguage={language}>
        {topic}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: LAYOUT.gap,
    borderRadius: LAYOUT.radius,
    backgroundColor: LIVE_COLORS.surface,
  },
  caption: { color: LIVE_COLORS.secondaryText },
});
