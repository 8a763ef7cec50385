import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { PreferenceFailureContext } from "@/src/hooks/usePreference";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

type Props = { children: ReactNode };

/** Shows a banner, not a sheet: the failure can come from a sheet, and iOS presents one at a time. */
export const PreferenceFailureProvider = ({ children }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(false);
  const showBanner = useCallback(() => setIsVisible(true), []);
  return (
    <PreferenceFailureContext value={showBanner}>
      {children}
      {isVisible && (
        <ScrollView style={[styles.banner, { top: insets.top }]}>
          <ErrorNotice
            title={t("preferenceFailure.title")}
            message={t("preferenceFailure.message")}
            action={{ label: t("close"), onPress: () => setIsVisible(false) }}
            testID="preference-failure"
          />
        </ScrollView>
      )}
    </PreferenceFailureContext>
  );
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: "absolute",
    maxHeight: "80%",
    left: LAYOUT.gap,
    right: LAYOUT.gap,
    borderRadius: LAYOUT.radius,
    boxShadow: `0 8px 20px -8px ${colors.scrim}`,
  },
}));
