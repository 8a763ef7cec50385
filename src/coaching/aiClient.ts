import type { SentencePair } from "@/src/domain/aiAnalysis";
import type { Language } from "@/src/domain/language";
import { type AiCoach, AiRequestError } from "@/src/services/ai-coach/aiCoach";
import type { PreferenceStore } from "@/src/storage/preferences";

import { isAiPermitted } from "./aiAccess";
import { parseAnalysisReply, parseTipReply } from "./aiReplies";
import { truncateTranscript } from "./transcriptLimit";

const ANALYSIS_TIMEOUT_MS = 20_000;

/** After this long, the speaker has moved on from what the tip is about. */
const TIP_TIMEOUT_MS = 10_000;

const createNotPermittedError = () =>
  new AiRequestError("not-permitted", "AI requests require aiCoachEnabled and aiConsentAt.");

type Dependencies = { aiCoach: AiCoach; preferences: PreferenceStore };

/**
 * The only caller of `AiCoach`. It enforces consent, the length limit and the timeouts, and
 * validates replies, so that no feature can omit one of them.
 */
export const createAiClient = ({ aiCoach, preferences }: Dependencies) => {
  const runGuardedRequest = async (
    timeoutMs: number,
    sendRequest: (signal: AbortSignal) => Promise<unknown>,
  ): Promise<unknown> => {
    if (!isAiPermitted(preferences.getState())) throw createNotPermittedError();

    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: (() => void) | undefined;
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(
          () => reject(new AiRequestError("timeout", `AI request exceeded ${timeoutMs} ms.`)),
          timeoutMs,
        );
        unsubscribe = preferences.subscribe((state) => {
          if (!isAiPermitted(state)) reject(createNotPermittedError());
        });
        sendRequest(controller.signal).then(resolve, reject);
      });
    } catch (error) {
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
      unsubscribe?.();
    }
  };

  return {
    requestPairs: async (fullTranscript: string, language: Language): Promise<SentencePair[]> => {
      const transcript = truncateTranscript(fullTranscript);
      const reply = await runGuardedRequest(ANALYSIS_TIMEOUT_MS, (signal) =>
        aiCoach.requestAnalysis({ transcript, language, signal }),
      );
      return parseAnalysisReply(reply, transcript);
    },

    requestTip: async (recentTranscript: string, language: Language): Promise<string> => {
      const transcript = truncateTranscript(recentTranscript);
      const reply = await runGuardedRequest(TIP_TIMEOUT_MS, (signal) =>
        aiCoach.requestTip({ transcript, language, signal }),
      );
      return parseTipReply(reply);
    },
  };
};
