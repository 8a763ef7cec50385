import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AiAnalysisCard } from "@/src/components/coaching/AiAnalysisCard";
import { TranscriptNotice } from "@/src/components/transcription/TranscriptNotice";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { Icon } from "@/src/components/ui/Icon";
import { Notice } from "@/src/components/ui/Notice";
import { RowCard } from "@/src/components/ui/RowCard";
import type { Findings } from "@/src/domain/debrief/findings";
import { selectTip } from "@/src/domain/debrief/tip";
import type { SessionDetail } from "@/src/domain/session";
import { usePlayback } from "@/src/hooks/usePlayback";

import { CoachTipsCard } from "./CoachTipsCard";
import { DebriefLayout } from "./DebriefLayout";
import { EndReasonNotice } from "./EndReasonNotice";
import { HeadlineBanner } from "./HeadlineBanner";
import { HesitationsCard } from "./HesitationsCard";
import { MessageCard } from "./MessageCard";
import { PaceCard } from "./PaceCard";
import { PausesCard } from "./PausesCard";
import { PhrasesCard } from "./PhrasesCard";
import { SummaryTiles } from "./SummaryTiles";
import { TipCard } from "./TipCard";

type Props = { session: SessionDetail; findings: Findings };

export const DebriefReport = ({ session, findings }: Props) => {
  const { t } = useTranslation("debrief");
  const navigation = useNavigation();
  const playback = usePlayback(session.audioPath);
  const { hesitationSummary, pace, pauseSummary, phraseSummary, transcriptCoverage } = findings;
  const isTranscribing = transcriptCoverage.status === "pending";

  return (
    <DebriefLayout
      footerNotice={playback.hasFailed && <ErrorNotice message={t("playbackFailure")} />}
    >
      <EndReasonNotice endReason={session.endReason} />
      <HeadlineBanner session={session} findings={findings} />
      <SummaryTiles session={session} findings={findings} />
      <TranscriptNotice
        sessionId={session.id}
        language={session.language}
        coverage={transcriptCoverage}
        isAudioMissing={playback.isAudioMissing}
      />
      <TipCard tip={selectTip(findings)} />
      {playback.isAudioMissing && <Notice icon="volume-xmark" message={t("audioMissing")} />}

      <HesitationsCard session={session} summary={hesitationSummary} playback={playback} />
      {isTranscribing && !findings.isShort && (
        <MessageCard isBusy title={t("pace.title")} message={t("transcript.pending")} />
      )}
      {pace && <PaceCard pace={pace} durationMs={session.durationMs} playback={playback} />}
      <PausesCard summary={pauseSummary} playback={playback} />
      {isTranscribing && (
        <MessageCard isBusy title={t("phrases.title")} message={t("transcript.pending")} />
      )}
      {phraseSummary && (
        <PhrasesCard
          phrases={phraseSummary.phrases}
          isPartial={transcriptCoverage.status === "partial"}
          playback={playback}
        />
      )}
      {session.coachTips.length > 0 && (
        <CoachTipsCard coachTips={session.coachTips} playback={playback} />
      )}

      <AiAnalysisCard session={session} playback={playback} />
      <RowCard
        title={t("review.title")}
        description={t("review.description")}
        trailing={<Icon name="headphones" size={22} color="accent" />}
        onPress={() =>
          navigation.navigate("SessionDetail", { sessionId: session.id }, { pop: true })
        }
        testID="open-session-detail"
      />
    </DebriefLayout>
  );
};
