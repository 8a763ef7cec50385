import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "./database";

/** expo-sqlite's default directory, relative to the documents directory. */
export const DATABASE_DIRECTORY = "SQLite";

const DATABASE_NAME = "uhno.db";

export const createSqliteDatabase = (): Database => ({
  open: () => openDatabaseAsync(DATABASE_NAME),
});
