import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { createTestServices } from "@/dev/testing/testServices";
import { hasEnoughSpeechToCompare } from "@/src/domain/comparability";
import { createSessionRepository } from "@/src/storage/sessionRepository";
import { openSqlClient } from "@/src/storage/sqlClient";

/** Stores one-minute sessions in the given order, all with the same timestamp by default. */
const createRepository = async (...sessionOverrides) => {
  const services = createTestServices();
  const sessions = [];
  for (const overrides of sessionOverrides) {
    sessions.push(await insertSampleSession(services, { durationMs: 60_000, ...overrides }));
  }
  const { audioFileStore } = services;
  const sql = await openSqlClient(services.database);
  return {
    repository: createSessionRepository({ sql, audioFileStore }),
    sessions,
    sql,
    audioFileStore,
  };
};

const listIds = (sessions) => sessions.map(({ id }) => id);

describe("getSessionDetail", () => {
  it("returns every stored field", async () => {
    const coachTips = [{ offsetMs: 20_000, text: "Name the number." }];
    const { repository, sessions } = await createRepository({ id: "a", coachTips });

    expect(await repository.getSessionDetail("a")).toEqual(sessions[0]);
  });

  it("returns null for an unknown id", async () => {
    const { repository } = await createRepository();

    expect(await repository.getSessionDetail("unknown")).toBeNull();
  });

  it("places each peak chunk at its start index", async () => {
    const { repository, sql } = await createRepository({ id: "a", peaks: Uint8Array.of(1, 2) });
    await sql.run("INSERT INTO peak_chunks VALUES ('a', 3, ?)", [Uint8Array.of(9)]);

    expect((await repository.getSessionDetail("a")).peaks).toEqual(Uint8Array.of(1, 2, 0, 9));
  });
});

describe("listSessions", () => {
  it("orders by date, newest first", async () => {
    const { repository } = await createRepository(
      { id: "newer", createdAt: new Date("2027-01-05") },
      { id: "older", createdAt: new Date("2027-01-04") },
    );

    expect(listIds(await repository.listSessions({ offset: 0, limit: 9 }))).toEqual([
      "newer",
      "older",
    ]);
  });

  it("pages through sessions with equal timestamps", async () => {
    const { repository } = await createRepository({ id: "b" }, { id: "c" }, { id: "a" });

    expect(listIds(await repository.listSessions({ offset: 1, limit: 2 }))).toEqual(["c", "b"]);
  });

  it("omits an unfinished session", async () => {
    const { repository } = await createRepository({ endReason: null });

    expect(await repository.listSessions({ offset: 0, limit: 9 })).toEqual([]);
  });
});

const INCOMPARABLE_SESSIONS = [
  ["another language", { language: "fr" }],
  ["another sensitivity", { sensitivity: 20 }],
  ["under 10 s", { durationMs: 9999 }],
  ["no speech", { speechRange: null }],
  ["one word", { speechRange: { startMs: 5000, endMs: 5400 }, speechDurationMs: 400 }],
  ["mostly silence", { speechDurationMs: 19_999 }],
];

describe("listTrendSessions", () => {
  it("returns the latest sessions, oldest first", async () => {
    const { repository } = await createRepository({ id: "a" }, { id: "b" }, { id: "c" });

    expect(listIds(await repository.listTrendSessions("en", 2))).toEqual(["b", "c"]);
  });

  it.each(INCOMPARABLE_SESSIONS)("omits a session with %s", async (_reason, overrides) => {
    const { repository } = await createRepository({ id: "a" }, overrides, { id: "b" });

    expect(listIds(await repository.listTrendSessions("en", 20))).toEqual(["a", "b"]);
  });
});

describe.each([
  [true, { durationMs: 30_000, speechDurationMs: 10_000, speechEndMs: 10_000 }],
  [false, { durationMs: 30_001, speechDurationMs: 10_000, speechEndMs: 10_000 }],
  [false, { durationMs: 12_000, speechDurationMs: 9999, speechEndMs: 9999 }],
])("the speech rule gives %j for %j", (expected, { speechEndMs, ...durations }) => {
  const session = { ...durations, speechRange: { startMs: 0, endMs: speechEndMs } };

  it("in hasEnoughSpeechToCompare", () => {
    expect(hasEnoughSpeechToCompare(session)).toBe(expected);
  });

  it("in SQL", async () => {
    const { repository } = await createRepository(session);

    expect((await repository.listTrendSessions("en", 20)).length > 0).toBe(expected);
  });
});

describe("getSessionComparison", () => {
  it("returns the previous session and the best earlier figures", async () => {
    const { repository, sessions } = await createRepository(
      { hesitationCount: 3, isTest: true, testScore: 85 },
      { id: "previous", hesitationCount: 6 },
      { hesitationCount: 2, isTest: true, testScore: 90 },
      { hesitationCount: 1, isTest: true, testScore: 95 },
    );

    expect(await repository.getSessionComparison(sessions[2])).toMatchObject({
      previous: { id: "previous" },
      bestEarlierRate: 3,
      bestEarlierTestScore: 85,
    });
  });

  it.each(INCOMPARABLE_SESSIONS)("ignores a session with %s", async (_reason, overrides) => {
    const { repository, sessions } = await createRepository(overrides, {});

    expect(await repository.getSessionComparison(sessions[1])).toEqual({
      previous: null,
      bestEarlierRate: null,
      bestEarlierTestScore: null,
    });
  });
});

describe("getBestTestScore", () => {
  it("ignores a higher score at another sensitivity", async () => {
    const { repository } = await createRepository(
      { isTest: true, testScore: 70 },
      { isTest: true, testScore: 100, sensitivity: 0 },
    );

    expect(await repository.getBestTestScore({ language: "en", sensitivity: 50 })).toBe(70);
  });
});

describe("renameSession", () => {
  it("stores SQL syntax in a title as text", async () => {
    const { repository } = await createRepository({ id: "a" });

    await repository.renameSession("a", "'); DROP TABLE sessions; --");

    expect((await repository.getSessionOverview("a")).title).toBe("'); DROP TABLE sessions; --");
  });

  it("rejects a blank title", async () => {
    const { repository } = await createRepository({ id: "a" });

    await expect(repository.renameSession("a", "  ")).rejects.toThrow("title is empty");
  });
});

describe("getStorageUsage", () => {
  it("counts the sessions and the bytes of their audio", async () => {
    const { repository } = await createRepository({}, {});

    expect(await repository.getStorageUsage()).toEqual({ sessionCount: 2, usedBytes: 3_840_088 });
  });
});

describe("deleteAllSessions", () => {
  it("also removes a file that has no session row", async () => {
    const { repository, audioFileStore } = await createRepository({});
    await audioFileStore.create("audio/unknown.wav");

    await repository.deleteAllSessions();

    expect(await audioFileStore.listPaths()).toEqual([]);
  });
});
