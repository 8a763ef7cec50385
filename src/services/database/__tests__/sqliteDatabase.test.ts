import { openDatabaseAsync } from "expo-sqlite";

import { createSqliteDatabase } from "@/src/services/database/sqliteDatabase";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

describe("createSqliteDatabase", () => {
  it("returns the same connection from every call to open", async () => {
    const database = createSqliteDatabase();

    const [first, second] = await Promise.all([database.open(), database.open()]);

    expect(second).toBe(first);
  });

  it("opens the file again after a failure", async () => {
    const database = createSqliteDatabase();
    openDatabaseAsync.mockRejectedValueOnce(new Error("Could not open database"));
    await expect(database.open()).rejects.toThrow("Could not open database");

    await expect(database.open()).resolves.toEqual({});
  });
});
