import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import type { PauseSummary } from "@/src/domain/debrief/pauses";
import { getPauseRanges } from "@/src/domain/debrief/playbackRanges";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { SessionPlayback } from "@/src/hooks/usePlayback";

import { ExpandableList } from "./ExpandableList";
import { FindingCard } from "./FindingCard";
import { MessageCard } from "./MessageCard";
import { PlayableRow } from "./PlayableRow";

type Props = { summary: PauseSummary; playback: SessionPlayback };

export const PausesCard = ({ summary: { pauses, verdict }, playback }: Props) => {
  const { t } = useTranslation("debrief");
  const { formatDuration, formatSeconds } = useFormatters();

  if (verdict === "none") {
    return <MessageCard title={t("pauses.title")} message={t("pauses.empty")} />;
  }

  return (
    <FindingCard
      title={t("pauses.title")}
      accessory={
        <AppText variant="footnote" color="secondaryText">
          {t(`pauses.verdict.${verdict}`)}
        </AppText>
      }
      testID="pauses-card"
    >
      <ExpandableList
        items={[...pauses].sort((a, b) => b.lengthMs - a.lengthMs)}
        initialCount={3}
        renderItem={(pause) => (
          <PlayableRow
            label={t("pauses.row", {
              length: formatSeconds(pause.lengthMs),
              time: formatDuration(pause.startMs),
            })}
            description={
              pause.precedingText && t("pauses.precedingText", { text: pause.precedingText })
            }
            ranges={getPauseRanges(pause)}
            playback={playback}
          />
        )}
        testID="expand-pauses"
      />
    </FindingCard>
  );
};
