import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/ui/Notice";
import type { TranscriptCoverage } from "@/src/domain/debrief/transcriptCoverage";
import type { Language } from "@/src/domain/language";
import { invalidateSessionQueries } from "@/src/hooks/sessionQueries";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useTranscriberAvailability } from "@/src/hooks/useTranscriberAvailability";

import { TranscriptionSetup } from "./TranscriptionSetup";

type Props = {
  sessionId: string;
  language: Language;
  coverage: TranscriptCoverage;
  isAudioMissing: boolean;
};

/** Says why the transcript is partial or absent, and offers the next step to complete it. */
export const TranscriptNotice = ({
  sessionId,
  language,
  coverage: { status, ratio },
  isAudioMissing,
}: Props) => {
  const { t } = useTranslation("transcription");
  const { queryClient, transcriptionQueue } = useDependencies();
  const { availability = "available" } = useTranscriberAvailability(language);
  const transcription = useMutation({
    mutationFn: () => transcriptionQueue.transcribeSession(sessionId),
    // Settling after the reload keeps the old status from showing as a failed attempt.
    onSettled: () => invalidateSessionQueries(queryClient, sessionId),
  });

  const isRetryable = (status === "partial" || status === "missing") && !isAudioMissing;
  const needsSetup = isRetryable && availability !== "available";

  // The user completes the setup to get this transcript, so it starts without a second press.
  const didNeedSetup = useRef(false);
  const { mutate: startTranscription } = transcription;
  useEffect(() => {
    if (didNeedSetup.current && isRetryable && !needsSetup) {
      startTranscription();
    }
    didNeedSetup.current = needsSetup;
  }, [isRetryable, needsSetup, startTranscription]);

  if (status === "complete" || status === "pending" || transcription.isPending) {
    return null;
  }

  const message = t(`${status}.message`, { percent: Math.max(1, Math.floor(ratio * 100)) });
  const hasRetryFailed = transcription.isSuccess || transcription.isError;
  const transcribeAction = {
    label: t("transcribe"),
    onPress: startTranscription,
    testID: "transcribe-now",
  };

  return (
    <>
      {/* The setup notice already explains a missing transcript. */}
      {!(status === "missing" && needsSetup) && (
        <Notice
          icon="closed-captioning"
          tone="accent"
          title={t(`${status}.title`)}
          message={hasRetryFailed ? `${message} ${t("retryFailure")}` : message}
          action={isRetryable && !needsSetup ? transcribeAction : undefined}
          testID={`transcript-${status}`}
        />
      )}
      {needsSetup && <TranscriptionSetup language={language} />}
    </>
  );
};
