import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { countRemainingAnalyses } from "@/src/coaching/aiAccess";
import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import type { AiFailureReason } from "@/src/domain/aiAnalysis";
import type { SessionDetail } from "@/src/domain/session";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { usePreference } from "@/src/hooks/usePreference";
import { useTimeDependentValue } from "@/src/hooks/useTimeDependentValue";

import { AnalyzeButton } from "./AnalyzeButton";

const Explanation = ({ text }: { text: string }) => (
  <AppText variant="callout" color="secondaryText">
    {text}
  </AppText>
);

type Props = { session: SessionDetail; failureReason?: AiFailureReason };

/** Offers an analysis, or says why there can be none. */
export const AnalysisRequest = ({ session, failureReason }: Props) => {
  const { t } = useTranslation("coaching", { keyPrefix: "analysis" });
  const navigation = useNavigation();
  const { aiCoach } = useDependencies().services;
  const [isAiCoachEnabled] = usePreference("aiCoachEnabled");
  const isOnline = useIsOnline();
  const remainingCount = useTimeDependentValue(countRemainingAnalyses);
  const { id: sessionId, language, transcript, wordsCount, segments } = session;
  const hasFailedSegments = segments.some(({ status }) => status === "failed");

  if (!aiCoach.isConfigured) return <Explanation text={t("unavailable")} />;
  if (!isAiCoachEnabled) {
    return (
      <>
        <Explanation text={t("turnedOff")} />
        <Button
          variant="tinted"
          label={t("turnOn")}
          onPress={() => navigation.navigate("Settings")}
        />
      </>
    );
  }
  if (segments.some(({ status }) => status === "queued")) {
    return <Explanation text={t("finishingTranscript")} />;
  }
  // A transcript of fillers alone would use up a free analysis for nothing.
  if (transcript === null || wordsCount === 0) {
    return <Explanation text={t(hasFailedSegments ? "noTranscript" : "noWords")} />;
  }

  const appendOnFreeTier = (text: string, suffix: string) =>
    remainingCount === Infinity ? text : `${text} ${suffix}`;

  const getOfferText = () => {
    if (!isOnline) return t("offline");
    if (remainingCount === 0) return t("limitReached");
    return appendOnFreeTier(t("privacy"), t("remaining", { count: remainingCount }));
  };

  return (
    <>
      {failureReason === undefined ? (
        <Explanation text={getOfferText()} />
      ) : (
        <Notice
          icon="triangle-exclamation"
          title={t("failed")}
          message={appendOnFreeTier(t(`failures.${failureReason}`), t("notCounted"))}
          testID="analysis-failed"
        />
      )}
      {hasFailedSegments && <Explanation text={t("partialTranscript")} />}
      <AnalyzeButton
        input={{ sessionId, transcript, language }}
        isOnline={isOnline}
        isRetry={failureReason !== undefined}
      />
    </>
  );
};
