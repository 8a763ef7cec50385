import { subHours } from "date-fns/subHours";

import { interceptReads } from "@/dev/fakes/interceptReads";
import { insertSampleHistory } from "@/dev/samples/insertSampleHistory";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { dragHorizontally } from "@/dev/scenario-runner/dragHorizontally";
import type { SessionDetail } from "@/src/domain/session";

import type { ActContext, Scenario, Scenarios } from "./scenario";

const waitForRows = async ({ waitForElement }: ActContext) => {
  await waitForElement("session-row");
};

/** `history` is oldest first. */
const createListScenario = (history: Partial<SessionDetail>[]): Scenario => ({
  async arrange({ services, language }) {
    for (const [index, overrides] of history.entries()) {
      const createdAt = subHours(services.clock.now(), (history.length - 1 - index) * 47);
      await insertSampleSession(services, { language, createdAt, ...overrides });
    }
    return [{ name: "Sessions" }];
  },
  act: waitForRows,
});

const createTrendScenario = (hesitationCounts: number[]) =>
  createListScenario(hesitationCounts.map((hesitationCount) => ({ hesitationCount })));

const createReadFaultScenario = (runFault: () => Promise<void>, testID: string): Scenario => ({
  async arrange({ services }) {
    services.database = interceptReads(services.database, async (sql) => {
      if (sql.includes("OFFSET")) {
        await runFault();
      }
    });
    return [{ name: "Sessions" }];
  },
  async act({ waitForElement }) {
    await waitForElement(testID);
  },
});

const arrangeHistory: Scenario["arrange"] = async ({ services, language }) => {
  await insertSampleHistory(services, language);
  return [{ name: "Sessions" }];
};

const swipeFirstRow = async ({ waitForElement, scrollTo }: ActContext) => {
  await scrollTo("session-row");
  await dragHorizontally(await waitForElement("session-row"), 0.9, 0.4);
};

export const sessionsScenarios: Scenarios = {
  "sessions-loading": createReadFaultScenario(() => new Promise(() => {}), "loading"),
  "sessions-load-failure": createReadFaultScenario(
    () => Promise.reject(new Error("disk I/O error")),
    "sessions-failure",
  ),
  "sessions-empty": {
    arrange: async () => [{ name: "Sessions" }],
    async act({ waitForElement }) {
      await waitForElement("sessions-empty");
    },
  },
  "sessions-one": createTrendScenario([12]),
  "sessions-few": createTrendScenario([14, 16, 9]),
  "sessions-falling": { arrange: arrangeHistory, act: waitForRows },
  "sessions-flat": createTrendScenario([11, 13, 10, 12, 11, 12, 10]),
  "sessions-rising": createTrendScenario([7, 6, 9, 12, 11, 15]),
  "sessions-mixed": createListScenario([
    { sensitivity: 80, hesitationCount: 15 },
    { language: "fr", endReason: "recovered" },
    { language: "en", title: "Quarterly results for the board, with the “hard” questions 🎤" },
    { hesitationCount: 0, durationMs: 64_000, speechDurationMs: 400 },
    { speechRange: null, durationMs: 31_000 },
    { durationMs: 7000, hesitationCount: 1 },
  ]),
  "sessions-swipe": { arrange: arrangeHistory, act: swipeFirstRow },
  "sessions-confirm-deletion": {
    arrange: arrangeHistory,
    async act(context) {
      await swipeFirstRow(context);
      await context.press("session-row-delete");
      await context.waitForElement("confirm-sheet");
    },
  },
};
