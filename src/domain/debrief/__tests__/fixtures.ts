import { type AnalysisInput, analyzeSession } from "@/src/domain/debrief/findings";
import type { Hesitation, HesitationToken, Word } from "@/src/domain/session";

/** Splits `text` at spaces into consecutive words of `wordLengthMs`. */
export const createWords = (text: string, startMs = 0, wordLengthMs = 400): Word[] =>
  text
    .split(" ")
    .filter(Boolean)
    .map((wordText, index) => ({
      text: wordText,
      startMs: startMs + index * wordLengthMs,
      endMs: startMs + (index + 1) * wordLengthMs,
    }));

/** Fills the time from `startMs` to `endMs` with words at a constant pace. */
export const createSpeech = (wordsPerMinute: number, startMs: number, endMs: number): Word[] => {
  const wordLengthMs = 60_000 / wordsPerMinute;
  return createWords(
    "word ".repeat(Math.round((endMs - startMs) / wordLengthMs)),
    startMs,
    wordLengthMs,
  );
};

export const createHesitations = (
  offsetsMs: number[],
  token: HesitationToken = "um",
): Hesitation[] => offsetsMs.map((offsetMs) => ({ offsetMs, token, confidence: 0.9 }));

/** Analyzes, by default, one fully transcribed minute of English at 150 words per minute. */
export const createFindings = (overrides: Partial<AnalysisInput> = {}) => {
  const { durationMs = 60_000 } = overrides;
  const speechRange = overrides.speechRange ?? { startMs: 0, endMs: durationMs };
  return analyzeSession({
    language: "en",
    durationMs,
    speechDurationMs: speechRange.endMs - speechRange.startMs,
    speechRange,
    hesitations: [],
    pauses: [],
    words: createSpeech(150, speechRange.startMs, speechRange.endMs),
    segments: [{ ...speechRange, status: "done" }],
    ...overrides,
  })!;
};
