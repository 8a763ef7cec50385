import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Mascot } from "@/src/components/ui/Mascot";
import type { MascotPose } from "@/src/components/ui/MascotDrawing";
import { computeHesitationRate } from "@/src/domain/rate";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useRecorderState } from "@/src/hooks/useRecorderState";
import { selectWholeSecondsMs } from "@/src/recording/recorderState";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";

type RateProps = { isStarting: boolean; isCentered: boolean };

const HesitationRate = ({ isStarting, isCentered }: RateProps) => {
  const { t } = useTranslation("liveSession");
  const { formatDecimal } = useFormatters();
  const rate = useRecorderState((state) =>
    computeHesitationRate({
      hesitationCount: state.hesitationCount,
      durationMs: selectWholeSecondsMs(state),
    }),
  );
  const placeholder = t(isStarting ? "starting" : "ratePending");
  return (
    <AppText
      isCentered={isCentered}
      isTabular={rate !== null}
      maxFontSizeMultiplier={1.4}
      style={styles.rate}
      testID="live-rate"
    >
      {rate === null ? placeholder : t("rate", { rate: formatDecimal(rate) })}
    </AppText>
  );
};

const MASCOT_SIZES = { large: 148, medium: 96, small: 56 };

export type CounterSize = keyof typeof MASCOT_SIZES;

type Props = {
  pose: MascotPose;
  size: CounterSize;
  /** Dims the count, so that nobody starts talking before the microphone is open. */
  isStarting: boolean;
};

/** "large" stacks its parts, "medium" has the mascot beside the count, and "small" is one row. */
export const HesitationCounter = ({ pose, size, isStarting }: Props) => {
  const { t } = useTranslation("liveSession");
  const count = useRecorderState((state) => state.hesitationCount);
  return (
    <View accessible style={[styles.container, size === "small" ? styles.row : styles.column]}>
      <View style={size === "large" ? styles.column : styles.row}>
        <Mascot pose={pose} size={MASCOT_SIZES[size]} hesitationCount={count} />
        <AppText
          variant={size === "small" ? "figure" : "counter"}
          color="onSolid"
          isTabular
          style={[size === "medium" && styles.mediumCount, isStarting && styles.dimmedCount]}
          testID="live-count"
        >
          {count}
        </AppText>
      </View>
      <View style={size === "small" ? styles.inlineLabels : styles.column}>
        <AppText weight="semibold" color="onSolid" maxFontSizeMultiplier={1.2} style={styles.unit}>
          {t("hesitationUnit", { count })}
        </AppText>
        <HesitationRate isStarting={isStarting} isCentered={size !== "small"} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center" },
  column: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: LAYOUT.gap },
  inlineLabels: { flexShrink: 1 },
  mediumCount: { fontSize: 96, lineHeight: 102 },
  dimmedCount: { opacity: 0.45 },
  unit: { fontSize: 22, lineHeight: 28 },
  rate: { fontSize: 18, lineHeight: 26, color: LIVE_COLORS.secondaryText },
});
