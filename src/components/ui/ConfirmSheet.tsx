import { useTranslation } from "react-i18next";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";

type Props = {
  isVisible: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  isBusy?: boolean;
  /** Shown when the confirmed action has failed. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export const ConfirmSheet = ({
  confirmLabel,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
  ...sheetProps
}: Props) => {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} onDismiss={onCancel} testID="confirm-sheet">
      {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
      <Button
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
        testID="confirm-sheet-confirm"
      />
      <Button
        variant="neutral"
        label={t("cancel")}
        onPress={onCancel}
        testID="confirm-sheet-cancel"
      />
    </BottomSheet>
  );
};
