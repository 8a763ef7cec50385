import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useSessionOverview } from "@/src/hooks/sessionQueries";

import { SessionReview } from "./SessionReview";

type Props = ScreenProps<"SessionDetail">;

/** Also closes the session's Debrief or test result when they are below this screen. */
const closeSessionScreens = (navigation: Props["navigation"], sessionId: string) => {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex(
    ({ params }) => params && "sessionId" in params && params.sessionId === sessionId,
  );
  navigation.pop(routes.length - firstIndex);
};

export const SessionDetailScreen = ({ navigation, route }: Props) => {
  const { sessionId } = route.params;
  const { t } = useTranslation(["sessionDetail", "common"]);
  const { data: session, isPending, isError, refetch } = useSessionOverview(sessionId);
  const isDeleted = session === null;

  // An effect runs after the confirmation sheet has unmounted. iOS can freeze when a screen is
  // removed while it presents a modal.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        closeSessionScreens(navigation, sessionId);
      }
    }, [isDeleted, navigation, sessionId]),
  );

  if (session) {
    return <SessionReview key={sessionId} session={session} />;
  }
  return (
    <Screen header={<ScreenHeader title={t("title")} />} testID="session-detail-screen">
      {isPending && <LoadingState />}
      {isError && (
        <MessageState
          pose="wince"
          title={t("loadFailure.title")}
          message={t("loadFailure.message")}
        >
          <Button variant="accent" label={t("common:retry")} onPress={refetch} />
        </MessageState>
      )}
    </Screen>
  );
};
