import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { TEST_DURATION_MS, TEST_MIN_SPEECH_MS } from "@/src/domain/testScore";
import type { SessionOverview } from "@/src/storage/sessionRepository";

import { ResultLayout } from "./ResultLayout";
import { ResultRing } from "./ResultRing";

/** Returns the requirement that an unscored test missed, and how much of it was reached. */
const findShortfall = ({ durationMs, speechDurationMs }: SessionOverview) =>
  durationMs < TEST_DURATION_MS
    ? ({ reason: "stoppedEarly", reachedMs: durationMs, requiredMs: TEST_DURATION_MS } as const)
    : ({
        reason: "tooLittleSpeech",
        reachedMs: speechDurationMs,
        requiredMs: TEST_MIN_SPEECH_MS,
      } as const);

type Props = { session: SessionOverview; onOpenDebrief: () => void; onRestart: () => void };

export const UnscoredResult = ({ session, onOpenDebrief, onRestart }: Props) => {
  const { t } = useTranslation("test");
  const { reason, reachedMs, requiredMs } = findShortfall(session);
  const requiredSeconds = millisecondsToSeconds(requiredMs);

  const getExplanation = () => {
    switch (session.endReason) {
      case "storage-failure":
      case "microphone-failure":
      case "model-failure":
        return t(`unscored.failures.${session.endReason}`);
      default:
        return t(`unscored.${reason}.message`, { seconds: requiredSeconds });
    }
  };

  return (
    <ResultLayout
      session={session}
      ring={
        <ResultRing
          fraction={reachedMs / requiredMs}
          figure={t("unscored.seconds", { seconds: millisecondsToSeconds(reachedMs) })}
          caption={t(`unscored.${reason}.caption`, { seconds: requiredSeconds })}
          arcColor="secondaryText"
          trackColor="divider"
          pose="paused"
        />
      }
      title={t(`unscored.${reason}.title`)}
      explanation={getExplanation()}
      chip={<Chip tone="caution" label={t("unscored.noScore")} />}
    >
      <Button
        icon="rotate-left"
        label={t("result.tryAgain")}
        onPress={onRestart}
        testID="test-restart"
      />
      <Button
        variant="secondary"
        label={t("result.seeDebrief")}
        onPress={onOpenDebrief}
        testID="test-debrief"
      />
    </ResultLayout>
  );
};
