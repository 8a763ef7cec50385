import { View } from "react-native";

import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Also fires when the selected option is pressed again. */
  onChange: (value: Value) => void;
  /** Each option's test ID is `${testID}-${value}`. */
  testID: string;
};

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
            testID={`${testID}-${option.value}`}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="footnote"
                weight="semibold"
                color={isSelected ? "text" : "secondaryText"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", borderRadius: 13, backgroundColor: colors.divider },
  option: { minHeight: LAYOUT.minTouchSize, padding: 3 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 10, borderRadius: 10 },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
