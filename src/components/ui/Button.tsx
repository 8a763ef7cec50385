import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { LAYOUT, useColors, type ColorName } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  /** The screen's main action, or a confirmed deletion. */
  primary: { background: "primarySolid", label: "onSolid" },
  accent: { background: "accentSolid", label: "onSolid" },
  tinted: { background: "accentTint", label: "accent" },
  /** A secondary action on the screen background. */
  secondary: { background: "card", label: "text" },
  /** A secondary action on a card or a sheet. */
  neutral: { background: "neutralButton", label: "text" },
  link: { background: null, label: "accent" },
  dangerLink: { background: null, label: "danger" },
} satisfies Record<string, { background: ColorName | null; label: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export const Button = ({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isBusy,
  style,
  testID,
}: Props) => {
  const colors = useColors();
  const { background, label: labelColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.link,
        style,
      ]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={labelColor} />}
      <AppText weight="bold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.buttonHeight,
    borderRadius: LAYOUT.radius,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
  },
  link: { minHeight: LAYOUT.minTouchSize, minWidth: LAYOUT.minTouchSize, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
