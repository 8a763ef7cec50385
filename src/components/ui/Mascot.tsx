import { useEffect, useState } from "react";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { MascotDrawing, type MascotPose } from "./MascotDrawing";

const SQUASH_DURATION_MS = 70;
const SPRING_DURATION_MS = 280;
/** The face outlasts the squash, so that a speaker who looks down at the beep still sees it. */
const WINCE_FACE_DURATION_MS = 700;

type Props = {
  pose?: MascotPose;
  size: number;
  /** The mascot winces each time this changes to a value above 0. */
  hesitationCount?: number;
};

export const Mascot = ({ pose = "idle", size, hesitationCount = 0 }: Props) => {
  const isMotionReduced = useReducedMotion();
  const squash = useSharedValue(0);
  const [animatedCount, setAnimatedCount] = useState(hesitationCount);
  const isWincing = hesitationCount > 0 && hesitationCount !== animatedCount;

  useEffect(() => {
    if (hesitationCount === animatedCount) {
      return;
    }
    if (hesitationCount > 0 && !isMotionReduced) {
      squash.set(
        withSequence(
          withTiming(1, { duration: SQUASH_DURATION_MS }),
          withSpring(0, { duration: SPRING_DURATION_MS, dampingRatio: 0.45 }),
        ),
      );
    }
    const timer = setTimeout(() => setAnimatedCount(hesitationCount), WINCE_FACE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hesitationCount, animatedCount, isMotionReduced, squash]);

  const squashStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: squash.get() * size * 0.06 },
      { rotate: `${squash.get() * -7}deg` },
      { scaleX: 1 + squash.get() * 0.1 },
      { scaleY: 1 - squash.get() * 0.16 },
    ],
  }));

  const visiblePose = isWincing ? "wince" : pose;
  return (
    <Animated.View
      aria-hidden
      style={[{ width: size, height: size }, squashStyle]}
      testID={`mascot-${visiblePose}`}
    >
      <MascotDrawing pose={visiblePose} size={size} />
    </Animated.View>
  );
};
