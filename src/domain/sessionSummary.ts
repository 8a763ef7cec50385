import { computeOverallPace } from "./debrief/pace";
import { sumOverlapMs } from "./debrief/timeRanges";
import { computeTranscriptCoverage, type TranscriptCoverage } from "./debrief/transcriptCoverage";
import type { SessionDetail } from "./session";

/** A figure is null when the transcript cannot give it, so that it never reads as 0. */
export type SessionSummary = {
  transcriptCoverage: TranscriptCoverage;
  wordsPerMinute: number | null;
  pauseCount: number;
  cautiousPhraseCount: number | null;
};

type StoredFigures = Pick<
  SessionDetail,
  "speechRange" | "segments" | "wordsCount" | "pauseCount"
> & {
  cautiousPhraseCount: number;
};

/** Returns the debrief's main figures from stored counts, without the words. Null without speech. */
export const summarizeSession = (session: StoredFigures): SessionSummary | null => {
  const { speechRange, segments, wordsCount, pauseCount, cautiousPhraseCount } = session;
  if (speechRange === null) {
    return null;
  }
  const transcriptCoverage = computeTranscriptCoverage(segments, speechRange, wordsCount > 0);
  const isTranscriptUsable = wordsCount > 0 && transcriptCoverage.status !== "pending";
  const transcribedMs = sumOverlapMs(transcriptCoverage.ranges, speechRange);
  const isPhraseCountKnown =
    transcriptCoverage.status === "complete" || (isTranscriptUsable && cautiousPhraseCount > 0);

  return {
    transcriptCoverage,
    wordsPerMinute: isTranscriptUsable ? computeOverallPace(wordsCount, transcribedMs) : null,
    pauseCount,
    cautiousPhraseCount: isPhraseCountKnown ? cautiousPhraseCount : null,
  };
};
