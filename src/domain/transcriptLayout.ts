import { findCautiousPhrases } from "./debrief/cautiousPhrases";
import { isFillerWord, joinWords } from "./debrief/words";
import type { SessionDetail, TimeRange, Word } from "./session";

/** The time ranges of a transcript's paragraphs are contiguous, from 0 to Infinity. */
export type TranscriptParagraph = TimeRange & { startWordIndex: number; endWordIndex: number };

export type TranscriptItem = TimeRange &
  (
    | { kind: "word" | "cautious-phrase"; text: string }
    | { kind: "hesitation"; text: string; hesitationIndex: number }
    | { kind: "pause" }
  );

export type TranscriptSource = Pick<SessionDetail, "language" | "words" | "hesitations" | "pauses">;

const MIN_PARAGRAPH_WORD_COUNT = 35;
const MAX_PARAGRAPH_WORD_COUNT = 70;
const SENTENCE_END_PATTERN = /[.!?…]["”»]?$/;

/** Words read on each side of a paragraph, since a phrase's context decides whether it counts. */
const PHRASE_CONTEXT_WORD_COUNT = 30;
/** A transcribed filler this close to a detected hesitation is the same sound. */
const FILLER_MATCH_TOLERANCE_MS = 1000;
/** Hesitations are stored without a length. */
const NOMINAL_HESITATION_DURATION_MS = 400;

/** Splits `words` at sentence ends, or by count when the recognizer added no punctuation. */
export const splitIntoParagraphs = (words: Word[]): TranscriptParagraph[] => {
  const paragraphs: TranscriptParagraph[] = [];
  let startWordIndex = 0;
  let startMs = 0;

  words.forEach((word, index) => {
    const endWordIndex = index + 1;
    const wordCount = endWordIndex - startWordIndex;
    const isLastWord = endWordIndex === words.length;
    if (
      isLastWord ||
      wordCount >= MAX_PARAGRAPH_WORD_COUNT ||
      (wordCount >= MIN_PARAGRAPH_WORD_COUNT && SENTENCE_END_PATTERN.test(word.text))
    ) {
      const endMs = isLastWord ? Infinity : word.endMs;
      paragraphs.push({ startWordIndex, endWordIndex, startMs, endMs });
      startWordIndex = endWordIndex;
      startMs = endMs;
    }
  });
  return paragraphs;
};

const listWordItems = (
  { language, words, hesitations }: TranscriptSource,
  { startWordIndex, endWordIndex }: TranscriptParagraph,
): TranscriptItem[] => {
  const contextWords = words.slice(
    Math.max(0, startWordIndex - PHRASE_CONTEXT_WORD_COUNT),
    endWordIndex + PHRASE_CONTEXT_WORD_COUNT,
  );
  const cautiousWords = new Set(
    findCautiousPhrases(contextWords, language).flatMap((phrase) =>
      contextWords.slice(phrase.startWordIndex, phrase.endWordIndex),
    ),
  );
  const isShownAsHesitation = (word: Word) =>
    isFillerWord(word.text, language) &&
    hesitations.some(
      ({ offsetMs }) => Math.abs(offsetMs - word.startMs) <= FILLER_MATCH_TOLERANCE_MS,
    );

  return words
    .slice(startWordIndex, endWordIndex)
    .filter((word) => !isShownAsHesitation(word))
    .map((word) => ({ ...word, kind: cautiousWords.has(word) ? "cautious-phrase" : "word" }));
};

const listSoundItems = (
  { hesitations, pauses }: TranscriptSource,
  paragraph: TranscriptParagraph,
): TranscriptItem[] =>
  [
    ...hesitations.map(({ offsetMs, token }, hesitationIndex) => ({
      kind: "hesitation" as const,
      text: token,
      hesitationIndex,
      startMs: offsetMs,
      endMs: offsetMs + NOMINAL_HESITATION_DURATION_MS,
    })),
    ...pauses.map(({ startMs, lengthMs }) => ({
      kind: "pause" as const,
      startMs,
      endMs: startMs + lengthMs,
    })),
  ].filter(({ startMs }) => startMs >= paragraph.startMs && startMs < paragraph.endMs);

/** A pause sorts by its middle, since the model and the recognizer disagree about its edges. */
const getSortTimeMs = ({ kind, startMs, endMs }: TranscriptItem): number =>
  kind === "pause" ? (startMs + endMs) / 2 : startMs;

/** Returns the paragraph's words in order, with hesitations, pauses and cautious phrases in line. */
export const listParagraphItems = (
  source: TranscriptSource,
  paragraph: TranscriptParagraph,
): TranscriptItem[] => {
  const sortedItems = [
    ...listSoundItems(source, paragraph),
    ...listWordItems(source, paragraph),
  ].sort((left, right) => getSortTimeMs(left) - getSortTimeMs(right));

  const items: TranscriptItem[] = [];
  for (const item of sortedItems) {
    const previous = items.at(-1);
    if (previous?.kind === "cautious-phrase" && item.kind === "cautious-phrase") {
      items[items.length - 1] = {
        ...previous,
        text: joinWords([previous, item]),
        endMs: item.endMs,
      };
    } else {
      items.push(item);
    }
  }
  return items;
};

/** Returns the index of the last range that holds `timeMs`, or -1. */
export const findRangeIndex = (ranges: TimeRange[], timeMs: number): number =>
  ranges.findLastIndex(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
