import { isEntitlementActive } from "@/src/domain/entitlement";
import type { Preferences } from "@/src/storage/preferences";

export const FREE_ANALYSIS_COUNT = 3;
export const FREE_LIVE_COACH_SESSION_COUNT = 3;

/** The condition for any transcript text to leave the phone. */
export const isAiPermitted = ({ aiCoachEnabled, aiConsentAt }: Preferences): boolean =>
  aiCoachEnabled && aiConsentAt !== null;

/** Infinity while the paid tier is active. */
export const countRemainingAnalyses = (preferences: Preferences, now: Date): number =>
  isEntitlementActive(preferences.entitlement, now)
    ? Infinity
    : Math.max(0, FREE_ANALYSIS_COUNT - preferences.aiAnalysesUsed);

/** Infinity while the paid tier is active. */
export const countRemainingLiveCoachSessions = (preferences: Preferences, now: Date): number =>
  isEntitlementActive(preferences.entitlement, now)
    ? Infinity
    : Math.max(0, FREE_LIVE_COACH_SESSION_COUNT - preferences.liveCoachTalksUsed);

export const canStartLiveCoach = (preferences: Preferences, now: Date): boolean =>
  isAiPermitted(preferences) &&
  preferences.liveCoachEnabled &&
  countRemainingLiveCoachSessions(preferences, now) > 0;
