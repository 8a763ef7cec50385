import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";

import { clamp } from "@/src/domain/clamp";
import type { Pace, PacePoint } from "@/src/domain/debrief/pace";
import { formatDuration } from "@/src/i18n/formatters";
import { useColors } from "@/src/theme/theme";
import { TEXT_VARIANTS } from "@/src/theme/typography";

const HEIGHT = 112;
const PLOT = { left: 30, top: 8, bottom: 84 };
/** Keeps the line's round ends inside the band. */
const LINE_INSET = 5;
const { fontFamily, fontSize } = TEXT_VARIANTS.chartLabel;

type Props = { pace: Pace; durationMs: number };

type Position = { x: number; y: number };

/** Returns a Catmull-Rom spline through `positions`. One position gives a dot. */
const createCurvePath = (positions: Position[]): string => {
  const getPosition = (index: number) => positions[clamp(index, 0, positions.length - 1)];
  const getControlPoint = (index: number, direction: 1 | -1) => {
    const [previous, { x, y }, next] = [index - 1, index, index + 1].map(getPosition);
    return `${x + (direction * (next.x - previous.x)) / 6} ${y + (direction * (next.y - previous.y)) / 6}`;
  };
  return positions
    .map(({ x, y }, index) =>
      index === 0
        ? `M${x} ${y}h0`
        : `C${getControlPoint(index - 1, 1)} ${getControlPoint(index, -1)} ${x} ${y}`,
    )
    .join("");
};

export const PaceChart = ({ pace: { band, series, outlier }, durationMs }: Props) => {
  const { t } = useTranslation("debrief");
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const values = series.flat().map(({ wordsPerMinute }) => wordsPerMinute);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const axisMin = Math.min(lowest, band.min);
  const axisMax = Math.max(highest, band.max);
  const plotWidth = width - PLOT.left;
  const getY = (wordsPerMinute: number) =>
    PLOT.bottom - ((wordsPerMinute - axisMin) / (axisMax - axisMin)) * (PLOT.bottom - PLOT.top);
  const getPosition = ({ offsetMs, wordsPerMinute }: PacePoint): Position => ({
    x: PLOT.left + LINE_INSET + (offsetMs / durationMs) * (plotWidth - 2 * LINE_INSET),
    y: getY(wordsPerMinute),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("pace.chart", { lowest, highest, ...band })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={PLOT.left}
            y={getY(band.max)}
            width={plotWidth}
            height={getY(band.min) - getY(band.max)}
            rx={6}
            fill={colors.accentTint}
          />
          <G fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round">
            {series.map((points) => (
              <Path key={points[0].offsetMs} d={createCurvePath(points.map(getPosition))} />
            ))}
          </G>
          {outlier && (
            <Circle
              cx={getPosition(outlier).x}
              cy={getPosition(outlier).y}
              r={5}
              fill={colors.accent}
            />
          )}
          <G fill={colors.secondaryText} fontFamily={fontFamily} fontSize={fontSize}>
            {[band.max, band.min].map((value) => (
              <SvgText key={value} x={0} y={getY(value) + fontSize / 3}>
                {value}
              </SvgText>
            ))}
            <SvgText x={PLOT.left} y={HEIGHT - 4}>
              {formatDuration(0)}
            </SvgText>
            <SvgText x={width} y={HEIGHT - 4} textAnchor="end">
              {formatDuration(durationMs)}
            </SvgText>
          </G>
        </Svg>
      )}
    </View>
  );
};
