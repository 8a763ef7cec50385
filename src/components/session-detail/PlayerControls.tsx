import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";

import type { SessionPlayer } from "./useSessionPlayer";

const DIMENSIONS = {
  large: { gap: 30, skipSize: 54, playSize: 74, playIconSize: 28 },
  compact: { gap: 10, skipSize: 44, playSize: 52, playIconSize: 20 },
};

type Props = {
  player: SessionPlayer;
  size: keyof typeof DIMENSIONS;
  onSelectHesitation: (index: number) => void;
};

export const PlayerControls = ({ player, size, onSelectHesitation }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const { gap, skipSize, playSize, playIconSize } = DIMENSIONS[size];
  const playAction = player.isPlaying ? "pause" : "play";

  const renderSkipButton = (direction: "previous" | "next", index: number | null) => (
    <IconButton
      icon={direction === "next" ? "forward-step" : "backward-step"}
      label={t(`player.${direction}`)}
      color="accent"
      background="accentTint"
      size={skipSize}
      iconSize={20}
      isDisabled={index === null}
      onPress={() => index !== null && onSelectHesitation(index)}
      testID={`${direction}-hesitation`}
    />
  );

  return (
    <View style={[styles.controls, { gap }]}>
      {renderSkipButton("previous", player.cursor.previousIndex)}
      <IconButton
        icon={playAction}
        label={t(`player.${playAction}`)}
        color="onSolid"
        background="accentSolid"
        size={playSize}
        iconSize={playIconSize}
        onPress={player.togglePlayback}
        style={playAction === "play" && styles.playButton}
        testID="toggle-playback"
      />
      {renderSkipButton("next", player.cursor.nextIndex)}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  // A triangle looks centred when it is slightly right of the centre.
  playButton: { paddingLeft: 4 },
});
