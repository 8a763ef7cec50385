import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { LAYOUT, useColors, type ColorName } from "@/src/theme/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Fills the circle behind the icon. */
  background?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  background,
  size = LAYOUT.minTouchSize,
  iconSize,
  isDisabled,
  style,
  testID,
}: Props) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      testID={testID}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
