import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import type { Entitlement } from "@/src/domain/entitlement";

import { PaywallBenefits } from "./PaywallBenefits";
import { PaywallLayout } from "./PaywallLayout";
import { usePaidPlanText } from "./usePaidPlanText";

type Props = { entitlement: Entitlement; wasRestored: boolean; onDone: () => void };

export const PaidPlanSummary = ({ entitlement, wasRestored, onDone }: Props) => {
  const { t } = useTranslation(["paywall", "common"]);
  const { title, description } = usePaidPlanText(entitlement);
  return (
    <PaywallLayout mainAction={<Button label={t("common:done")} onPress={onDone} />}>
      <PaywallBenefits title={t(wasRestored ? "outcomes.restored.title" : "paid.title")} />
      <Notice
        icon="circle-check"
        tone="positive"
        title={title}
        message={description}
        testID="paid-plan"
      />
    </PaywallLayout>
  );
};
