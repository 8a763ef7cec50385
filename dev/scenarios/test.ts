import { createSampleSession } from "@/dev/samples/createSampleSession";
import { insertSampleTest } from "@/dev/samples/insertSampleTest";
import type { SessionDetail } from "@/src/domain/session";

import type { Scenario, Scenarios } from "./scenario";

/** Stores each of `tests` in order, and opens the result of the last. */
const createResultScenario = (...tests: Partial<SessionDetail>[]): Scenario => ({
  async arrange({ services, language }) {
    let sessionId = "";
    for (const overrides of tests) {
      sessionId = (await insertSampleTest(services, { language, ...overrides })).id;
    }
    return [{ name: "TestResult", params: { sessionId } }];
  },
  async act({ waitForElement }) {
    await waitForElement("test-score");
  },
});

// The countdown is a state of the live screen; see liveSession.ts.
export const testScenarios: Scenarios = {
  "test-topic": { arrange: async () => [{ name: "TestIntro" }] },
  "test-another-topic": {
    arrange: async () => [{ name: "TestIntro" }],
    act: ({ press }) => press("test-next-topic"),
  },
  "test-microphone-denied": {
    async arrange({ services }) {
      services.microphone.permission = "denied";
      return [{ name: "TestIntro" }];
    },
  },
  "test-new-best": createResultScenario({ hesitationCount: 3 }, { hesitationCount: 2 }),
  "test-score": createResultScenario({ hesitationCount: 3 }, { hesitationCount: 8 }),
  "test-flawless": createResultScenario({ hesitationCount: 0 }),
  "test-too-little-speech": createResultScenario({
    words: createSampleSession({ durationMs: 10_000 }).words,
    hesitations: [],
    pauses: [],
  }),
  "test-stopped-early": createResultScenario({ durationMs: 34_000, endReason: "user" }),
  "test-storage-failure": createResultScenario({
    durationMs: 34_000,
    endReason: "storage-failure",
  }),
  "test-deleted": {
    arrange: async () => [{ name: "TestResult", params: { sessionId: "deleted" } }],
  },
};
