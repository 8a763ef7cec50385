import { useTranslation } from "react-i18next";

import type { PhraseFinding } from "@/src/domain/debrief/phraseSummary";
import { getSentenceRanges } from "@/src/domain/debrief/playbackRanges";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { formatDuration } from "@/src/i18n/formatters";

import { ExpandableList } from "./ExpandableList";
import { FindingCard } from "./FindingCard";
import { MessageCard } from "./MessageCard";
import { PhraseExcerpt } from "./PhraseExcerpt";
import { PlayableRow } from "./PlayableRow";

type Props = { phrases: PhraseFinding[]; isPartial: boolean; playback: SessionPlayback };

export const PhrasesCard = ({ phrases, isPartial, playback }: Props) => {
  const { t } = useTranslation("debrief");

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
        ranges={getSentenceRanges(phrase.excerpt)}
        playback={playback}
      >
        <PhraseExcerpt phrase={phrase} />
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
