import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { LIVE_COLORS } from "@/src/theme/theme";

type Props = {
  icon: string;
  label: string;
  /** Read by screen readers after the label. */
  hint?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  testID: string;
};

export const ControlButton = ({
  icon,
  label,
  hint,
  isPrimary,
  isDisabled,
  onPress,
  testID,
}: Props) => (
  <Touchable
    aria-label={label}
    accessibilityHint={hint}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
    testID={testID}
  >
    <View style={[styles.circle, isPrimary ? styles.primaryCircle : styles.secondaryCircle]}>
      <Icon name={icon} size={isPrimary ? 32 : 19} color={isPrimary ? "primarySolid" : "onSolid"} />
    </View>
    <AppText
      variant="footnote"
      weight="semibold"
      color="onSolid"
      isCentered
      maxFontSizeMultiplier={1.35}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flexBasis: 104, flexShrink: 1, alignItems: "center", gap: 5 },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: 42 },
  primaryCircle: { width: 84, height: 84, backgroundColor: LIVE_COLORS.text },
  secondaryCircle: { width: 56, height: 56, backgroundColor: LIVE_COLORS.surface },
});
