export const FEEDBACK_MODES = ["beep", "vibrate"] as const;

export type FeedbackMode = (typeof FEEDBACK_MODES)[number];

export interface Feedback {
  /** Preloads the beep so that `play` has no loading delay. Call it before capture starts. */
  prepare(): Promise<void>;
  /** Starts the beep or the vibration and returns at once. */
  play(mode: FeedbackMode): void;
}
