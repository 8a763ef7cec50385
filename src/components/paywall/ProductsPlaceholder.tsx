import { View } from "react-native";

import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { PRODUCT_KINDS } from "@/src/domain/entitlement";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { OPTION_HEIGHT } from "./ProductOption";

/** Reserves the space of the products while they load. */
export const ProductsPlaceholder = () => {
  const styles = useStyles();
  const height = useIsCompactHeight() ? OPTION_HEIGHT.compact : OPTION_HEIGHT.regular;
  return (
    <View style={styles.placeholder}>
      {PRODUCT_KINDS.map((kind) => (
        <View key={kind} style={[styles.option, { height }]} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  placeholder: { gap: 8 },
  option: { borderRadius: LAYOUT.radius, backgroundColor: colors.divider, opacity: 0.6 },
}));
