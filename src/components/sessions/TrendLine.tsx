import { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/src/theme/theme";

export const LATEST_POINT_RADIUS = 5.5;

export type PlotArea = { left: number; right: number; top: number; bottom: number };

type Props = {
  /** Two or more, oldest first. */
  rates: number[];
  /** The rate at the top of `area`. */
  maxRate: number;
  area: PlotArea;
  showsEveryPoint?: boolean;
};

/** The filled line that the trend chart and Home's sparkline draw inside their `Svg`. */
export const TrendLine = ({ rates, maxRate, area, showsEveryPoint }: Props) => {
  const colors = useColors();
  const points = rates.map((rate, index) => ({
    cx: area.left + (index / (rates.length - 1)) * (area.right - area.left),
    cy: area.bottom - (rate / maxRate) * (area.bottom - area.top),
  }));
  const linePath = `M${points.map(({ cx, cy }) => `${cx} ${cy}`).join("L")}`;

  return (
    <G>
      <Path
        d={`${linePath}V${area.bottom}H${area.left}Z`}
        fill={colors.accent}
        fillOpacity={0.09}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {showsEveryPoint &&
        points.map((point, index) => (
          <Circle
            key={index}
            {...point}
            r={3.6}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      <Circle {...points.at(-1)} r={LATEST_POINT_RADIUS} fill={colors.accent} />
    </G>
  );
};
