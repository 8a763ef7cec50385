import { createContext, use, useCallback } from "react";
import { useStore } from "zustand";

import type { Preferences } from "@/src/storage/preferences";

import { useDependencies } from "./useDependencies";

/** Provides the function that tells the user about a preference that could not be persisted. */
export const PreferenceFailureContext = createContext(() => {});

/** Returns a preference and its setter. The app reports a failed write, so callers need not. */
export const usePreference = <Name extends keyof Preferences>(name: Name) => {
  const { preferences } = useDependencies();
  const reportFailure = use(PreferenceFailureContext);
  const value = useStore(preferences, (state) => state[name]);
  const setValue = useCallback(
    (nextValue: Preferences[Name]) => {
      preferences.setPreference(name, nextValue).catch(reportFailure);
    },
    [preferences, name, reportFailure],
  );
  return [value, setValue] as const;
};
