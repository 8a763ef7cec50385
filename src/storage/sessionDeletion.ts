import { z } from "zod";

import type { Session } from "@/src/domain/session";
import type { AudioFileStore } from "@/src/services/audio-file-store/audioFileStore";

import type { SqlClient } from "./sqlClient";

type Dependencies = { sql: SqlClient; audioFileStore: AudioFileStore };

/**
 * The DELETE is the commit point: it cascades to every child row, and a trigger copies the audio
 * path to `pending_deletions`. Each operation is safe to retry.
 */
export const createSessionDeletion = ({ sql, audioFileStore }: Dependencies) => {
  /** A file that merely has no row is kept, so that losing the database does not erase the audio. */
  const completePendingDeletions = async (): Promise<void> => {
    const audioPaths = await sql.query(
      z.object({ audioPath: z.string() }).transform((row) => row.audioPath),
      "SELECT audio_path AS audioPath FROM pending_deletions",
    );
    if (audioPaths.length === 0) {
      return;
    }
    for (const audioPath of audioPaths) {
      await audioFileStore.remove(audioPath);
    }
    await sql.truncateWriteAheadLog();
    await sql.run(
      "DELETE FROM pending_deletions WHERE audio_path IN (SELECT value FROM json_each(?))",
      [JSON.stringify(audioPaths)],
    );
  };

  return {
    completePendingDeletions,

    deleteSession: async ({ id }: Pick<Session, "id">): Promise<void> => {
      await sql.run("DELETE FROM sessions WHERE id = ?", [id]);
      await completePendingDeletions();
    },

    /** Also removes unfinished sessions and files without a row. Must not run during a recording. */
    deleteAllSessions: async (): Promise<void> => {
      await sql.run("DELETE FROM sessions");
      await completePendingDeletions();
      for (const audioPath of await audioFileStore.listPaths()) {
        await audioFileStore.remove(audioPath);
      }
    },
  };
};
