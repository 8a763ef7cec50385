import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { Hesitation, TimeRange } from "@/src/domain/session";
import { computeWaveformBars, getRangeFraction } from "@/src/domain/waveform";
import { useColors } from "@/src/theme/theme";

import {
  BAR_WIDTH,
  getBarCount,
  joinBarPaths,
  layOutBars,
  MARKED_BAR_WIDTH,
  MARKER_RADIUS,
} from "./waveformGeometry";

type Props = {
  peaks: Uint8Array;
  durationMs: number;
  hesitations: Hesitation[];
  height: number;
  /** The part of the session to draw; all of it by default. */
  range?: TimeRange;
  /** Draws a playhead here, and colours the bars before it. */
  positionMs?: number;
};

/** Bars from stored peaks, with a red bar and dot at each hesitation. The caller describes it to screen readers. */
export const Waveform = ({ peaks, durationMs, hesitations, height, range, positionMs }: Props) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { startMs, endMs } = range ?? { startMs: 0, endMs: durationMs };
  const shapes = useMemo(() => {
    const bars = computeWaveformBars(
      { peaks, hesitations },
      { startMs, endMs },
      getBarCount(width),
    );
    return layOutBars(bars, { width, top: height * 0.23, bottom: height * 0.92 });
  }, [peaks, hesitations, startMs, endMs, width, height]);

  const playheadX =
    positionMs === undefined
      ? 0
      : BAR_WIDTH / 2 + getRangeFraction({ startMs, endMs }, positionMs) * (width - BAR_WIDTH);
  const markedShapes = shapes.filter(({ hasHesitation }) => hasHesitation);
  const plainShapes = shapes.filter(({ hasHesitation }) => !hasHesitation);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      <Svg width={width} height={height}>
        <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
          <Path
            d={joinBarPaths(plainShapes.filter(({ x }) => x < playheadX))}
            stroke={colors.accent}
          />
          <Path
            d={joinBarPaths(plainShapes.filter(({ x }) => x >= playheadX))}
            stroke={colors.waveform}
          />
          <Path
            d={joinBarPaths(markedShapes)}
            stroke={colors.danger}
            strokeWidth={MARKED_BAR_WIDTH}
          />
          {markedShapes.map(({ x }) => (
            <Circle key={x} cx={x} cy={MARKER_RADIUS + 1} r={MARKER_RADIUS} fill={colors.danger} />
          ))}
          {positionMs !== undefined && (
            <Path d={`M${playheadX} ${BAR_WIDTH / 2}v${height - BAR_WIDTH}`} stroke={colors.text} />
          )}
        </G>
      </Svg>
    </View>
  );
};
