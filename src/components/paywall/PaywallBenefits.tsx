import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Mascot } from "@/src/components/ui/Mascot";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { useDependencies } from "@/src/hooks/useDependencies";

const OFFLINE_BENEFITS = ["listening"] as const;
const ALL_BENEFITS = [...OFFLINE_BENEFITS, "analysis", "liveCoach"] as const;

type Props = { title: string; subtitle?: string };

export const PaywallBenefits = ({ title, subtitle }: Props) => {
  const { t } = useTranslation("paywall");
  // On a short window, the mascot and the large title would push the prices off the screen.
  const isCompact = useIsCompactHeight();
  // A build without an AI URL must not sell the AI features.
  const benefits = useDependencies().services.aiCoach.isConfigured
    ? ALL_BENEFITS
    : OFFLINE_BENEFITS;
  return (
    <View style={styles.container}>
      {!isCompact && <Mascot pose="happy" size={92} />}
      <AppText
        role="heading"
        variant={isCompact ? "title" : "largeTitle"}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="callout" color="secondaryText" isCentered>
          {subtitle}
        </AppText>
      )}
      <View style={[styles.benefits, isCompact && styles.compactBenefits]}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={16} color="positive" />
            <AppText variant={isCompact ? "callout" : "body"} style={styles.benefitText}>
              {t(`benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  title: { maxWidth: 300 },
  benefits: { maxWidth: "100%", gap: 8, marginTop: 10 },
  compactBenefits: { gap: 2, marginTop: 4 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 10 },
  benefitText: { flexShrink: 1 },
});
