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
  const toValidIndex = (candidate: number) => (candidate in hesitations ? candidate : null);
  // As in a music player, "previous" first replays the current item once it is well past.
  const isWellPast = index >= 0 && positionMs > hesitations[index].offsetMs + HESITATION_PREROLL_MS;

  return {
    previousIndex: toValidIndex(isWellPast ? index : index - 1),
    currentIndex: toValidIndex(index),
    nextIndex: toValidIndex(index + 1),
  };
};
