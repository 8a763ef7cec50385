import type { TimeRange, Word } from "@/src/domain/session";

import { splitIntoNormalizedWords } from "./normalizeSentence";
import { MAX_TRANSCRIPT_LENGTH } from "./transcriptLimit";

/** Later words cannot have been sent, since a word and its space take two characters or more. */
const MAX_ANALYZED_WORD_COUNT = MAX_TRANSCRIPT_LENGTH / 2;

/**
 * Indexes `words` once. The returned function gives the time at which an analyzed sentence was
 * first spoken, or null if `words` do not contain it.
 */
export const createSentenceLocator = (words: Word[]) => {
  const spokenTokens = words
    .slice(0, MAX_ANALYZED_WORD_COUNT)
    .flatMap((word) => splitIntoNormalizedWords(word.text).map((text) => ({ text, word })));

  return (sentence: string): TimeRange | null => {
    const sentenceTokens = splitIntoNormalizedWords(sentence);
    const startIndex = spokenTokens.findIndex((_, index) =>
      sentenceTokens.every((text, offset) => spokenTokens[index + offset]?.text === text),
    );
    if (startIndex < 0 || sentenceTokens.length === 0) return null;

    return {
      startMs: spokenTokens[startIndex].word.startMs,
      endMs: spokenTokens[startIndex + sentenceTokens.length - 1].word.endMs,
    };
  };
};
