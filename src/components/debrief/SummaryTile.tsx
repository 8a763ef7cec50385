import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { LAYOUT, type Tone, useColors } from "@/src/theme/theme";

/** At the default text size. Two tiles fit on the narrowest phone, and larger text stacks them. */
const MIN_TILE_WIDTH = 130;
const UNIT_GAP = 4;

type Props = {
  tone: Tone;
  title: string;
  /** Null when the figure is unknown; `detail` then says why. */
  value: number | null;
  unit?: string;
  detail: string;
  isBusy?: boolean;
  minTitleHeight?: number;
  onTitleHeightChange?: (height: number) => void;
  testID: string;
};

export const SummaryTile = ({
  tone,
  title,
  value,
  unit,
  detail,
  isBusy,
  minTitleHeight,
  onTitleHeightChange,
  testID,
}: Props) => {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, 2);
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`], minWidth }]}
      testID={testID}
    >
      <AppText
        variant="caption"
        color={tone}
        style={{ minHeight: minTitleHeight }}
        onLayout={({ nativeEvent }) => onTitleHeightChange?.(nativeEvent.layout.height)}
      >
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
        <View style={[styles.figure, { columnGap: UNIT_GAP * fontScale }]}>
          <AppText variant="figure">{value}</AppText>
          {unit !== undefined && (
            <AppText variant="callout" weight="semibold">
              {unit}
            </AppText>
          )}
        </View>
      )}
      <AppText variant="footnote" weight="semibold" color={tone} style={styles.detail}>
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
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  detail: { marginTop: "auto" },
  placeholder: { minHeight: 44, alignItems: "flex-start", justifyContent: "center" },
});
