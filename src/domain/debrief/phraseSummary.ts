import type { Language } from "@/src/domain/language";
import type { TimeRange, Word } from "@/src/domain/session";

import { type CautiousPhrase, type CautiousPhraseId, findCautiousPhrases } from "./cautiousPhrases";
import { LONG_PAUSE_MS } from "./pauses";
import { joinWords, trimTrailingPunctuation } from "./words";

const MAX_WORDS_BEFORE = 4;
const MAX_WORDS_AFTER = 8;

const SENTENCE_FINAL_PUNCTUATION = /[.!?]["”»)]*$/;

/** The rest of a phrase's sentence, with an ellipsis where it is shortened, and its time range. */
export type Excerpt = TimeRange & { textBefore: string; textAfter: string };

export type PhraseFinding = CautiousPhrase & { excerpt: Excerpt };

export type PhraseSummary = {
  phrases: PhraseFinding[];
  /** The uses of the most frequent phrase; the earliest phrase wins a tie. */
  mostFrequentUses: PhraseFinding[];
};

/** Returns whether `words[index]` follows a word, with no long pause or failed segment between. */
const isContinuous = (words: readonly Word[], index: number): boolean =>
  index > 0 &&
  index < words.length &&
  words[index].startMs - words[index - 1].endMs < LONG_PAUSE_MS;

const isInsideSentence = (words: readonly Word[], index: number): boolean =>
  isContinuous(words, index) && !SENTENCE_FINAL_PUNCTUATION.test(words[index - 1].text);

const createExcerpt = (words: readonly Word[], phrase: CautiousPhrase): Excerpt => {
  const { startWordIndex, endWordIndex } = phrase;
  let startIndex = startWordIndex;
  while (startIndex > startWordIndex - MAX_WORDS_BEFORE && isInsideSentence(words, startIndex)) {
    startIndex--;
  }
  // A phrase alone between full stops was cut off by the end of its segment.
  const isCutOff = startIndex === startWordIndex && isContinuous(words, endWordIndex);
  let endIndex = isCutOff ? endWordIndex + 1 : endWordIndex;
  while (endIndex < endWordIndex + MAX_WORDS_AFTER && isInsideSentence(words, endIndex)) {
    endIndex++;
  }

  // The phrase is joined as one placeholder character, which keeps the spacing on both sides.
  const placeholder = "\uFFFC";
  const prefix = words[startWordIndex].text.slice(0, phrase.startCharIndex);
  const suffix = words[endWordIndex - 1].text.slice(phrase.endCharIndex);
  const [textBefore, textAfter] = joinWords([
    ...words.slice(startIndex, startWordIndex),
    { text: prefix + placeholder + suffix },
    ...words.slice(endWordIndex, endIndex),
  ]).split(placeholder);

  return {
    textBefore: (isInsideSentence(words, startIndex) ? "…" : "") + textBefore,
    textAfter: trimTrailingPunctuation(textAfter) + (isInsideSentence(words, endIndex) ? "…" : ""),
    startMs: words[startIndex].startMs,
    endMs: words[endIndex - 1].endMs,
  };
};

const findMostFrequentUses = (phrases: PhraseFinding[]): PhraseFinding[] => {
  const usesById = new Map<CautiousPhraseId, PhraseFinding[]>();
  for (const phrase of phrases) {
    const uses = usesById.get(phrase.phraseId) ?? [];
    uses.push(phrase);
    usesById.set(phrase.phraseId, uses);
  }
  return [...usesById.values()].reduce((a, b) => (b.length > a.length ? b : a), []);
};

export const analyzePhrases = (words: readonly Word[], language: Language): PhraseSummary => {
  const phrases = findCautiousPhrases(words, language).map((phrase) => ({
    ...phrase,
    excerpt: createExcerpt(words, phrase),
  }));
  return { phrases, mostFrequentUses: findMostFrequentUses(phrases) };
};
