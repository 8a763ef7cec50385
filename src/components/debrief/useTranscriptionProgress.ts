import { useEffect, useState } from "react";

import type { Session } from "@/src/domain/session";
import { useDependencies } from "@/src/hooks/useDependencies";

/**
 * Returns how far into the session the recognizer is, in percent, while `isPending`. It is null
 * until the first segment is done.
 */
export const useTranscriptionProgress = ({ id, durationMs }: Session, isPending: boolean) => {
  const { transcriptionQueue } = useDependencies();
  const [percent, setPercent] = useState<number | null>(null);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const unsubscribe = transcriptionQueue.subscribeToWords(({ sessionId, endMs }) => {
      if (sessionId === id) {
        setPercent(Math.floor((100 * endMs) / durationMs));
      }
    });
    return () => {
      unsubscribe();
      setPercent(null);
    };
  }, [transcriptionQueue, id, durationMs, isPending]);

  return percent;
};
