import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { useActiveEntitlement, usePurchase, useRestorePurchases } from "@/src/hooks/billingQueries";
import { PurchaseCancelledError } from "@/src/services/billing/billing";

import { PaidPlanSummary } from "./PaidPlanSummary";
import { PaywallBenefits } from "./PaywallBenefits";
import { PaywallLayout } from "./PaywallLayout";
import { ProductPicker } from "./ProductPicker";
import { PurchaseButton } from "./PurchaseButton";
import { getPurchaseOutcome, getRestoreOutcome } from "./storeOutcome";
import { StoreOutcomeSheet } from "./StoreOutcomeSheet";
import { usePaywallReasonText } from "./usePaywallReasonText";
import { useProductSelection } from "./useProductSelection";

export const PaywallScreen = ({ navigation, route }: ScreenProps<"Paywall">) => {
  const { t } = useTranslation(["paywall", "common"]);
  const reasonText = usePaywallReasonText(route.params.reason);
  const entitlement = useActiveEntitlement();
  const selection = useProductSelection();
  const closePaywall = () => navigation.goBack();
  const purchase = usePurchase(closePaywall);
  const restore = useRestorePurchases();

  if (entitlement !== null) {
    return (
      <PaidPlanSummary
        entitlement={entitlement}
        wasRestored={!restore.isIdle}
        onDone={closePaywall}
      />
    );
  }

  const { selectedProduct, isLoading, reloadProducts } = selection;
  const restoreButton = (
    <Button
      variant="link"
      label={t("restore")}
      isBusy={restore.isPending}
      isDisabled={purchase.isPending}
      onPress={restore.mutate}
      testID="paywall-restore"
    />
  );
  const mainButton = selectedProduct ? (
    <PurchaseButton
      product={selectedProduct}
      isPurchasing={purchase.isPending}
      isDisabled={restore.isPending}
      wasCancelled={purchase.error instanceof PurchaseCancelledError}
      onPress={() => purchase.purchaseProduct(selectedProduct.id)}
    />
  ) : (
    <Button
      variant={isLoading ? "neutral" : "accent"}
      label={t(isLoading ? "loadingPrices" : "common:retry")}
      isBusy={isLoading}
      onPress={reloadProducts}
    />
  );

  return (
    <PaywallLayout headerAction={restoreButton} mainAction={mainButton}>
      <PaywallBenefits title={t("title")} subtitle={reasonText} />
      <ProductPicker selection={selection} isPurchasing={purchase.isPending} />
      <StoreOutcomeSheet outcome={getPurchaseOutcome(purchase)} onClose={purchase.reset} />
      <StoreOutcomeSheet outcome={getRestoreOutcome(restore)} onClose={restore.reset} />
    </PaywallLayout>
  );
};
