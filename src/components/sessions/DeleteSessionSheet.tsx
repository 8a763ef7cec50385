import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import type { Session } from "@/src/domain/session";
import { useDeleteSession } from "@/src/hooks/sessionQueries";

type Props = { session: Session; onClose: () => void };

/** Asks for confirmation, then deletes `session`. It is open for as long as it is mounted. */
export const DeleteSessionSheet = ({ session, onClose }: Props) => {
  const { t } = useTranslation("sessions");
  const deletion = useDeleteSession();

  return (
    <ConfirmSheet
      isVisible
      title={t("deletion.title")}
      description={t("deletion.description", { title: session.title })}
      confirmLabel={t("deletion.confirm")}
      isBusy={deletion.isPending}
      errorMessage={deletion.isError ? t("deletion.failure") : undefined}
      onConfirm={() => deletion.mutate(session, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
};
