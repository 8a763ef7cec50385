import type { EndReason } from "@/src/domain/session";

import type { Progress } from "./audioPipeline";

export type LiveEndReason = Exclude<EndReason, "recovered">;

export type MicrophoneFailure = "microphone-denied" | "microphone-unavailable";

export type StartFailure = MicrophoneFailure | "model" | "storage";

/** A `MicrophoneFailure` means that an attempt to resume failed. */
export type PauseReason = "user" | "interruption" | MicrophoneFailure;

/**
 * Transitions:
 * - idle, start-failed -> starting -> listening, paused or start-failed
 * - listening <-> paused
 * - listening, paused, save-failed -> saving -> finished or save-failed
 * - saving without any audio -> discarded, or start-failed if a failure ended the session
 */
export type RecorderPhase =
  | { status: "idle" | "starting" | "listening" | "saving" | "discarded" }
  | { status: "start-failed"; failure: StartFailure }
  | { status: "paused"; reason: PauseReason }
  | { status: "save-failed"; endReason: LiveEndReason }
  | { status: "finished"; endReason: LiveEndReason };

export type RecorderState = Progress & { phase: RecorderPhase; sessionId: string | null };

export const IDLE_RECORDER_STATE: RecorderState = {
  phase: { status: "idle" },
  sessionId: null,
  elapsedMs: 0,
  hesitationCount: 0,
  levels: [],
  isTooQuiet: false,
};

/** Selects `elapsedMs` rounded down to whole seconds. */
export const selectWholeSecondsMs = ({ elapsedMs }: RecorderState): number =>
  elapsedMs - (elapsedMs % 1000);
