import { useState } from "react";

import type { ProductKind } from "@/src/domain/entitlement";
import { useProducts } from "@/src/hooks/billingQueries";

const DISPLAY_ORDER: ProductKind[] = ["yearly", "monthly", "lifetime"];

export type ProductSelection = ReturnType<typeof useProductSelection>;

/** `selectedProduct` is undefined until the store has returned a product. */
export const useProductSelection = () => {
  const { data = [], isFetching, refetch } = useProducts();
  const [selectedId, selectProduct] = useState<string | null>(null);
  const products = DISPLAY_ORDER.flatMap((kind) => data.filter((product) => product.kind === kind));
  return {
    products,
    selectedProduct: products.find(({ id }) => id === selectedId) ?? products.at(0),
    selectProduct,
    isLoading: isFetching,
    reloadProducts: refetch,
  };
};
