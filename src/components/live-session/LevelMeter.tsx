import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { PEAK_INTERVAL_MS } from "@/src/domain/session";
import { useDependencies } from "@/src/hooks/useDependencies";
import { LIVE_COLORS } from "@/src/theme/theme";

import { BAR_PITCH, BAR_WIDTH, buildMeterPaths, METER_HEIGHT, METER_WIDTH } from "./levelMeterPath";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const COMPACT_HEIGHT = 40;

type Props = { isCompact: boolean };

/** The scrolling level meter. It updates through shared values, so audio causes no render. */
export const LevelMeter = ({ isCompact }: Props) => {
  const { t } = useTranslation("liveSession");
  const { store } = useDependencies().recorder;
  const paths = useSharedValue(buildMeterPaths(store.getState().levels));
  const scrollOffset = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ levels }, { levels: previousLevels }) => {
        if (levels === previousLevels) {
          return;
        }
        paths.set(buildMeterPaths(levels));
        if (levels.at(-1)?.endMs !== previousLevels.at(-1)?.endMs) {
          // The new paths are one bar further left: start where the old ones were, and slide.
          scrollOffset.set(
            withSequence(
              withTiming(BAR_PITCH, { duration: 0 }),
              withTiming(0, { duration: PEAK_INTERVAL_MS, easing: Easing.linear }),
            ),
          );
        }
      }),
    [store, paths, scrollOffset],
  );

  const speechProps = useAnimatedProps(() => ({ d: paths.get().speech }));
  const hesitationProps = useAnimatedProps(() => ({ d: paths.get().hesitations }));
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  return (
    <View accessible role="img" aria-label={t("levelMeter")} style={styles.viewport}>
      <Animated.View style={scrollStyle}>
        <Svg
          width={METER_WIDTH}
          height={isCompact ? COMPACT_HEIGHT : METER_HEIGHT}
          viewBox={`0 0 ${METER_WIDTH} ${METER_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <G fill="none" strokeWidth={BAR_WIDTH} strokeLinecap="round">
            <AnimatedPath animatedProps={speechProps} stroke={LIVE_COLORS.meter} />
            <AnimatedPath animatedProps={hesitationProps} stroke={LIVE_COLORS.marker} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  // On a narrow screen the oldest bars are clipped.
  viewport: {
    width: "100%",
    maxWidth: METER_WIDTH,
    alignSelf: "center",
    alignItems: "flex-end",
    overflow: "hidden",
  },
});
