import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import type { Hesitation, TimeRange } from "@/src/domain/session";
import { computeHesitationHistogram } from "@/src/domain/waveform";
import { LAYOUT, useColors } from "@/src/theme/theme";

import { BAR_WIDTH, getBarCount } from "./waveformGeometry";

const HEIGHT = LAYOUT.minTouchSize;
const VERTICAL_INSET = 9;
const FRAME_STROKE_WIDTH = 2;

type Props = { hesitations: Hesitation[]; durationMs: number; visibleRange?: TimeRange };

/** Shows where a long session's hesitations cluster, and frames `visibleRange`. */
export const HesitationHistogram = ({ hesitations, durationMs, visibleRange }: Props) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { emptyBinsPath, filledBinsPath } = useMemo(() => {
    const counts = computeHesitationHistogram(hesitations, durationMs, getBarCount(width));
    const unitLength = (HEIGHT - 2 * VERTICAL_INSET) / Math.max(1, ...counts);
    const paths = counts.map(
      (count, index) =>
        `M${((index + 0.5) * width) / counts.length} ${HEIGHT - VERTICAL_INSET}v${-Math.max(0.2, count * unitLength)}`,
    );
    return {
      emptyBinsPath: paths.filter((_, index) => counts[index] === 0).join(""),
      filledBinsPath: paths.filter((_, index) => counts[index] > 0).join(""),
    };
  }, [hesitations, durationMs, width]);
  const pointsPerMs = Math.max(0, width - FRAME_STROKE_WIDTH) / durationMs;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={emptyBinsPath}
          stroke={colors.waveform}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Path
          d={filledBinsPath}
          stroke={colors.danger}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
          strokeOpacity={0.7}
        />
        {visibleRange && (
          <Rect
            x={FRAME_STROKE_WIDTH / 2 + visibleRange.startMs * pointsPerMs}
            y={FRAME_STROKE_WIDTH}
            width={(visibleRange.endMs - visibleRange.startMs) * pointsPerMs}
            height={HEIGHT - 2 * FRAME_STROKE_WIDTH}
            rx={4}
            fill={colors.accent}
            fillOpacity={0.12}
            stroke={colors.accent}
            strokeWidth={FRAME_STROKE_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
};
