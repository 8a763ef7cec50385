import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ListRow } from "@/src/components/ui/ListRow";
import { Touchable } from "@/src/components/ui/Touchable";
import { useFormatters } from "@/src/hooks/useFormatters";
import { usePreference } from "@/src/hooks/usePreference";
import { LAYOUT } from "@/src/theme/theme";

export const ConsentRow = () => {
  const { t } = useTranslation("coaching", { keyPrefix: "settings" });
  const { formatDate } = useFormatters();
  const [consentDate, setConsentDate] = usePreference("aiConsentAt");
  const [, setLiveCoachEnabled] = usePreference("liveCoachEnabled");

  if (consentDate === null) {
    return <ListRow title={t("consent")} description={t("consentNotGiven")} />;
  }

  const revokeConsent = () => {
    setConsentDate(null);
    // Otherwise a later consent to one analysis would also restart the live coach.
    setLiveCoachEnabled(false);
  };

  return (
    <ListRow
      title={t("consent")}
      description={t("consentGiven", { date: formatDate(consentDate) })}
      canWrap
      trailing={
        <Touchable onPress={revokeConsent} style={styles.button} testID="revoke-consent">
          <AppText weight="bold" color="danger">
            {t("revoke")}
          </AppText>
        </Touchable>
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { minHeight: LAYOUT.minTouchSize, justifyContent: "center" },
});
