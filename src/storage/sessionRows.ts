import { z } from "zod";

import { LANGUAGES } from "@/src/domain/language";
import {
  END_REASONS,
  HESITATION_TOKENS,
  SEGMENT_STATUSES,
  type Hesitation,
  type Session,
  type SessionDetail,
  type TranscriptSegment,
  type Word,
} from "@/src/domain/session";
import type { SqlValue } from "@/src/services/database/database";

import type { SqlReader } from "./sqlClient";

const sessionSchema = z
  .object({
    id: z.string(),
    createdAt: z.number().transform((epochMs) => new Date(epochMs)),
    title: z.string(),
    language: z.enum(LANGUAGES),
    sensitivity: z.number(),
    durationMs: z.number(),
    audioPath: z.string(),
    hesitationCount: z.number(),
    wordsCount: z.number(),
    pauseCount: z.number(),
    speechDurationMs: z.number(),
    speechStartMs: z.number().nullable(),
    speechEndMs: z.number().nullable(),
    isTest: z.number().transform(Boolean),
    testScore: z.number().nullable(),
    endReason: z.enum(END_REASONS),
  })
  .transform(({ speechStartMs: startMs, speechEndMs: endMs, ...session }) => ({
    ...session,
    speechRange: startMs === null || endMs === null ? null : { startMs, endMs },
  }));

const hesitationSchema = z.object({
  offsetMs: z.number(),
  token: z.enum(HESITATION_TOKENS),
  confidence: z.number(),
});

const segmentSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  status: z.enum(SEGMENT_STATUSES),
});

const wordsSchema = z.array(z.object({ text: z.string(), startMs: z.number(), endMs: z.number() }));

/** Reads finished sessions. `clauses` is constant SQL that continues the WHERE clause. */
export const readSessions = (
  sql: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Session[]> =>
  sql.query(
    sessionSchema,
    `SELECT id, created_at AS createdAt, title, language, sensitivity, duration_ms AS durationMs,
       audio_path AS audioPath, hesitation_count AS hesitationCount, words_count AS wordsCount,
       pause_count AS pauseCount, speech_duration_ms AS speechDurationMs,
       speech_start_ms AS speechStartMs, speech_end_ms AS speechEndMs, is_test AS isTest,
       test_score AS testScore, end_reason AS endReason
     FROM sessions WHERE end_reason IS NOT NULL ${clauses}`,
    parameters,
  );

export const readHesitations = (sql: SqlReader, sessionId: string): Promise<Hesitation[]> =>
  sql.query(
    hesitationSchema,
    `SELECT offset_ms AS offsetMs, token, confidence
     FROM hesitations WHERE session_id = ? ORDER BY offset_ms`,
    [sessionId],
  );

export const readSegments = (sql: SqlReader, sessionId: string): Promise<TranscriptSegment[]> =>
  sql.query(
    segmentSchema,
    `SELECT start_ms AS startMs, end_ms AS endMs, status
     FROM transcript_segments WHERE session_id = ? ORDER BY start_ms`,
    [sessionId],
  );

export const countCautiousPhrases = async (sql: SqlReader, sessionId: string): Promise<number> => {
  const [{ phraseCount }] = await sql.query(
    z.object({ phraseCount: z.number() }),
    "SELECT COUNT(*) AS phraseCount FROM cautious_phrases WHERE session_id = ?",
    [sessionId],
  );
  return phraseCount;
};

export const readPeaks = async (sql: SqlReader, sessionId: string): Promise<Uint8Array> => {
  const chunks = await sql.query(
    z.object({ startIndex: z.number(), peaks: z.custom<Uint8Array>(ArrayBuffer.isView) }),
    `SELECT start_index AS startIndex, peaks
     FROM peak_chunks WHERE session_id = ? ORDER BY start_index`,
    [sessionId],
  );
  const lastChunk = chunks.at(-1);
  const peaks = new Uint8Array(lastChunk ? lastChunk.startIndex + lastChunk.peaks.length : 0);
  for (const chunk of chunks) {
    peaks.set(chunk.peaks, chunk.startIndex);
  }
  return peaks;
};

export const readWords = async (sql: SqlReader, sessionId: string): Promise<Word[]> => {
  const wordRows = await sql.query(
    z.object({ wordsJson: z.string() }),
    "SELECT words_json AS wordsJson FROM transcript_segments WHERE session_id = ? ORDER BY start_ms",
    [sessionId],
  );
  return wordRows.flatMap(({ wordsJson }) => wordsSchema.parse(JSON.parse(wordsJson)));
};

export const readWordsAndPauses = async (
  sql: SqlReader,
  sessionId: string,
): Promise<Pick<SessionDetail, "words" | "pauses">> => {
  const words = await readWords(sql, sessionId);
  const pauses = await sql.query(
    z.object({ startMs: z.number(), lengthMs: z.number() }),
    `SELECT start_ms AS startMs, length_ms AS lengthMs
     FROM pauses WHERE session_id = ? ORDER BY start_ms`,
    [sessionId],
  );
  return { words, pauses };
};

export const readChildRecords = async (
  sql: SqlReader,
  sessionId: string,
): Promise<Omit<SessionDetail, keyof Session>> => {
  const [{ transcript }] = await sql.query(
    z.object({ transcript: z.string().nullable() }),
    "SELECT transcript FROM sessions WHERE id = ?",
    [sessionId],
  );
  const coachTips = await sql.query(
    z.object({ offsetMs: z.number(), text: z.string() }),
    "SELECT offset_ms AS offsetMs, text FROM coach_tips WHERE session_id = ? ORDER BY offset_ms",
    [sessionId],
  );

  return {
    transcript,
    ...(await readWordsAndPauses(sql, sessionId)),
    coachTips,
    segments: await readSegments(sql, sessionId),
    hesitations: await readHesitations(sql, sessionId),
    peaks: await readPeaks(sql, sessionId),
  };
};
