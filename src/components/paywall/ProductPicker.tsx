import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import type { ProductKind } from "@/src/domain/entitlement";
import { useProducts } from "@/src/hooks/billingQueries";
import { getYearlySavingsPercent } from "@/src/services/billing/pricing";

import { ProductOption } from "./ProductOption";
import { ProductsPlaceholder } from "./ProductsPlaceholder";
import { PurchaseButton } from "./PurchaseButton";

const DISPLAY_ORDER: ProductKind[] = ["yearly", "monthly", "lifetime"];

type Props = {
  isPurchasing: boolean;
  isDisabled: boolean;
  wasCancelled: boolean;
  onPurchase: (productId: string) => void;
};

export const ProductPicker = ({ isPurchasing, isDisabled, wasCancelled, onPurchase }: Props) => {
  const { t } = useTranslation(["paywall", "common"]);
  const { data = [], isFetching, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  if (isFetching) return <ProductsPlaceholder />;
  if (data.length === 0) {
    return (
      <>
        <Notice
          icon="store-slash"
          title={t("outcomes.store-unavailable.title")}
          message={t("outcomes.store-unavailable.message")}
          testID="store-unavailable"
        />
        <Button variant="accent" label={t("common:retry")} onPress={refetch} />
      </>
    );
  }

  const products = DISPLAY_ORDER.flatMap((kind) => data.filter((product) => product.kind === kind));
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  return (
    <>
      <View role="radiogroup" aria-label={t("plans")} style={styles.options}>
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            savingsPercent={product.kind === "yearly" ? getYearlySavingsPercent(products) : null}
            isSelected={product === selectedProduct}
            isDisabled={isPurchasing && product !== selectedProduct}
            onSelect={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      {wasCancelled && (
        <AppText
          role="alert"
          variant="callout"
          weight="semibold"
          isCentered
          testID="purchase-cancelled"
        >
          {t("cancelled")}
        </AppText>
      )}
      <PurchaseButton
        product={selectedProduct}
        isPurchasing={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(selectedProduct.id)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  options: { gap: 10, marginBottom: 4 },
});
