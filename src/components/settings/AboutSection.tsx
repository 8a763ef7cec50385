import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { ListSection } from "@/src/components/ui/ListSection";
import { Mascot } from "@/src/components/ui/Mascot";
import { useDependencies } from "@/src/hooks/useDependencies";

export const AboutSection = () => {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { system } = useDependencies().services;
  const review = useMutation({ mutationFn: () => system.requestReview() });
  return (
    <>
      <ListSection title="Uhno">
        <ListRow
          title={t("about.rate")}
          description={review.isError ? t("about.rateFailure") : undefined}
          trailing={<Icon name="star" />}
          onPress={review.mutate}
          testID="settings-rate"
        />
        <ListRow
          title={t("privacy.title")}
          trailing={<Icon name="shield-halved" />}
          onPress={() => navigation.navigate("Privacy")}
          testID="settings-privacy"
        />
        <ListRow
          title={t("licenses.title")}
          trailing={<Icon name="copyright" />}
          onPress={() => navigation.navigate("Licenses")}
          testID="settings-licenses"
        />
      </ListSection>
      <View style={styles.version} testID="settings-version">
        <Mascot pose="happy" size={40} />
        <AppText variant="footnote" color="secondaryText">
          {t("about.version", { version: system.appVersion })}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  version: { alignItems: "center", gap: 2, marginTop: 12 },
});
