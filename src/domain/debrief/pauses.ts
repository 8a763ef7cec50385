import type { Language } from "@/src/domain/language";
import type { Pause, TimeRange, Word } from "@/src/domain/session";

import { isFillerWord, joinWords, trimTrailingPunctuation } from "./words";

/** From this length, a silence no longer sounds deliberate. */
export const LONG_PAUSE_MS = 5000;

const PRECEDING_WORD_COUNT = 3;
/** Words that end earlier than this before a pause did not lead into it. */
const PRECEDING_WINDOW_MS = 5000;

export type PauseFinding = Pause & {
  /** The last words before the pause; null when they were not transcribed. */
  precedingText: string | null;
};

export type PauseSummary = {
  pauses: PauseFinding[];
  longestPause: PauseFinding | null;
  verdict: "none" | "natural" | "long";
};

type PauseInput = {
  language: Language;
  pauses: readonly Pause[];
  words: readonly Word[];
  transcribedRanges: readonly TimeRange[];
};

const addPrecedingText = ({ language, pauses, words, transcribedRanges }: PauseInput) => {
  let wordIndex = 0;
  let rangeIndex = 0;
  return pauses.map((pause): PauseFinding => {
    const startWordIndex = wordIndex;
    while (wordIndex < words.length && words[wordIndex].startMs < pause.startMs) {
      wordIndex++;
    }
    while (transcribedRanges[rangeIndex]?.endMs < pause.startMs) {
      rangeIndex++;
    }
    const windowStartMs = Math.max(
      pause.startMs - PRECEDING_WINDOW_MS,
      transcribedRanges[rangeIndex]?.startMs ?? Infinity,
    );
    const precedingWords = words
      .slice(startWordIndex, wordIndex)
      .filter((word) => word.endMs > windowStartMs && !isFillerWord(word.text, language))
      .slice(-PRECEDING_WORD_COUNT);
    return { ...pause, precedingText: trimTrailingPunctuation(joinWords(precedingWords)) || null };
  });
};

export const analyzePauses = (input: PauseInput): PauseSummary => {
  const pauses = addPrecedingText(input);
  if (pauses.length === 0) {
    return { pauses, longestPause: null, verdict: "none" };
  }
  const longestPause = pauses.reduce((a, b) => (b.lengthMs > a.lengthMs ? b : a));
  const verdict = longestPause.lengthMs >= LONG_PAUSE_MS ? "long" : "natural";
  return { pauses, longestPause, verdict };
};
