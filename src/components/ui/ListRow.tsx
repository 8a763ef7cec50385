import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LAYOUT, type ColorName } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** An icon, a value or a control. */
  trailing?: ReactNode;
  /** Moves a wide `trailing` below the title when they do not fit on one line. */
  canWrap?: boolean;
  /** Makes the whole row a button. */
  onPress?: () => void;
  isDisabled?: boolean;
  testID?: string;
};

/** A row of a flush `Card` or of a `ListSection`. */
export const ListRow = ({
  title,
  titleColor,
  description,
  trailing,
  canWrap,
  onPress,
  isDisabled,
  testID,
}: Props) => {
  const rowStyle = [styles.row, canWrap && styles.wrappingRow];
  const content = (
    <>
      <View style={canWrap ? styles.wrappingText : styles.text}>
        <AppText weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={description === undefined ? title : `${title}, ${description}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
      testID={testID}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: LAYOUT.buttonHeight,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    columnGap: LAYOUT.gap,
  },
  wrappingRow: { flexWrap: "wrap", rowGap: 8 },
  text: { flex: 1 },
  // With `flexShrink`, Yoga gives a row's only flexible child a basis of 0, and nothing wraps.
  wrappingText: { flexGrow: 1, maxWidth: "100%" },
});
