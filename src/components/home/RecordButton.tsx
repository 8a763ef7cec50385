import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { clamp } from "@/src/domain/clamp";
import { createThemedStyles } from "@/src/theme/theme";

const MIN_HALO_SIZE = 160;
const MAX_HALO_SIZE = 244;
/** The height that the rest of Home needs, with the system bars. */
const RESERVED_HEIGHT = 470;
const DISC_TO_HALO_RATIO = 0.82;
const PRESSED_SCALE = 0.94;
const PRESS_SPRING = { duration: 200, dampingRatio: 0.7 };

type Props = { isDisabled: boolean; onPress: () => void };

export const RecordButton = ({ isDisabled, onPress }: Props) => {
  const { t } = useTranslation("home");
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const fittingSize = clamp(height - RESERVED_HEIGHT, MIN_HALO_SIZE, MAX_HALO_SIZE);
  // A disabled button leaves room for the notice that explains it.
  const haloSize = isDisabled ? MIN_HALO_SIZE : fittingSize;
  const discSize = Math.round(haloSize * DISC_TO_HALO_RATIO);
  const contentColor = isDisabled ? "secondaryText" : "onSolid";

  return (
    <Pressable
      role="button"
      aria-label={t("start")}
      accessibilityHint={t("startHint")}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[
        styles.circle,
        isDisabled ? styles.disabledHalo : styles.halo,
        { width: haloSize, height: haloSize },
      ]}
      testID="home-start"
    >
      <Animated.View
        style={[
          styles.circle,
          isDisabled ? styles.disabledDisc : styles.disc,
          { width: discSize, height: discSize },
          scaleStyle,
        ]}
      >
        <Icon
          name={isDisabled ? "microphone-slash" : "microphone"}
          size={Math.round(discSize * 0.29)}
          color={contentColor}
        />
        <AppText
          variant={haloSize === MAX_HALO_SIZE ? "title" : "heading"}
          color={contentColor}
          maxFontSizeMultiplier={1.2}
        >
          {t("start")}
        </AppText>
      </Animated.View>
    </Pressable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  circle: {
    borderRadius: MAX_HALO_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  halo: { backgroundColor: colors.hesitationTint },
  disc: { backgroundColor: colors.primarySolid, boxShadow: `0 10px 28px ${colors.primarySolid}59` },
  disabledHalo: { backgroundColor: colors.divider },
  disabledDisc: { backgroundColor: colors.card },
}));
