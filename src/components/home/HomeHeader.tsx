import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { IconButton } from "@/src/components/ui/IconButton";
import { LanguageSwitch } from "@/src/components/ui/LanguageSwitch";
import { LAYOUT } from "@/src/theme/theme";

export const HomeHeader = () => {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.wrappingRow}>
        <AppText role="heading" aria-label="Uhno" variant="largeTitle" allowFontScaling={false}>
          uhno
        </AppText>
        <LanguageSwitch testID="home-language" />
      </View>
      <IconButton
        icon="gear"
        iconSize={21}
        label={t("settings")}
        onPress={() => navigation.navigate("Settings")}
        testID="home-settings"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: 8,
    paddingLeft: LAYOUT.margin,
    paddingRight: 8,
    paddingVertical: 4,
  },
  wrappingRow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
  },
});
