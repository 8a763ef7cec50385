import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import type { Product } from "@/src/services/billing/billing";
import { LAYOUT } from "@/src/theme/theme";

import { useProductText } from "./useProductText";

type Props = { product: Product; isPurchasing: boolean; isDisabled: boolean; onPress: () => void };

/** States the price and period on the button, and the renewal and cancellation beside it. */
export const PurchaseButton = ({ product, isPurchasing, isDisabled, onPress }: Props) => {
  const { t } = useTranslation("paywall");
  const { priceWithPeriod, renewal } = useProductText(product);
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Button
        label={isPurchasing ? t("purchasing") : t("continue", { price: priceWithPeriod })}
        isBusy={isPurchasing}
        isDisabled={isDisabled}
        onPress={onPress}
        testID="paywall-continue"
      />
      <AppText variant="footnote" color="secondaryText" isCentered style={styles.renewal}>
        {renewal}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: LAYOUT.gap },
  // Where the screen scrolls, the button must not come into view without the renewal terms.
  compactContainer: { flexDirection: "column-reverse" },
  renewal: { fontSize: 13 },
});
