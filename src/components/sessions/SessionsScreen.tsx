import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStartSession } from "@/src/components/live-session/useStartSession";
import { Button } from "@/src/components/ui/Button";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { Notice } from "@/src/components/ui/Notice";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import type { Session } from "@/src/domain/session";
import { useSessionList, useTrend } from "@/src/hooks/sessionQueries";

import { DeleteSessionSheet } from "./DeleteSessionSheet";
import { SessionList } from "./SessionList";
import { TrendCard } from "./TrendCard";

export const SessionsScreen = () => {
  const { t } = useTranslation(["sessions", "common"]);
  const startSession = useStartSession();
  const listQuery = useSessionList();
  const trendQuery = useTrend();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);

  const header = <ScreenHeader title={t("title")} />;
  const sessions = listQuery.data;
  const trend = trendQuery.data;
  const hasFailed = listQuery.isError || trendQuery.isError;
  const retryQueries = () => {
    void (listQuery.isFetchNextPageError ? listQuery.fetchNextPage() : listQuery.refetch());
    void trendQuery.refetch();
  };

  if (sessions === undefined || trend === undefined) {
    return (
      <Screen header={header} testID="sessions-screen">
        {hasFailed ? (
          <MessageState
            pose="wince"
            title={t("loadFailure.title")}
            message={t("loadFailure.message")}
            testID="sessions-failure"
          >
            <Button variant="accent" label={t("common:retry")} onPress={retryQueries} />
          </MessageState>
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  if (sessions.length === 0) {
    return (
      <Screen header={header} testID="sessions-screen">
        <MessageState
          pose="idle"
          title={t("empty.title")}
          message={t("empty.message")}
          testID="sessions-empty"
        >
          <Button icon="microphone" label={t("empty.action")} onPress={startSession} />
        </MessageState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} testID="sessions-screen">
      <SessionList
        sessions={sessions}
        header={<TrendCard trend={trend} listedSessions={sessions} />}
        footer={
          hasFailed ? (
            <Notice
              icon="triangle-exclamation"
              title={t("loadFailure.title")}
              message={t("loadFailure.message")}
              action={{ label: t("common:retry"), onPress: retryQueries }}
            />
          ) : null
        }
        onEndReached={() =>
          listQuery.hasNextPage && listQuery.fetchNextPage({ cancelRefetch: false })
        }
        onDelete={setSessionToDelete}
      />
      {sessionToDelete && (
        <DeleteSessionSheet
          session={sessionToDelete}
          onDeleted={() => setSessionToDelete(null)}
          onCancel={() => setSessionToDelete(null)}
        />
      )}
    </Screen>
  );
};
