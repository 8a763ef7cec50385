import { coachingScenarios } from "./coaching";
import { debriefScenarios } from "./debrief";
import { homeScenarios } from "./home";
import { liveSessionScenarios } from "./liveSession";
import { onboardingScenarios } from "./onboarding";
import { paywallScenarios } from "./paywall";
import { sessionDetailScenarios } from "./sessionDetail";
import { sessionsScenarios } from "./sessions";
import { settingsScenarios } from "./settings";
import { startupScenarios } from "./startup";
import { testScenarios } from "./test";
import type { Scenarios } from "./scenario";

export const SCENARIOS: Scenarios = {
  ...onboardingScenarios,
  ...homeScenarios,
  ...liveSessionScenarios,
  ...testScenarios,
  ...debriefScenarios,
  ...coachingScenarios,
  ...sessionsScenarios,
  ...sessionDetailScenarios,
  ...paywallScenarios,
  ...settingsScenarios,
  ...startupScenarios,
};
