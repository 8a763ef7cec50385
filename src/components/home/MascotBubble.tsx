import type { ReactNode } from "react";
import { View } from "react-native";

import { Mascot } from "@/src/components/ui/Mascot";
import type { MascotPose } from "@/src/components/ui/MascotDrawing";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

type Props = { pose: MascotPose; children: ReactNode; testID?: string };

export const MascotBubble = ({ pose, children, testID }: Props) => {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.row} testID={testID}>
      <Mascot pose={pose} size={isCompact ? 56 : 92} />
      <View style={[styles.bubble, isCompact && styles.compactBubble]}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  bubble: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderRadius: LAYOUT.radius,
    borderBottomLeftRadius: 4,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 10,
  },
  compactBubble: { paddingHorizontal: 12, paddingVertical: 6 },
}));
