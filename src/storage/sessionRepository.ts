import { z } from "zod";

import type { Language } from "@/src/domain/language";
import type { Session, SessionDetail } from "@/src/domain/session";
import { normalizeTitle, validateTitle } from "@/src/domain/sessionTitle";
import type { AudioFileStore } from "@/src/services/audio-file-store/audioFileStore";

import { createSessionDeletion } from "./sessionDeletion";
import {
  NEWEST_FIRST,
  readBestTestScore,
  readSessionComparison,
  readTrendSessions,
  type DetectionSettings,
} from "./sessionHistory";
import {
  countCautiousPhrases,
  readChildRecords,
  readHesitations,
  readPeaks,
  readSegments,
  readSessions,
  readWordsAndPauses,
} from "./sessionRows";
import type { SqlClient, SqlReader } from "./sqlClient";

/** What a session's screen draws first. It has no words, which are most of a long session's data. */
export type SessionOverview = Session &
  Pick<SessionDetail, "hesitations" | "peaks" | "segments"> & { cautiousPhraseCount: number };

export type StorageUsage = { usedBytes: number; sessionCount: number };

type Dependencies = { sql: SqlClient; audioFileStore: AudioFileStore };

/** Reads, renames and deletes finished sessions. A session that is recording is not visible. */
export const createSessionRepository = ({ sql, audioFileStore }: Dependencies) => {
  /** Reads in one transaction, so that the counts and the child records agree. */
  const readSessionWith = <Records>(
    sessionId: string,
    readRecords: (reader: SqlReader) => Promise<Records>,
  ) =>
    sql.runTransaction(async (transaction) => {
      const [session] = await readSessions(transaction, "AND id = ?", [sessionId]);
      return session ? { ...session, ...(await readRecords(transaction)) } : null;
    });

  return {
    ...createSessionDeletion({ sql, audioFileStore }),

    /** Newest first. */
    listSessions: ({ offset, limit }: { offset: number; limit: number }): Promise<Session[]> =>
      readSessions(sql, `${NEWEST_FIRST} LIMIT ? OFFSET ?`, [limit, offset]),

    getSessionOverview: (sessionId: string): Promise<SessionOverview | null> =>
      readSessionWith(sessionId, async (reader) => ({
        hesitations: await readHesitations(reader, sessionId),
        peaks: await readPeaks(reader, sessionId),
        segments: await readSegments(reader, sessionId),
        cautiousPhraseCount: await countCautiousPhrases(reader, sessionId),
      })),

    getWordsAndPauses: (sessionId: string) => readWordsAndPauses(sql, sessionId),

    getSessionDetail: (sessionId: string): Promise<SessionDetail | null> =>
      readSessionWith(sessionId, (reader) => readChildRecords(reader, sessionId)),

    getSessionComparison: (session: DetectionSettings & Pick<Session, "id">) =>
      readSessionComparison(sql, session),

    getBestTestScore: (settings: DetectionSettings) => readBestTestScore(sql, settings),

    listTrendSessions: (language: Language, limit: number) =>
      readTrendSessions(sql, language, limit),

    getStorageUsage: async (): Promise<StorageUsage> => {
      const [{ sessionCount }] = await sql.query(
        z.object({ sessionCount: z.number() }),
        "SELECT COUNT(*) AS sessionCount FROM sessions WHERE end_reason IS NOT NULL",
      );
      return { sessionCount, usedBytes: await audioFileStore.getUsedBytes() };
    },

    renameSession: async (sessionId: string, title: string): Promise<void> => {
      const titleError = validateTitle(title);
      if (titleError) {
        throw new RangeError(`Cannot rename session ${sessionId}: title is ${titleError}.`);
      }
      await sql.run("UPDATE sessions SET title = ? WHERE id = ?", [
        normalizeTitle(title),
        sessionId,
      ]);
    },
  };
};
