import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  description: string;
  /** An icon or a small chart. */
  trailing: ReactNode;
  onPress: () => void;
  testID?: string;
};

/** A card with a bold title that opens another screen. */
export const RowCard = ({ title, description, trailing, onPress, testID }: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${description}`}
      onPress={() => onPress()}
      style={styles.card}
      testID={testID}
    >
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {description}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: LAYOUT.radius,
    padding: LAYOUT.cardPadding,
    flexDirection: "row",
    alignItems: "center",
    gap: LAYOUT.gap,
  },
  text: { flex: 1 },
}));
