import { View } from "react-native";

import { LoadingState } from "@/src/components/ui/LoadingState";
import { PRODUCT_KINDS } from "@/src/domain/entitlement";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

/** Reserves the space of the products and their button while they load. */
export const ProductsPlaceholder = () => {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      {PRODUCT_KINDS.map((kind) => (
        <View key={kind} style={styles.option} />
      ))}
      <LoadingState />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  placeholder: { gap: 10 },
  option: {
    height: 70,
    borderRadius: LAYOUT.radius,
    backgroundColor: colors.divider,
    opacity: 0.6,
  },
}));
