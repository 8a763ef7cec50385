import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { Notice } from "@/src/components/ui/Notice";
import type { SessionDetail } from "@/src/domain/session";
import { useAnalysis } from "@/src/hooks/analysisQueries";
import type { SessionPlayback } from "@/src/hooks/usePlayback";

import { AnalysisProgress } from "./AnalysisProgress";
import { AnalysisRequest } from "./AnalysisRequest";
import { AnalysisResult } from "./AnalysisResult";
import { useAnalysisAnnouncement } from "./useAnalysisAnnouncement";

type Props = { session: SessionDetail; playback: SessionPlayback };

const AnalysisContent = ({ session, playback }: Props) => {
  const { t } = useTranslation(["coaching", "common"]);
  const { data: analysis, isError, refetch } = useAnalysis(session.id);
  useAnalysisAnnouncement(analysis?.status);

  if (isError) {
    const action = { label: t("common:retry"), onPress: refetch };
    return (
      <Notice icon="triangle-exclamation" message={t("analysis.loadFailed")} action={action} />
    );
  }
  if (analysis === undefined) return <LoadingState />;
  if (analysis?.status === "pending") return <AnalysisProgress />;
  if (analysis?.status === "done")
    return <AnalysisResult session={session} pairs={analysis.pairs} playback={playback} />;
  return <AnalysisRequest session={session} failureReason={analysis?.reason} />;
};

export const AiAnalysisCard = (props: Props) => {
  const { t } = useTranslation("coaching");
  return (
    <Card testID="ai-analysis">
      <AppText role="heading" variant="heading">
        {t("analysis.title")}
      </AppText>
      <AnalysisContent {...props} />
    </Card>
  );
};
