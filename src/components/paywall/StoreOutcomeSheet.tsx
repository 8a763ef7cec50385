import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";

import type { StoreOutcome } from "./storeOutcome";

type Props = { outcome: StoreOutcome | null; onClose: () => void };

export const StoreOutcomeSheet = ({ outcome, onClose }: Props) => {
  const { t } = useTranslation("paywall");
  if (outcome === null) return null;

  const isSuccess = outcome === "restored";
  return (
    <BottomSheet
      isVisible
      title={t(`outcomes.${outcome}.title`)}
      description={t(`outcomes.${outcome}.message`)}
      onDismiss={onClose}
      testID="store-outcome"
    >
      <Button
        variant={isSuccess ? "accent" : "neutral"}
        label={t("acknowledge")}
        onPress={onClose}
        testID="store-outcome-close"
      />
    </BottomSheet>
  );
};
