import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { createThemedStyles } from "@/src/theme/theme";

import { STEP_NAMES } from "./steps";

export const StepHeader = () => {
  const { t } = useTranslation(["onboarding", "common"]);
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const stepIndex = STEP_NAMES.findIndex((name) => name === route.name);
  return (
    <View style={styles.header}>
      {stepIndex > 0 && (
        <IconButton
          icon="chevron-left"
          label={t("common:back")}
          onPress={navigation.goBack}
          style={styles.backButton}
          testID="onboarding-back"
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t("progress", { stepNumber: stepIndex + 1, stepCount: STEP_NAMES.length })}
        style={styles.progress}
      >
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: { height: 52, alignItems: "center", justifyContent: "center" },
  backButton: { position: "absolute", top: 4, left: 4 },
  progress: { flexDirection: "row", gap: 6 },
  segment: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.primarySolid },
}));
