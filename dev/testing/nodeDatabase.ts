import { Database as SqliteDatabase } from "node-sqlite3-wasm";

import type { Database } from "@/src/services/database/database";

/** Real SQLite, in memory unless `path` is given. Each `open` sees the same data, as a relaunch does. */
export const createNodeDatabase = (path?: string): Database & { close(): void } => {
  const sqlite = new SqliteDatabase(path);
  return {
    async open() {
      if (sqlite.inTransaction) {
        // A killed process leaves its transaction uncommitted.
        sqlite.exec("ROLLBACK");
      }
      // expo-sqlite starts with foreign keys off, and this driver with them on.
      sqlite.exec("PRAGMA foreign_keys = OFF");
      return {
        execAsync: async (sql) => sqlite.exec(sql),
        runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
        getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
      };
    },
    close: () => sqlite.close(),
  };
};
