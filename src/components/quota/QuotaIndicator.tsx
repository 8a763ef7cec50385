import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { WEEKLY_QUOTA_MS } from "@/src/domain/quota";
import { MS_PER_MINUTE } from "@/src/domain/rate";
import { useActiveEntitlement } from "@/src/hooks/billingQueries";
import { useQuota } from "@/src/hooks/useQuota";
import { createThemedStyles } from "@/src/theme/theme";

import { useQuotaResetText } from "./useQuotaResetText";

const BAR_HEIGHT = 6;

export const QuotaIndicator = () => {
  const { t } = useTranslation("paywall");
  const styles = useStyles();
  const entitlement = useActiveEntitlement();
  const { remainingMs, resetDate } = useQuota();
  const resetText = useQuotaResetText(resetDate);
  if (entitlement !== null) return null;

  const minutes = Math.floor(remainingMs / MS_PER_MINUTE);
  const getRemainingText = () => {
    if (remainingMs === 0) return t("quota.noneLeft");
    if (minutes === 0) return t("quota.secondsLeft", { seconds: remainingMs / 1000 });
    return t("quota.minutesLeft", { minutes });
  };

  return (
    <View accessible style={styles.indicator} testID="quota-indicator">
      <AppText isCentered>
        <AppText weight="bold">{getRemainingText()}</AppText> {t("quota.thisWeek")}
      </AppText>
      {remainingMs === 0 ? (
        <AppText variant="footnote" color="secondaryText" isCentered>
          {resetText}
        </AppText>
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * remainingMs) / WEEKLY_QUOTA_MS}%` }]} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  indicator: { alignItems: "center", gap: 2 },
  track: { width: 150, marginTop: 5, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.track },
  fill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.text,
  },
}));
