import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { formatDuration } from "@/src/i18n/formatters";
import type { SessionOverview } from "@/src/storage/sessionRepository";

type Props = { session: SessionOverview; currentIndex: number | null };

export const HesitationCaption = ({
  session: { hesitations, speechRange },
  currentIndex,
}: Props) => {
  const { t } = useTranslation("sessionDetail");
  const count = hesitations.length;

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
      <AppText weight="bold">{title}</AppText> · {description}
    </AppText>
  );
};
