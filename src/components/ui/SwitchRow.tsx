import { Switch } from "react-native";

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
          aria-label={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.track, true: colors.accentSolid }}
          ios_backgroundColor={colors.track}
          thumbColor={colors.onSolid}
          testID={testID}
        />
      }
    />
  );
};
