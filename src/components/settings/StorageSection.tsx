import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { ListSection } from "@/src/components/ui/ListSection";
import { useDeleteAllSessions, useStorageUsage } from "@/src/hooks/sessionQueries";
import { useFormatters } from "@/src/hooks/useFormatters";

// Decimal units, as in the storage settings of iOS and Android.
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

export const StorageSection = () => {
  const { t } = useTranslation("settings");
  const { formatDecimal } = useFormatters();
  const { data: usage, isError } = useStorageUsage();
  const deletion = useDeleteAllSessions();
  const [isConfirming, setIsConfirming] = useState(false);

  const formatSize = (sizeBytes: number) =>
    sizeBytes < BYTES_PER_GIGABYTE
      ? t("storage.megabytes", { size: formatDecimal(sizeBytes / BYTES_PER_MEGABYTE) })
      : t("storage.gigabytes", { size: formatDecimal(sizeBytes / BYTES_PER_GIGABYTE) });

  const closeConfirmation = () => {
    setIsConfirming(false);
    deletion.reset();
  };

  return (
    <>
      <ListSection title={t("storage.title")}>
        <ListRow
          canWrap
          title={t("storage.used")}
          description={
            isError
              ? t("storage.loadFailure")
              : usage && t("storage.sessions", { count: usage.sessionCount })
          }
          trailing={
            usage && (
              <AppText weight="semibold" color="secondaryText">
                {formatSize(usage.usedBytes)}
              </AppText>
            )
          }
          testID="settings-storage"
        />
        <ListRow
          title={t("storage.deleteAll")}
          titleColor="danger"
          trailing={<Icon name="trash" color="danger" />}
          isDisabled={usage?.sessionCount === 0 && usage.usedBytes === 0}
          onPress={() => setIsConfirming(true)}
          testID="settings-delete-all"
        />
      </ListSection>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("storage.confirmTitle")}
        description={t("storage.confirmDescription")}
        confirmLabel={t("storage.confirm")}
        isBusy={deletion.isPending}
        errorMessage={deletion.isError ? t("storage.deleteFailure") : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeConfirmation })}
        onCancel={closeConfirmation}
      />
    </>
  );
};
