import { useTranslation } from "react-i18next";

import { countRemainingAnalyses, countRemainingLiveCoachSessions } from "@/src/coaching/aiAccess";
import { ListSection } from "@/src/components/ui/ListSection";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useDependencies } from "@/src/hooks/useDependencies";
import { usePreference } from "@/src/hooks/usePreference";
import { useTimeDependentValue } from "@/src/hooks/useTimeDependentValue";

import { ConsentRow } from "./ConsentRow";
import { LiveCoachSwitchRow } from "./LiveCoachSwitchRow";

export const CoachSettingsSection = () => {
  const { t } = useTranslation("coaching", { keyPrefix: "settings" });
  const { isConfigured } = useDependencies().services.aiCoach;
  const [isAiCoachEnabled, setAiCoachEnabled] = usePreference("aiCoachEnabled");
  const analysisCount = useTimeDependentValue(countRemainingAnalyses);
  const sessionCount = useTimeDependentValue(countRemainingLiveCoachSessions);
  const isAiCoachOn = isConfigured && isAiCoachEnabled;

  const getFooter = () => {
    if (!isConfigured) return t("unavailable");
    if (analysisCount === Infinity) return undefined;
    return t("freeUses", {
      analyses: t("analysisCount", { count: analysisCount }),
      talks: t("talkCount", { count: sessionCount }),
    });
  };

  return (
    <ListSection title={t("title")} footer={getFooter()}>
      <SwitchRow
        title={t("aiCoach")}
        description={t("aiCoachDetail")}
        value={isAiCoachOn}
        onValueChange={setAiCoachEnabled}
        isDisabled={!isConfigured}
        testID="ai-coach-switch"
      />
      <LiveCoachSwitchRow isAiCoachOn={isAiCoachOn} isLimitReached={sessionCount === 0} />
      <ConsentRow />
    </ListSection>
  );
};
