import type { Hesitation } from "./session";

/** Audio played before a hesitation, so that the speaker hears what led to it. */
const HESITATION_PREROLL_MS = 3000;

export const getHesitationPlaybackStartMs = (offsetMs: number): number =>
  Math.max(0, offsetMs - HESITATION_PREROLL_MS);

/** Indexes into the session's hesitations; null where there is no such hesitation. */
export type HesitationCursor = {
  previousIndex: number | null;
  currentIndex: number | null;
  nextIndex: number | null;
};

/**
 * Locates `positionMs` among `hesitations`. The current hesitation is the last one reached, or
 * `selectedIndex` during its preroll. Position alone would not do: the preroll can start before
 * earlier hesitations, and "next" would then return to the same one for ever.
 */
export const getHesitationCursor = (
  hesitations: Pick<Hesitation, "offsetMs">[],
  positionMs: number,
  selectedIndex: number | null,
): HesitationCursor => {
  const reachedCount = hesitations.filter(({ offsetMs }) => offsetMs < positionMs).length;
  const index = Math.max(reachedCount - 1, selectedIndex ?? -1);
  const toValidIndex = (candidate: number) =>
    candidate >= 0 && candidate < hesitations.length ? candidate : null;
  // As in a music player, "previous" replays the current item once it is well past. The first
  // has no predecessor, so it can be replayed at once.
  const replayDelayMs = index === 0 ? 0 : HESITATION_PREROLL_MS;
  const replaysCurrent = index >= 0 && positionMs > hesitations[index].offsetMs + replayDelayMs;

  return {
    previousIndex: toValidIndex(replaysCurrent ? index : index - 1),
    currentIndex: toValidIndex(index),
    nextIndex: toValidIndex(index + 1),
  };
};

/** Returns the index of the hesitation closest to `timeMs`, or null beyond `maxDistanceMs`. */
export const findNearestHesitationIndex = (
  hesitations: Pick<Hesitation, "offsetMs">[],
  timeMs: number,
  maxDistanceMs: number,
): number | null => {
  const distancesMs = hesitations.map(({ offsetMs }) => Math.abs(offsetMs - timeMs));
  const minDistanceMs = Math.min(...distancesMs);
  return minDistanceMs <= maxDistanceMs ? distancesMs.indexOf(minDistanceMs) : null;
};
