import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import { Divider } from "@/src/components/ui/Divider";
import { Waveform } from "@/src/components/waveform/Waveform";
import type { HesitationSummary } from "@/src/domain/debrief/hesitations";
import { getHesitationRanges } from "@/src/domain/debrief/playbackRanges";
import { getLengthMs } from "@/src/domain/debrief/timeRanges";
import { getWaveformRange } from "@/src/domain/debrief/waveformRange";
import type { SessionDetail } from "@/src/domain/session";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { formatDuration } from "@/src/i18n/formatters";
import { LAYOUT } from "@/src/theme/theme";

import { FindingCard } from "./FindingCard";
import { PlayableRow } from "./PlayableRow";
import { useFormatLength } from "./useFormatLength";

type Props = { session: SessionDetail; summary: HesitationSummary; playback: SessionPlayback };

/** The only part of the screen that renders when the playback position changes. */
const WaveformWithPlayhead = ({ session, playback }: Omit<Props, "summary">) => {
  const { t } = useTranslation("debrief");
  const { peaks, durationMs, hesitations } = session;
  const positionMs = useStore(playback.store, (state) =>
    state.isPlaying ? state.positionMs : undefined,
  );
  const duration = formatDuration(durationMs);
  const range = getWaveformRange(session, positionMs);
  const isDensestWindow = positionMs === undefined && getLengthMs(range) < durationMs;
  return (
    <View
      accessible
      role="img"
      aria-label={t("hesitations.waveform", { count: hesitations.length, duration })}
      style={styles.waveform}
    >
      <Waveform
        peaks={peaks}
        durationMs={durationMs}
        hesitations={hesitations}
        range={range}
        positionMs={positionMs}
        height={72}
      />
      <View style={styles.axis}>
        <AppText variant="footnote" color="secondaryText">
          {formatDuration(range.startMs)}
        </AppText>
        {isDensestWindow && (
          <AppText variant="footnote" color="secondaryText" isCentered style={styles.axisNote}>
            {t("hesitations.densestWindow")}
          </AppText>
        )}
        <AppText variant="footnote" color="secondaryText">
          {formatDuration(range.endMs)}
        </AppText>
      </View>
    </View>
  );
};

export const HesitationsCard = ({ session, summary, playback }: Props) => {
  const { t } = useTranslation("debrief");
  const formatLength = useFormatLength();
  const { hesitations, verdict, tokenCounts, longestFluentRange } = summary;

  return (
    <FindingCard
      title={t("hesitations.title")}
      accessory={
        <View style={styles.chips}>
          {tokenCounts.map(({ token, count }) => (
            <Chip
              key={token}
              tone="hesitation"
              label={t("hesitations.tokenCount", { token, count })}
            />
          ))}
        </View>
      }
      testID="hesitations-card"
    >
      <WaveformWithPlayhead session={session} playback={playback} />
      {verdict !== "none" && (
        <>
          <Divider />
          <PlayableRow
            label={t("hesitations.listen", { count: hesitations.length })}
            description={t(`hesitations.verdict.${verdict}`)}
            ranges={getHesitationRanges(hesitations)}
            playback={playback}
            testID="play-hesitations"
          />
        </>
      )}
      <Divider />
      <PlayableRow
        label={t(verdict === "none" ? "hesitations.wholeRange" : "hesitations.fluentRange")}
        description={t("hesitations.fluentRangeDetail", {
          length: formatLength(getLengthMs(longestFluentRange)),
          time: formatDuration(longestFluentRange.startMs),
        })}
        ranges={[longestFluentRange]}
        playback={playback}
      />
    </FindingCard>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8, maxWidth: "100%" },
  waveform: { paddingHorizontal: LAYOUT.cardPadding, paddingVertical: 12, gap: 6 },
  axis: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  axisNote: { flex: 1 },
});
