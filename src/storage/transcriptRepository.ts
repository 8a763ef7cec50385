import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { findCautiousPhrases } from "@/src/domain/debrief/cautiousPhrases";
import { countSpokenWords, joinWords } from "@/src/domain/debrief/words";
import { LANGUAGES, type Language } from "@/src/domain/language";
import type { TimeRange, Word } from "@/src/domain/session";

import { readWords } from "./sessionRows";
import type { SqlClient, SqlExecutor } from "./sqlClient";

/** A transcript segment with the parts of it that are speech, all in session time. */
export type SpeechSegment = TimeRange & { speechRanges: TimeRange[] };

export type SegmentKey = { sessionId: string; startMs: number };

export type StoredSegment = SpeechSegment & { language: Language; audioPath: string };

const timeRangeSchema = z.object({ startMs: z.number(), endMs: z.number() });
const jsonSchema = z.string().transform((json): unknown => JSON.parse(json));

const storedSegmentSchema = timeRangeSchema.extend({
  speechRanges: jsonSchema.pipe(z.array(timeRangeSchema)),
  language: z.enum(LANGUAGES),
  audioPath: z.string(),
});

/**
 * Derives the transcript, word count and cautious phrases of a finished session from its segments.
 * It reads every word, so it does nothing while the session is being recorded.
 */
export const rebuildTranscript = async (transaction: SqlExecutor, sessionId: string) => {
  const [session] = await transaction.query(
    z.object({ language: z.enum(LANGUAGES) }),
    "SELECT language FROM sessions WHERE id = ? AND end_reason IS NOT NULL",
    [sessionId],
  );
  if (!session) {
    return;
  }
  const words = await readWords(transaction, sessionId);
  await transaction.run("UPDATE sessions SET transcript = ?, words_count = ? WHERE id = ?", [
    words.length > 0 ? joinWords(words) : null,
    countSpokenWords(words, session.language),
    sessionId,
  ]);
  await transaction.run("DELETE FROM cautious_phrases WHERE session_id = ?", [sessionId]);
  for (const phrase of findCautiousPhrases(words, session.language)) {
    await transaction.run(
      "INSERT INTO cautious_phrases (id, session_id, text, offset_ms) VALUES (?, ?, ?, ?)",
      [createUuid(), sessionId, phrase.text, phrase.offsetMs],
    );
  }
};

/** Marks the queued segments that start before `endMs` as failed, and rebuilds the transcript. */
const settleTranscript = async (transaction: SqlExecutor, sessionId: string, endMs: number) => {
  await transaction.run(
    `UPDATE transcript_segments SET status = 'failed'
     WHERE session_id = ? AND status = 'queued' AND start_ms < ?`,
    [sessionId, endMs],
  );
  await rebuildTranscript(transaction, sessionId);
};

export const createTranscriptRepository = (sql: SqlClient) => ({
  /** Returns null when the session has been deleted. */
  findSegment: async ({ sessionId, startMs }: SegmentKey): Promise<StoredSegment | null> => {
    const [segment] = await sql.query(
      storedSegmentSchema,
      `SELECT start_ms AS startMs, end_ms AS endMs, speech_ranges_json AS speechRanges, language,
              audio_path AS audioPath
       FROM transcript_segments JOIN sessions ON sessions.id = session_id
       WHERE session_id = ? AND start_ms = ?`,
      [sessionId, startMs],
    );
    return segment ?? null;
  },

  /**
   * Stores a segment's words, or its failure when `words` is null. With `isLast`, the session's
   * transcript is settled in the same transaction, so a kill cannot leave it stale.
   */
  saveSegmentResult: (key: SegmentKey, result: { words: Word[] | null; isLast: boolean }) =>
    sql.runTransaction(async (transaction) => {
      const { words, isLast } = result;
      await transaction.run(
        `UPDATE transcript_segments SET status = ?, words_json = ?
         WHERE session_id = ? AND start_ms = ?`,
        [words ? "done" : "failed", JSON.stringify(words ?? []), key.sessionId, key.startMs],
      );
      if (isLast) {
        // A later segment may have been stored since the caller computed `isLast`.
        await settleTranscript(transaction, key.sessionId, key.startMs);
      }
    }),

  /** Marks the session's queued segments as failed and rebuilds its transcript from the others. */
  settleTranscript: (sessionId: string) =>
    sql.runTransaction((transaction) =>
      settleTranscript(transaction, sessionId, Number.MAX_SAFE_INTEGER),
    ),

  /** Marks the session's failed segments as queued and returns their keys in time order. */
  requeueFailedSegments: (sessionId: string): Promise<SegmentKey[]> =>
    sql.runTransaction(async (transaction) => {
      const keys = await transaction.query(
        z.object({ sessionId: z.string(), startMs: z.number() }),
        `SELECT session_id AS sessionId, start_ms AS startMs FROM transcript_segments
         WHERE session_id = ? AND status = 'failed' ORDER BY start_ms`,
        [sessionId],
      );
      await transaction.run(
        "UPDATE transcript_segments SET status = 'queued' WHERE session_id = ? AND status = 'failed'",
        [sessionId],
      );
      return keys;
    }),

  listSessionIdsWithQueuedSegments: (): Promise<string[]> =>
    sql.query(
      z.object({ id: z.string() }).transform((row) => row.id),
      "SELECT DISTINCT session_id AS id FROM transcript_segments WHERE status = 'queued'",
    ),
});
