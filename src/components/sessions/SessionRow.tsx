import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsLargeText } from "@/src/components/ui/useIsLargeText";
import { hasEnoughSpeechToCompare } from "@/src/domain/comparability";
import { LANGUAGE_NAMES } from "@/src/domain/language";
import { computeHesitationRate } from "@/src/domain/rate";
import type { Session } from "@/src/domain/session";
import { useFormatters } from "@/src/hooks/useFormatters";
import { usePreference } from "@/src/hooks/usePreference";
import { LAYOUT } from "@/src/theme/theme";

type Props = { session: Session; onPress: () => void; onDelete: () => void };

export const SessionRow = ({ session, onPress, onDelete }: Props) => {
  const { t } = useTranslation("sessions");
  const { formatDateTime, formatDecimal, formatDuration } = useFormatters();
  const [practiceLanguage] = usePreference("language");
  const isLargeText = useIsLargeText();

  const { title, testScore, speechRange } = session;
  const rate = speechRange ? computeHesitationRate(session) : null;
  const isOutsideTrend = rate !== null && !hasEnoughSpeechToCompare(session);
  const missingRateText = t(speechRange ? "row.tooShort" : "row.noSpeech");
  const dateText = formatDateTime(session.createdAt);
  const durationText = formatDuration(session.durationMs);
  const countText = t("row.hesitationCount", { count: session.hesitationCount });
  const tags = [
    session.language !== practiceLanguage && LANGUAGE_NAMES[session.language],
    session.endReason === "recovered" && t("row.recovered"),
    isOutsideTrend && t("row.littleSpeech"),
  ].filter(Boolean);
  const spokenParts = [
    title,
    testScore !== null && t("row.spokenScore", { score: testScore }),
    dateText,
    t("row.spokenDuration", { duration: durationText }),
    countText,
    rate === null ? missingRateText : t("row.spokenRate", { rate: formatDecimal(rate) }),
    ...tags,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={spokenParts.join(", ")}
      accessibilityActions={[{ name: "delete", label: t("row.delete") }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === "delete" && onDelete()}
      onPress={onPress}
      style={styles.row}
      testID="session-row"
    >
      <View style={styles.description}>
        <AppText weight="semibold">
          {testScore === null ? title : `${title}\u00A0·\u00A0${testScore}`}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {dateText} · {durationText}
        </AppText>
        {tags.length > 0 && (
          <AppText variant="footnote" weight="semibold" color="secondaryText">
            {tags.join(" · ")}
          </AppText>
        )}
      </View>
      <View style={isLargeText ? styles.figuresBelow : styles.figures}>
        {rate === null ? (
          <AppText variant="callout" weight="semibold" color="secondaryText">
            {missingRateText}
          </AppText>
        ) : (
          <View style={styles.rate}>
            <AppText variant="heading" color={isOutsideTrend ? "secondaryText" : "text"}>
              {formatDecimal(rate)}
            </AppText>
            <AppText variant="footnote" color="secondaryText">
              {t("row.perMinute")}
            </AppText>
          </View>
        )}
        <AppText variant="footnote" color="secondaryText">
          {countText}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 13,
  },
  // Wide figures wrap below the title instead of narrowing it further.
  description: { flexGrow: 1, flexBasis: "54%", maxWidth: "100%" },
  figures: { marginLeft: "auto", alignItems: "flex-end" },
  figuresBelow: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: LAYOUT.gap,
  },
  rate: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});
