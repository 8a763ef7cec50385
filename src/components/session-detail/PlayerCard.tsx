import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewProps } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { Notice } from "@/src/components/ui/Notice";
import type { SessionOverview } from "@/src/storage/sessionRepository";

import { HesitationCaption } from "./HesitationCaption";
import { PlayerControls } from "./PlayerControls";
import { PlayerTimeline } from "./PlayerTimeline";
import type { SessionPlayer } from "./useSessionPlayer";

type Props = Pick<ViewProps, "onLayout"> & { session: SessionOverview; player: SessionPlayer };

export const PlayerCard = ({ session, player, onLayout }: Props) => {
  const { t } = useTranslation("sessionDetail");

  return (
    <Card onLayout={onLayout} style={styles.card} testID="session-player">
      <PlayerTimeline session={session} player={player} />
      <HesitationCaption session={session} currentIndex={player.cursor.currentIndex} />
      {player.isAudioMissing ? (
        <Notice
          icon="volume-xmark"
          title={t("player.audioMissing.title")}
          message={t("player.audioMissing.message")}
          testID="audio-missing"
        />
      ) : (
        <PlayerControls player={player} size="large" onSelectHesitation={player.playHesitation} />
      )}
      {player.hasFailed && <ErrorNotice message={t("player.failure")} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
});
