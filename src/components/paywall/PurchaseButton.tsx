import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import type { Product } from "@/src/services/billing/billing";

import { useProductText } from "./useProductText";

type Props = {
  product: Product;
  isPurchasing: boolean;
  isDisabled: boolean;
  wasCancelled: boolean;
  onPress: () => void;
};

const CancellationMessage = () => {
  const { t } = useTranslation("paywall");
  useAnnouncement(t("cancelled"));
  return (
    <AppText variant="callout" weight="semibold" isCentered>
      {t("cancelled")}
    </AppText>
  );
};

/** States the price and period on the button, and the renewal and cancellation below it. */
export const PurchaseButton = ({
  product,
  isPurchasing,
  isDisabled,
  wasCancelled,
  onPress,
}: Props) => {
  const { t } = useTranslation("paywall");
  const { priceWithPeriod, renewal } = useProductText(product);
  return (
    <>
      {wasCancelled && <CancellationMessage />}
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
    </>
  );
};

const styles = StyleSheet.create({
  renewal: { fontSize: 13, lineHeight: 17 },
});
