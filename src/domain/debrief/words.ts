import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

import { memoizeByText } from "./memoize";
import { APOSTROPHES } from "./normalizeText";

const FILLER_PATTERNS: Record<Language, RegExp> = {
  en: /^\p{P}*(u+h+m*|u+m+|er|er+m+|a+h+|e+u+h+|h+m+|m+h*m+)\p{P}*$/iu,
  fr: /^\p{P}*(e+u+h+m*|e+u+m+|h+e+u+[hm]*|h+u*m+|m+h*m+h*|u+h+m*|u+m+)\p{P}*$/iu,
};

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** A French elision that the recognizer returned apart from its word, such as "j'" in "j' ai". */
const DETACHED_ELISION = new RegExp(`^([cdjlmnst]|[a-z]*qu)[${APOSTROPHES}]$`, "i");

const DETACHED_PUNCTUATION = /^[.,…]+$/;

/** Returns whether `text` spells a hesitation sound, in any case and with any punctuation. */
export const isFillerWord = (text: string, language: Language): boolean =>
  FILLER_PATTERNS[language].test(text.trim());

/**
 * Returns a function that counts the words in one recognizer result, which can hold several.
 * Fillers and punctuation do not count, and "j'ai" is one word.
 */
export const createWordCounter = (language: Language) => {
  const isSpokenWord = (text: string) =>
    LETTER_OR_DIGIT.test(text) && !DETACHED_ELISION.test(text) && !isFillerWord(text, language);
  return memoizeByText((text) => text.split(/\s+/).filter(isSpokenWord).length);
};

export const countSpokenWords = (words: readonly Word[], language: Language): number => {
  const countWords = createWordCounter(language);
  return words.reduce((count, word) => count + countWords(word.text), 0);
};

/** Joins `words` into running text. Fillers are kept. */
export const joinWords = (words: readonly Pick<Word, "text">[]): string => {
  const parts =
    words
      .map((word) => word.text)
      .join(" ")
      .match(/[^ \t\r\n]+/g) ?? [];
  return parts
    .map((part, index) => {
      const isAttached =
        index === 0 || DETACHED_PUNCTUATION.test(part) || DETACHED_ELISION.test(parts[index - 1]);
      return isAttached ? part : ` ${part}`;
    })
    .join("");
};

/** Removes the punctuation that would dangle at the end of a quotation. "?" and "!" stay. */
export const trimTrailingPunctuation = (text: string): string => text.replace(/[\s.,;:…]+$/, "");
