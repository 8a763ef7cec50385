import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { ListSection } from "@/src/components/ui/ListSection";
import type { Entitlement } from "@/src/domain/entitlement";
import { WEEKLY_QUOTA_MINUTES } from "@/src/domain/quota";
import { useActiveEntitlement, useRestorePurchases } from "@/src/hooks/billingQueries";
import { useColors } from "@/src/theme/theme";

import { getRestoreOutcome } from "./storeOutcome";
import { StoreOutcomeSheet } from "./StoreOutcomeSheet";
import { usePaidPlanText } from "./usePaidPlanText";

const FreePlanRow = () => {
  const { t } = useTranslation("paywall", { keyPrefix: "settings" });
  const navigation = useNavigation();
  return (
    <ListRow
      title={t("free")}
      description={t("freeDetail", { minutes: WEEKLY_QUOTA_MINUTES })}
      canWrap
      trailing={
        <Button
          variant="link"
          label={t("upgrade")}
          onPress={() => navigation.navigate("Paywall", { reason: "upgrade" })}
          testID="upgrade-button"
        />
      }
    />
  );
};

const PaidPlanRow = ({ entitlement }: { entitlement: Entitlement }) => {
  const { title, description } = usePaidPlanText(entitlement);
  return (
    <ListRow
      title={title}
      description={description}
      trailing={<Icon name="circle-check" color="positive" />}
    />
  );
};

export const PlanSettingsSection = () => {
  const { t } = useTranslation("paywall", { keyPrefix: "settings" });
  const colors = useColors();
  const entitlement = useActiveEntitlement();
  const restore = useRestorePurchases();
  return (
    <>
      <ListSection title={t("title")}>
        {entitlement === null ? <FreePlanRow /> : <PaidPlanRow entitlement={entitlement} />}
        <ListRow
          title={t("restore")}
          trailing={
            restore.isPending ? (
              <ActivityIndicator color={colors.text} />
            ) : (
              <Icon name="arrow-rotate-left" />
            )
          }
          isDisabled={restore.isPending}
          onPress={restore.mutate}
          testID="restore-purchases"
        />
      </ListSection>
      <StoreOutcomeSheet outcome={getRestoreOutcome(restore)} onClose={restore.reset} />
    </>
  );
};
