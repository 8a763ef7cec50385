import type { SessionDetail, TimeRange } from "@/src/domain/session";
import { computeHesitationHistogram, getWaveformWindow } from "@/src/domain/waveform";

import { getLengthMs } from "./timeRanges";

/**
 * Returns the part of a session that its waveform shows. For a long session, that is the window
 * that contains `positionMs` or, without a position, the window with the most hesitations.
 */
export const getWaveformRange = (
  { hesitations, durationMs }: Pick<SessionDetail, "hesitations" | "durationMs">,
  positionMs?: number,
): TimeRange => {
  if (hesitations.length === 0) {
    return { startMs: 0, endMs: durationMs };
  }
  if (positionMs !== undefined) {
    return getWaveformWindow(durationMs, positionMs);
  }
  const windowLengthMs = getLengthMs(getWaveformWindow(durationMs, 0));
  const windowCount = Math.ceil(durationMs / windowLengthMs);
  const counts = computeHesitationHistogram(hesitations, durationMs, windowCount);
  const densestStartMs = counts.indexOf(Math.max(...counts)) * windowLengthMs;
  return getWaveformWindow(durationMs, densestStartMs);
};
