import type { TimeRange, Word } from "@/src/domain/session";

import { normalizeSentence } from "./normalizeSentence";
import { MAX_TRANSCRIPT_LENGTH } from "./transcriptLimit";

/** Later words cannot have been sent, since a word and its space take two characters or more. */
const MAX_ANALYZED_WORD_COUNT = MAX_TRANSCRIPT_LENGTH / 2;

const splitIntoTokens = (text: string) => normalizeSentence(text).split(" ").filter(Boolean);

/** Returns when an analyzed `sentence` was first spoken, or null if `words` do not contain it. */
export const findSentenceRange = (words: Word[], sentence: string): TimeRange | null => {
  const sentenceTokens = splitIntoTokens(sentence);
  const spokenTokens = words
    .slice(0, MAX_ANALYZED_WORD_COUNT)
    .flatMap((word) => splitIntoTokens(word.text).map((text) => ({ text, word })));
  const startIndex = spokenTokens.findIndex((_, index) =>
    sentenceTokens.every((text, offset) => spokenTokens[index + offset]?.text === text),
  );
  if (startIndex < 0 || sentenceTokens.length === 0) return null;

  return {
    startMs: spokenTokens[startIndex].word.startMs,
    endMs: spokenTokens[startIndex + sentenceTokens.length - 1].word.endMs,
  };
};
