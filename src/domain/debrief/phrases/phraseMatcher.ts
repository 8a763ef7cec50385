import { memoizeByText } from "@/src/domain/debrief/memoize";
import { normalizeText } from "@/src/domain/debrief/normalizeText";
import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

import type { Grammar, PhraseCatalog, PhraseDefinition } from "./catalog";
import {
  canStartWith,
  type Context,
  createPatternCompiler,
  matchContext,
  matchPhrase,
  type Slot,
  type TokenRange,
} from "./patterns";
import {
  FULL_STOP,
  getTokenText,
  isPunctuation,
  SENTENCE_END,
  type Token,
  tokenizeWords,
} from "./tokens";

export type PhraseMatch<Id> = { id: Id; tokens: Token[] };

export type PhraseMatcher<Id> = (words: readonly Word[]) => PhraseMatch<Id>[];

type Candidate<Id> = {
  id: Id;
  firstTokens: string[];
  slots: Slot[];
  rules: { isCautious: boolean; contexts: Context[] }[];
};

const matchAnyContext = (contexts: Context[], tokens: Token[], range: TokenRange): boolean =>
  contexts.some((context) => matchContext(context, tokens, range));

/** Indexes `candidates` by their first token, then by their second: dozens start with "i". */
const createCandidateIndex = <Id>(candidates: Candidate<Id>[]) => {
  const groups = new Map<string, Candidate<Id>[]>();
  for (const candidate of candidates) {
    for (const firstText of candidate.firstTokens) {
      groups.set(firstText, [...(groups.get(firstText) ?? []), candidate]);
    }
  }
  const createFilter = (group: Candidate<Id>[]) =>
    memoizeByText((secondText) =>
      isPunctuation(secondText)
        ? group
        : group.filter(({ slots }) => canStartWith(slots, 1, secondText)),
    );
  return new Map([...groups].map(([firstText, group]) => [firstText, createFilter(group)]));
};

/** Compiles a catalog into a function that finds its cautious uses in one pass over the words. */
export const createPhraseMatcher = <Id extends string>(
  language: Language,
  grammar: Grammar,
  catalog: PhraseCatalog<Id>,
): PhraseMatcher<Id> => {
  const { compilePattern, compileContext } = createPatternCompiler(grammar.wordClasses);
  const contractions = new Map(
    Object.entries(grammar.contractions).map(([token, fullForm]) => [token, fullForm.split(" ")]),
  );
  const sentenceEndContexts = grammar.sentenceEndContexts.map(compileContext);
  const segmentCutContexts = grammar.segmentCutContexts.map(compileContext);

  const compileDefinition = (id: Id, definition: PhraseDefinition): Candidate<Id>[] => {
    const rules = [...grammar.commonRules, ...(definition.rules ?? [])].map((rule) => ({
      isCautious: rule.isCautious,
      contexts: rule.contexts.map(compileContext),
    }));
    return definition.patterns.map((pattern) => ({
      id,
      firstTokens: normalizeText(pattern).split(" ")[0].split("|"),
      slots: compilePattern(pattern),
      rules,
    }));
  };

  const candidateIndex = createCandidateIndex(
    (Object.keys(catalog) as Id[]).flatMap((id) =>
      [catalog[id]]
        .flat()
        .flatMap((definition) => compileDefinition(id, definition as PhraseDefinition)),
    ),
  );

  /** A full stop that matches neither list stays: it ends a context, but a phrase can span it. */
  const resolveFullStops = (tokens: Token[]): Token[] => {
    const isFullStopIn = (contexts: Context[], index: number) =>
      tokens[index].text === FULL_STOP &&
      matchAnyContext(contexts, tokens, { startIndex: index, endIndex: index + 1 });
    return tokens
      .map((token, index) =>
        isFullStopIn(sentenceEndContexts, index) ? { ...token, text: SENTENCE_END } : token,
      )
      .filter(({ text }, index) => text !== FULL_STOP || !isFullStopIn(segmentCutContexts, index));
  };

  const findLongestMatch = (tokens: Token[], startIndex: number): PhraseMatch<Id> | null => {
    const getCandidates = candidateIndex.get(tokens[startIndex].text);
    if (!getCandidates) {
      return null;
    }
    let longestMatch: PhraseMatch<Id> | null = null;
    let longestEndIndex = startIndex;
    for (const { id, slots, rules } of getCandidates(getTokenText(tokens, startIndex + 1))) {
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
