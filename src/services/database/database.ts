export type SqlValue = string | number | Uint8Array | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface DatabaseConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

export interface Database {
  open(): Promise<DatabaseConnection>;
}
