import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/src/components/ui/Notice";
import { getYearlySavingsPercent } from "@/src/services/billing/pricing";

import { ProductOption } from "./ProductOption";
import { ProductsPlaceholder } from "./ProductsPlaceholder";
import type { ProductSelection } from "./useProductSelection";

type Props = { selection: ProductSelection; isPurchasing: boolean };

export const ProductPicker = ({ selection, isPurchasing }: Props) => {
  const { t } = useTranslation("paywall");
  const { products, selectedProduct, selectProduct, isLoading } = selection;

  if (isLoading) return <ProductsPlaceholder />;
  if (products.length === 0) {
    return (
      <Notice
        icon="store-slash"
        title={t("outcomes.store-unavailable.title")}
        message={t("outcomes.store-unavailable.message")}
        testID="store-unavailable"
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t("plans")} style={styles.options}>
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          savingsPercent={product.kind === "yearly" ? getYearlySavingsPercent(products) : null}
          isSelected={product === selectedProduct}
          isDisabled={isPurchasing && product !== selectedProduct}
          onSelect={() => selectProduct(product.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { gap: 8 },
});
