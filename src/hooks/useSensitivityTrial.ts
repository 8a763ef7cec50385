import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { createSensitivityTrial } from "@/src/recording/sensitivityTrial";

import { useDependencies } from "./useDependencies";

/** A sensitivity trial that stops when the screen loses focus or the app leaves the foreground. */
export const useSensitivityTrial = () => {
  const { services, preferences } = useDependencies();
  const [trial] = useState(() => createSensitivityTrial({ services, preferences }));

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = services.system.subscribeToForeground((isForeground) => {
        // While starting, the background may be Android's permission dialog.
        if (!isForeground && trial.store.getState().status === "listening") {
          void trial.stop();
        }
      });
      return () => {
        unsubscribe();
        void trial.stop();
      };
    }, [services, trial]),
  );

  return { ...useStore(trial.store), start: trial.start, stop: trial.stop };
};
