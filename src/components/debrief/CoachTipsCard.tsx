import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { getCoachTipRanges } from "@/src/domain/debrief/playbackRanges";
import type { CoachTip } from "@/src/domain/session";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { formatDuration } from "@/src/i18n/formatters";

import { ExpandableList } from "./ExpandableList";
import { FindingCard } from "./FindingCard";
import { PlayableRow } from "./PlayableRow";

type Props = { coachTips: CoachTip[]; playback: SessionPlayback };

export const CoachTipsCard = ({ coachTips, playback }: Props) => {
  const { t } = useTranslation("debrief");
  return (
    <FindingCard title={t("coachTips.title")} testID="coach-tips-card">
      <ExpandableList
        items={coachTips}
        initialCount={3}
        renderItem={(coachTip) => (
          <PlayableRow
            label={coachTip.text}
            description={formatDuration(coachTip.offsetMs)}
            ranges={getCoachTipRanges(coachTip)}
            playback={playback}
          >
            <AppText>{coachTip.text}</AppText>
          </PlayableRow>
        )}
      />
    </FindingCard>
  );
};
