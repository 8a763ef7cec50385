import { computeHesitationRate } from "@/src/domain/rate";
import {
  type Hesitation,
  HESITATION_TOKENS,
  type HesitationToken,
  type Pause,
  type TimeRange,
} from "@/src/domain/session";

import { LONG_PAUSE_MS } from "./pauses";
import { getLengthMs, getPauseRange } from "./timeRanges";

/** Upper bounds in hesitations per minute, inclusive. */
const MAX_LOW_RATE = 3;
const MAX_MODERATE_RATE = 6;

/** A hesitation follows a pause when its onset is at most this long after the pause's end. */
const AFTER_PAUSE_WINDOW_MS = 1000;

/** Only onsets are stored, so a fluent range starts this long after one. */
const TYPICAL_HESITATION_MS = 500;

export type TokenCount = { token: HesitationToken; count: number };

export type HesitationSummary = {
  hesitations: readonly Hesitation[];
  /** Null for a session too short to rate. */
  rate: number | null;
  verdict: "none" | "unrated" | "low" | "moderate" | "high";
  /** The tokens that occur, most frequent first. */
  tokenCounts: TokenCount[];
  hesitationsAfterPause: Hesitation[];
  /** The longest speech without a hesitation or a long pause. */
  longestFluentRange: TimeRange;
};

type HesitationInput = {
  durationMs: number;
  hesitations: readonly Hesitation[];
  pauses: readonly Pause[];
  speechRange: TimeRange;
};

const getVerdict = (count: number, rate: number | null): HesitationSummary["verdict"] => {
  if (count === 0) {
    return "none";
  }
  if (rate === null) {
    return "unrated";
  }
  if (rate <= MAX_LOW_RATE) {
    return "low";
  }
  return rate <= MAX_MODERATE_RATE ? "moderate" : "high";
};

const countTokens = (hesitations: readonly Hesitation[]): TokenCount[] =>
  HESITATION_TOKENS.map((token) => ({
    token,
    count: hesitations.filter((hesitation) => hesitation.token === token).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

const findHesitationsAfterPause = ({ hesitations, pauses }: HesitationInput): Hesitation[] => {
  let nextPauseIndex = 0;
  return hesitations.filter(({ offsetMs }) => {
    while (nextPauseIndex < pauses.length && pauses[nextPauseIndex].startMs < offsetMs) {
      nextPauseIndex++;
    }
    return (
      nextPauseIndex > 0 &&
      offsetMs - getPauseRange(pauses[nextPauseIndex - 1]).endMs <= AFTER_PAUSE_WINDOW_MS
    );
  });
};

const findLongestFluentRange = ({ hesitations, pauses, speechRange }: HesitationInput) => {
  const interruptions: TimeRange[] = [
    ...hesitations.map(({ offsetMs }) => ({
      startMs: offsetMs,
      endMs: offsetMs + TYPICAL_HESITATION_MS,
    })),
    ...pauses.filter(({ lengthMs }) => lengthMs >= LONG_PAUSE_MS).map(getPauseRange),
    { startMs: speechRange.endMs, endMs: speechRange.endMs },
  ].sort((a, b) => a.startMs - b.startMs);

  return interruptions
    .map((interruption, index) => ({
      startMs: interruptions[index - 1]?.endMs ?? speechRange.startMs,
      endMs: interruption.startMs,
    }))
    .reduce((a, b) => (getLengthMs(b) > getLengthMs(a) ? b : a));
};

export const analyzeHesitations = (input: HesitationInput): HesitationSummary => {
  const { hesitations, durationMs } = input;
  const rate = computeHesitationRate({ hesitationCount: hesitations.length, durationMs });
  return {
    hesitations,
    rate,
    verdict: getVerdict(hesitations.length, rate),
    tokenCounts: countTokens(hesitations),
    hesitationsAfterPause: findHesitationsAfterPause(input),
    longestFluentRange: findLongestFluentRange(input),
  };
};
