import { v4 as createUuid } from "uuid";

import { findCautiousPhrases } from "@/src/domain/debrief/cautiousPhrases";
import type { SessionDetail } from "@/src/domain/session";
import { writeWavFile } from "@/src/recording/wavFile";
import type { SqlValue } from "@/src/services/database/database";
import type { Services } from "@/src/services/services";
import { openSqlClient, type SqlExecutor } from "@/src/storage/sqlClient";

import { createSampleSession } from "./createSampleSession";
import { synthesizeSamplePcm } from "./sampleAudio";

export type SampleServices = Pick<Services, "audioFileStore" | "clock" | "database">;

const insertRow = (sql: SqlExecutor, table: string, row: Record<string, SqlValue>) => {
  const columns = Object.keys(row);
  return sql.run(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${columns.map(() => "?").join(", ")})`,
    Object.values(row),
  );
};

/** Inserts the session's row and child rows, and no audio file. */
export const insertSessionRows = async (sql: SqlExecutor, session: SessionDetail) => {
  const insertChildRow = (table: string, row: Record<string, SqlValue>) =>
    insertRow(sql, table, { session_id: session.id, ...row });

  await insertRow(sql, "sessions", {
    id: session.id,
    created_at: session.createdAt.getTime(),
    title: session.title,
    language: session.language,
    sensitivity: session.sensitivity,
    audio_path: session.audioPath,
    is_test: Number(session.isTest),
    duration_ms: session.durationMs,
    hesitation_count: session.hesitationCount,
    words_count: session.wordsCount,
    pause_count: session.pauseCount,
    speech_duration_ms: session.speechDurationMs,
    speech_start_ms: session.speechRange?.startMs ?? null,
    speech_end_ms: session.speechRange?.endMs ?? null,
    test_score: session.testScore,
    end_reason: session.endReason,
    transcript: session.transcript,
  });
  await insertChildRow("peak_chunks", { start_index: 0, peaks: session.peaks });
  for (const { offsetMs, token, confidence } of session.hesitations) {
    await insertChildRow("hesitations", {
      id: createUuid(),
      offset_ms: offsetMs,
      token,
      confidence,
    });
  }
  for (const { startMs, lengthMs } of session.pauses) {
    await insertChildRow("pauses", { id: createUuid(), start_ms: startMs, length_ms: lengthMs });
  }
  for (const { startMs, endMs, status } of session.segments) {
    const words = session.words.filter((word) => word.startMs >= startMs && word.startMs < endMs);
    await insertChildRow("transcript_segments", {
      start_ms: startMs,
      end_ms: endMs,
      status,
      speech_ranges_json: JSON.stringify([{ startMs, endMs }]),
      words_json: JSON.stringify(status === "done" ? words : []),
    });
  }
  for (const { text, offsetMs } of findCautiousPhrases(session.words, session.language)) {
    await insertChildRow("cautious_phrases", { id: createUuid(), text, offset_ms: offsetMs });
  }
  for (const { text, offsetMs } of session.coachTips) {
    await insertChildRow("coach_tips", { id: createUuid(), text, offset_ms: offsetMs });
  }
};

/** Stores `createSampleSession(overrides)`, dated now, with an audio file. */
export const insertSampleSession = async (
  { audioFileStore, clock, database }: SampleServices,
  overrides: Partial<SessionDetail> = {},
): Promise<SessionDetail> => {
  const session = createSampleSession({ createdAt: clock.now(), ...overrides });
  const sql = await openSqlClient(database);
  await sql.runTransaction((transaction) => insertSessionRows(transaction, session));
  await writeWavFile(
    audioFileStore,
    session.audioPath,
    synthesizeSamplePcm(session.peaks, session.durationMs),
  );
  return session;
};
