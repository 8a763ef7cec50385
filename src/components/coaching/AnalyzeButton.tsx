import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AnalysisBlocker, AnalysisInput } from "@/src/coaching/analysisRunner";
import { Button } from "@/src/components/ui/Button";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { useRunAnalysis } from "@/src/hooks/analysisQueries";

import { ConsentSheet } from "./ConsentSheet";

type Props = { input: AnalysisInput; isOnline: boolean; isRetry: boolean };

/** Starts an analysis, by way of the consent sheet or the Paywall when one of them is due. */
export const AnalyzeButton = ({ input, isOnline, isRetry }: Props) => {
  const { t } = useTranslation(["coaching", "common"]);
  const navigation = useNavigation();
  const { mutate: runAnalysis, isError } = useRunAnalysis();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  const handleBlocker = (blocker: AnalysisBlocker | null) => {
    if (blocker === "needs-consent") setIsConsentVisible(true);
    if (blocker === "limit-reached") navigation.navigate("Paywall", { reason: "analysis" });
  };
  const startAnalysis = () => runAnalysis(input, { onSuccess: handleBlocker });

  const getAppearance = () => {
    if (!isOnline) return { icon: "wifi", label: t("analysis.needsInternet") };
    if (isRetry) return { icon: "rotate-right", label: t("common:retry") };
    return { icon: "wand-magic-sparkles", label: t("analysis.analyze") };
  };

  return (
    <>
      {isError && <ErrorNotice message={t("analysis.saveFailed")} />}
      <Button
        {...getAppearance()}
        variant={isOnline ? "accent" : "neutral"}
        isDisabled={!isOnline}
        onPress={startAnalysis}
        style={styles.button}
        testID="analyze-button"
      />
      <ConsentSheet
        isVisible={isConsentVisible}
        feature="analysis"
        onConsent={startAnalysis}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginTop: 4 },
});
