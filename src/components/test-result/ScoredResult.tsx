import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { LoadingState } from "@/src/components/ui/LoadingState";
import {
  getTestVerdict,
  MAX_TEST_SCORE,
  PENALTY_PER_HESITATION,
  rankTestScore,
  type TestVerdict,
} from "@/src/domain/testScore";
import { useSessionComparison } from "@/src/hooks/sessionQueries";
import type { SessionOverview } from "@/src/storage/sessionRepository";

import { ResultLayout } from "./ResultLayout";
import { ResultRing } from "./ResultRing";
import { ShareScoreButton } from "./ShareScoreButton";

const POSITIVE_VERDICTS: TestVerdict[] = ["flawless", "polished", "natural"];

type Props = {
  session: SessionOverview;
  score: number;
  onOpenDebrief: () => void;
  onRestart: () => void;
};

export const ScoredResult = ({ session, score, onOpenDebrief, onRestart }: Props) => {
  const { t } = useTranslation("test");
  const { data: comparison, isPending } = useSessionComparison(session);
  if (isPending) {
    return <LoadingState />;
  }

  const verdict = getTestVerdict(score);
  const ranking = comparison && rankTestScore(score, comparison.bestEarlierTestScore);
  const isNewBest = ranking === "newBest";

  return (
    <ResultLayout
      session={session}
      ring={
        <ResultRing
          fraction={score / MAX_TEST_SCORE}
          figure={String(score)}
          caption={t("result.outOf", { maxScore: MAX_TEST_SCORE })}
          arcColor="accent"
          trackColor="accentTint"
          pose={isNewBest || POSITIVE_VERDICTS.includes(verdict) ? "happy" : "idle"}
        />
      }
      title={isNewBest ? t("result.newBest") : t(`result.verdicts.${verdict}`)}
      explanation={
        session.hesitationCount === 0
          ? t("result.noHesitations")
          : t("result.penalty", { count: session.hesitationCount, penalty: PENALTY_PER_HESITATION })
      }
      chip={
        ranking && (
          <Chip
            icon="trophy"
            tone={isNewBest ? "positive" : "accent"}
            label={t(`result.rankings.${ranking}`, { bestScore: comparison.bestEarlierTestScore })}
          />
        )
      }
    >
      <ShareScoreButton score={score} />
      <Button
        variant="secondary"
        label={t("result.seeDebrief")}
        onPress={onOpenDebrief}
        testID="test-debrief"
      />
      <Button
        variant="link"
        label={t("result.tryAgain")}
        onPress={onRestart}
        testID="test-restart"
      />
    </ResultLayout>
  );
};
