import { MIN_RATED_DURATION_MS } from "./rate";
import type { Session } from "./session";

/** Speech must fill a third of a session, as for a test score. Silence would dilute its rate. */
export const MAX_DURATION_TO_SPEECH_RATIO = 3;

/** Whether a session's rate may be a best, a baseline or a point on the trend. */
export const hasEnoughSpeechToCompare = ({
  durationMs,
  speechDurationMs,
  speechRange,
}: Pick<Session, "durationMs" | "speechDurationMs" | "speechRange">): boolean =>
  speechRange !== null &&
  speechRange.endMs - speechRange.startMs >= MIN_RATED_DURATION_MS &&
  durationMs <= speechDurationMs * MAX_DURATION_TO_SPEECH_RATIO;
