import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

/** Characters that recognizers and keyboards use as an apostrophe. */
export const APOSTROPHES = "'’‘‛ʼʻʹ′`´＇";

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

/** Counts the words in `text` without fillers and punctuation. "j'ai" is one word. */
export const countWordsInText = (text: string, language: Language): number =>
  text
    .split(/\s+/)
    .filter(
      (part) =>
        LETTER_OR_DIGIT.test(part) && !DETACHED_ELISION.test(part) && !isFillerWord(part, language),
    ).length;

/** Sums `countWordsInText` over `words`, since one recognizer result can hold several words. */
export const countSpokenWords = (words: readonly Word[], language: Language): number =>
  words.reduce((count, word) => count + countWordsInText(word.text, language), 0);

/** Joins `words` into running text. Fillers are kept. */
export const joinWords = (words: readonly Pick<Word, "text">[]): string => {
  const parts = words.flatMap((word) => word.text.split(/[ \t\r\n]+/)).filter(Boolean);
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
