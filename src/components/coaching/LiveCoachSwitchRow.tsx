import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { usePreference } from "@/src/hooks/usePreference";

import { ConsentSheet } from "./ConsentSheet";

type Props = { isAiCoachOn: boolean; isLimitReached: boolean };

export const LiveCoachSwitchRow = ({ isAiCoachOn, isLimitReached }: Props) => {
  const { t } = useTranslation("coaching", { keyPrefix: "settings" });
  const navigation = useNavigation();
  const [isEnabled, setEnabled] = usePreference("liveCoachEnabled");
  const [consentDate] = usePreference("aiConsentAt");
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  const enableLiveCoach = () => {
    if (isLimitReached) {
      navigation.navigate("Paywall", { reason: "live-coach" });
    } else if (consentDate === null) {
      setIsConsentVisible(true);
    } else {
      setEnabled(true);
    }
  };

  const getDescription = () => {
    if (!isAiCoachOn) return t("liveCoachNeedsAiCoach");
    return t(isLimitReached ? "liveCoachNeedsPro" : "liveCoachDetail");
  };

  return (
    <>
      <SwitchRow
        title={t("liveCoach")}
        description={getDescription()}
        // Stays on at the free limit, because a purchase would resume sending.
        value={isEnabled && isAiCoachOn && consentDate !== null}
        onValueChange={(isOn) => (isOn ? enableLiveCoach() : setEnabled(false))}
        isDisabled={!isAiCoachOn}
        testID="live-coach-switch"
      />
      <ConsentSheet
        isVisible={isConsentVisible}
        feature="live-coach"
        onConsent={() => setEnabled(true)}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
};
