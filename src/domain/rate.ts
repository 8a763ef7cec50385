/** Below this duration, per-minute figures are too noisy to show. */
export const MIN_RATED_DURATION_MS = 10_000;

export const MS_PER_MINUTE = 60_000;

/** Returns hesitations per minute rounded to 0.1, or null under `MIN_RATED_DURATION_MS`. */
export const computeHesitationRate = (session: {
  hesitationCount: number;
  durationMs: number;
}): number | null => {
  if (session.durationMs < MIN_RATED_DURATION_MS) {
    return null;
  }
  return Math.round((session.hesitationCount * MS_PER_MINUTE * 10) / session.durationMs) / 10;
};
