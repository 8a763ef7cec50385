import { useCallback, useSyncExternalStore } from "react";

import type { Preferences } from "@/src/storage/preferences";

import { useDependencies } from "./useDependencies";

/** Polling also notices a changed clock or time zone, which a timer set for the boundary would miss. */
const POLL_INTERVAL_MS = 1000;

/**
 * Derives a primitive from the preferences and the current time. The component renders again only
 * when that value changes, as it does at a quota reset or at the expiry of a subscription.
 */
export const useTimeDependentValue = <Value extends boolean | number>(
  selectValue: (preferences: Preferences, now: Date) => Value,
): Value => {
  const { preferences, services } = useDependencies();
  const { clock, system } = services;

  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribeFromForeground = system.subscribeToForeground(onChange);
      const unsubscribeFromPreferences = preferences.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribeFromForeground();
        unsubscribeFromPreferences();
      };
    },
    [preferences, system],
  );

  return useSyncExternalStore(subscribeToChanges, () =>
    selectValue(preferences.getState(), clock.now()),
  );
};
