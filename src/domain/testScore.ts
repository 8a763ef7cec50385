export const TEST_DURATION_MS = 60_000;
export const TEST_MIN_SPEECH_MS = 20_000;
export const MAX_TEST_SCORE = 100;
export const PENALTY_PER_HESITATION = 5;

type TestMeasurements = {
  durationMs: number;
  speechDurationMs: number;
  hesitationCount: number;
};

/** Returns null if the test ended before `TEST_DURATION_MS` or has under `TEST_MIN_SPEECH_MS` of speech. */
export const computeTestScore = ({
  durationMs,
  speechDurationMs,
  hesitationCount,
}: TestMeasurements): number | null => {
  if (durationMs < TEST_DURATION_MS || speechDurationMs < TEST_MIN_SPEECH_MS) {
    return null;
  }
  return Math.max(0, MAX_TEST_SCORE - PENALTY_PER_HESITATION * hesitationCount);
};

export type TestVerdict = "flawless" | "polished" | "natural" | "noticeable" | "frequent";

/** "natural" reaches down to six hesitations, since a few a minute is normal speech. */
export const getTestVerdict = (score: number): TestVerdict => {
  if (score === MAX_TEST_SCORE) return "flawless";
  if (score >= 90) return "polished";
  if (score >= 70) return "natural";
  if (score >= 40) return "noticeable";
  return "frequent";
};

export type ScoreRanking = "first" | "newBest" | "equalsBest" | "belowBest";

export const rankTestScore = (score: number, bestEarlierScore: number | null): ScoreRanking => {
  if (bestEarlierScore === null) return "first";
  if (score > bestEarlierScore) return "newBest";
  return score === bestEarlierScore ? "equalsBest" : "belowBest";
};
