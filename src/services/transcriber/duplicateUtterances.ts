import type { Word } from "@/src/domain/session";

/** `words` is empty when the recognizer reports no word times. */
export type Utterance = { text: string; words: Word[] };

const normalizeSpelling = (text: string): string => text.replace(/[\p{P}\s]/gu, "").toLowerCase();

/** A second report of a word can revise its spelling or its times. */
const isSameWord = (first: Word, second: Word): boolean => {
  const hasSameTimes = first.startMs === second.startMs && first.endMs === second.endMs;
  const hasSameSpelling = normalizeSpelling(first.text) === normalizeSpelling(second.text);
  const overlaps = first.startMs < second.endMs && second.startMs < first.endMs;
  return hasSameTimes || (hasSameSpelling && overlaps);
};

const containsMostWords = (container: Utterance, { words }: Utterance): boolean => {
  const sharedWords = words.filter((word) =>
    container.words.some((containerWord) => isSameWord(word, containerWord)),
  );
  return sharedWords.length > words.length / 2;
};

/**
 * Depending on its version, iOS reports an utterance once, twice, or again within a longer result.
 * Of such reports, this keeps the one with the most words, and the later one in a tie.
 */
export const removeDuplicateUtterances = (utterances: Utterance[]): Utterance[] =>
  utterances.filter(
    (utterance, index) =>
      !utterances.some((other, otherIndex) => {
        const extraWordCount = other.words.length - utterance.words.length;
        const takesPrecedence = extraWordCount > 0 || (extraWordCount === 0 && otherIndex > index);
        return takesPrecedence && containsMostWords(other, utterance);
      }),
  );
