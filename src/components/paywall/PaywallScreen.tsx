import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useActiveEntitlement, usePurchase, useRestorePurchases } from "@/src/hooks/billingQueries";
import { PurchaseCancelledError } from "@/src/services/billing/billing";
import { useColors } from "@/src/theme/theme";

import { LegalLinks } from "./LegalLinks";
import { PaidPlanSummary } from "./PaidPlanSummary";
import { PaywallBenefits } from "./PaywallBenefits";
import { ProductPicker } from "./ProductPicker";
import { getPurchaseOutcome, getRestoreOutcome } from "./storeOutcome";
import { StoreOutcomeSheet } from "./StoreOutcomeSheet";
import { usePaywallReasonText } from "./usePaywallReasonText";

export const PaywallScreen = ({ navigation, route }: ScreenProps<"Paywall">) => {
  const { t } = useTranslation("paywall");
  const colors = useColors();
  const reasonText = usePaywallReasonText(route.params.reason);
  const entitlement = useActiveEntitlement();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const restoreOutcome = getRestoreOutcome(restore);

  const closePaywall = () => navigation.goBack();
  const closeRestoreOutcome = () => {
    restore.reset();
    if (restoreOutcome === "restored") closePaywall();
  };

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

  return (
    <Screen
      backgroundColor={colors.card}
      header={<ScreenHeader leading="close" trailing={entitlement === null && restoreButton} />}
      testID="paywall-screen"
    >
      {entitlement === null ? (
        <>
          <PaywallBenefits title={t("title")} subtitle={reasonText} />
          <ProductPicker
            isPurchasing={purchase.isPending}
            isDisabled={restore.isPending}
            wasCancelled={purchase.error instanceof PurchaseCancelledError}
            onPurchase={(productId) => purchase.mutate(productId, { onSuccess: closePaywall })}
          />
        </>
      ) : (
        <>
          <PaywallBenefits title={t("paid.title")} />
          <PaidPlanSummary entitlement={entitlement} onDone={closePaywall} />
        </>
      )}
      <LegalLinks />
      <StoreOutcomeSheet outcome={getPurchaseOutcome(purchase)} onClose={purchase.reset} />
      <StoreOutcomeSheet outcome={restoreOutcome} onClose={closeRestoreOutcome} />
    </Screen>
  );
};
