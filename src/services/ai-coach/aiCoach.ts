import type { Language } from "@/src/domain/language";

export type AiRequest = { transcript: string; language: Language; signal: AbortSignal };

/** The third-party AI. Replies are untrusted JSON values, which src/coaching validates. */
export interface AiCoach {
  /** False when the build has no AI URL. */
  readonly isConfigured: boolean;
  requestAnalysis(request: AiRequest): Promise<unknown>;
  requestTip(request: AiRequest): Promise<unknown>;
}
