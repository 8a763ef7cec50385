import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { CountdownBar } from "@/src/components/ui/CountdownBar";
import { Mascot } from "@/src/components/ui/Mascot";
import { usePreference } from "@/src/hooks/usePreference";
import { TRIAL_DURATION_MS, type TrialState } from "@/src/recording/sensitivityTrial";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";

type Props = { trial: TrialState };

export const TrialCounter = ({ trial: { status, remainingMs, hesitationCount } }: Props) => {
  const { t } = useTranslation("settings");
  const [language] = usePreference("language");
  return (
    <View style={[styles.panel, { backgroundColor: LIVE_COLORS.background[language] }]}>
      <View style={styles.row}>
        <Mascot size={88} hesitationCount={hesitationCount} />
        <View accessible testID="trial-count">
          <AppText variant="figure" isTabular style={styles.count}>
            {hesitationCount}
          </AppText>
          <AppText weight="semibold" style={styles.label}>
            {t("trial.hesitations", { count: hesitationCount })}
          </AppText>
        </View>
      </View>
      {status !== "finished" && (
        <>
          <CountdownBar remainingMs={remainingMs} totalMs={TRIAL_DURATION_MS} />
          <AppText variant="footnote" isCentered isTabular style={styles.label}>
            {status === "listening"
              ? t("trial.listening", { seconds: millisecondsToSeconds(remainingMs) })
              : t("trial.starting")}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: LAYOUT.radius, padding: LAYOUT.cardPadding, gap: 10 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 16,
  },
  // The minimum width keeps the mascot still when the label changes between singular and plural.
  count: { color: LIVE_COLORS.text, minWidth: 96 },
  label: { color: LIVE_COLORS.secondaryText },
});
