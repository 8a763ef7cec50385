import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import type { PhraseFinding } from "@/src/domain/debrief/phraseSummary";
import { getPhraseRanges } from "@/src/domain/debrief/playbackRanges";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { formatDuration } from "@/src/i18n/formatters";
import { createThemedStyles } from "@/src/theme/theme";

import { ExpandableList } from "./ExpandableList";
import { FindingCard, MessageCard } from "./FindingCard";
import { PlayableRow } from "./PlayableRow";

const MAX_UNWRAPPED_LENGTH = 10;

type Props = { phrases: PhraseFinding[]; isPartial: boolean; playback: SessionPlayback };

/** Keeps a highlight on one line, unless it could overflow the row at a large text size. */
const preventShortWrap = (text: string): string =>
  text.length <= MAX_UNWRAPPED_LENGTH ? text.replaceAll(" ", "\u00A0") : text;

export const PhrasesCard = ({ phrases, isPartial, playback }: Props) => {
  const { t } = useTranslation("debrief");
  const styles = useStyles();

  if (phrases.length === 0) {
    const message = t(isPartial ? "phrases.emptyInPart" : "phrases.empty");
    return <MessageCard title={t("phrases.title")} message={message} />;
  }

  const renderPhrase = (phrase: PhraseFinding) => {
    const time = formatDuration(phrase.offsetMs);
    return (
      <PlayableRow
        label={t("phrases.row", { text: phrase.text, time })}
        description={`${time} · ${t(`phrases.advice.${phrase.phraseId}`)}`}
        ranges={getPhraseRanges(phrase)}
        playback={playback}
      >
        <AppText style={styles.sentence}>
          {t("openQuote")}
          {phrase.excerpt.textBefore}
          <AppText weight="bold" color="caution" style={styles.highlight}>
            {preventShortWrap(phrase.text)}
          </AppText>
          {phrase.excerpt.textAfter}
          {t("closeQuote")}
        </AppText>
      </PlayableRow>
    );
  };

  return (
    <FindingCard title={t("phrases.title")} testID="phrases-card">
      <ExpandableList
        items={phrases}
        initialCount={2}
        renderItem={renderPhrase}
        testID="expand-phrases"
      />
    </FindingCard>
  );
};

const useStyles = createThemedStyles((colors) => ({
  sentence: { marginBottom: 2 },
  highlight: { backgroundColor: colors.cautionTint },
}));
