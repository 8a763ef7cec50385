import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { useBottomPadding } from "./Screen";
import { SheetHandle } from "./SheetHandle";

type Props = {
  isVisible: boolean;
  title: string;
  description?: string;
  /** Fires on a press outside the sheet, a downward drag of its handle, and Android's back button. */
  onDismiss: () => void;
  /** Fires once the sheet is presented. On Android, a field cannot take the focus earlier. */
  onShow?: () => void;
  children: ReactNode;
  testID?: string;
};

export const BottomSheet = ({
  isVisible,
  title,
  description,
  onDismiss,
  onShow,
  children,
  testID,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <Modal
      visible={isVisible}
      // A layout animation of the sheet would miss the keyboard, which can open during it.
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + LAYOUT.gap }]}
      >
        <Pressable
          role="button"
          aria-label={t("close")}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onDismiss} style={styles.sheet} testID={testID}>
          <SheetHandle onDragDown={onDismiss} />
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {description !== undefined && (
              <AppText color="secondaryText" style={styles.description}>
                {description}
              </AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: LAYOUT.maxContentWidth,
    alignSelf: "center",
    backgroundColor: colors.card,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  content: { paddingHorizontal: LAYOUT.margin, gap: LAYOUT.gap },
  description: { marginTop: -6, marginBottom: 4 },
}));
