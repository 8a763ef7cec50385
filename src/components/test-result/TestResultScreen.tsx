import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useSessionOverview } from "@/src/hooks/sessionQueries";

import { ScoredResult } from "./ScoredResult";
import { UnscoredResult } from "./UnscoredResult";

export const TestResultScreen = ({ navigation, route }: ScreenProps<"TestResult">) => {
  const { t } = useTranslation(["test", "common"]);
  const { sessionId } = route.params;
  const { data: session, isError, refetch } = useSessionOverview(sessionId);

  // An earlier test's result sits above that session's screens, which a new test must not return to.
  const restartTest = () => {
    navigation.popTo("Home");
    navigation.navigate("TestIntro");
  };

  const actions = {
    onOpenDebrief: () => navigation.navigate("Debrief", { sessionId }, { pop: true }),
    onRestart: restartTest,
  };

  const renderContent = () => {
    if (isError) {
      return (
        <MessageState
          pose="wince"
          title={t("loadFailure.title")}
          message={t("loadFailure.message")}
        >
          <Button label={t("common:retry")} onPress={refetch} />
        </MessageState>
      );
    }
    if (session === undefined) {
      return <LoadingState />;
    }
    if (session === null) {
      return (
        <MessageState pose="paused" title={t("deleted.title")} message={t("deleted.message")}>
          <Button label={t("result.tryAgain")} onPress={actions.onRestart} />
        </MessageState>
      );
    }
    if (session.testScore === null) {
      return <UnscoredResult session={session} {...actions} />;
    }
    return <ScoredResult session={session} score={session.testScore} {...actions} />;
  };

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t("title")} />}
      testID="test-result-screen"
    >
      {renderContent()}
    </Screen>
  );
};
