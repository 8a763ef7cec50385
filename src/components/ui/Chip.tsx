import { StyleSheet, View } from "react-native";

import { useColors, type Tone } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props = { label: string; tone: Tone; icon?: string };

export const Chip = ({ label, tone, icon }: Props) => {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon !== undefined && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="footnote" weight="bold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    borderRadius: 14,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
