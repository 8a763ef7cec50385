import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { TranscriptNotice } from "@/src/components/transcription/TranscriptNotice";
import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import type { TranscriptCoverage } from "@/src/domain/debrief/transcriptCoverage";
import type { Session } from "@/src/domain/session";
import { findRangeIndex, type TranscriptParagraph } from "@/src/domain/transcriptLayout";
import { formatDuration } from "@/src/i18n/formatters";
import { createThemedStyles, LAYOUT, useColors } from "@/src/theme/theme";

import type { SessionPlayer } from "./useSessionPlayer";

type Props = {
  session: Session;
  /** Null when the session has no speech. */
  coverage: TranscriptCoverage | null;
  wordsQuery: UseQueryResult;
  paragraphs: TranscriptParagraph[];
  player: SessionPlayer;
  onShowTime: (timeMs: number) => void;
};

/** The top of the transcript card: its title, and why words are missing if any are. */
export const TranscriptHeader = ({
  session,
  coverage,
  wordsQuery,
  paragraphs,
  player,
  onShowTime,
}: Props) => {
  const { t } = useTranslation(["sessionDetail", "common"]);
  const colors = useColors();
  const styles = useStyles();
  const isTranscribing = coverage?.status === "pending";
  const isLoadingWords = wordsQuery.isPending && session.wordsCount > 0;
  // The first paragraph is directly below, so a link to it would go nowhere.
  const linkedTime = useStore(player.store, ({ positionMs }) =>
    findRangeIndex(paragraphs, positionMs) > 0 ? formatDuration(positionMs) : null,
  );

  return (
    <View style={styles.header} testID="transcript">
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("transcript.title")}
        </AppText>
        {(isTranscribing || isLoadingWords) && (
          <ActivityIndicator accessibilityLabel={t("common:loading")} color={colors.accent} />
        )}
        {linkedTime !== null && (
          <Button
            variant="link"
            label={t("transcript.goToPosition", { time: linkedTime })}
            onPress={() => onShowTime(player.store.getState().positionMs)}
            testID="transcript-go-to-position"
          />
        )}
      </View>
      {coverage === null && (
        <AppText variant="callout" color="secondaryText">
          {t("transcript.noSpeech")}
        </AppText>
      )}
      {isTranscribing && (
        <AppText variant="callout" color="secondaryText" testID="transcript-pending">
          {t("transcript.pending")}
        </AppText>
      )}
      {coverage && (
        <TranscriptNotice
          sessionId={session.id}
          language={session.language}
          coverage={coverage}
          isAudioMissing={player.isAudioMissing}
        />
      )}
      {wordsQuery.isError && (
        <ErrorNotice
          message={t("transcript.loadFailure")}
          action={{ label: t("common:retry"), onPress: wordsQuery.refetch }}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 6,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingTop: 6,
    borderTopLeftRadius: LAYOUT.radius,
    borderTopRightRadius: LAYOUT.radius,
    backgroundColor: colors.card,
  },
  title: { paddingVertical: 8 },
  titleRow: {
    minHeight: LAYOUT.minTouchSize,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: LAYOUT.gap,
  },
}));
