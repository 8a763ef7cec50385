import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import type { Entitlement } from "@/src/domain/entitlement";

import { usePaidPlanText } from "./usePaidPlanText";

type Props = { entitlement: Entitlement; onDone: () => void };

export const PaidPlanSummary = ({ entitlement, onDone }: Props) => {
  const { t } = useTranslation();
  const { title, description } = usePaidPlanText(entitlement);
  return (
    <>
      <Notice
        icon="circle-check"
        tone="positive"
        title={title}
        message={description}
        testID="paid-plan"
      />
      <Button label={t("done")} onPress={onDone} />
    </>
  );
};
