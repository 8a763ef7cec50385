import { memoizeByText } from "@/src/domain/debrief/memoize";
import { normalizeText, WORD_CHARACTER } from "@/src/domain/debrief/normalizeText";
import { isFillerWord } from "@/src/domain/debrief/words";
import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

const HYPHEN = "-";
/** Any punctuation inside a sentence. */
export const COMMA = ",";
/** A full stop, which ends either a sentence or a transcript segment. */
export const FULL_STOP = ".";
/** A certain sentence boundary. The start and the end of the transcript are two of them. */
export const SENTENCE_END = "!";
/** Stands for any filler until `removeFillers` drops it. */
const FILLER = "~";

/** A normalized word or one of the four punctuation marks, with its position in the source. */
export type Token = {
  text: string;
  wordIndex: number;
  startCharIndex: number;
  endCharIndex: number;
};

type Contractions = ReadonlyMap<string, string[]>;

const HYPHENS = "\\-\u00AD\u2010\u2011\u2012\u2013\u2043\u2212\uFE63\uFF0D";

/** Groups: a number or word; the hyphen that joins it to the next one; a punctuation mark. */
const LEXEME = new RegExp(
  `(\\d+(?:[.,]\\d+)+|${WORD_CHARACTER}+)([${HYPHENS}](?=${WORD_CHARACTER}))?|(\\.+|[!?,;:…—()${HYPHENS}])`,
  "gu",
);

export const isPunctuation = (text: string): boolean =>
  text === HYPHEN || text === COMMA || text === FULL_STOP || text === SENTENCE_END;

export const getTokenText = (tokens: Token[], index: number): string =>
  tokens[index]?.text ?? SENTENCE_END;

const normalizePunctuation = (mark: string): string => {
  if (mark === "!" || mark === "?") {
    return SENTENCE_END;
  }
  return mark === "." ? FULL_STOP : COMMA;
};

const splitWord = (wordText: string, language: Language, contractions: Contractions) => {
  const parts: Omit<Token, "wordIndex">[] = [];
  // `matchAll` would copy the expression for every word.
  for (let match = LEXEME.exec(wordText); match; match = LEXEME.exec(wordText)) {
    const [, letters, hyphen, mark] = match;
    const startCharIndex = match.index;
    const endCharIndex = startCharIndex + (letters ?? mark).length;
    const normalizedText = mark ? normalizePunctuation(mark) : normalizeText(letters);
    const texts = isFillerWord(normalizedText, language)
      ? [FILLER]
      : (contractions.get(normalizedText) ?? [normalizedText]);
    for (const text of hyphen ? [...texts, HYPHEN] : texts) {
      parts.push({ text, startCharIndex, endCharIndex });
    }
  }
  return parts;
};

/** Removes fillers with the commas around them, and merges consecutive punctuation marks. */
const removeFillers = (tokens: Token[]): Token[] => {
  const result: Token[] = [];
  const getLastText = () => result.at(-1)?.text ?? SENTENCE_END;
  tokens.forEach((token, index) => {
    const isFiller = token.text === FILLER;
    if (!isFiller && !isPunctuation(token.text)) {
      result.push(token);
      return;
    }
    const isStop = token.text === FULL_STOP || token.text === SENTENCE_END;
    if ((isFiller || isStop) && getLastText() === COMMA) {
      result.pop();
    }
    const isCommaAfterFiller = !isStop && tokens[index - 1]?.text === FILLER;
    if (!isFiller && !isCommaAfterFiller && !isPunctuation(getLastText())) {
      result.push(token);
    }
  });
  return result;
};

/**
 * Splits `words` at spaces, apostrophes and punctuation, replaces each key of `contractions` with
 * its full form, and drops fillers.
 */
export const tokenizeWords = (
  words: readonly Word[],
  language: Language,
  contractions: Contractions,
): Token[] => {
  const getParts = memoizeByText((text) => splitWord(text, language, contractions));
  const tokens: Token[] = [];
  words.forEach((word, wordIndex) => {
    for (const { text, startCharIndex, endCharIndex } of getParts(word.text)) {
      tokens.push({ text, wordIndex, startCharIndex, endCharIndex });
    }
  });
  return removeFillers(tokens);
};
