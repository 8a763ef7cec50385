import type { Scenarios } from "./scenario";

export const liveSessionScenarios: Scenarios = {};
