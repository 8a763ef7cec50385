import { useEffect, useEffectEvent } from "react";

import { useDependencies } from "./useDependencies";

/** Calls `listener` each time the app returns from the background. */
export const useOnForeground = (listener: () => void) => {
  const { system } = useDependencies().services;
  const handleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      listener();
    }
  });
  useEffect(
    () => system.subscribeToForeground((isForeground) => handleChange(isForeground)),
    [system],
  );
};
