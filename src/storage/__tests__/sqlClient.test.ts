import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { z } from "zod";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { createNodeDatabase } from "@/dev/testing/nodeDatabase";
import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";
import { openSqlClient } from "@/src/storage/sqlClient";

describe("runTransaction", () => {
  const openWithTable = async () => {
    const sql = await openSqlClient(createNodeDatabase());
    await sql.run("CREATE TABLE items (name TEXT)");
    return sql;
  };
  const insertThenThrow = async (transaction) => {
    await transaction.run("INSERT INTO items VALUES ('inside')");
    throw new Error("Task failed.");
  };

  it("rolls back a task that rejects", async () => {
    const sql = await openWithTable();

    await expect(sql.runTransaction(insertThenThrow)).rejects.toThrow("Task failed.");

    expect(await sql.query(z.any(), "SELECT name FROM items")).toEqual([]);
  });

  it("keeps a concurrent statement out of the transaction", async () => {
    const sql = await openWithTable();

    await Promise.allSettled([
      sql.runTransaction(insertThenThrow),
      sql.run("INSERT INTO items VALUES ('outside')"),
    ]);

    expect(await sql.query(z.any(), "SELECT name FROM items")).toEqual([{ name: "outside" }]);
  });
});

describe("migration", () => {
  /** Runs scripts one statement at a time, so that a fault can land inside a migration. */
  const splitScripts = (database) => ({
    async open() {
      const connection = await database.open();
      const execAsync = async (script) => {
        for (const statement of script.split(/;(?! END)/)) {
          await connection.execAsync(statement);
        }
      };
      return { ...connection, execAsync };
    },
  });

  const openAndReadSchema = async (database) => {
    const sql = await openSqlClient(database);
    return sql.query(
      z.any(),
      "SELECT name, sql, user_version FROM sqlite_schema, pragma_user_version ORDER BY name",
    );
  };

  it.each(["kill", "fail-once", "fail-always"])(
    "completes at the next launch after a %s fault at any statement",
    async (faultKind) => {
      const faultless = injectStorageFaults(createTestServices());
      const expectedSchema = await openAndReadSchema(splitScripts(faultless.services.database));

      for (let stepIndex = 0; stepIndex < faultless.getStepCount(); stepIndex++) {
        const services = createTestServices();
        const faults = injectStorageFaults(services);
        faults.scheduleFault(faultKind, stepIndex);

        openSqlClient(splitScripts(faults.services.database)).catch(() => undefined);
        await flushPromises();

        expect(faults.hasFaultOccurred()).toBe(true);
        expect(await openAndReadSchema(services.database)).toEqual(expectedSchema);
      }
    },
  );
});

describe("the database file", () => {
  let directory;
  let path;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "uhno-"));
    path = join(directory, "uhno.db");
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it("is left as it is when it is corrupt", async () => {
    const contents = "corrupt ".repeat(1000);
    writeFileSync(path, contents);

    await expect(openSqlClient(createNodeDatabase(path))).rejects.toThrow("not a database");

    expect(readFileSync(path, "utf8")).toBe(contents);
  });

  it("is left as it is when a later version wrote it", async () => {
    const database = createNodeDatabase(path);
    await (await openSqlClient(database)).run("PRAGMA user_version = 999");
    const expectedBytes = readFileSync(path);

    await expect(openSqlClient(database)).rejects.toThrow("version 999 is newer");

    expect(readFileSync(path).equals(expectedBytes)).toBe(true);
  });

  it("causes no audio file to be removed when it cannot be opened", async () => {
    writeFileSync(path, "corrupt ".repeat(1000));
    const services = { ...createTestServices(), database: createNodeDatabase(path) };
    await services.audioFileStore.create("audio/a.wav");

    await expect(launchRecorder({ services })).rejects.toThrow("not a database");

    expect(await services.audioFileStore.listPaths()).toEqual(["audio/a.wav"]);
  });

  it("holds no text of a deleted session", async () => {
    const services = { ...createTestServices(), database: createNodeDatabase(path) };
    const session = await insertSampleSession(services);
    const { sessionRepository } = await launchRecorder({ services });
    expect(readFileSync(path).includes("merchants")).toBe(true);

    await sessionRepository.deleteSession(session);

    expect(readFileSync(path).includes("merchants")).toBe(false);
  });
});
