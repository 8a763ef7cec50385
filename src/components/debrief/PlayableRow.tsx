import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { IconButton } from "@/src/components/ui/IconButton";
import type { TimeRange } from "@/src/domain/session";
import type { SessionPlayback } from "@/src/hooks/usePlayback";
import { LAYOUT } from "@/src/theme/theme";

type Props = {
  /** Names the finding, also in the button's accessibility label. */
  label: string;
  /** Shown instead of `label`. */
  children?: ReactNode;
  description?: string | null;
  ranges: TimeRange[];
  playback: SessionPlayback;
  testID?: string;
};

/** A finding with the button that plays its `ranges`. */
export const PlayableRow = ({ label, children, description, ranges, playback, testID }: Props) => {
  const { t } = useTranslation("debrief");
  const playbackKey = useId();
  const isActive = playback.activeKey === playbackKey;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {children ?? <AppText weight="semibold">{label}</AppText>}
        {description ? (
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon={isActive ? "stop" : "play"}
        iconSize={16}
        label={t(isActive ? "stop" : "play", { label })}
        color={isActive ? "onSolid" : "accent"}
        background={isActive ? "accentSolid" : "accentTint"}
        isDisabled={playback.isAudioMissing}
        onPress={isActive ? playback.pause : () => playback.playRanges(ranges, playbackKey)}
        testID={testID}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
