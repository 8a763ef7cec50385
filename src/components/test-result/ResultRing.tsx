import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/src/components/ui/AppText";
import { Mascot } from "@/src/components/ui/Mascot";
import type { MascotPose } from "@/src/components/ui/MascotDrawing";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { useColors, type ColorName } from "@/src/theme/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 226;
const COMPACT_SCALE = 0.7;
const MAX_FONT_SIZE = 92;
const STROKE_WIDTH = 18;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};
const FILL_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

type Props = {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  figure: string;
  caption: string;
  arcColor: ColorName;
  trackColor: ColorName;
  pose: MascotPose;
};

export const ResultRing = ({ fraction, figure, caption, arcColor, trackColor, pose }: Props) => {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const filledFraction = useSharedValue(0);
  useEffect(
    () => filledFraction.set(withTiming(fraction, FILL_TIMING)),
    [filledFraction, fraction],
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  const scale = isCompact ? COMPACT_SCALE : 1;
  const size = SIZE * scale;
  const fontSize = Math.min(MAX_FONT_SIZE, SIZE / figure.length) * scale;

  return (
    <View
      accessible
      role="img"
      aria-label={`${figure} ${caption}`}
      style={[styles.ring, { width: size, height: size, marginVertical: isCompact ? 6 : 14 }]}
      testID="test-score"
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE_PROPS} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors[arcColor]}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="counter" style={{ fontSize, lineHeight: fontSize * 1.06 }}>
        {figure}
      </AppText>
      <AppText
        variant={isCompact ? "footnote" : "body"}
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <View style={[styles.mascot, { right: -36 * scale, bottom: -16 * scale }]}>
        <Mascot pose={pose} size={92 * scale} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock; the rotation starts the arc at the top.
  drawing: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
  caption: { marginTop: -4 },
  mascot: { position: "absolute" },
});
