import { FAKE_AI_DELAY_MS } from "@/dev/fakes/fakeAiCoach";
import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";
import { createAnalysisRunner } from "@/src/coaching/analysisRunner";
import { createAnalysisRepository } from "@/src/storage/analysisRepository";
import { loadPreferences, type Preferences } from "@/src/storage/preferences";
import { openSqlClient } from "@/src/storage/sqlClient";

const INPUT = {
  sessionId: "first",
  transcript: "I think I led the team.",
  language: "en",
} as const;

const createRunner = async (values: Partial<Preferences> = {}) => {
  const { services, scheduleFault } = injectStorageFaults(createTestServices());
  await storePreferences(services, { aiConsentAt: services.clock.now(), ...values });
  await insertSampleSession(services, { id: "first", durationMs: 1000 });
  await insertSampleSession(services, { id: "second", durationMs: 1000 });
  const sql = await openSqlClient(services.database);
  const preferences = await loadPreferences(services.keyValueStore);
  const runner = createAnalysisRunner({ services, sql, preferences, onAnalysisChange: () => {} });
  return { runner, sql, preferences, scheduleFault, aiCoach: services.aiCoach };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a successful analysis", () => {
  it("is stored with its session", async () => {
    const { runner } = await createRunner();

    await runner.runAnalysis(INPUT);

    expect(await runner.getAnalysis("first")).toEqual({
      status: "done",
      pairs: [{ original: "I think I led the team.", improved: "I led the team." }],
    });
  });

  it("uses one free analysis", async () => {
    const { runner, preferences } = await createRunner({ aiAnalysesUsed: 2 });

    await runner.runAnalysis(INPUT);

    expect(preferences.getState().aiAnalysesUsed).toBe(3);
  });

  it("sends at most 8,000 characters", async () => {
    const { runner, aiCoach } = await createRunner();

    await runner.runAnalysis({ ...INPUT, transcript: "word ".repeat(2000) });

    expect(aiCoach.requests[0].transcript).toHaveLength(7999);
  });

  it("sends one request when started twice", async () => {
    const { runner, aiCoach } = await createRunner();

    await Promise.all([runner.runAnalysis(INPUT), runner.runAnalysis(INPUT)]);

    expect(aiCoach.requests).toHaveLength(1);
  });
});

describe("the free limit", () => {
  it("does not apply to the paid tier", async () => {
    const entitlement = { isPro: true, kind: "lifetime", expiresAt: null } as const;
    const { runner, aiCoach } = await createRunner({ aiAnalysesUsed: 3, entitlement });

    await runner.runAnalysis(INPUT);

    expect(aiCoach.requests).toHaveLength(1);
  });

  it("counts an analysis that is still running in another session", async () => {
    const { runner } = await createRunner({ aiAnalysesUsed: 2 });

    const blockers = await Promise.all([
      runner.runAnalysis(INPUT),
      runner.runAnalysis({ ...INPUT, sessionId: "second" }),
    ]);

    expect(blockers).toEqual([null, "limit-reached"]);
  });

  it("is not charged for a failure", async () => {
    const { runner, aiCoach, preferences } = await createRunner();
    aiCoach.setBehavior("refuse");

    await runner.runAnalysis(INPUT);

    expect(preferences.getState().aiAnalysesUsed).toBe(0);
  });

  it("is not charged when the session is deleted before the reply", async () => {
    const { runner, aiCoach, preferences, sql } = await createRunner();
    aiCoach.setBehavior("delay");
    const completion = runner.runAnalysis(INPUT);

    await sql.run("DELETE FROM sessions");
    await jest.advanceTimersByTimeAsync(FAKE_AI_DELAY_MS);
    await completion;

    expect(preferences.getState().aiAnalysesUsed).toBe(0);
  });
});

describe("a pending analysis", () => {
  const startHangingAnalysis = async () => {
    const context = await createRunner();
    context.aiCoach.setBehavior("timeout");
    void context.runner.runAnalysis(INPUT);
    await jest.advanceTimersByTimeAsync(0);
    return context;
  };

  it.each([
    [19_999, { status: "pending" }],
    [20_000, { status: "failed", reason: "timeout" }],
  ])("after %i ms is %j", async (elapsedMs, expected) => {
    const { runner } = await startHangingAnalysis();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(await runner.getAnalysis("first")).toEqual(expected);
  });

  it.each([
    ["aiConsentAt", null],
    ["aiCoachEnabled", false],
  ] as const)("is aborted when %s becomes %p", async (name, value) => {
    const { aiCoach, preferences } = await startHangingAnalysis();

    await preferences.setPreference(name, value);
    await jest.advanceTimersByTimeAsync(0);

    expect(aiCoach.requests[0].signal.aborted).toBe(true);
  });

  it("is stored as failed by the launch after a kill", async () => {
    const { runner, sql } = await createRunner();
    const repository = createAnalysisRepository({ sql });
    await repository.saveAnalysis("first", { status: "pending" }, new Date());

    await runner.failPendingAnalyses();

    expect(await repository.getAnalysis("first")).toEqual({
      status: "failed",
      reason: "interrupted",
    });
  });

  it("reads as failed when its result cannot be stored", async () => {
    const { runner, scheduleFault } = await createRunner();
    scheduleFault("fail-always", 1);

    await expect(runner.runAnalysis(INPUT)).rejects.toThrow("ENOSPC");

    expect(await runner.getAnalysis("first")).toEqual({ status: "failed", reason: "interrupted" });
  });
});
