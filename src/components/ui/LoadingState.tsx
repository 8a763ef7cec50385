import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/src/theme/theme";

export const LoadingState = () => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t("loading")}
      size="large"
      color={colors.accent}
      style={styles.indicator}
      testID="loading"
    />
  );
};

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 32 },
});
