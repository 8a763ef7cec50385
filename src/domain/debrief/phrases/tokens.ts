import { APOSTROPHES, isFillerWord } from "@/src/domain/debrief/words";
import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

export const HYPHEN = "-";
/** Any punctuation inside a sentence. */
export const COMMA = ",";
/** A full stop, which ends either a sentence or a transcript segment. */
export const FULL_STOP = ".";
/** A certain sentence boundary. The start and the end of the transcript are two of them. */
export const SENTENCE_END = "!";

/** A normalized word or one of the four punctuation marks, with its position in the source. */
export type Token = {
  text: string;
  wordIndex: number;
  startCharIndex: number;
  endCharIndex: number;
};

const HYPHENS = "\\-\u00AD\u2010\u2011\u2012\u2013\u2043\u2212\uFE63\uFF0D";
// Babel compiles Unicode property escapes only in regular expression literals.
const ALPHANUMERIC = /[\p{L}\p{M}\p{N}]/u.source;
// Unicode classifies some apostrophes as letters.
const LETTERS = `(?:(?![${APOSTROPHES}])${ALPHANUMERIC})+`;

/** Groups: a number or word; the hyphen that joins it to the next one; a punctuation mark. */
const LEXEME = new RegExp(
  `(\\d+(?:[.,]\\d+)+|${LETTERS})([${HYPHENS}](?=${ALPHANUMERIC}))?|(\\.+|[!?,;:…—()${HYPHENS}])`,
  "gu",
);

export const isPunctuation = (text: string): boolean =>
  text === HYPHEN || text === COMMA || text === FULL_STOP || text === SENTENCE_END;

/** Removes the differences of letter case, accents and Unicode form. */
export const normalizeText = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();

const normalizePunctuation = (mark: string): string => {
  if (mark === "!" || mark === "?") {
    return SENTENCE_END;
  }
  return mark === "." ? FULL_STOP : COMMA;
};

const splitWords = (
  words: readonly Word[],
  contractions: ReadonlyMap<string, string[]>,
): Token[] => {
  const tokens: Token[] = [];
  words.forEach((word, wordIndex) => {
    // `matchAll` would copy the expression for every word.
    for (let match = LEXEME.exec(word.text); match; match = LEXEME.exec(word.text)) {
      const [, letters, hyphen, mark] = match;
      const startCharIndex = match.index;
      const endCharIndex = startCharIndex + (letters ?? mark).length;
      const normalizedText = mark ? normalizePunctuation(mark) : normalizeText(letters);
      const texts = contractions.get(normalizedText) ?? [normalizedText];
      for (const text of hyphen ? [...texts, HYPHEN] : texts) {
        tokens.push({ text, wordIndex, startCharIndex, endCharIndex });
      }
    }
  });
  return tokens;
};

/** Removes fillers with the commas around them, and merges consecutive punctuation marks. */
const removeFillers = (tokens: Token[], language: Language): Token[] => {
  const result: Token[] = [];
  let isAfterFiller = false;
  for (const token of tokens) {
    const previousText = result.at(-1)?.text ?? SENTENCE_END;
    const isFiller = isFillerWord(token.text, language);
    const isStop = token.text === FULL_STOP || token.text === SENTENCE_END;
    if (previousText === COMMA && (isFiller || isStop)) {
      result.pop();
    }
    const isRedundant =
      isPunctuation(token.text) &&
      (isPunctuation(result.at(-1)?.text ?? SENTENCE_END) || (isAfterFiller && !isStop));
    if (!isFiller && !isRedundant) {
      result.push(token);
    }
    isAfterFiller = isFiller;
  }
  return result;
};

/**
 * Splits `words` at spaces, apostrophes and punctuation, replaces each key of `contractions` with
 * its full form, and drops fillers.
 */
export const tokenizeWords = (
  words: readonly Word[],
  language: Language,
  contractions: ReadonlyMap<string, string[]>,
): Token[] => removeFillers(splitWords(words, contractions), language);
