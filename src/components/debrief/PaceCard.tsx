import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import type { Pace } from "@/src/domain/debrief/pace";
import { getPaceRanges } from "@/src/domain/debrief/playbackRanges";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { formatDuration } from "@/src/i18n/formatters";
import { LAYOUT } from "@/src/theme/theme";

import { FindingCard } from "./FindingCard";
import { PaceChart } from "./PaceChart";
import { PlayableRow } from "./PlayableRow";

type Props = { pace: Pace; durationMs: number; playback: SessionPlayback };

export const PaceCard = ({ pace, durationMs, playback }: Props) => {
  const { t } = useTranslation("debrief");
  const { outlier } = pace;
  const verdict = t(`pace.verdict.${pace.verdict}`);
  const summary = outlier
    ? t(`pace.summary.${outlier.kind}`, {
        verdict,
        wordsPerMinute: outlier.wordsPerMinute,
        time: formatDuration(outlier.offsetMs),
      })
    : t("pace.summary.steady", { verdict });

  return (
    <FindingCard
      title={t("pace.title")}
      accessory={
        <AppText variant="footnote" color="secondaryText">
          {t("pace.unitName")}
        </AppText>
      }
      testID="pace-card"
    >
      <View style={styles.chart}>
        <PaceChart pace={pace} durationMs={durationMs} />
      </View>
      <PlayableRow label={summary} ranges={getPaceRanges(pace)} playback={playback}>
        <AppText variant="callout" color="secondaryText">
          {summary}
        </AppText>
      </PlayableRow>
    </FindingCard>
  );
};

const styles = StyleSheet.create({
  chart: { paddingHorizontal: LAYOUT.cardPadding, paddingTop: 10 },
});
