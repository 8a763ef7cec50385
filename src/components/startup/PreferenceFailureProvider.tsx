import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { PreferenceFailureContext } from "@/src/hooks/usePreference";

type Props = { children: ReactNode };

export const PreferenceFailureProvider = ({ children }: Props) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const showSheet = useCallback(() => setIsVisible(true), []);
  const hideSheet = () => setIsVisible(false);
  return (
    <PreferenceFailureContext value={showSheet}>
      {children}
      <BottomSheet
        isVisible={isVisible}
        title={t("preferenceFailure.title")}
        description={t("preferenceFailure.message")}
        onDismiss={hideSheet}
        testID="preference-failure-sheet"
      >
        <Button variant="neutral" label={t("done")} onPress={hideSheet} />
      </BottomSheet>
    </PreferenceFailureContext>
  );
};
