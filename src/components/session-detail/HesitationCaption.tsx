import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { formatDuration } from "@/src/i18n/formatters";
import type { SessionOverview } from "@/src/storage/sessionRepository";

/** On a narrower screen, body text would wrap for some hesitations and move the buttons. */
const MIN_WIDTH_FOR_BODY_TEXT = 375;

type Props = { session: SessionOverview; currentIndex: number | null };

export const HesitationCaption = ({
  session: { hesitations, speechRange },
  currentIndex,
}: Props) => {
  const { t } = useTranslation("sessionDetail");
  const variant = useWindowDimensions().width < MIN_WIDTH_FOR_BODY_TEXT ? "callout" : "body";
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
    <AppText variant={variant} isCentered testID="hesitation-caption">
      <AppText variant={variant} weight="bold">
        {title}
      </AppText>{" "}
      · {description}
    </AppText>
  );
};
