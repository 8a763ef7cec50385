import { usePreventRemove } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LiveCoachCard } from "@/src/components/coaching/LiveCoachCard";
import type { ScreenProps } from "@/src/components/navigation/routes";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { useDependencies } from "@/src/hooks/useDependencies";
import { usePreference } from "@/src/hooks/usePreference";
import { useRecorderState } from "@/src/hooks/useRecorderState";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";

import { HesitationCounter } from "./HesitationCounter";
import { LeaveSheet } from "./LeaveSheet";
import { ListeningPanel } from "./ListeningPanel";
import { LiveControls } from "./LiveControls";
import { LiveHeader } from "./LiveHeader";
import { getPhaseNotice, PhaseNotice } from "./PhaseNotice";
import { TopicCard } from "./TopicCard";
import { useCounterSize } from "./useCounterSize";
import { useDefaultTitle } from "./useDefaultTitle";
import { useRecorderLifecycle } from "./useRecorderLifecycle";

export const LiveSessionScreen = ({ navigation, route }: ScreenProps<"LiveSession">) => {
  const { isTest, topic } = route.params;
  const { recorder } = useDependencies();
  const [language] = usePreference("language");
  const [isLiveCoachEnabled] = usePreference("liveCoachEnabled");
  const title = useDefaultTitle(route.params);
  const { phase, retryStart } = useRecorderLifecycle({ title, isTest });
  const sessionId = useRecorderState((state) => state.sessionId);
  const [isLeaveRequested, setIsLeaveRequested] = useState(false);

  const { status } = phase;
  const isStarting = status === "starting";
  const notice = getPhaseNotice(phase);
  const hasNotice = notice !== null;
  const buttonCount = notice?.offersSettings ? 2 : 1;
  const cardCount = Number(topic !== undefined) + Number(isLiveCoachEnabled);
  const counterSize = useCounterSize({ hasNotice, rowCount: hasNotice ? buttonCount : cardCount });
  const isCompact = useIsCompactHeight();

  const closeScreen = useCallback(() => navigation.popTo("Home"), [navigation]);

  const showResult = useCallback(() => {
    if (sessionId !== null && navigation.isFocused()) {
      navigation.replace(isTest ? "TestResult" : "Debrief", { sessionId });
    }
  }, [navigation, isTest, sessionId]);

  usePreventRemove(status === "listening" || status === "paused" || status === "saving", () => {
    void recorder.pause();
    setIsLeaveRequested(true);
  });

  useEffect(() => {
    if (status === "discarded") {
      closeScreen();
    } else if (status === "finished" && !hasNotice) {
      showResult();
    }
  }, [status, hasNotice, closeScreen, showResult]);

  return (
    <Screen
      backgroundColor={LIVE_COLORS.background[language]}
      header={
        <LiveHeader status={status} language={language} isTest={isTest} onLeave={closeScreen} />
      }
      footer={<LiveControls status={status} hasNotice={hasNotice} onLeave={closeScreen} />}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      testID="live-session-screen"
    >
      <StatusBar style="light" />
      {status === "start-failed" ? (
        <View style={styles.mascot}>
          <Mascot pose="paused" size={counterSize === "small" ? 80 : 148} />
        </View>
      ) : (
        <HesitationCounter
          pose={hasNotice || isStarting ? "paused" : "idle"}
          size={counterSize}
          isStarting={isStarting}
        />
      )}
      {notice ? (
        <PhaseNotice notice={notice} onRetryStart={retryStart} onShowResult={showResult} />
      ) : (
        <ListeningPanel isTest={isTest} isCompact={isCompact} />
      )}
      {topic !== undefined && !hasNotice && <TopicCard topic={topic} language={language} />}
      {sessionId !== null && (
        <LiveCoachCard sessionId={sessionId} language={language} isHidden={hasNotice} />
      )}
      <LeaveSheet
        isVisible={isLeaveRequested && status === "paused"}
        isTest={isTest}
        onDismiss={() => setIsLeaveRequested(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  mascot: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  content: { paddingBottom: LAYOUT.margin },
  compactContent: { gap: 8, paddingBottom: 4 },
});
