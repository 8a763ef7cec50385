import { Fragment, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text, type TextStyle, View } from "react-native";

import { findChangedWords, type TextSpan } from "@/src/coaching/changedWords";
import { PlayableRow } from "@/src/components/debrief/PlayableRow";
import { AppText } from "@/src/components/ui/AppText";
import type { SentencePair } from "@/src/domain/aiAnalysis";
import { getSentenceRanges } from "@/src/domain/debrief/playbackRanges";
import type { TimeRange } from "@/src/domain/session";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";
import { FONTS } from "@/src/theme/typography";

const renderSpans = (spans: TextSpan[], changedStyle: TextStyle) =>
  spans.map(({ text, isChanged }, index) => (
    <Fragment key={index}>
      {index > 0 && " "}
      {isChanged ? <Text style={changedStyle}>{text}</Text> : text}
    </Fragment>
  ));

type Props = { pair: SentencePair; range: TimeRange | null; playback: SessionPlayback };

export const SentencePairRow = ({ pair, range, playback }: Props) => {
  const { t } = useTranslation("coaching", { keyPrefix: "analysis" });
  const styles = useStyles();
  const spans = useMemo(() => findChangedWords(pair), [pair]);

  const original = (
    <View accessible style={styles.original}>
      <AppText variant="caption" color="secondaryText">
        {t("original")}
      </AppText>
      <AppText variant="callout" color="secondaryText">
        {renderSpans(spans.original, styles.removedWords)}
      </AppText>
    </View>
  );

  return (
    <View style={styles.pair}>
      {range === null ? (
        original
      ) : (
        <View style={styles.unpaddedRow}>
          <PlayableRow label={pair.original} ranges={getSentenceRanges(range)} playback={playback}>
            {original}
          </PlayableRow>
        </View>
      )}
      <View accessible style={styles.improved}>
        <AppText variant="caption" color="positive">
          {t("improved")}
        </AppText>
        <AppText>{renderSpans(spans.improved, styles.addedWords)}</AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  pair: { gap: 10 },
  unpaddedRow: { marginHorizontal: -LAYOUT.cardPadding, marginVertical: -LAYOUT.gap },
  original: { gap: 2 },
  improved: { gap: 2, padding: 12, borderRadius: 12, backgroundColor: colors.positiveTint },
  removedWords: {
    color: colors.caution,
    backgroundColor: colors.cautionTint,
    textDecorationLine: "line-through",
  },
  addedWords: { color: colors.positive, fontFamily: FONTS.bold },
}));
