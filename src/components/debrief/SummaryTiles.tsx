import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Findings } from "@/src/domain/debrief/findings";
import type { PhraseSummary } from "@/src/domain/debrief/phraseSummary";
import type { Session } from "@/src/domain/session";
import { useFormatters } from "@/src/hooks/useFormatters";
import { LAYOUT } from "@/src/theme/theme";

import { SummaryTile } from "./SummaryTile";
import { useTranscriptionProgress } from "./useTranscriptionProgress";

type Props = { session: Session; findings: Findings };

const describePhrases = (
  t: TFunction<"debrief">,
  { phrases, mostFrequentUses }: PhraseSummary,
  isPartial: boolean,
): string => {
  if (phrases.length === 0) {
    return t(isPartial ? "phrases.noneInPart" : "phrases.none");
  }
  const { text } = mostFrequentUses[0];
  if (mostFrequentUses.length === phrases.length) {
    return t("quote", { text });
  }
  const isDominant = mostFrequentUses.length >= Math.max(2, phrases.length / 2);
  return t(isDominant ? "phrases.mostly" : "phrases.example", { text });
};

export const SummaryTiles = ({ session, findings }: Props) => {
  const { t } = useTranslation("debrief");
  const { formatDecimal, formatDuration, formatSeconds } = useFormatters();
  const { hesitationSummary, pace, pauseSummary, phraseSummary, transcriptCoverage } = findings;
  const { rate } = hesitationSummary;
  const { longestPause } = pauseSummary;
  const isPending = transcriptCoverage.status === "pending";
  const percent = useTranscriptionProgress(session, isPending);
  const progress =
    percent === null ? t("transcript.pendingShort") : t("transcript.progress", { percent });
  const noTranscriptReason = isPending ? progress : t("transcript.needed");
  const getNoPaceReason = () => {
    if (findings.isShort) return t("pace.tooShort");
    return phraseSummary ? t("pace.tooLittleTranscribed") : noTranscriptReason;
  };
  // The title of the phrases wraps on a narrow phone, and the figure beside it must stay level.
  const [phrasesTitleHeight, setPhrasesTitleHeight] = useState(0);

  return (
    <View style={styles.grid}>
      <SummaryTile
        tone="hesitation"
        title={t("hesitations.title")}
        value={hesitationSummary.hesitations.length}
        unit={t("hesitations.duration", { duration: formatDuration(session.durationMs) })}
        detail={
          rate === null
            ? t("hesitations.noRate")
            : t("hesitations.rate", { rate: formatDecimal(rate) })
        }
        testID="hesitations-tile"
      />
      <SummaryTile
        tone="accent"
        title={t("pace.title")}
        value={pace && pace.wordsPerMinute}
        unit={t("pace.unit")}
        detail={pace ? t(`pace.verdict.${pace.verdict}`) : getNoPaceReason()}
        isBusy={isPending && !findings.isShort}
        testID="pace-tile"
      />
      <SummaryTile
        tone="positive"
        title={t("pauses.title")}
        value={pauseSummary.pauses.length}
        detail={
          longestPause
            ? t("pauses.longest", { length: formatSeconds(longestPause.lengthMs) })
            : t("pauses.none")
        }
        minTitleHeight={phrasesTitleHeight}
        testID="pauses-tile"
      />
      <SummaryTile
        tone="caution"
        title={t("phrases.title")}
        value={phraseSummary && phraseSummary.phrases.length}
        detail={
          phraseSummary
            ? describePhrases(t, phraseSummary, transcriptCoverage.status === "partial")
            : noTranscriptReason
        }
        isBusy={isPending}
        onTitleHeightChange={setPhrasesTitleHeight}
        testID="phrases-tile"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: LAYOUT.gap },
});
