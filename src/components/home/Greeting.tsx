import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { LANGUAGE_TOKENS } from "@/src/components/ui/languagePresentation";
import { useActiveEntitlement } from "@/src/hooks/billingQueries";
import { useLatestSession } from "@/src/hooks/sessionQueries";
import { usePreference } from "@/src/hooks/usePreference";
import { useQuota } from "@/src/hooks/useQuota";

import { MascotBubble } from "./MascotBubble";

/** Breaks each greeting into two even lines at the default text size. */
const MAX_TEXT_WIDTH = 176;

type Props = { isMicrophoneDenied: boolean };

export const Greeting = ({ isMicrophoneDenied }: Props) => {
  const { t } = useTranslation("home");
  const { fontScale } = useWindowDimensions();
  const [language] = usePreference("language");
  const { data: latestSession } = useLatestSession();
  const entitlement = useActiveEntitlement();
  const { remainingMs } = useQuota();

  const selectGreeting = () => {
    if (isMicrophoneDenied) return "microphoneDenied";
    if (entitlement === null && remainingMs === 0) return "quotaReached";
    return latestSession === null ? "firstUse" : "ready";
  };

  return (
    <MascotBubble pose={isMicrophoneDenied ? "paused" : "idle"}>
      <AppText weight="semibold" style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
        {t(`greeting.${selectGreeting()}`, { filler: LANGUAGE_TOKENS[language][0] })}
      </AppText>
    </MascotBubble>
  );
};
