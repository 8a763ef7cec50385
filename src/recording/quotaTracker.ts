import { isEntitlementActive } from "@/src/domain/entitlement";
import { addUsage, getRemainingQuotaMs, resolveUsageWeek } from "@/src/domain/quota";
import type { Clock } from "@/src/services/clock/clock";
import type { PreferenceStore } from "@/src/storage/preferences";

export type QuotaTracker = {
  /** Infinity while the paid tier is active. */
  getRemainingMs(): number;
  /** Charges `durationMs` to the current week and persists it. Paid listening is not charged. */
  addListenedMs(durationMs: number): Promise<void>;
  /**
   * Persists the move of a far-future week to the current one. Without it, a quota spent under a
   * wrong clock would follow the user from week to week until that date.
   */
  saveClockCorrection(): Promise<void>;
};

type Dependencies = { preferences: PreferenceStore; clock: Clock };

export const createQuotaTracker = ({ preferences, clock }: Dependencies): QuotaTracker => {
  const isPaid = () => isEntitlementActive(preferences.getState().entitlement, clock.now());
  const getStoredWeek = () => preferences.getState().usageWeek;

  return {
    getRemainingMs: () => (isPaid() ? Infinity : getRemainingQuotaMs(getStoredWeek(), clock.now())),

    addListenedMs: async (durationMs) => {
      if (isPaid()) return;
      await preferences.setPreference(
        "usageWeek",
        addUsage(getStoredWeek(), durationMs, clock.now()),
      );
    },

    saveClockCorrection: async () => {
      const storedWeek = getStoredWeek();
      const currentWeek = resolveUsageWeek(storedWeek, clock.now());
      if (storedWeek !== null && currentWeek.weekStart < storedWeek.weekStart) {
        await preferences.setPreference("usageWeek", currentWeek);
      }
    },
  };
};
