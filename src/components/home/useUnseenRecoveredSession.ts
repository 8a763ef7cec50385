import { useNavigationState } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { useLatestSession } from "@/src/hooks/sessionQueries";
import { usePreference } from "@/src/hooks/usePreference";

/** Returns the latest session if it was recovered, until any screen opens it or `markAsSeen` runs. */
export const useUnseenRecoveredSession = () => {
  const { data: latestSession } = useLatestSession();
  // A date, unlike an ID, also covers older sessions that become the latest after a deletion.
  const [seenDate, setSeenDate] = usePreference("seenRecoveredSessionDate");
  const isUnseen =
    latestSession?.endReason === "recovered" &&
    (seenDate === null || latestSession.createdAt > seenDate);
  const recoveredSession = isUnseen ? latestSession : null;

  const markAsSeen = useCallback(() => {
    if (recoveredSession) {
      setSeenDate(recoveredSession.createdAt);
    }
  }, [recoveredSession, setSeenDate]);

  const isOpen = useNavigationState(({ routes }) =>
    routes.some(
      ({ params }) => params && "sessionId" in params && params.sessionId === recoveredSession?.id,
    ),
  );
  useEffect(() => {
    if (isOpen) {
      markAsSeen();
    }
  }, [isOpen, markAsSeen]);

  return { recoveredSession, markAsSeen };
};
