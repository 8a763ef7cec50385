import { memoizeByText } from "@/src/domain/debrief/memoize";
import { normalizeText } from "@/src/domain/debrief/normalizeText";

import { COMMA, FULL_STOP, getTokenText, isPunctuation, SENTENCE_END, type Token } from "./tokens";

/*
 * A pattern is a list of slots separated by spaces. Each slot matches one token.
 *
 *   think      that word              a|an       either word
 *   <number>   a word of that class   *          any word
 *   really?    an optional slot       ...        up to five words
 *   ^of|to     any other token        - ,        a hyphen, a comma
 *   <end>      a sentence boundary    <break>    a sentence boundary or a comma
 *
 * A context pattern also has "_", which stands for the phrase: "what _" and "_ about".
 */

/** Maps a class name to its words, separated by white space, or to a test of one word. */
export type WordClasses = Record<string, string | RegExp>;

type TokenTest = (text: string) => boolean;

export type Slot = { accepts: TokenTest; isOptional: boolean };

/** `before` is ordered outward from the phrase, that is, right to left. */
export type Context = { before: Slot[]; after: Slot[] };

/** `endIndex` is exclusive. */
export type TokenRange = { startIndex: number; endIndex: number };

const BUILT_IN_CLASSES: WordClasses = {
  end: `${FULL_STOP} ${SENTENCE_END}`,
  break: `${FULL_STOP} ${SENTENCE_END} ${COMMA}`,
};

const isClassName = (source: string): boolean => source === "*" || source.startsWith("<");

/** A token belongs to a class when it is one of its `words` or passes one of its `tests`. */
type WordClass = { words: string[]; tests: TokenTest[] };

const compileWordClass = (members: string | RegExp): WordClass =>
  typeof members === "string"
    ? { words: normalizeText(members).trim().split(/\s+/), tests: [] }
    : { words: [], tests: [(text) => members.test(text)] };

export const createPatternCompiler = (wordClasses: WordClasses) => {
  const classesByName = new Map(
    Object.entries({ ...BUILT_IN_CLASSES, ...wordClasses }).map(([name, members]) => [
      `<${name}>`,
      compileWordClass(members),
    ]),
  );
  classesByName.set("*", { words: [], tests: [(text) => !isPunctuation(text)] });

  const getWordClass = (name: string): WordClass => {
    const wordClass = classesByName.get(name);
    if (!wordClass) {
      throw new Error(`Pattern uses the undefined word class ${name}.`);
    }
    return wordClass;
  };

  const compileSlot = memoizeByText((source): Slot => {
    const isNegated = source.startsWith("^");
    const alternatives = source.replace(/^\^|\?$/g, "").split("|");
    const classes = [
      compileWordClass(alternatives.filter((text) => !isClassName(text)).join(" ")),
      ...alternatives.filter(isClassName).map(getWordClass),
    ];
    const words = new Set(classes.flatMap((wordClass) => wordClass.words));
    const tests = classes.flatMap((wordClass) => wordClass.tests);
    return {
      accepts: (text) =>
        (words.has(text) || (tests.length > 0 && tests.some((test) => test(text)))) !== isNegated,
      isOptional: source.endsWith("?"),
    };
  });

  const compilePattern = (source: string): Slot[] =>
    source.replaceAll("...", "*? *? *? *? *?").split(" ").filter(Boolean).map(compileSlot);

  const compileContext = memoizeByText((source): Context => {
    const [before, after] = source.split("_");
    return { before: compilePattern(before).reverse(), after: compilePattern(after) };
  });

  return { compilePattern, compileContext };
};

/** Returns whether `slots` from `slotIndex` on could match tokens whose first is the word `text`. */
export const canStartWith = (slots: Slot[], slotIndex: number, text: string): boolean =>
  slotIndex === slots.length ||
  slots[slotIndex].accepts(text) ||
  (slots[slotIndex].isOptional && canStartWith(slots, slotIndex + 1, text));

/**
 * Matches `slots` from `startIndex`, skipping every punctuation mark but `SENTENCE_END`. Returns
 * the index after the last matched token, or null.
 */
export const matchPhrase = (
  slots: Slot[],
  tokens: Token[],
  startIndex: number,
  slotIndex = 0,
): number | null => {
  if (slotIndex === slots.length) {
    return startIndex;
  }
  const { accepts, isOptional } = slots[slotIndex];
  const text = getTokenText(tokens, startIndex);
  const isSkippable = isPunctuation(text) && text !== SENTENCE_END;
  return (
    (accepts(text) ? matchPhrase(slots, tokens, startIndex + 1, slotIndex + 1) : null) ??
    (isOptional ? matchPhrase(slots, tokens, startIndex, slotIndex + 1) : null) ??
    (isSkippable ? matchPhrase(slots, tokens, startIndex + 1, slotIndex) : null)
  );
};

/** Matches `slots` from `slotIndex` on, moving through `tokens` by `step`. */
const matchSlots = (
  slots: Slot[],
  slotIndex: number,
  tokens: Token[],
  tokenIndex: number,
  step: 1 | -1,
): boolean => {
  if (slotIndex === slots.length) {
    return true;
  }
  const { accepts, isOptional } = slots[slotIndex];
  return (
    (accepts(getTokenText(tokens, tokenIndex)) &&
      matchSlots(slots, slotIndex + 1, tokens, tokenIndex + step, step)) ||
    (isOptional && matchSlots(slots, slotIndex + 1, tokens, tokenIndex, step))
  );
};

/** Returns whether the tokens on both sides of `range` match `context`, punctuation included. */
export const matchContext = (context: Context, tokens: Token[], range: TokenRange): boolean =>
  matchSlots(context.before, 0, tokens, range.startIndex - 1, -1) &&
  matchSlots(context.after, 0, tokens, range.endIndex, 1);
