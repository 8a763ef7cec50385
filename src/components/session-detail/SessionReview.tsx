import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeleteSessionSheet } from "@/src/components/sessions/DeleteSessionSheet";
import { IconButton } from "@/src/components/ui/IconButton";
import { Screen, useBottomPadding } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { summarizeSession } from "@/src/domain/sessionSummary";
import { splitIntoParagraphs } from "@/src/domain/transcriptLayout";
import { useWordsAndPauses } from "@/src/hooks/sessionQueries";
import type { SessionOverview } from "@/src/storage/sessionRepository";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { CompactPlayer } from "./CompactPlayer";
import { DebriefLink } from "./DebriefLink";
import { ParagraphRow } from "./ParagraphRow";
import { PlayerCard } from "./PlayerCard";
import { RenameSheet } from "./RenameSheet";
import { SessionHeading } from "./SessionHeading";
import { TestResultLink } from "./TestResultLink";
import { TranscriptHeader } from "./TranscriptHeader";
import { useSessionPlayer } from "./useSessionPlayer";
import { useTranscriptScroll } from "./useTranscriptScroll";

type Props = { session: SessionOverview };

/** The loaded screen. The words load after its first render, and only visible paragraphs are laid out. */
export const SessionReview = ({ session }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const player = useSessionPlayer(session);
  const wordsQuery = useWordsAndPauses(session.id);
  const detail = useMemo(
    () => wordsQuery.data && { ...session, ...wordsQuery.data },
    [session, wordsQuery.data],
  );
  const summary = useMemo(() => summarizeSession(session), [session]);
  const paragraphs = useMemo(() => splitIntoParagraphs(detail?.words ?? []), [detail?.words]);
  const { listRef, isPlayerOffscreen, scrollToTime, handlePlayerLayout, handleScroll } =
    useTranscriptScroll(paragraphs, player);
  const [openSheet, setOpenSheet] = useState<"rename" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const deleteButton = (
    <IconButton
      icon="trash"
      label={t("delete")}
      onPress={() => setOpenSheet("delete")}
      style={styles.deleteButton}
      testID="delete-session"
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <SessionHeading session={session} onRename={() => setOpenSheet("rename")} />
      <PlayerCard session={session} player={player} onLayout={handlePlayerLayout} />
      {session.testScore !== null && (
        <TestResultLink sessionId={session.id} score={session.testScore} />
      )}
      <DebriefLink sessionId={session.id} summary={summary} />
      <TranscriptHeader
        session={session}
        coverage={summary?.transcriptCoverage ?? null}
        wordsQuery={wordsQuery}
        paragraphs={paragraphs}
        player={player}
        onShowTime={scrollToTime}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("title")} trailing={deleteButton} />}
      footer={
        isPlayerOffscreen &&
        !player.isAudioMissing && (
          <CompactPlayer
            hesitations={session.hesitations}
            player={player}
            onShowTime={scrollToTime}
          />
        )
      }
      isScrollable={false}
      testID="session-detail-screen"
    >
      <FlashList
        ref={listRef}
        data={paragraphs}
        renderItem={({ item }) =>
          detail ? <ParagraphRow session={detail} paragraph={item} player={player} /> : null
        }
        keyExtractor={({ startWordIndex }) => String(startWordIndex)}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<View style={styles.transcriptEnd} />}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingHorizontal: LAYOUT.margin, paddingBottom }}
        testID="session-detail-list"
      />
      <RenameSheet session={session} isVisible={openSheet === "rename"} onClose={closeSheet} />
      {openSheet === "delete" && <DeleteSessionSheet session={session} onClose={closeSheet} />}
    </Screen>
  );
};

const useStyles = createThemedStyles((colors) => ({
  deleteButton: { marginRight: -14 },
  listHeader: { gap: LAYOUT.gap },
  transcriptEnd: {
    height: LAYOUT.radius,
    borderBottomLeftRadius: LAYOUT.radius,
    borderBottomRightRadius: LAYOUT.radius,
    backgroundColor: colors.card,
  },
}));
