import { v4 as createUuid } from "uuid";

import { countSpokenWords, joinWords } from "@/src/domain/debrief/words";
import type { Language } from "@/src/domain/language";
import type { Hesitation, SessionDetail } from "@/src/domain/session";
import { AUDIO_DIRECTORY } from "@/src/services/audio-file-store/audioFileStore";

import { createSamplePeaks } from "./sampleAudio";
import { SAMPLE_SCRIPTS } from "./sampleScripts";
import {
  createSampleSegments,
  createSampleTimeline,
  SAMPLE_HESITATION_DURATION_MS,
} from "./sampleTimeline";

const DEFAULT_DURATION_MS = 144_000;

/** Places one hesitation in each of `count` equal intervals, at a varying position within it. */
const spreadHesitations = (count: number, durationMs: number, language: Language): Hesitation[] =>
  Array.from({ length: count }, (_, index) => {
    const englishToken = index % 3 === 2 ? "uh" : "um";
    return {
      offsetMs: Math.round(((index + 0.5 + 0.35 * Math.sin(index * 2.4)) * durationMs) / count),
      token: language === "fr" ? "euh" : englishToken,
      confidence: 0.9,
    };
  });

/**
 * Returns a 2:24 interview answer. Fields that are not overridden follow those that are:
 * `durationMs` repeats or cuts the script, `hesitationCount` spreads that many hesitations,
 * `transcript: null` leaves failed segments without words, and `speechRange: null` is silence.
 */
export const createSampleSession = (overrides: Partial<SessionDetail> = {}): SessionDetail => {
  const { id = createUuid(), language = "en", durationMs = DEFAULT_DURATION_MS } = overrides;
  const script = SAMPLE_SCRIPTS[language];
  const timeline = createSampleTimeline(script, overrides.speechRange === null ? 0 : durationMs);

  const hesitations =
    overrides.hesitations ??
    (overrides.hesitationCount === undefined
      ? timeline.hesitations
      : spreadHesitations(overrides.hesitationCount, durationMs, language));
  const pauses = overrides.pauses ?? timeline.pauses;
  const words = overrides.words ?? (overrides.transcript === null ? [] : timeline.words);
  const spokenWords = words.length > 0 ? words : timeline.words;
  const hesitationRanges = hesitations.map(({ offsetMs }) => ({
    startMs: offsetMs,
    endMs: offsetMs + SAMPLE_HESITATION_DURATION_MS,
  }));
  const lastWord = spokenWords.at(-1);

  return {
    id,
    createdAt: new Date(),
    title: script.title,
    language,
    sensitivity: 50,
    durationMs,
    audioPath: `${AUDIO_DIRECTORY}/${id}.wav`,
    hesitationCount: hesitations.length,
    wordsCount: countSpokenWords(words, language),
    pauseCount: pauses.length,
    speechDurationMs: spokenWords.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0),
    speechRange: lastWord ? { startMs: spokenWords[0].startMs, endMs: lastWord.endMs } : null,
    isTest: false,
    testScore: null,
    endReason: "user",
    transcript: words.length > 0 ? joinWords(words) : null,
    hesitations,
    pauses,
    words,
    segments: createSampleSegments(spokenWords, words.length > 0 ? "done" : "failed"),
    coachTips: [],
    peaks: createSamplePeaks([...spokenWords, ...hesitationRanges], durationMs),
    ...overrides,
  };
};
