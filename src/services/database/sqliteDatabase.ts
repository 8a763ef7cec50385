import { openDatabaseAsync } from "expo-sqlite";

import type { Database, DatabaseConnection } from "./database";

/** expo-sqlite's default directory, relative to the documents directory. */
export const DATABASE_DIRECTORY = "SQLite";

const DATABASE_NAME = "uhno.db";

/**
 * Opens the file once. On Android, two objects for one file share a native connection, which closes
 * as soon as either of them is garbage-collected.
 */
export const createSqliteDatabase = (): Database => {
  let connection: Promise<DatabaseConnection> | null = null;

  return {
    open: () => {
      connection ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
        connection = null;
        throw error;
      });
      return connection;
    },
  };
};
