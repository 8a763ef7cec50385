import { useTranslation } from "react-i18next";

import { useStartSession } from "@/src/components/live-session/useStartSession";
import { Button } from "@/src/components/ui/Button";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useSessionList, useTrend } from "@/src/hooks/sessionQueries";

import { SessionList } from "./SessionList";
import { TrendCard } from "./TrendCard";

export const SessionsScreen = () => {
  const { t } = useTranslation(["sessions", "common"]);
  const startSession = useStartSession();
  const listQuery = useSessionList();
  const trendQuery = useTrend();

  const sessions = listQuery.data;
  const trend = trendQuery.data;
  const hasFailed = listQuery.isError || trendQuery.isError;
  const retryQueries = () => {
    void (listQuery.isFetchNextPageError ? listQuery.fetchNextPage() : listQuery.refetch());
    void trendQuery.refetch();
  };

  const isLoaded = sessions !== undefined && trend !== undefined;
  const hasRows = isLoaded && sessions.length > 0;
  const failureText = { title: t("loadFailure.title"), message: t("loadFailure.message") };
  const retryAction = { label: t("common:retry"), onPress: retryQueries };

  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      isScrollable={!hasRows}
      testID="sessions-screen"
    >
      {!isLoaded && !hasFailed && <LoadingState />}
      {!isLoaded && hasFailed && (
        <MessageState pose="wince" {...failureText} testID="sessions-failure">
          <Button variant="accent" {...retryAction} />
        </MessageState>
      )}
      {isLoaded && !hasRows && (
        <MessageState
          pose="idle"
          title={t("empty.title")}
          message={t("empty.message")}
          testID="sessions-empty"
        >
          <Button icon="microphone" label={t("empty.action")} onPress={startSession} />
        </MessageState>
      )}
      {hasRows && (
        <SessionList
          sessions={sessions}
          header={<TrendCard trend={trend} listedSessions={sessions} />}
          footer={hasFailed ? <ErrorNotice {...failureText} action={retryAction} /> : null}
          onEndReached={() =>
            listQuery.hasNextPage && listQuery.fetchNextPage({ cancelRefetch: false })
          }
        />
      )}
    </Screen>
  );
};
