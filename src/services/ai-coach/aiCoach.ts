import type { AiFailureReason } from "@/src/domain/aiAnalysis";
import type { Language } from "@/src/domain/language";

export type AiRequest = { transcript: string; language: Language; signal: AbortSignal };

export class AiRequestError extends Error {
  constructor(
    readonly reason: AiFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The third-party AI. Replies are untrusted JSON values, which src/coaching validates. */
export interface AiCoach {
  /** False when the build has no AI URL. */
  readonly isConfigured: boolean;
  /** The expected reply is `{ pairs: [{ original, improved }] }`. */
  requestAnalysis(request: AiRequest): Promise<unknown>;
  /** The expected reply is `{ tip }`. */
  requestTip(request: AiRequest): Promise<unknown>;
}
