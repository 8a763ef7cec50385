import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LAYOUT } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const LEADING_ICONS = { back: "chevron-left", close: "xmark" };

type Props = {
  title?: string;
  /** The button that leaves the screen. */
  leading?: "back" | "close" | "none";
  /** A link `Button` or an `IconButton`. */
  trailing?: ReactNode;
};

export const ScreenHeader = ({ title, leading = "back", trailing }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== "none" && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(leading)}
            onPress={navigation.goBack}
            style={styles.leadingButton}
            testID={`header-${leading}`}
          />
        )}
      </View>
      {title !== undefined && (
        <AppText role="heading" weight="bold" isCentered style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: LAYOUT.margin,
  },
  // Equal sides centre the title; a longer trailing label takes its extra width from the title.
  side: { minWidth: 56 },
  trailing: { alignItems: "flex-end" },
  title: { flex: 1 },
  leadingButton: { marginLeft: -16 },
});
