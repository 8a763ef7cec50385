import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Touchable } from "@/src/components/ui/Touchable";
import { LAYOUT } from "@/src/theme/theme";

import { TermsSheet } from "./TermsSheet";

type LinkProps = { label: string; onPress: () => void; testID: string };

const Link = ({ label, onPress, testID }: LinkProps) => (
  <Touchable role="link" onPress={onPress} style={styles.link} testID={testID}>
    <AppText variant="footnote" color="secondaryText" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

export const LegalLinks = () => {
  const { t } = useTranslation("paywall");
  const navigation = useNavigation();
  const [areTermsVisible, setAreTermsVisible] = useState(false);
  return (
    <View style={styles.links}>
      <Link
        label={t("terms.link")}
        onPress={() => setAreTermsVisible(true)}
        testID="paywall-terms"
      />
      <Link
        label={t("privacy")}
        onPress={() => navigation.navigate("Privacy")}
        testID="paywall-privacy"
      />
      <TermsSheet isVisible={areTermsVisible} onClose={() => setAreTermsVisible(false)} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The margin offsets the space that the touch targets add around their labels.
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginVertical: -LAYOUT.gap,
  },
  link: { minHeight: LAYOUT.minTouchSize, justifyContent: "center", paddingHorizontal: 10 },
  label: { textDecorationLine: "underline" },
});
