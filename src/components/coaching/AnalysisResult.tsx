import { Fragment, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createSentenceLocator } from "@/src/coaching/sentenceRange";
import { MAX_TRANSCRIPT_LENGTH } from "@/src/coaching/transcriptLimit";
import { AppText } from "@/src/components/ui/AppText";
import { Divider } from "@/src/components/ui/Divider";
import { Notice } from "@/src/components/ui/Notice";
import type { SentencePair } from "@/src/domain/aiAnalysis";
import type { SessionDetail } from "@/src/domain/session";
import type { SessionPlayback } from "@/src/hooks/usePlayback";

import { SentencePairRow } from "./SentencePairRow";

type Props = { session: SessionDetail; pairs: SentencePair[]; playback: SessionPlayback };

export const AnalysisResult = ({ session, pairs, playback }: Props) => {
  const { t } = useTranslation("coaching", { keyPrefix: "analysis" });
  const isTruncated = (session.transcript?.length ?? 0) > MAX_TRANSCRIPT_LENGTH;
  const ranges = useMemo(() => {
    const locateSentence = createSentenceLocator(session.words);
    return pairs.map(({ original }) => locateSentence(original));
  }, [session.words, pairs]);

  return (
    <View style={styles.result} testID="analysis-result">
      {isTruncated && (
        <AppText variant="callout" color="secondaryText">
          {t("truncated")}
        </AppText>
      )}
      {pairs.map((pair, index) => (
        <Fragment key={pair.original}>
          {index > 0 && <Divider />}
          <SentencePairRow pair={pair} range={ranges[index]} playback={playback} />
        </Fragment>
      ))}
      {pairs.length > 0 ? (
        <AppText variant="footnote" color="secondaryText">
          {t("disclaimer")}
        </AppText>
      ) : (
        <Notice
          icon="circle-check"
          tone="positive"
          title={t("nothingToImprove")}
          message={t("nothingToImproveDetail")}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  result: { gap: 14, marginTop: 2 },
});
