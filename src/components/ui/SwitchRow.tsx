import { StyleSheet, Switch } from "react-native";

import { useColors } from "@/src/theme/theme";

import { ListRow } from "./ListRow";

type Props = {
  title: string;
  description: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
};

export const SwitchRow = ({
  title,
  description,
  value,
  onValueChange,
  isDisabled,
  testID,
}: Props) => {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      description={description}
      trailing={
        <Switch
          // Switch does not pass `aria-label` on to the native view.
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.track, true: colors.accentSolid }}
          ios_backgroundColor={colors.track}
          thumbColor={colors.onSolid}
          style={styles.switch}
          testID={testID}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  // The default on iOS is "flex-start".
  switch: { alignSelf: "center" },
});
