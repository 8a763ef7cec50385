import type { WordClasses } from "./patterns";

// The syntax of patterns and contexts is described in patterns.ts. They are matched against
// tokens, so they spell contractions in full: "i am not sure", "je imagine".

export type ContextRule = { isCautious: boolean; contexts: string[] };

export type PhraseDefinition = {
  /** The wordings of the phrase. The first slot of each is required and lists plain words. */
  patterns: string[];
  /** The first rule with a matching context decides. Without one, the phrase is cautious. */
  rules?: ContextRule[];
};

/**
 * A phrase has several definitions when its wordings need different rules. Ids are unique across
 * languages, because they are the translation keys of the advice.
 */
export type PhraseCatalog<Id extends string = string> = Record<
  Id,
  PhraseDefinition | PhraseDefinition[]
>;

export type Grammar = {
  /** Maps a token to its full form, separated by spaces. */
  contractions: Record<string, string>;
  wordClasses: WordClasses;
  /** Contexts in which a full stop ends a sentence, so that no phrase continues across it. */
  sentenceEndContexts: string[];
  /** Contexts in which a full stop leaves a sentence incomplete, so it comes from a segment cut. */
  segmentCutContexts: string[];
  /** Rules that apply to every phrase, before the phrase's own. */
  commonRules: ContextRule[];
};

export const markCautious = (...contexts: string[]): ContextRule => ({
  isCautious: true,
  contexts,
});

export const markLiteral = (...contexts: string[]): ContextRule => ({
  isCautious: false,
  contexts,
});

/** The last rule of a phrase that is cautious only in the contexts listed before it. */
export const OTHERWISE_LITERAL = markLiteral("_");
