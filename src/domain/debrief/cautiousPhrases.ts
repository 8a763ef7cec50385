import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

import { ENGLISH_GRAMMAR } from "./phrases/englishGrammar";
import { ENGLISH_PHRASES } from "./phrases/englishPhrases";
import { FRENCH_GRAMMAR } from "./phrases/frenchGrammar";
import { FRENCH_PHRASES } from "./phrases/frenchPhrases";
import { createPhraseMatcher, type PhraseMatcher } from "./phrases/phraseMatcher";
import { isPunctuation, type Token } from "./phrases/tokens";
import { joinWords } from "./words";

export type CautiousPhraseId = keyof typeof ENGLISH_PHRASES | keyof typeof FRENCH_PHRASES;

export type CautiousPhrase = {
  /** The catalog entry, which selects the advice. */
  phraseId: CautiousPhraseId;
  /** The phrase as transcribed, in Unicode NFC, without fillers and sentence punctuation. */
  text: string;
  offsetMs: number;
  endMs: number;
  startWordIndex: number;
  /** Exclusive. */
  endWordIndex: number;
  /** Where the phrase starts in the text of its first word: 3 in "qu'à mon avis". */
  startCharIndex: number;
  /** Where the phrase ends in the text of its last word; exclusive. */
  endCharIndex: number;
};

const MATCHER_FACTORIES: Record<Language, () => PhraseMatcher<CautiousPhraseId>> = {
  en: () => createPhraseMatcher("en", ENGLISH_GRAMMAR, ENGLISH_PHRASES),
  fr: () => createPhraseMatcher("fr", FRENCH_GRAMMAR, FRENCH_PHRASES),
};

/** Filled on first use, so that compiling the catalogs does not delay the launch. */
const matcherCache: Partial<Record<Language, PhraseMatcher<CautiousPhraseId>>> = {};

const getSourceText = (words: readonly Word[], tokens: Token[]): string => {
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  const wordIndexes = new Set(
    tokens.filter((token) => !isPunctuation(token.text)).map((token) => token.wordIndex),
  );
  return joinWords(
    [...wordIndexes].map((wordIndex) => {
      const start = wordIndex === first.wordIndex ? first.startCharIndex : 0;
      const end = wordIndex === last.wordIndex ? last.endCharIndex : undefined;
      return { text: words[wordIndex].text.slice(start, end).replace(/[.,;:…]/g, " ") };
    }),
  ).normalize("NFC");
};

/**
 * Finds the cautious phrases in `words`, in order, and skips their literal uses. Of phrases that
 * overlap, the earliest and then the longest counts. Runs in time linear in `words.length`.
 */
export const findCautiousPhrases = (
  words: readonly Word[],
  language: Language,
): CautiousPhrase[] => {
  matcherCache[language] ??= MATCHER_FACTORIES[language]();
  return matcherCache[language](words).map(({ id, tokens }) => {
    const first = tokens[0];
    const last = tokens[tokens.length - 1];
    return {
      phraseId: id,
      text: getSourceText(words, tokens),
      offsetMs: words[first.wordIndex].startMs,
      endMs: words[last.wordIndex].endMs,
      startWordIndex: first.wordIndex,
      endWordIndex: last.wordIndex + 1,
      startCharIndex: first.startCharIndex,
      endCharIndex: last.endCharIndex,
    };
  });
};
