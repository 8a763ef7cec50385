import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { LAYOUT, type Tone, useColors } from "@/src/theme/theme";

/** At the default text size. Two tiles fit on the narrowest phone, and larger text stacks them. */
const MIN_TILE_WIDTH = 130;

type Props = {
  tone: Tone;
  title: string;
  /** Null when the figure is unknown; `detail` then says why. */
  value: number | null;
  unit?: string;
  detail: string;
  isBusy?: boolean;
  testID: string;
};

export const SummaryTile = ({ tone, title, value, unit, detail, isBusy, testID }: Props) => {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, 2);
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`], minWidth }]}
      testID={testID}
    >
      <AppText variant="caption" color={tone} style={styles.title}>
        {title}
      </AppText>
      {value === null ? (
        <View aria-hidden style={styles.placeholder}>
          {isBusy ? (
            <ActivityIndicator color={colors[tone]} testID={`${testID}-busy`} />
          ) : (
            <AppText variant="figure" color={tone}>
              –
            </AppText>
          )}
        </View>
      ) : (
        <View style={styles.figure}>
          <AppText variant="figure">{value}</AppText>
          {unit !== undefined && (
            <AppText variant="callout" weight="semibold">
              {unit}
            </AppText>
          )}
        </View>
      )}
      <AppText variant="footnote" weight="semibold" color={tone}>
        {detail}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    borderRadius: LAYOUT.radius,
    paddingLeft: LAYOUT.cardPadding,
    paddingRight: 6,
    paddingVertical: 13,
  },
  // Keeps the figures of one row level when only one title wraps.
  title: { flexGrow: 1 },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 4 },
  placeholder: { minHeight: 44, alignItems: "flex-start", justifyContent: "center" },
});
