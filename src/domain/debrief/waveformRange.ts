import type { SessionDetail, TimeRange } from "@/src/domain/session";

/** Markers merge in a longer waveform, so a long session shows one window of it. */
const MAX_WAVEFORM_MS = 300_000;
const WAVEFORM_WINDOW_MS = 180_000;

/**
 * Returns the part of a session that its waveform shows. For a long session, that is the window
 * that contains `positionMs` or, without a position, the window with the most hesitations.
 */
export const getWaveformRange = (
  { hesitations, durationMs }: Pick<SessionDetail, "hesitations" | "durationMs">,
  positionMs?: number,
): TimeRange => {
  if (durationMs <= MAX_WAVEFORM_MS || hesitations.length === 0) {
    return { startMs: 0, endMs: durationMs };
  }
  const getWindowIndex = (offsetMs: number) => Math.floor(offsetMs / WAVEFORM_WINDOW_MS);
  const counts = new Array<number>(getWindowIndex(durationMs) + 1).fill(0);
  hesitations.forEach(({ offsetMs }) => counts[getWindowIndex(offsetMs)]++);
  const windowIndex =
    positionMs === undefined ? counts.indexOf(Math.max(...counts)) : getWindowIndex(positionMs);
  const endMs = Math.min((windowIndex + 1) * WAVEFORM_WINDOW_MS, durationMs);
  return { startMs: endMs - WAVEFORM_WINDOW_MS, endMs };
};
