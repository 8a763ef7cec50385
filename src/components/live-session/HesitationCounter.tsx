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

const HesitationRate = () => {
  const { t } = useTranslation("liveSession");
  const { formatDecimal } = useFormatters();
  const rate = useRecorderState((state) =>
    computeHesitationRate({
      hesitationCount: state.hesitationCount,
      durationMs: selectWholeSecondsMs(state),
    }),
  );
  return (
    <AppText
      isCentered
      isTabular={rate !== null}
      maxFontSizeMultiplier={1.4}
      style={styles.rate}
      testID="live-rate"
    >
      {rate === null ? t("ratePending") : t("rate", { rate: formatDecimal(rate) })}
    </AppText>
  );
};

type Props = {
  pose: MascotPose;
  /** Puts a smaller mascot beside the count instead of above it. */
  isCompact: boolean;
};

export const HesitationCounter = ({ pose, isCompact }: Props) => {
  const { t } = useTranslation("liveSession");
  const count = useRecorderState((state) => state.hesitationCount);
  return (
    <View accessible style={styles.container}>
      <View style={isCompact ? styles.row : styles.column}>
        <Mascot pose={pose} size={isCompact ? 96 : 148} hesitationCount={count} />
        <AppText
          variant="counter"
          color="onSolid"
          isTabular
          style={isCompact && styles.compactCount}
          testID="live-count"
        >
          {count}
        </AppText>
      </View>
      <AppText
        weight="semibold"
        color="onSolid"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.unit}
      >
        {t("hesitationUnit", { count })}
      </AppText>
      <HesitationRate />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  column: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: LAYOUT.gap },
  compactCount: { fontSize: 96, lineHeight: 102 },
  unit: { fontSize: 22, lineHeight: 28 },
  rate: { fontSize: 18, lineHeight: 26, color: LIVE_COLORS.secondaryText },
});
