import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export const Touchable = ({ style, disabled, ...pressableProps }: Props) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && !pressableProps["aria-busy"] && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
