export const AI_FAILURE_REASONS = [
  "timeout",
  "unreachable",
  "rate-limited",
  "service-error",
  "refused",
  "invalid-reply",
  /** Consent was revoked, or the AI coach turned off. */
  "not-permitted",
  /** No result was stored, because the app was killed or storage failed. */
  "interrupted",
] as const;

export type AiFailureReason = (typeof AI_FAILURE_REASONS)[number];

export type SentencePair = { original: string; improved: string };

export type AiAnalysis =
  | { status: "pending" }
  | { status: "done"; pairs: SentencePair[] }
  | { status: "failed"; reason: AiFailureReason };
