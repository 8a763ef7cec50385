import { useEffect, useEffectEvent, useState } from "react";

import { createLiveCoach } from "@/src/coaching/liveCoach";
import type { Language } from "@/src/domain/language";

import { useDependencies } from "./useDependencies";

type Options = { sessionId: string; language: Language; isHidden: boolean };

/** Coaches the running session while the component is mounted, and returns the latest tip. */
export const useLiveCoachTip = ({ sessionId, language, isHidden }: Options): string | null => {
  const { services, sql, preferences, recorder, transcriptionQueue } = useDependencies();
  const [tip, setTip] = useState<string | null>(null);

  const getTipOffsetMs = useEffectEvent((coachedSessionId: string) => {
    const state = recorder.store.getState();
    const isListening = state.sessionId === coachedSessionId && state.phase.status === "listening";
    return isListening && !isHidden ? state.elapsedMs : null;
  });

  useEffect(() => {
    const liveCoach = createLiveCoach({
      services,
      sql,
      preferences,
      sessionId,
      language,
      getTipOffsetMs: () => getTipOffsetMs(sessionId),
      showTip: setTip,
    });
    return transcriptionQueue.subscribeToWords((event) => {
      if (event.sessionId === sessionId) void liveCoach.addWords(event.words);
    });
  }, [services, sql, preferences, transcriptionQueue, sessionId, language]);

  return tip;
};
