import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from "@/src/domain/detection/sensitivity";
import { usePreference } from "@/src/hooks/usePreference";
import { LAYOUT, useColors } from "@/src/theme/theme";

/** Sessions compare only at equal sensitivity, so an earlier value must be easy to select again. */
const SENSITIVITY_STEP = 5;

type Props = { testID: string };

export const SensitivitySlider = ({ testID }: Props) => {
  const { t } = useTranslation("settings");
  const colors = useColors();
  const [sensitivity, setSensitivity] = usePreference("sensitivity");
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText weight="semibold">{t("detection.sensitivity")}</AppText>
        <AppText variant="heading" isTabular>
          {sensitivity}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={t("detection.sensitivity")}
        minimumValue={MIN_SENSITIVITY}
        maximumValue={MAX_SENSITIVITY}
        step={SENSITIVITY_STEP}
        value={sensitivity}
        // A screen reader's adjustment fires no onSlidingComplete.
        onValueChange={(value) => setSensitivity(Math.round(value))}
        tapToSeek
        thumbSize={28}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={styles.slider}
        testID={testID}
      />
      <View style={styles.row}>
        <AppText variant="footnote" color="secondaryText" style={styles.minimumLabel}>
          {t("detection.fewerFalseBeeps")}
        </AppText>
        <AppText variant="footnote" color="secondaryText" style={styles.maximumLabel}>
          {t("detection.fewerMisses")}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: LAYOUT.gap,
  },
  slider: { height: LAYOUT.minTouchSize },
  minimumLabel: { flexShrink: 1 },
  maximumLabel: { flexShrink: 1, textAlign: "right" },
});
