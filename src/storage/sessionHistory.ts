import { z } from "zod";

import { MAX_DURATION_TO_SPEECH_RATIO } from "@/src/domain/comparability";
import type { Language } from "@/src/domain/language";
import { computeHesitationRate, MIN_RATED_DURATION_MS } from "@/src/domain/rate";
import type { Session } from "@/src/domain/session";
import type { SqlValue } from "@/src/services/database/database";

import { readSessions } from "./sessionRows";
import type { SqlReader } from "./sqlClient";

/** Sessions are comparable when these match, so that moving the slider is not progress. */
export type DetectionSettings = Pick<Session, "language" | "sensitivity">;

/** Figures of the comparable sessions that precede a session. */
export type SessionComparison = {
  previous: Session | null;
  bestEarlierRate: number | null;
  bestEarlierTestScore: number | null;
};

/** `rowid` keeps sessions with equal timestamps in insertion order. */
export const NEWEST_FIRST = "ORDER BY created_at DESC, rowid DESC";
const LOWEST_RATE_FIRST = "ORDER BY CAST(hesitation_count AS REAL) / duration_ms";

/** `hasEnoughSpeechToCompare` in SQL. */
const HAS_ENOUGH_SPEECH = `speech_end_ms - speech_start_ms >= ${MIN_RATED_DURATION_MS}
  AND duration_ms <= speech_duration_ms * ${MAX_DURATION_TO_SPEECH_RATIO}`;
const HAS_SETTINGS = "language = ? AND sensitivity = ?";
const IS_EARLIER = "(created_at, rowid) < (SELECT created_at, rowid FROM sessions WHERE id = ?)";

const readMaxTestScore = async (sql: SqlReader, condition: string, parameters: SqlValue[]) => {
  const [{ score }] = await sql.query(
    z.object({ score: z.number().nullable() }),
    `SELECT MAX(test_score) AS score FROM sessions WHERE test_score IS NOT NULL AND ${condition}`,
    parameters,
  );
  return score;
};

export const readBestTestScore = (
  sql: SqlReader,
  { language, sensitivity }: DetectionSettings,
): Promise<number | null> => readMaxTestScore(sql, HAS_SETTINGS, [language, sensitivity]);

export const readSessionComparison = async (
  sql: SqlReader,
  { id, language, sensitivity }: DetectionSettings & Pick<Session, "id">,
): Promise<SessionComparison> => {
  const condition = `${HAS_SETTINGS} AND ${IS_EARLIER}`;
  const parameters = [language, sensitivity, id];
  const readFirstSession = async (order: string): Promise<Session | null> => {
    const clauses = `AND ${condition} AND ${HAS_ENOUGH_SPEECH} ${order} LIMIT 1`;
    const [session] = await readSessions(sql, clauses, parameters);
    return session ?? null;
  };

  const previous = await readFirstSession(NEWEST_FIRST);
  const best = await readFirstSession(LOWEST_RATE_FIRST);
  return {
    previous,
    bestEarlierRate: best && computeHesitationRate(best),
    bestEarlierTestScore: await readMaxTestScore(sql, condition, parameters),
  };
};

/**
 * Reads the latest session in `language` that has enough speech, and the comparable ones before
 * it: at most `limit` in all, oldest first.
 */
export const readTrendSessions = async (
  sql: SqlReader,
  language: Language,
  limit: number,
): Promise<Session[]> => {
  // The unary plus makes SQLite walk the date index and stop at the first match, instead of
  // sorting every session of the language.
  const [latest] = await readSessions(
    sql,
    `AND +language = ? AND ${HAS_ENOUGH_SPEECH} ${NEWEST_FIRST} LIMIT 1`,
    [language],
  );
  if (!latest) {
    return [];
  }
  const sessions = await readSessions(
    sql,
    `AND ${HAS_SETTINGS} AND ${HAS_ENOUGH_SPEECH} ${NEWEST_FIRST} LIMIT ?`,
    [language, latest.sensitivity, limit],
  );
  return sessions.reverse();
};
