import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/ui/AppText";
import { HesitationHistogram } from "@/src/components/waveform/HesitationHistogram";
import { Waveform } from "@/src/components/waveform/Waveform";
import {
  getRangeFraction,
  getRangeTimeMs,
  getWaveformWindow,
  isWaveformWindowed,
} from "@/src/domain/waveform";
import { formatDuration } from "@/src/i18n/formatters";
import type { SessionOverview } from "@/src/storage/sessionRepository";

import { SeekArea } from "./SeekArea";
import type { SessionPlayer } from "./useSessionPlayer";

const WAVEFORM_HEIGHT = 110;
/** The share of the session that one screen-reader adjustment moves by. */
const ADJUSTMENT_FRACTION = 0.05;

type Props = { session: SessionOverview; player: SessionPlayer };

/** The waveform with its playhead. It is the only component that renders on every position update. */
export const PlayerTimeline = ({ session: { peaks, durationMs, hesitations }, player }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const positionMs = useStore(player.store, (state) => state.positionMs);
  const sessionRange = { startMs: 0, endMs: durationMs };
  const visibleRange = getWaveformWindow(durationMs, positionMs);
  const position = formatDuration(positionMs);
  const duration = formatDuration(durationMs);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const change =
      nativeEvent.actionName === "increment" ? ADJUSTMENT_FRACTION : -ADJUSTMENT_FRACTION;
    player.seekTo(
      getRangeTimeMs(sessionRange, getRangeFraction(sessionRange, positionMs) + change),
    );
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("player.waveform", { count: hesitations.length })}
      aria-valuetext={t("player.position", { position, duration })}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.timeline}
    >
      {isWaveformWindowed(durationMs) && (
        <View style={styles.overview}>
          <View style={styles.labels}>
            <AppText variant="caption" color="secondaryText">
              {t("player.overview")}
            </AppText>
            <AppText variant="footnote" color="secondaryText" isTabular>
              {t("player.visibleRange", {
                start: formatDuration(visibleRange.startMs),
                end: formatDuration(visibleRange.endMs),
              })}
            </AppText>
          </View>
          <SeekArea range={sessionRange} player={player} testID="session-overview">
            <HesitationHistogram
              hesitations={hesitations}
              durationMs={durationMs}
              visibleRange={visibleRange}
            />
          </SeekArea>
        </View>
      )}
      <SeekArea
        range={visibleRange}
        markers={hesitations}
        player={player}
        testID="session-waveform"
      >
        <Waveform
          peaks={peaks}
          durationMs={durationMs}
          hesitations={hesitations}
          height={WAVEFORM_HEIGHT}
          range={visibleRange}
          positionMs={positionMs}
        />
      </SeekArea>
      <View style={styles.labels}>
        <AppText variant="footnote" color="secondaryText" isTabular>
          {position}
        </AppText>
        <AppText variant="footnote" color="secondaryText" isTabular>
          {duration}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: { gap: 4 },
  overview: { gap: 2, marginBottom: 10 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
