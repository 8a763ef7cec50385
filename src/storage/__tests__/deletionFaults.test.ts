import fc from "fast-check";
import { z } from "zod";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { flushPromises, launchRecorder } from "@/dev/testing/recorderHarness";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";
import { openSqlClient } from "@/src/storage/sqlClient";

const FAULT_KINDS = ["kill", "fail-once", "fail-always"];

const WHOLE_SESSION = [
  "ai_analyses",
  "cautious_phrases",
  "coach_tips",
  "hesitations",
  "pauses",
  "peak_chunks",
  "sessions",
  "transcript_segments",
  "audio file",
];

/** Launches the app on sessions that each have a row in every table. */
const launchWithSessions = async (sessionCount) => {
  const services = createTestServices();
  const sql = await openSqlClient(services.database);
  const sessions = [];
  for (let index = 0; index < sessionCount; index++) {
    const coachTips = [{ offsetMs: 20_000, text: "Name the number." }];
    const session = await insertSampleSession(services, { durationMs: 40_000, coachTips });
    await sql.run(
      "INSERT INTO ai_analyses (id, session_id, created_at, status) VALUES (?, ?, 0, 'done')",
      [session.id, session.id],
    );
    sessions.push(session);
  }
  const faults = injectStorageFaults(services);
  const { sessionRepository } = await launchRecorder({ services: faults.services });
  return { services, sessions, faults, sessionRepository };
};

/** Relaunches the app, then names each table and file that still holds a part of `session`. */
const listPartsAfterRelaunch = async (services, { id, audioPath }) => {
  const { sql } = await launchRecorder({ services });
  const tables = await sql.query(
    z.any(),
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const parts = [];
  for (const { name } of tables) {
    const values = (await sql.query(z.any(), `SELECT * FROM ${name}`)).flatMap(Object.values);
    if (values.includes(id) || values.includes(audioPath)) {
      parts.push(name);
    }
  }
  return (await services.audioFileStore.exists(audioPath)) ? [...parts, "audio file"] : parts;
};

/** A killed operation never settles, so this waits only for the work that can still run. */
const runUntilFault = (operation) =>
  Promise.race([operation.catch(() => undefined), flushPromises()]);

describe("deleteSession", () => {
  it("has the four steps that the tests below interrupt", async () => {
    const { sessions, faults, sessionRepository } = await launchWithSessions(1);
    const initialStepCount = faults.getStepCount();

    await sessionRepository.deleteSession(sessions[0]);

    expect(faults.getStepCount() - initialStepCount).toBe(4);
  });

  it("leaves another session whole", async () => {
    const { services, sessions, sessionRepository } = await launchWithSessions(2);

    await sessionRepository.deleteSession(sessions[0]);

    expect(await listPartsAfterRelaunch(services, sessions[1])).toEqual(WHOLE_SESSION);
  });

  describe.each(FAULT_KINDS)("after a %s fault", (faultKind) => {
    it.each([
      ["at the DELETE, keeps the whole session", 0, WHOLE_SESSION],
      ["at the file removal, leaves nothing", 1, []],
      ["at the checkpoint, leaves nothing", 2, []],
      ["at the removal of the pending deletion, leaves nothing", 3, []],
    ])("%s", async (_title, stepIndex, expectedParts) => {
      const { services, sessions, faults, sessionRepository } = await launchWithSessions(1);
      faults.scheduleFault(faultKind, stepIndex);

      await runUntilFault(sessionRepository.deleteSession(sessions[0]));

      expect(await listPartsAfterRelaunch(services, sessions[0])).toEqual(expectedParts);
    });
  });

  it("removes the file when retried after a failed file removal", async () => {
    const { services, sessions, faults, sessionRepository } = await launchWithSessions(1);
    faults.scheduleFault("fail-once", 1);
    await runUntilFault(sessionRepository.deleteSession(sessions[0]));

    await sessionRepository.deleteSession(sessions[0]);

    expect(await services.audioFileStore.listPaths()).toEqual([]);
  });
});

describe("deleteAllSessions", () => {
  it("keeps everything after a fault at the DELETE, and nothing after a later one", () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 4 }),
        fc.constantFrom(...FAULT_KINDS),
        fc.nat({ max: 7 }),
        async (sessionCount, faultKind, stepIndex) => {
          const { services, sessions, faults, sessionRepository } =
            await launchWithSessions(sessionCount);
          faults.scheduleFault(faultKind, stepIndex);

          await runUntilFault(sessionRepository.deleteAllSessions());

          for (const session of sessions) {
            expect(await listPartsAfterRelaunch(services, session)).toEqual(
              stepIndex === 0 ? WHOLE_SESSION : [],
            );
          }
        },
      ),
      { seed: 1, numRuns: 40 },
    ));
});
