import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import type { Session } from "@/src/domain/session";
import { MIN_SESSIONS_FOR_DIRECTION, type Trend } from "@/src/domain/trend";
import { useFormatters } from "@/src/hooks/useFormatters";
import { usePreference } from "@/src/hooks/usePreference";

import { TrendChart } from "./TrendChart";
import { TrendVerdict } from "./TrendVerdict";

type Props = {
  trend: Trend | null;
  /** The rows below the card. It names its scope when some of them have other settings. */
  listedSessions: Session[];
};

export const TrendCard = ({ trend, listedSessions }: Props) => {
  const { t } = useTranslation("sessions");
  const { formatDecimal } = useFormatters();
  const [language] = usePreference("language");
  const heading = (
    <AppText role="heading" variant="caption" color="secondaryText">
      {t("trend.title")}
    </AppText>
  );

  if (!trend) {
    return (
      <Card testID="trend-card">
        {heading}
        <AppText variant="callout">{t(`trend.unavailable.${language}`)}</AppText>
      </Card>
    );
  }

  const { points, direction, sensitivity } = trend;
  const rate = formatDecimal(trend.latestRate);
  const hasOtherSettings = listedSessions.some(
    (session) => session.language !== language || session.sensitivity !== sensitivity,
  );
  const notes = [
    direction === null &&
      t("trend.missingCount", { count: MIN_SESSIONS_FOR_DIRECTION - points.length }),
    direction === "rising" && t("trend.risingAdvice"),
    hasOtherSettings && t(`trend.scope.${language}`, { sensitivity }),
  ].filter(Boolean);

  return (
    <Card testID="trend-card">
      {heading}
      <View style={styles.summary}>
        <AppText variant="figure" aria-label={t("homeCard.latest", { rate })}>
          {rate}
        </AppText>
        <TrendVerdict trend={trend} />
      </View>
      {points.length > 1 && <TrendChart trend={trend} />}
      {notes.length > 0 && (
        <AppText variant="footnote" color="secondaryText">
          {notes.join("\n")}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    rowGap: 4,
    marginTop: -4,
  },
});
