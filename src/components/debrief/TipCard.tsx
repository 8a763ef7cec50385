import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import type { Tip } from "@/src/domain/debrief/tip";
import { useFormatters } from "@/src/hooks/useFormatters";

import { useFormatLength } from "./useFormatLength";

type Props = { tip: Tip };

/** Returns the tip's figures, formatted for its title and evidence. */
const useTipValues = (tip: Tip): Record<string, string | number> => {
  const { t } = useTranslation("debrief");
  const { formatDecimal, formatDuration, formatSeconds } = useFormatters();
  const formatLength = useFormatLength();
  switch (tip.kind) {
    case "hold-pause":
      return tip;
    case "drop-phrase":
      return { ...tip, advice: t(`phrases.advice.${tip.phraseId}`) };
    case "speak-longer":
    case "add-pauses":
      return { speech: formatLength(tip.speechMs) };
    case "slow-down":
    case "speed-up":
      return { wordsPerMinute: tip.wordsPerMinute, ...tip.band };
    case "rehearse-opening":
      return { ...tip, opening: formatLength(tip.openingMs) };
    case "pause-instead":
    case "plan-points":
      return { token: tip.token, rate: formatDecimal(tip.rate) };
    case "even-pace":
      return {
        wordsPerMinute: tip.wordsPerMinute,
        peak: tip.peak.wordsPerMinute,
        time: formatDuration(tip.peak.offsetMs),
      };
    case "shorten-pause":
      return { time: formatDuration(tip.pause.startMs), length: formatSeconds(tip.pause.lengthMs) };
    case "raise-difficulty":
      return { count: tip.hesitationCount, speech: formatLength(tip.speechMs) };
  }
};

export const TipCard = ({ tip }: Props) => {
  const { t } = useTranslation("debrief");
  const values = useTipValues(tip);
  return (
    <Card accessible style={styles.card} testID="tip-card">
      <AppText variant="caption" color="accent">
        {t("tip.caption")}
      </AppText>
      <AppText variant="heading">{t(`tip.${tip.kind}.title`, values)}</AppText>
      <AppText variant="callout" color="secondaryText">
        {t(`tip.${tip.kind}.evidence`, values)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 3 },
});
