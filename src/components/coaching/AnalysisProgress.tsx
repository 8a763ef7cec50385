import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { createThemedStyles, LAYOUT, useColors } from "@/src/theme/theme";

export const AnalysisProgress = () => {
  const { t } = useTranslation("coaching");
  const colors = useColors();
  const styles = useStyles();
  return (
    <View accessible aria-busy style={styles.panel} testID="analysis-pending">
      <ActivityIndicator color={colors.accent} />
      <View style={styles.text}>
        <AppText weight="bold" color="accent">
          {t("analysis.pending")}
        </AppText>
        <AppText variant="callout">{t("analysis.pendingDetail")}</AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: LAYOUT.gap,
    padding: 14,
    borderRadius: LAYOUT.radius,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
}));
