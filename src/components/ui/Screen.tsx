import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LAYOUT, useColors } from "@/src/theme/theme";

type Props = {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /** False when the content is a list, which scrolls and pads itself (see `useBottomPadding`). */
  isScrollable?: boolean;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
};

/** Returns the padding that keeps the end of the content clear of the home indicator. */
export const useBottomPadding = (): number =>
  Math.max(useSafeAreaInsets().bottom + 4, LAYOUT.margin);

export const Screen = ({
  header,
  footer,
  isScrollable = true,
  backgroundColor,
  contentStyle,
  children,
  testID,
}: Props) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: backgroundColor ?? colors.background, paddingTop: insets.top },
      ]}
      testID={testID}
    >
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? LAYOUT.gap : paddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: LAYOUT.maxContentWidth, alignSelf: "center" },
  content: { flexGrow: 1, paddingHorizontal: LAYOUT.margin, paddingTop: 4, gap: LAYOUT.gap },
  footer: { paddingHorizontal: LAYOUT.margin, paddingTop: 8, gap: 10 },
});
