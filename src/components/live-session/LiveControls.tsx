import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDependencies } from "@/src/hooks/useDependencies";
import { usePreference } from "@/src/hooks/usePreference";
import type { RecorderPhase } from "@/src/recording/recorderState";

import { ControlButton } from "./ControlButton";

const FeedbackToggle = () => {
  const { t } = useTranslation("liveSession");
  const [mode, setMode] = usePreference("feedback");
  return (
    <ControlButton
      icon={mode === "beep" ? "volume-high" : "mobile-screen-button"}
      label={t(`feedback.${mode}.label`)}
      hint={t(`feedback.${mode}.hint`)}
      onPress={() => setMode(mode === "beep" ? "vibrate" : "beep")}
      testID="live-feedback"
    />
  );
};

type Props = {
  status: RecorderPhase["status"];
  hasNotice: boolean;
  onLeave: () => void;
};

export const LiveControls = ({ status, hasNotice, onLeave }: Props) => {
  const { t } = useTranslation(["liveSession", "common"]);
  const { recorder } = useDependencies();

  if (hasNotice && status !== "paused") {
    return (
      <View style={styles.row}>
        <ControlButton
          icon="xmark"
          label={t("common:close")}
          onPress={onLeave}
          testID="live-close"
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {!hasNotice && (
        <ControlButton
          icon="pause"
          label={t("pause")}
          isDisabled={status !== "listening"}
          onPress={recorder.pause}
          testID="live-pause"
        />
      )}
      <ControlButton
        isPrimary
        icon="stop"
        label={t("stop")}
        isDisabled={status === "saving" || status === "finished"}
        onPress={status === "starting" ? onLeave : recorder.stop}
        testID="live-stop"
      />
      {!hasNotice && <FeedbackToggle />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
