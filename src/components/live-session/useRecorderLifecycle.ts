import { useEffect, useState } from "react";

import { useDependencies } from "@/src/hooks/useDependencies";
import { useRecorderState } from "@/src/hooks/useRecorderState";
import type { SessionOptions } from "@/src/recording/recorder";
import type { RecorderPhase } from "@/src/recording/recorderState";

const STARTING_PHASE: RecorderPhase = { status: "starting" };

/** Starts a session on mount and saves it on unmount. Later changes of `options` are ignored. */
export const useRecorderLifecycle = (options: SessionOptions) => {
  const { recorder } = useDependencies();
  const [initialOptions] = useState(options);
  const [isStartSettled, setIsStartSettled] = useState(false);
  const phase = useRecorderState((state) => state.phase);

  useEffect(() => {
    void recorder.start(initialOptions).then(() => setIsStartSettled(true));
    return () => void recorder.reset();
  }, [recorder, initialOptions]);

  return {
    // Until then the store may hold a phase of the previous session, which is still closing.
    phase: isStartSettled ? phase : STARTING_PHASE,
    retryStart: () => recorder.start(initialOptions),
  };
};
