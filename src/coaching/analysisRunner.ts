import type { AiAnalysis } from "@/src/domain/aiAnalysis";
import type { Language } from "@/src/domain/language";
import { AiRequestError } from "@/src/services/ai-coach/aiCoach";
import type { Services } from "@/src/services/services";
import { createAnalysisRepository } from "@/src/storage/analysisRepository";
import type { PreferenceStore } from "@/src/storage/preferences";
import type { SqlClient } from "@/src/storage/sqlClient";

import { countRemainingAnalyses } from "./aiAccess";
import { createAiClient } from "./aiClient";

export type AnalysisInput = { sessionId: string; transcript: string; language: Language };

/** Why an analysis was not started. */
export type AnalysisBlocker = "already-running" | "turned-off" | "limit-reached" | "needs-consent";

export type AnalysisRunner = {
  /**
   * Runs an analysis to its end, whichever screen is open, and stores it as done or failed.
   * Resolves to null if it ran. Rejects only when storage fails.
   */
  runAnalysis(input: AnalysisInput): Promise<AnalysisBlocker | null>;
  getAnalysis(sessionId: string): Promise<AiAnalysis | null>;
  /** For launch: marks as failed the analyses that a killed app left pending. */
  failPendingAnalyses(): Promise<void>;
};

type Dependencies = {
  services: Pick<Services, "aiCoach" | "clock">;
  sql: SqlClient;
  preferences: PreferenceStore;
  onAnalysisChange: (sessionId: string) => void;
};

export const createAnalysisRunner = ({
  services: { aiCoach, clock },
  sql,
  preferences,
  onAnalysisChange,
}: Dependencies): AnalysisRunner => {
  const aiClient = createAiClient({ aiCoach, preferences });
  const repository = createAnalysisRepository({ sql });
  const runningSessionIds = new Set<string>();

  const findBlocker = (sessionId: string): AnalysisBlocker | null => {
    const state = preferences.getState();
    if (runningSessionIds.has(sessionId)) return "already-running";
    if (!state.aiCoachEnabled) return "turned-off";
    // Each running analysis reserves a free use.
    if (countRemainingAnalyses(state, clock.now()) <= runningSessionIds.size)
      return "limit-reached";
    if (state.aiConsentAt === null) return "needs-consent";
    return null;
  };

  const requestAnalysis = async ({ transcript, language }: AnalysisInput): Promise<AiAnalysis> => {
    try {
      return { status: "done", pairs: await aiClient.requestPairs(transcript, language) };
    } catch (error) {
      const reason = error instanceof AiRequestError ? error.reason : "service-error";
      return { status: "failed", reason };
    }
  };

  return {
    runAnalysis: async (input) => {
      const { sessionId } = input;
      const blocker = findBlocker(sessionId);
      if (blocker !== null) return blocker;

      runningSessionIds.add(sessionId);
      try {
        const createdAt = clock.now();
        if (!(await repository.saveAnalysis(sessionId, { status: "pending" }, createdAt)))
          return null;
        onAnalysisChange(sessionId);

        const analysis = await requestAnalysis(input);
        const isSaved = await repository.saveAnalysis(sessionId, analysis, createdAt);
        if (isSaved && analysis.status === "done") {
          const { aiAnalysesUsed } = preferences.getState();
          await preferences.setPreference("aiAnalysesUsed", aiAnalysesUsed + 1);
        }
        return null;
      } finally {
        runningSessionIds.delete(sessionId);
        onAnalysisChange(sessionId);
      }
    },

    getAnalysis: async (sessionId) => {
      const analysis = await repository.getAnalysis(sessionId);
      // A row stays pending when its result could not be written.
      const isAbandoned = analysis?.status === "pending" && !runningSessionIds.has(sessionId);
      return isAbandoned ? { status: "failed", reason: "interrupted" } : analysis;
    },

    failPendingAnalyses: repository.failPendingAnalyses,
  };
};
