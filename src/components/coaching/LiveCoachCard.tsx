import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { canStartLiveCoach } from "@/src/coaching/aiAccess";
import { AppText } from "@/src/components/ui/AppText";
import type { Language } from "@/src/domain/language";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useLiveCoachTip } from "@/src/hooks/useLiveCoachTip";
import { useTimeDependentValue } from "@/src/hooks/useTimeDependentValue";
import { useTranscriberAvailability } from "@/src/hooks/useTranscriberAvailability";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";
import { TEXT_VARIANTS } from "@/src/theme/typography";

type Props = {
  sessionId: string;
  language: Language;
  /** While hidden, the coach keeps its state, but requests and counts no tip. */
  isHidden: boolean;
};

/** Not a live region: a screen reader must stay silent while the microphone is open. */
export const LiveCoachCard = ({ sessionId, language, isHidden }: Props) => {
  const { t } = useTranslation("coaching");
  const { aiCoach } = useDependencies().services;
  const tip = useLiveCoachTip({ sessionId, language, isHidden });
  const isAllowed = useTimeDependentValue(canStartLiveCoach);
  const isOnline = useIsOnline();
  const { availability } = useTranscriberAvailability(language);

  const isTipExpected =
    aiCoach.isConfigured && isAllowed && isOnline && availability === "available";
  if (isHidden || (tip === null && !isTipExpected)) return null;

  return (
    <View accessible style={styles.card} testID="live-coach">
      <AppText variant="caption" style={styles.secondaryText}>
        {t("liveCoach.label")}
      </AppText>
      {tip === null ? (
        <AppText style={[styles.line, styles.secondaryText]}>{t("liveCoach.waiting")}</AppText>
      ) : (
        <AppText weight="semibold" style={styles.line} testID="live-coach-tip">
          {tip}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    borderRadius: LAYOUT.radius,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 12,
    backgroundColor: LIVE_COLORS.surface,
  },
  // Two lines are reserved, so that a new tip does not move the counter.
  line: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight, color: LIVE_COLORS.text },
  secondaryText: { color: LIVE_COLORS.secondaryText },
});
