import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { createThemedStyles } from "@/src/theme/theme";

/** A decorative sentence with its hesitation marked. */
export const DetectionExample = () => {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sentence}>
      <AppText variant="callout" weight="semibold">
        {t("privacy.exampleBefore")}
      </AppText>
      <View style={styles.hesitation}>
        <Icon name="bell" size={13} color="onSolid" />
        <AppText variant="callout" weight="bold" color="onSolid">
          {t("privacy.exampleFiller")}
        </AppText>
      </View>
      <AppText variant="callout" weight="semibold">
        {t("privacy.exampleAfter")}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  sentence: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 8,
    borderRadius: 22,
    paddingHorizontal: 18,
    paddingVertical: 8,
    backgroundColor: colors.background,
  },
  hesitation: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    borderRadius: 9,
    paddingHorizontal: 9,
    paddingVertical: 3,
    backgroundColor: colors.primarySolid,
    transform: [{ rotate: "-5deg" }],
  },
}));
