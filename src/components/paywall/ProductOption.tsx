import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import type { Product } from "@/src/services/billing/billing";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { useProductText } from "./useProductText";

export const OPTION_HEIGHT = { regular: 70, compact: 58 };

type Props = {
  product: Product;
  savingsPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export const ProductOption = ({
  product,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: Props) => {
  const { t } = useTranslation("paywall");
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const { name, detail, price, priceWithPeriod } = useProductText(product);
  const description =
    savingsPercent === null ? detail : t("detailWithSavings", { detail, percent: savingsPercent });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${priceWithPeriod}, ${description}`}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isCompact && styles.compactOption,
        isSelected && styles.selectedOption,
      ]}
      testID={`product-${product.kind}`}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon name="check" size={11} color="card" />}
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="heading">{price}</AppText>
        </View>
        <AppText variant="footnote" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: OPTION_HEIGHT.regular,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: LAYOUT.radius,
    borderWidth: 2,
    borderColor: colors.track,
  },
  compactOption: { minHeight: OPTION_HEIGHT.compact, paddingVertical: 5 },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  radio: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
  content: { flex: 1 },
  // A large or long price wraps below the name.
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
}));
