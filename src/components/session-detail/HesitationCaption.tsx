import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { isWaveformWindowed } from "@/src/domain/waveform";
import { formatDuration } from "@/src/i18n/formatters";
import type { SessionOverview } from "@/src/storage/sessionRepository";

/** At font scale 1. A caption that wrapped for only some hesitations would move the buttons. */
const MIN_SINGLE_LINE_WIDTH = 375;

type Props = { session: SessionOverview; currentIndex: number | null };

export const HesitationCaption = ({
  session: { durationMs, hesitations, speechRange },
  currentIndex,
}: Props) => {
  const { t } = useTranslation("sessionDetail");
  const { width, fontScale } = useWindowDimensions();
  const count = hesitations.length;
  const fitsOneLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH && !isWaveformWindowed(durationMs);

  if (count === 0) {
    return (
      <AppText weight="bold" color={speechRange ? "positive" : "secondaryText"} isCentered>
        {t(speechRange ? "player.noHesitations" : "player.noSpeech")}
      </AppText>
    );
  }

  const { token, offsetMs } = hesitations[currentIndex ?? 0];
  const time = formatDuration(offsetMs);
  const [title, description] =
    currentIndex === null
      ? [t("player.hesitationCount", { count }), t("player.firstTime", { count, time })]
      : [
          t("player.hesitationPosition", { number: currentIndex + 1, total: count }),
          t("player.hesitationTime", { token, time }),
        ];

  return (
    <AppText isCentered testID="hesitation-caption">
      <AppText weight="bold">{title}</AppText>
      {fitsOneLine ? " · " : "\n"}
      {description}
    </AppText>
  );
};
