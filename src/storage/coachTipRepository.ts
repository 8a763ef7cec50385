import { v4 as createUuid } from "uuid";

import type { CoachTip } from "@/src/domain/session";

import type { SqlClient } from "./sqlClient";

/** Tips are read with their session, through the session repository. */
export const createCoachTipRepository = ({ sql }: { sql: SqlClient }) => ({
  insertTip: async (sessionId: string, { offsetMs, text }: CoachTip): Promise<void> => {
    await sql.run("INSERT INTO coach_tips (id, session_id, offset_ms, text) VALUES (?, ?, ?, ?)", [
      createUuid(),
      sessionId,
      Math.round(offsetMs),
      text,
    ]);
  },
});
