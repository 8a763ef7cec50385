import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "./database";

const DATABASE_NAME = "uhno.db";

export const createSqliteDatabase = (): Database => ({
  open: () => openDatabaseAsync(DATABASE_NAME),
});
