import { View, type ViewProps } from "react-native";

import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

type Props = ViewProps & {
  /** Removes the padding, for rows that reach the card's edges. */
  isFlush?: boolean;
};

export const Card = ({ isFlush, style, ...viewProps }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...viewProps} />
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: LAYOUT.radius },
  padded: { padding: LAYOUT.cardPadding, gap: 8 },
  flush: { overflow: "hidden" },
}));
