import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useSessionOverview } from "@/src/hooks/sessionQueries";

import { SessionReview } from "./SessionReview";

export const SessionDetailScreen = ({ navigation, route }: ScreenProps<"SessionDetail">) => {
  const { sessionId } = route.params;
  const { t } = useTranslation(["sessionDetail", "common"]);
  const { data: session, isPending, isError, refetch } = useSessionOverview(sessionId);

  /** Also closes the session's Debrief or test result when this screen was opened from them. */
  const closeSessionScreens = () => {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ params }) => params && "sessionId" in params && params.sessionId === sessionId,
    );
    navigation.pop(routes.length - firstIndex);
  };

  if (session) {
    return <SessionReview key={sessionId} session={session} onDeleted={closeSessionScreens} />;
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
      {!isPending && !isError && (
        <MessageState pose="paused" title={t("notFound.title")}>
          <Button variant="accent" label={t("notFound.action")} onPress={closeSessionScreens} />
        </MessageState>
      )}
    </Screen>
  );
};
