import { StyleSheet, View } from "react-native";

import { LIVE_COLORS } from "@/src/theme/theme";

type Props = { remainingMs: number; totalMs: number };

/** A decorative bar that empties with the time, for the live screen's background colours. */
export const CountdownBar = ({ remainingMs, totalMs }: Props) => (
  <View aria-hidden style={styles.track}>
    <View style={[styles.fill, { width: `${(100 * remainingMs) / totalMs}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { borderRadius: 3, backgroundColor: LIVE_COLORS.surface },
  fill: { height: 6, borderRadius: 3, backgroundColor: LIVE_COLORS.text },
});
