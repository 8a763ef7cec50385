import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useDependencies } from "@/src/hooks/useDependencies";
import type { RecorderPhase } from "@/src/recording/recorderState";
import { LAYOUT } from "@/src/theme/theme";

/** Returns the notice for `phase`, or null when the phase asks nothing of the user. */
export const getPhaseNotice = (phase: RecorderPhase) => {
  switch (phase.status) {
    case "paused":
      return {
        textKey: `paused.${phase.reason}`,
        action: "resume",
        offersSettings: phase.reason === "microphone-denied",
      } as const;
    case "start-failed":
      return {
        textKey: `startFailed.${phase.failure}`,
        action: "retryStart",
        offersSettings: phase.failure === "microphone-denied",
      } as const;
    case "save-failed":
      return { textKey: "saveFailed", action: "retrySave", offersSettings: false } as const;
    case "finished":
      return phase.endReason === "user" || phase.endReason === "test-complete"
        ? null
        : ({
            textKey: `ended.${phase.endReason}`,
            action: "showResult",
            offersSettings: false,
          } as const);
    default:
      return null;
  }
};

type Notice = NonNullable<ReturnType<typeof getPhaseNotice>>;

type Props = { notice: Notice; onRetryStart: () => void; onShowResult: () => void };

export const PhaseNotice = ({ notice, onRetryStart, onShowResult }: Props) => {
  const { t } = useTranslation(["liveSession", "common"]);
  const { recorder, services } = useDependencies();
  const { textKey, action, offersSettings } = notice;
  const title = t(`${textKey}.title`);
  const message = t(`${textKey}.message`);
  useAnnouncement(`${title}. ${message}`);
  const actionHandlers = {
    resume: recorder.resume,
    retrySave: recorder.retrySave,
    retryStart: onRetryStart,
    showResult: onShowResult,
  };

  return (
    <Card style={styles.card} testID="live-notice">
      <View accessible role="alert" style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {offersSettings && (
        <Button label={t("common:openSettings")} onPress={() => services.system.openSettings()} />
      )}
      <Button
        variant={offersSettings ? "neutral" : "primary"}
        label={t(`actions.${action}`)}
        onPress={actionHandlers[action]}
        testID="live-notice-action"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: LAYOUT.margin },
  text: { gap: 4, marginBottom: 6 },
});
