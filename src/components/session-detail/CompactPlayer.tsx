import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Hesitation } from "@/src/domain/session";
import { formatDuration } from "@/src/i18n/formatters";
import { LAYOUT } from "@/src/theme/theme";

import { PlayerControls } from "./PlayerControls";
import type { SessionPlayer } from "./useSessionPlayer";

type Props = {
  hesitations: Hesitation[];
  player: SessionPlayer;
  onShowTime: (timeMs: number) => void;
};

/** Keeps the controls in reach once the player card has scrolled out of view. */
export const CompactPlayer = ({ hesitations, player, onShowTime }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const time = useStore(player.store, ({ positionMs }) => formatDuration(positionMs));

  const handleSelectHesitation = (index: number) => {
    player.playHesitation(index);
    onShowTime(hesitations[index].offsetMs);
  };

  return (
    <View style={styles.bar} testID="compact-player">
      <Touchable
        aria-label={t("transcript.showPosition", { time })}
        onPress={() => onShowTime(player.store.getState().positionMs)}
        style={styles.position}
      >
        <Icon name="location-crosshairs" color="accent" />
        <AppText variant="heading" color="accent" isTabular maxFontSizeMultiplier={1.2}>
          {time}
        </AppText>
      </Touchable>
      <PlayerControls player={player} size="compact" onSelectHesitation={handleSelectHesitation} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  position: { minHeight: LAYOUT.minTouchSize, flexDirection: "row", alignItems: "center", gap: 8 },
});
