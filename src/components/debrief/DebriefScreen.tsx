import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MessageState } from "@/src/components/ui/MessageState";
import { analyzeSession } from "@/src/domain/debrief/findings";
import { useSessionDetail } from "@/src/hooks/sessionQueries";

import { DebriefLayout } from "./DebriefLayout";
import { DebriefReport } from "./DebriefReport";
import { EndReasonNotice } from "./EndReasonNotice";

export const DebriefScreen = ({ route }: ScreenProps<"Debrief">) => {
  const { t } = useTranslation(["debrief", "common"]);
  const { data: session, isPending, refetch } = useSessionDetail(route.params.sessionId);
  const findings = useMemo(() => session && analyzeSession(session), [session]);

  if (isPending) {
    return (
      <DebriefLayout>
        <LoadingState />
      </DebriefLayout>
    );
  }
  if (session === undefined) {
    return (
      <DebriefLayout>
        <MessageState
          pose="wince"
          title={t("loadFailure.title")}
          message={t("loadFailure.message")}
        >
          <Button variant="secondary" label={t("common:retry")} onPress={refetch} />
        </MessageState>
      </DebriefLayout>
    );
  }
  if (session === null) {
    return (
      <DebriefLayout>
        <MessageState pose="paused" title={t("notFound.title")} message={t("notFound.message")} />
      </DebriefLayout>
    );
  }
  if (!findings) {
    return (
      <DebriefLayout>
        <EndReasonNotice endReason={session.endReason} />
        <MessageState
          pose="paused"
          title={t("noSpeech.title")}
          message={t("noSpeech.message")}
          testID="debrief-no-speech"
        />
      </DebriefLayout>
    );
  }
  return <DebriefReport session={session} findings={findings} />;
};
