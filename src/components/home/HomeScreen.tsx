import { StyleSheet, View } from "react-native";

import { useStartSession } from "@/src/components/live-session/useStartSession";
import { QuotaIndicator } from "@/src/components/quota/QuotaIndicator";
import { SessionsCard } from "@/src/components/sessions/SessionsCard";
import { MicrophoneDeniedNotice } from "@/src/components/ui/MicrophoneDeniedNotice";
import { Screen } from "@/src/components/ui/Screen";
import { useMicrophoneGate } from "@/src/hooks/useMicrophoneGate";

import { Greeting } from "./Greeting";
import { HomeHeader } from "./HomeHeader";
import { RecordButton } from "./RecordButton";
import { RecoveryMessage } from "./RecoveryMessage";
import { TestCard } from "./TestCard";
import { useUnseenRecoveredSession } from "./useUnseenRecoveredSession";

export const HomeScreen = () => {
  const startSession = useStartSession();
  const { isMicrophoneDenied, runWithPermission } = useMicrophoneGate();
  const { recoveredSession, markAsSeen } = useUnseenRecoveredSession();

  return (
    <Screen header={<HomeHeader />} testID="home-screen">
      <View style={styles.message}>
        {recoveredSession ? (
          <RecoveryMessage session={recoveredSession} onDismiss={markAsSeen} />
        ) : (
          <Greeting isMicrophoneDenied={isMicrophoneDenied} />
        )}
      </View>
      {isMicrophoneDenied && <MicrophoneDeniedNotice />}
      <View style={styles.recording}>
        <RecordButton
          isDisabled={isMicrophoneDenied}
          onPress={() => runWithPermission(startSession)}
        />
        <QuotaIndicator />
      </View>
      <TestCard />
      <SessionsCard />
    </Screen>
  );
};

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
  recording: { flexGrow: 2, alignItems: "center", justifyContent: "center", gap: 10 },
});
