import type { FakeAiCoachBehavior } from "@/dev/fakes/fakeAiCoach";
import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import type { SessionDetail } from "@/src/domain/session";
import type { Preferences } from "@/src/storage/preferences";

import type { Scenario, Scenarios } from "./scenario";

const CONSENT = { aiConsentAt: new Date(2027, 0, 4) };

type AnalysisOptions = {
  behavior?: FakeAiCoachBehavior;
  isOnline?: boolean;
  preferences?: Partial<Preferences>;
  session?: Partial<SessionDetail>;
  /** When given, the scenario presses "Analyze with AI" and waits for this element. */
  resultTestID?: string;
};

const createAnalysisScenario = ({
  behavior = "succeed",
  isOnline = true,
  preferences = CONSENT,
  session,
  resultTestID,
}: AnalysisOptions): Scenario => ({
  async arrange({ services, language }) {
    services.aiCoach.setBehavior(behavior);
    services.networkMonitor.setOnline(isOnline);
    await storePreferences(services, preferences);
    const { id } = await insertSampleSession(services, { language, ...session });
    return [{ name: "Debrief", params: { sessionId: id } }];
  },
  async act({ press, scrollTo, waitForElement }) {
    if (resultTestID !== undefined) {
      await press("analyze-button");
      await waitForElement(resultTestID);
    }
    await scrollTo("ai-analysis");
  },
});

const createSettingsScenario = (
  preferences: Partial<Preferences>,
  behavior: FakeAiCoachBehavior = "succeed",
): Scenario => ({
  async arrange({ services }) {
    services.aiCoach.setBehavior(behavior);
    await storePreferences(services, preferences);
    return [{ name: "Settings" }];
  },
  act: ({ scrollTo }) => scrollTo("upgrade-button"),
});

export const coachingScenarios: Scenarios = {
  "analysis-free-uses-left": createAnalysisScenario({}),
  "analysis-consent": createAnalysisScenario({ preferences: {}, resultTestID: "consent-sheet" }),
  "analysis-pending": createAnalysisScenario({
    behavior: "timeout",
    resultTestID: "analysis-pending",
  }),
  "analysis-pairs": createAnalysisScenario({ resultTestID: "analysis-result" }),
  "analysis-truncated": createAnalysisScenario({
    session: { durationMs: 720_000 },
    resultTestID: "analysis-result",
  }),
  "analysis-nothing-to-improve": createAnalysisScenario({
    behavior: "nothing-to-improve",
    resultTestID: "analysis-result",
  }),
  "analysis-failed": createAnalysisScenario({
    behavior: "unreachable",
    resultTestID: "analysis-failed",
  }),
  "analysis-needs-internet": createAnalysisScenario({ isOnline: false }),
  "analysis-limit-reached": createAnalysisScenario({ preferences: { aiAnalysesUsed: 3 } }),
  "analysis-turned-off": createAnalysisScenario({ preferences: { aiCoachEnabled: false } }),
  "analysis-unavailable": createAnalysisScenario({ behavior: "unconfigured" }),
  "analysis-partial-transcript": createAnalysisScenario({
    session: {
      segments: [
        { startMs: 0, endMs: 90_000, status: "done" },
        { startMs: 90_000, endMs: 144_000, status: "failed" },
      ],
    },
  }),
  "analysis-no-transcript": createAnalysisScenario({ session: { transcript: null } }),

  "coach-settings-consent-request": {
    ...createSettingsScenario({}),
    async act({ waitForElement }) {
      (await waitForElement("live-coach-switch")).querySelector("input")?.click();
      await waitForElement("consent-sheet");
    },
  },
  "coach-settings-limit-reached": createSettingsScenario({
    ...CONSENT,
    aiAnalysesUsed: 2,
    liveCoachTalksUsed: 3,
  }),
  "coach-settings-unavailable": createSettingsScenario({}, "unconfigured"),
};
