import { z } from "zod";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { createNodeDatabase } from "@/dev/testing/nodeDatabase";
import { launchRecorder } from "@/dev/testing/recorderHarness";
import { createTestServices } from "@/dev/testing/testServices";
import { openSqlClient } from "@/src/storage/sqlClient";

describe("a launch", () => {
  it("keeps the audio files when the database has been replaced by an empty one", async () => {
    const services = createTestServices();
    await insertSampleSession(services, { id: "a", durationMs: 10_000 });

    await launchRecorder({ services: { ...services, database: createNodeDatabase() } });

    expect(await services.audioFileStore.listPaths()).toEqual(["audio/a.wav"]);
  });

  it("runs the other repairs when a deleted session's file cannot be removed", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const services = createTestServices();
    await insertSampleSession(services, { id: "unfinished", durationMs: 10_000, endReason: null });
    const sql = await openSqlClient(services.database);
    await sql.run("INSERT INTO pending_deletions VALUES ('audio/deleted.wav')");
    jest.spyOn(services.audioFileStore, "remove").mockRejectedValueOnce(new Error("EBUSY"));

    const app = await launchRecorder({ services });

    expect(await app.listSessions()).toMatchObject([{ id: "unfinished", endReason: "recovered" }]);
  });

  it("scans no table that grows with the number of sessions", async () => {
    const connection = await createNodeDatabase().open();
    const spies = [jest.spyOn(connection, "getAllAsync"), jest.spyOn(connection, "runAsync")];
    const services = { ...createTestServices(), database: { open: async () => connection } };

    const { sql } = await launchRecorder({ services });

    const planSteps = [];
    for (const [statement, parameters] of spies.flatMap((spy) => spy.mock.calls)) {
      planSteps.push(...(await sql.query(z.any(), `EXPLAIN QUERY PLAN ${statement}`, parameters)));
    }
    expect(planSteps.map(({ detail }) => detail).filter((step) => /^SCAN/.test(step))).toEqual([
      "SCAN pending_deletions",
      expect.stringContaining("INDEX unfinished_sessions"),
      expect.stringContaining("INDEX queued_segments"),
    ]);
  });
});
