import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { CountdownBar } from "@/src/components/ui/CountdownBar";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { LANGUAGE_NAMES, type Language } from "@/src/domain/language";
import { TEST_DURATION_MS } from "@/src/domain/testScore";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useRecorderState } from "@/src/hooks/useRecorderState";
import { selectWholeSecondsMs, type RecorderPhase } from "@/src/recording/recorderState";
import { LAYOUT, LIVE_COLORS } from "@/src/theme/theme";

const STATUS_APPEARANCES = {
  idle: { labelKey: "status.starting", icon: "hourglass-half" },
  starting: { labelKey: "status.starting", icon: "hourglass-half" },
  listening: { labelKey: "status.listening", icon: null },
  paused: { labelKey: "status.paused", icon: "pause" },
  saving: { labelKey: "status.saving", icon: "hourglass-half" },
  finished: { labelKey: "status.stopped", icon: "stop" },
  discarded: { labelKey: "status.stopped", icon: "stop" },
  "start-failed": { labelKey: "status.stopped", icon: "stop" },
  "save-failed": { labelKey: "status.stopped", icon: "stop" },
} as const;

type Props = {
  status: RecorderPhase["status"];
  language: Language;
  isTest: boolean;
  onLeave: () => void;
};

/** The status and the elapsed time; in a test, the remaining time and a bar that empties with it. */
export const LiveHeader = ({ status, language, isTest, onLeave }: Props) => {
  const { t } = useTranslation("liveSession");
  const { formatDuration } = useFormatters();
  const elapsedMs = useRecorderState(selectWholeSecondsMs);
  const remainingMs = TEST_DURATION_MS - elapsedMs;
  const time = formatDuration(isTest ? remainingMs : elapsedMs);
  const { labelKey, icon } = STATUS_APPEARANCES[status];

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {status === "paused" && (
          <IconButton
            icon="chevron-left"
            label={t("leave.label")}
            color="onSolid"
            onPress={onLeave}
            style={styles.leaveButton}
            testID="live-leave"
          />
        )}
        <View style={styles.status} testID={`live-status-${status}`}>
          {icon ? <Icon name={icon} size={11} color="onSolid" /> : <View style={styles.dot} />}
          <AppText
            role="heading"
            variant="callout"
            weight="semibold"
            color="onSolid"
            maxFontSizeMultiplier={1.4}
            style={styles.statusText}
          >
            {t(labelKey)} · {LANGUAGE_NAMES[language]}
          </AppText>
        </View>
        <AppText
          variant="title"
          color="onSolid"
          isTabular
          aria-label={t(isTest ? "timeRemaining" : "timeElapsed", { time })}
          style={styles.time}
          testID="live-time"
        >
          {time}
        </AppText>
      </View>
      {isTest && <CountdownBar remainingMs={remainingMs} totalMs={TEST_DURATION_MS} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: LAYOUT.margin, paddingTop: 11, paddingBottom: 4, gap: LAYOUT.gap },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: LAYOUT.gap,
  },
  status: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 22,
    backgroundColor: LIVE_COLORS.surface,
  },
  leaveButton: { marginVertical: -5, marginHorizontal: -14 },
  time: { marginLeft: "auto" },
  statusText: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: LIVE_COLORS.marker },
});
