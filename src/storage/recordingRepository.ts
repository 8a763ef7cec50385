import { v4 as createUuid } from "uuid";
import { z } from "zod";

import type { SpeechSummary } from "@/src/domain/detection/speechTracker";
import type {
  EndReason,
  Hesitation,
  Pause,
  Session,
  TranscriptSegment,
} from "@/src/domain/session";

import { readPeaks } from "./sessionRows";
import type { SqlClient, SqlExecutor } from "./sqlClient";
import { rebuildTranscript, type SpeechSegment } from "./transcriptRepository";

export type NewSession = Pick<
  Session,
  "id" | "createdAt" | "title" | "language" | "sensitivity" | "audioPath" | "isTest"
>;

/** A session's totals so far, with the child records that are new since the last checkpoint. */
export type Checkpoint = SpeechSummary & {
  durationMs: number;
  /** An entry replaces an earlier one that has the same `id`. */
  hesitations: (Hesitation & { id: string })[];
  pauses: Pause[];
  segments: SpeechSegment[];
  peakStartIndex: number;
  peaks: number[];
};

export type SessionResult = {
  durationMs: number;
  endReason: EndReason;
  testScore: number | null;
  peaks: Uint8Array;
  /** Speech after the last checkpointed segment. It is stored as failed, to be queued on request. */
  tailSegment: SpeechSegment | null;
};

const unfinishedSessionSchema = z.object({
  audioPath: z.string(),
  isTest: z.number().transform(Boolean),
  durationMs: z.number(),
  speechDurationMs: z.number(),
  speechStartMs: z.number().nullable(),
  speechEndMs: z.number().nullable(),
  hesitationCount: z.number(),
  lastSegmentEndMs: z.number(),
});

export type UnfinishedSession = z.infer<typeof unfinishedSessionSchema>;

const insertSegment = (
  transaction: SqlExecutor,
  sessionId: string,
  { startMs, endMs, speechRanges, status }: SpeechSegment & TranscriptSegment,
) =>
  transaction.run(
    `INSERT INTO transcript_segments (session_id, start_ms, end_ms, speech_ranges_json, status)
     VALUES (?, ?, ?, ?, ?)`,
    [sessionId, startMs, endMs, JSON.stringify(speechRanges), status],
  );

const insertPeakChunk = (
  transaction: SqlExecutor,
  sessionId: string,
  startIndex: number,
  peaks: Uint8Array,
) =>
  transaction.run("INSERT INTO peak_chunks (session_id, start_index, peaks) VALUES (?, ?, ?)", [
    sessionId,
    startIndex,
    peaks,
  ]);

/** Writes a session from its first sample until it has an `end_reason`. */
export const createRecordingRepository = (sql: SqlClient) => ({
  insertSession: (session: NewSession) =>
    sql.run(
      `INSERT INTO sessions (id, created_at, title, language, sensitivity, audio_path, is_test)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        session.id,
        session.createdAt.getTime(),
        session.title,
        session.language,
        session.sensitivity,
        session.audioPath,
        Number(session.isTest),
      ],
    ),

  saveCheckpoint: (sessionId: string, checkpoint: Checkpoint) =>
    sql.runTransaction(async (transaction) => {
      const { durationMs, speechDurationMs, speechRange, peakStartIndex, peaks } = checkpoint;
      await transaction.run(
        `UPDATE sessions
         SET duration_ms = ?, speech_duration_ms = ?, speech_start_ms = ?, speech_end_ms = ?
         WHERE id = ?`,
        [
          durationMs,
          speechDurationMs,
          speechRange?.startMs ?? null,
          speechRange?.endMs ?? null,
          sessionId,
        ],
      );
      for (const { id, offsetMs, token, confidence } of checkpoint.hesitations) {
        await transaction.run(
          `INSERT OR REPLACE INTO hesitations (id, session_id, offset_ms, token, confidence)
           VALUES (?, ?, ?, ?, ?)`,
          [id, sessionId, offsetMs, token, confidence],
        );
      }
      for (const { startMs, lengthMs } of checkpoint.pauses) {
        await transaction.run(
          "INSERT INTO pauses (id, session_id, start_ms, length_ms) VALUES (?, ?, ?, ?)",
          [createUuid(), sessionId, startMs, lengthMs],
        );
      }
      for (const segment of checkpoint.segments) {
        await insertSegment(transaction, sessionId, { ...segment, status: "queued" });
      }
      if (peaks.length > 0) {
        await insertPeakChunk(transaction, sessionId, peakStartIndex, Uint8Array.from(peaks));
      }
    }),

  listUnfinishedSessionIds: (): Promise<string[]> =>
    sql.query(
      z.object({ id: z.string() }).transform((row) => row.id),
      "SELECT id FROM sessions WHERE end_reason IS NULL",
    ),

  findUnfinishedSession: async (sessionId: string): Promise<UnfinishedSession | null> => {
    const [session] = await sql.query(
      unfinishedSessionSchema,
      `SELECT audio_path AS audioPath, is_test AS isTest, duration_ms AS durationMs,
              speech_duration_ms AS speechDurationMs, speech_start_ms AS speechStartMs,
              speech_end_ms AS speechEndMs,
              (SELECT count(*) FROM hesitations WHERE session_id = sessions.id) AS hesitationCount,
              (SELECT coalesce(max(end_ms), 0) FROM transcript_segments
               WHERE session_id = sessions.id) AS lastSegmentEndMs
       FROM sessions WHERE id = ? AND end_reason IS NULL`,
      [sessionId],
    );
    return session ?? null;
  },

  readPeaks: (sessionId: string) => readPeaks(sql, sessionId),

  finishSession: (sessionId: string, result: SessionResult) =>
    sql.runTransaction(async (transaction) => {
      await transaction.run("DELETE FROM peak_chunks WHERE session_id = ?", [sessionId]);
      await insertPeakChunk(transaction, sessionId, 0, result.peaks);
      if (result.tailSegment) {
        await insertSegment(transaction, sessionId, { ...result.tailSegment, status: "failed" });
      }
      await transaction.run(
        `UPDATE sessions
         SET duration_ms = ?, end_reason = ?, test_score = ?,
             hesitation_count = (SELECT count(*) FROM hesitations WHERE session_id = sessions.id),
             pause_count = (SELECT count(*) FROM pauses WHERE session_id = sessions.id)
         WHERE id = ?`,
        [result.durationMs, result.endReason, result.testScore, sessionId],
      );
      await rebuildTranscript(transaction, sessionId);
    }),

  deleteSession: async (sessionId: string) => {
    await sql.run("DELETE FROM sessions WHERE id = ?", [sessionId]);
    await sql.truncateWriteAheadLog();
  },
});
