import type {
  ExpoSpeechRecognitionResult as RecognitionResult,
  ExpoSpeechRecognitionResultSegment as ResultSegment,
} from "expo-speech-recognition";

import type { Word } from "@/src/domain/session";

import { removeDuplicateUtterances, type Utterance } from "./duplicateUtterances";
import type { RecognizedSpeech } from "./transcriber";

// Android times only the start of a word: it lasts until the next one, and the last has no length.
const MAX_WORD_DURATION_MS = 1000;
const DEFAULT_WORD_DURATION_MS = 300;

/** A word, with any free-standing punctuation that follows it, such as French " ?". */
const WORD_PATTERN = /\S*[\p{L}\p{N}]\S*(?:\s+[^\s\p{L}\p{N}]+(?!\S))*/gu;

const splitWords = (text: string): string[] => text.match(WORD_PATTERN) ?? [];

/** A recognizer's segment can hold several words ("New York") or none ("."). */
const convertSegment = ({ segment, startTimeMillis, endTimeMillis }: ResultSegment): Word[] => {
  const texts = splitWords(segment);
  const reportedDurationMs = (endTimeMillis - startTimeMillis) / texts.length;
  const durationMs =
    reportedDurationMs > 0
      ? Math.min(reportedDurationMs, MAX_WORD_DURATION_MS)
      : DEFAULT_WORD_DURATION_MS;
  return texts.map((text, index) => ({
    text,
    startMs: Math.round(startTimeMillis + index * durationMs),
    endMs: Math.round(startTimeMillis + (index + 1) * durationMs),
  }));
};

/** Segments can lack the transcript's punctuation, so the text comes from the transcript. */
const extractWords = ({ transcript, segments }: RecognitionResult): Word[] => {
  // Services without word times report no segments, or zero for every time.
  if (segments.every((segment) => segment.endTimeMillis <= 0)) {
    return [];
  }
  const words = segments.flatMap(convertSegment);
  const texts = splitWords(transcript);
  return texts.length === words.length
    ? words.map((word, index) => ({ ...word, text: texts[index] }))
    : words;
};

const hasUsableTimes = (utterances: Utterance[]): boolean => {
  const startTimesMs = utterances.flatMap(({ words }) => words.map((word) => word.startMs));
  return (
    utterances.every(({ words }) => words.length > 0) &&
    startTimesMs.some((startMs) => startMs > 0) &&
    startTimesMs.every((startMs, index) => index === 0 || startMs >= startTimesMs[index - 1])
  );
};

/** Concatenates the final results of one request. */
export const mergeRecognitionResults = (results: RecognitionResult[]): RecognizedSpeech => {
  const utterances = removeDuplicateUtterances(
    results
      .filter(({ transcript }) => splitWords(transcript).length > 0)
      .map((result) => ({ text: result.transcript.trim(), words: extractWords(result) })),
  );
  return {
    text: utterances.map(({ text }) => text).join(" "),
    words: hasUsableTimes(utterances) ? utterances.flatMap(({ words }) => words) : null,
  };
};
