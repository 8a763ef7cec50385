import { hasEnoughSpeechToCompare } from "@/src/domain/comparability";
import { MIN_RATED_DURATION_MS } from "@/src/domain/rate";
import type { SessionDetail, TimeRange } from "@/src/domain/session";

import { analyzeHesitations, type HesitationSummary } from "./hesitations";
import { analyzePace, type Pace } from "./pace";
import { analyzePauses, type PauseSummary } from "./pauses";
import { analyzePhrases, type PhraseSummary } from "./phraseSummary";
import { getLengthMs } from "./timeRanges";
import { computeTranscriptCoverage, type TranscriptCoverage } from "./transcriptCoverage";
import { createWordCounter } from "./words";

export type AnalysisInput = Pick<
  SessionDetail,
  | "language"
  | "durationMs"
  | "speechDurationMs"
  | "speechRange"
  | "hesitations"
  | "pauses"
  | "words"
  | "segments"
>;

export type Findings = {
  speechRange: TimeRange;
  /** Less than `MIN_RATED_DURATION_MS` passed between the first and the last speech. */
  isShort: boolean;
  /** False when the session is short, or so silent that its rate is diluted. */
  isComparable: boolean;
  transcriptCoverage: TranscriptCoverage;
  hesitationSummary: HesitationSummary;
  pauseSummary: PauseSummary;
  /** Null without a usable transcript, or with too little transcribed speech. */
  pace: Pace | null;
  /** Null without a usable transcript. */
  phraseSummary: PhraseSummary | null;
};

/** Computes every finding of the debrief. Returns null for a session without speech. */
export const analyzeSession = (session: AnalysisInput): Findings | null => {
  const { language, speechRange, words } = session;
  if (speechRange === null) {
    return null;
  }
  const countWords = createWordCounter(language);
  const hasWords = words.some((word) => countWords(word.text) > 0);
  const transcriptCoverage = computeTranscriptCoverage(session.segments, speechRange, hasWords);
  const isTranscriptUsable = hasWords && transcriptCoverage.status !== "pending";
  const input = { ...session, speechRange, transcribedRanges: transcriptCoverage.ranges };

  return {
    speechRange,
    isShort: getLengthMs(speechRange) < MIN_RATED_DURATION_MS,
    isComparable: hasEnoughSpeechToCompare(session),
    transcriptCoverage,
    hesitationSummary: analyzeHesitations(input),
    pauseSummary: analyzePauses(input),
    pace: isTranscriptUsable ? analyzePace(input) : null,
    phraseSummary: isTranscriptUsable ? analyzePhrases(words, language) : null,
  };
};
