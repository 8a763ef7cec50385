import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/src/components/ui/AppText";
import type { Trend } from "@/src/domain/trend";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useColors } from "@/src/theme/theme";

import { LATEST_POINT_RADIUS, TrendLine } from "./TrendLine";

const CHART_HEIGHT = 130;
/** Half a label's height, so that the outer grid lines meet the middle of their labels. */
const VERTICAL_INSET = 8;

/** Rounds up to a value whose half is a whole number, for the middle grid line. */
const getAxisMaximum = (highestRate: number): number => {
  const step = highestRate > 16 ? 10 : 2;
  return Math.max(step, Math.ceil(highestRate / step) * step);
};

type Props = { trend: Trend };

export const TrendChart = ({ trend: { points, firstRate, latestRate } }: Props) => {
  const { t } = useTranslation("sessions");
  const { formatDecimal, formatRelativeDate } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const rates = points.map(({ rate }) => rate);
  const maxRate = getAxisMaximum(Math.max(...rates));
  const area = {
    left: LATEST_POINT_RADIUS,
    right: width - LATEST_POINT_RADIUS - 2,
    top: VERTICAL_INSET,
    bottom: CHART_HEIGHT - VERTICAL_INSET,
  };
  const gridPath = [area.top, CHART_HEIGHT / 2, area.bottom]
    .map((y) => `M${area.left} ${y}H${width}`)
    .join("");
  const summary = t("trend.chartSummary", {
    sessionCount: points.length,
    firstRate: formatDecimal(firstRate),
    latestRate: formatDecimal(latestRate),
    lowestRate: formatDecimal(Math.min(...rates)),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart} testID="trend-chart">
      <View style={styles.rateAxis}>
        {[maxRate, maxRate / 2, 0].map((rate) => (
          <AppText key={rate} variant="chartLabel" color="secondaryText">
            {rate}
          </AppText>
        ))}
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={gridPath} stroke={colors.divider} />
          <TrendLine rates={rates} maxRate={maxRate} area={area} showsEveryPoint />
        </Svg>
        <View style={styles.dateAxis}>
          {[points[0], points[points.length - 1]].map(({ sessionId, createdAt }) => (
            <AppText key={sessionId} variant="chartLabel" color="secondaryText" style={styles.date}>
              {formatRelativeDate(createdAt)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 4 },
  rateAxis: { height: CHART_HEIGHT, justifyContent: "space-between" },
  plot: { flex: 1 },
  dateAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: 12,
    paddingLeft: LATEST_POINT_RADIUS,
  },
  date: { flexShrink: 1 },
});
