import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import { Touchable } from "@/src/components/ui/Touchable";

type Props<Behavior extends string> = {
  title: string;
  behaviors: readonly Behavior[];
  value: Behavior;
  onChange: (behavior: Behavior) => void;
};

export const BehaviorPicker = <Behavior extends string>({
  title,
  behaviors,
  value,
  onChange,
}: Props<Behavior>) => (
  <View role="radiogroup" aria-label={title}>
    <AppText variant="caption" color="secondaryText">
      {title}
    </AppText>
    <View style={styles.options}>
      {behaviors.map((behavior) => (
        <Touchable
          key={behavior}
          role="radio"
          aria-checked={behavior === value}
          onPress={() => onChange(behavior)}
          style={styles.option}
        >
          {behavior === value ? (
            <Chip label={behavior} tone="positive" icon="check" />
          ) : (
            <Chip label={behavior} tone="accent" />
          )}
        </Touchable>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  option: { paddingVertical: 8 },
});
