import { useTranslation } from "react-i18next";

import type { Entitlement } from "@/src/domain/entitlement";
import { useFormatters } from "@/src/hooks/useFormatters";

/** Names an active entitlement, and says when it renews and where to cancel it. */
export const usePaidPlanText = ({ kind, expiresAt }: Entitlement) => {
  const { t } = useTranslation("paywall");
  const { formatDate } = useFormatters();
  return {
    title:
      kind === null ? t("paid.title") : t("paid.planName", { name: t(`products.${kind}.name`) }),
    description:
      expiresAt === null
        ? t("paid.lifetime")
        : t("paid.subscription", { date: formatDate(expiresAt) }),
  };
};
