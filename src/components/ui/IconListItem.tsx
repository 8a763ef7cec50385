import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props = { icon: string; title: string; description: string };

/** A statement with its icon in a tinted circle, as on the consent sheet. */
export const IconListItem = ({ icon, title, description }: Props) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.item}>
      <View style={styles.circle}>
        <Icon name={icon} size={16} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: "row", gap: 14 },
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, justifyContent: "center" },
}));
