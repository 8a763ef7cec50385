import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { IconListItem } from "@/src/components/ui/IconListItem";
import { ListSection } from "@/src/components/ui/ListSection";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { LAYOUT } from "@/src/theme/theme";

const SECTIONS = [
  {
    titleKey: "onPhone",
    items: [
      { key: "audio", icon: "microphone" },
      { key: "transcript", icon: "file-lines" },
      { key: "sessions", icon: "lock" },
    ],
  },
  {
    titleKey: "withConsent",
    items: [
      { key: "analysis", icon: "wand-magic-sparkles" },
      { key: "liveCoach", icon: "comment-dots" },
      { key: "sharing", icon: "arrow-up-from-bracket" },
    ],
  },
  {
    titleKey: "control",
    items: [
      { key: "revoke", icon: "toggle-off" },
      { key: "deletion", icon: "trash" },
    ],
  },
] as const;

export const PrivacyScreen = () => {
  const { t } = useTranslation("settings");
  return (
    <Screen header={<ScreenHeader title={t("privacy.title")} />} testID="privacy-screen">
      <View style={styles.summary}>
        <Mascot pose="happy" size={84} />
        <AppText role="heading" variant="title" isCentered style={styles.headline}>
          {t("privacy.headline")}
        </AppText>
        <AppText variant="callout" color="secondaryText" isCentered>
          {t("privacy.summary")}
        </AppText>
      </View>
      {SECTIONS.map(({ titleKey, items }) => (
        <ListSection key={titleKey} title={t(`privacy.${titleKey}`)}>
          {items.map(({ key, icon }) => (
            <View key={key} style={styles.item} testID={`privacy-${key}`}>
              <IconListItem
                icon={icon}
                title={t(`privacy.${key}.title`)}
                description={t(`privacy.${key}.description`)}
              />
            </View>
          ))}
        </ListSection>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: 6, paddingBottom: 8 },
  headline: { maxWidth: 280 },
  item: { paddingHorizontal: LAYOUT.cardPadding, paddingVertical: 14 },
});
