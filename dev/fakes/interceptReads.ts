import type { Database } from "@/src/services/database/database";

/** Returns `database` with `beforeRead` awaited before each read, so that it can delay or reject it. */
export const interceptReads = (
  database: Database,
  beforeRead: (sql: string) => Promise<void>,
): Database => ({
  async open() {
    const connection = await database.open();
    return {
      execAsync: (sql) => connection.execAsync(sql),
      runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
      async getAllAsync(sql, parameters) {
        await beforeRead(sql);
        return connection.getAllAsync(sql, parameters);
      },
    };
  },
});
