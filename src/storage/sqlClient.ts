import pLimit from "p-limit";
import { z } from "zod";

import type { Database, DatabaseConnection, SqlValue } from "@/src/services/database/database";

import { MIGRATIONS } from "./migrations";

export type SqlReader = {
  /** Runs a SELECT and validates every row against `rowSchema`. */
  query<Row>(rowSchema: z.ZodType<Row>, sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

export type SqlExecutor = SqlReader & {
  run(sql: string, parameters?: SqlValue[]): Promise<{ changes: number }>;
};

/**
 * The app's one connection. Calls are serialized, so that no statement lands inside another
 * caller's transaction.
 */
export type SqlClient = SqlExecutor & {
  /** Commits if `task` resolves. `task` must use its argument: calling the client would deadlock. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Moves committed pages into the database file and empties the log, which keeps old rows. */
  truncateWriteAheadLog(): Promise<void>;
};

// Write-ahead logging costs one sync per commit while a session records. `secure_delete`
// overwrites deleted transcripts, which would otherwise stay readable in the file's free pages.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
`;

const createSqlClient = (connection: DatabaseConnection): SqlClient => {
  const executor: SqlExecutor = {
    query: async (rowSchema, sql, parameters = []) =>
      (await connection.getAllAsync(sql, parameters)).map((row) => rowSchema.parse(row)),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
  };

  const runSerially = pLimit(1);

  return {
    query: (...args) => runSerially(() => executor.query(...args)),
    run: (...args) => runSerially(() => executor.run(...args)),
    runTransaction: (task) =>
      runSerially(async () => {
        await connection.execAsync("BEGIN");
        try {
          const result = await task(executor);
          await connection.execAsync("COMMIT");
          return result;
        } catch (error) {
          // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then fails.
          await connection.execAsync("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
    truncateWriteAheadLog: () =>
      runSerially(() => connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)")),
  };
};

/**
 * Opens the database and applies each pending migration in its own transaction. Rejects when the
 * file is unreadable or comes from a later version, and leaves its contents as they are.
 */
export const openSqlClient = async (database: Database): Promise<SqlClient> => {
  const connection = await database.open();
  await connection.execAsync(CONNECTION_PRAGMAS);
  const client = createSqlClient(connection);

  const [{ user_version: storedVersion }] = await client.query(
    z.object({ user_version: z.number() }),
    "PRAGMA user_version",
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${MIGRATIONS.length}.`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await client.runTransaction(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return client;
};
