import { z } from "zod";

import { FAKE_AI_DELAY_MS } from "@/dev/fakes/fakeAiCoach";
import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { createTestServices } from "@/dev/testing/testServices";
import { createLiveCoach } from "@/src/coaching/liveCoach";
import { loadPreferences, type Preferences } from "@/src/storage/preferences";
import { openSqlClient } from "@/src/storage/sqlClient";

const startCoachedSession = async (values: Partial<Preferences> = {}) => {
  const services = createTestServices();
  await storePreferences(services, {
    aiConsentAt: services.clock.now(),
    liveCoachEnabled: true,
    ...values,
  });
  const { id: sessionId } = await insertSampleSession(services, { durationMs: 1000 });
  const sql = await openSqlClient(services.database);
  const preferences = await loadPreferences(services.keyValueStore);
  const shownTips: string[] = [];
  const session = { elapsedMs: 0, isListening: true };
  const liveCoach = createLiveCoach({
    services,
    sql,
    preferences,
    sessionId,
    language: "en",
    getTipOffsetMs: () => (session.isListening ? session.elapsedMs : null),
    showTip: (text) => shownTips.push(text),
  });

  /** Adds 10 s segments with one word a second. Each word is the number of its second. */
  const addSegments = async (segmentCount: number, wordsPerSegment = 10) => {
    for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
      const words = Array.from({ length: wordsPerSegment }, (_, index) => {
        const startMs = session.elapsedMs + index * 1000;
        return { text: String(startMs / 1000), startMs, endMs: startMs + 500 };
      });
      session.elapsedMs += 10_000;
      await liveCoach.addWords(words);
    }
  };

  return { ...services, sql, preferences, session, shownTips, addSegments };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("requests", () => {
  it("carry the last 30 s of transcript, at most every 20 s", async () => {
    const { aiCoach, addSegments } = await startCoachedSession();

    await addSegments(7);

    const secondRanges = aiCoach.requests.map(({ transcript }) => transcript.replace(/ .* /, "-"));
    expect(secondRanges).toEqual(["0-9", "0-29", "20-49", "40-69"]);
  });

  it("keep their interval after a failure", async () => {
    const { aiCoach, addSegments } = await startCoachedSession();
    aiCoach.setBehavior("refuse");

    await addSegments(4);

    expect(aiCoach.requests).toHaveLength(2);
  });

  it("wait for enough words to advise on", async () => {
    const { aiCoach, addSegments } = await startCoachedSession();

    await addSegments(1, 7);

    expect(aiCoach.requests).toEqual([]);
  });

  it("are not sent offline", async () => {
    const { aiCoach, networkMonitor, addSegments } = await startCoachedSession();
    networkMonitor.setOnline(false);

    await addSegments(3);

    expect(aiCoach.requests).toEqual([]);
  });

  it.each([
    ["aiConsentAt", null],
    ["aiCoachEnabled", false],
    ["liveCoachEnabled", false],
  ] as const)("stop when %s becomes %p during the session", async (name, value) => {
    const { aiCoach, preferences, addSegments } = await startCoachedSession();
    await addSegments(1);

    await preferences.setPreference(name, value);
    await addSegments(4);

    expect(aiCoach.requests).toHaveLength(1);
  });
});

describe("a tip", () => {
  it("is stored with the offset at which it was shown", async () => {
    const { sql, addSegments } = await startCoachedSession();

    await addSegments(1);

    expect(await sql.query(z.unknown(), "SELECT offset_ms, text FROM coach_tips")).toEqual([
      { offset_ms: 10_000, text: "Say the result first, then how you got there." },
    ]);
  });

  it("is dropped when it arrives after the session has stopped", async () => {
    const { aiCoach, session, shownTips, addSegments } = await startCoachedSession();
    aiCoach.setBehavior("delay");
    void addSegments(1);
    await jest.advanceTimersByTimeAsync(1);

    session.isListening = false;
    await jest.advanceTimersByTimeAsync(FAKE_AI_DELAY_MS);

    expect(aiCoach.requests).toHaveLength(1);
    expect(shownTips).toEqual([]);
  });

  it.each([
    [9_999, ["Slow down."]],
    [10_001, []],
  ])("that takes %i ms shows %j", async (delayMs, expectedTips) => {
    const { aiCoach, shownTips, addSegments } = await startCoachedSession();
    aiCoach.requestTip = () =>
      new Promise((resolve) => setTimeout(resolve, delayMs, { tip: "Slow down." }));

    void addSegments(1);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(shownTips).toEqual(expectedTips);
  });
});

describe("the free limit", () => {
  it("counts a session with several tips once", async () => {
    const { preferences, addSegments } = await startCoachedSession();

    await addSegments(5);

    expect(preferences.getState().liveCoachTalksUsed).toBe(1);
  });

  it("does not count a session in which every request failed", async () => {
    const { aiCoach, preferences, addSegments } = await startCoachedSession();
    aiCoach.setBehavior("unreachable");

    await addSegments(5);

    expect(preferences.getState().liveCoachTalksUsed).toBe(0);
  });

  it("keeps the tips of the third session to its end", async () => {
    const { shownTips, addSegments } = await startCoachedSession({ liveCoachTalksUsed: 2 });

    await addSegments(5);

    expect(shownTips).toHaveLength(3);
  });

  it("sends nothing in the fourth session", async () => {
    const { aiCoach, addSegments } = await startCoachedSession({ liveCoachTalksUsed: 3 });

    await addSegments(5);

    expect(aiCoach.requests).toEqual([]);
  });

  it("does not apply to the paid tier", async () => {
    const entitlement = { isPro: true, kind: "lifetime", expiresAt: null } as const;
    const { shownTips, addSegments } = await startCoachedSession({
      liveCoachTalksUsed: 3,
      entitlement,
    });

    await addSegments(1);

    expect(shownTips).toHaveLength(1);
  });
});
