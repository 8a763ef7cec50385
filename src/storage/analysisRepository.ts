import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { AI_FAILURE_REASONS, type AiAnalysis } from "@/src/domain/aiAnalysis";

import type { SqlClient } from "./sqlClient";

const pairsSchema = z.array(z.object({ original: z.string(), improved: z.string() }));

const analysisRowSchema: z.ZodType<AiAnalysis> = z.union([
  z.object({ status: z.literal("pending") }),
  z
    .object({ status: z.literal("done"), pairs_json: z.string() })
    .transform(({ status, pairs_json }) => ({
      status,
      pairs: pairsSchema.parse(JSON.parse(pairs_json)),
    })),
  z
    .object({ status: z.literal("failed"), error_text: z.enum(AI_FAILURE_REASONS) })
    .transform(({ status, error_text }) => ({ status, reason: error_text })),
]);

export const createAnalysisRepository = ({ sql }: { sql: SqlClient }) => ({
  getAnalysis: async (sessionId: string): Promise<AiAnalysis | null> => {
    const [analysis] = await sql.query(
      analysisRowSchema,
      "SELECT status, pairs_json, error_text FROM ai_analyses WHERE session_id = ?",
      [sessionId],
    );
    return analysis ?? null;
  },

  /** Replaces the session's analysis. Resolves to false when the session has been deleted. */
  saveAnalysis: async (
    sessionId: string,
    analysis: AiAnalysis,
    createdAt: Date,
  ): Promise<boolean> => {
    const { changes } = await sql.run(
      `INSERT OR REPLACE INTO ai_analyses (id, session_id, created_at, status, pairs_json, error_text)
       SELECT ?, id, ?, ?, ?, ? FROM sessions WHERE id = ?`,
      [
        createUuid(),
        createdAt.getTime(),
        analysis.status,
        JSON.stringify(analysis.status === "done" ? analysis.pairs : []),
        analysis.status === "failed" ? analysis.reason : null,
        sessionId,
      ],
    );
    return changes > 0;
  },

  failPendingAnalyses: async (): Promise<void> => {
    await sql.run(
      "UPDATE ai_analyses SET status = 'failed', error_text = 'interrupted' WHERE status = 'pending'",
    );
  },
});
