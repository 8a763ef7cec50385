import { type ArrayChange, diffArrays } from "diff";

import type { SentencePair } from "@/src/domain/aiAnalysis";

import { normalizeSentence } from "./normalizeSentence";

/** Consecutive words. Joined by spaces, the spans of a sentence give its text. */
export type TextSpan = { text: string; isChanged: boolean };

/** Takes the text from `words`, because a change holds common words as only one side spells them. */
const createSpans = (words: string[], changes: ArrayChange<string>[]): TextSpan[] => {
  let endIndex = 0;
  return changes.map(({ count, added, removed }) => {
    endIndex += count;
    return { text: words.slice(endIndex - count, endIndex).join(" "), isChanged: added || removed };
  });
};

/** Marks removed words in `original` and added words in `improved`. Case and punctuation are ignored. */
export const findChangedWords = ({
  original,
  improved,
}: SentencePair): Record<keyof SentencePair, TextSpan[]> => {
  const originalWords = original.split(" ");
  const improvedWords = improved.split(" ");
  // Compared from the end, because a hedge precedes its statement: in "I think I led", the removed
  // words are then "I think" and not "think I".
  const changes = diffArrays(
    originalWords.map(normalizeSentence).reverse(),
    improvedWords.map(normalizeSentence).reverse(),
  ).reverse();

  return {
    original: createSpans(
      originalWords,
      changes.filter(({ added }) => !added),
    ),
    improved: createSpans(
      improvedWords,
      changes.filter(({ removed }) => !removed),
    ),
  };
};
