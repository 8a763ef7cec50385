import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

import type { Grammar, PhraseDefinition } from "./catalog";
import {
  type Context,
  createPatternCompiler,
  matchContext,
  matchPhrase,
  type Slot,
  type TokenRange,
} from "./patterns";
import { FULL_STOP, normalizeText, SENTENCE_END, type Token, tokenizeWords } from "./tokens";

export type PhraseMatch<Id> = { id: Id; tokens: Token[] };

export type PhraseMatcher<Id> = (words: readonly Word[]) => PhraseMatch<Id>[];

type Candidate<Id> = {
  id: Id;
  slots: Slot[];
  rules: { isCautious: boolean; contexts: Context[] }[];
};

const matchAnyContext = (contexts: Context[], tokens: Token[], range: TokenRange): boolean =>
  contexts.some((context) => matchContext(context, tokens, range));

/** Compiles a catalog into a function that finds its cautious uses in one pass over the words. */
export const createPhraseMatcher = <Id extends string>(
  language: Language,
  grammar: Grammar,
  phrases: Record<Id, PhraseDefinition>,
): PhraseMatcher<Id> => {
  const { compilePattern, compileContext } = createPatternCompiler(grammar.wordClasses);
  const contractions = new Map(
    Object.entries(grammar.contractions).map(([token, fullForm]) => [token, fullForm.split(" ")]),
  );
  const sentenceEndContexts = grammar.sentenceEndContexts.map(compileContext);
  const segmentCutContexts = grammar.segmentCutContexts.map(compileContext);

  const candidatesByFirstToken = new Map<string, Candidate<Id>[]>();
  for (const id in phrases) {
    const rules = [...grammar.commonRules, ...(phrases[id].rules ?? [])].map((rule) => ({
      isCautious: rule.isCautious,
      contexts: rule.contexts.map(compileContext),
    }));
    for (const pattern of phrases[id].patterns) {
      const candidate = { id, slots: compilePattern(pattern), rules };
      for (const text of normalizeText(pattern).split(" ")[0].split("|")) {
        candidatesByFirstToken.set(text, [...(candidatesByFirstToken.get(text) ?? []), candidate]);
      }
    }
  }

  /** A full stop that matches neither list stays: it ends a context, but a phrase can span it. */
  const resolveFullStops = (tokens: Token[]): Token[] =>
    tokens.flatMap((token, index) => {
      if (token.text !== FULL_STOP) {
        return token;
      }
      const range = { startIndex: index, endIndex: index + 1 };
      if (matchAnyContext(sentenceEndContexts, tokens, range)) {
        return { ...token, text: SENTENCE_END };
      }
      return matchAnyContext(segmentCutContexts, tokens, range) ? [] : token;
    });

  const findLongestMatch = (tokens: Token[], startIndex: number): PhraseMatch<Id> | null => {
    let longestMatch: PhraseMatch<Id> | null = null;
    let longestEndIndex = startIndex;
    for (const { id, slots, rules } of candidatesByFirstToken.get(tokens[startIndex].text) ?? []) {
      const endIndex = matchPhrase(slots, tokens, startIndex);
      if (endIndex === null || endIndex <= longestEndIndex) {
        continue;
      }
      const decidingRule = rules.find((rule) =>
        matchAnyContext(rule.contexts, tokens, { startIndex, endIndex }),
      );
      if (decidingRule?.isCautious ?? true) {
        longestMatch = { id, tokens: tokens.slice(startIndex, endIndex) };
        longestEndIndex = endIndex;
      }
    }
    return longestMatch;
  };

  return (words) => {
    const tokens = resolveFullStops(tokenizeWords(words, language, contractions));
    const matches: PhraseMatch<Id>[] = [];
    let index = 0;
    while (index < tokens.length) {
      const match = findLongestMatch(tokens, index);
      if (match) {
        matches.push(match);
      }
      index += match?.tokens.length ?? 1;
    }
    return matches;
  };
};
