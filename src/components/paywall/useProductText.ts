import { useTranslation } from "react-i18next";

import { useFormatters } from "@/src/hooks/useFormatters";
import type { Product } from "@/src/services/billing/billing";
import { getPricePerMonth } from "@/src/services/billing/pricing";

export const useProductText = (product: Product) => {
  const { t } = useTranslation("paywall", { keyPrefix: `products.${product.kind}` });
  const { language } = useFormatters();
  const currencyFormat = new Intl.NumberFormat(language, {
    style: "currency",
    currency: product.currencyCode,
  });
  const price = currencyFormat.format(product.price);
  return {
    name: t("name"),
    detail: t("detail", { monthlyPrice: currencyFormat.format(getPricePerMonth(product)) }),
    price,
    priceWithPeriod: t("price", { price }),
    renewal: t("renewal"),
  };
};
