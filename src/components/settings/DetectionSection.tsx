import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LanguageSwitch } from "@/src/components/ui/LanguageSwitch";
import { ListRow } from "@/src/components/ui/ListRow";
import { ListSection } from "@/src/components/ui/ListSection";
import { LAYOUT } from "@/src/theme/theme";

import { FeedbackRow } from "./FeedbackRow";
import { SensitivityChangeNote } from "./SensitivityChangeNote";
import { SensitivitySlider } from "./SensitivitySlider";
import { SensitivityTrialRow } from "./SensitivityTrialRow";

export const DetectionSection = () => {
  const { t } = useTranslation("settings");
  return (
    <ListSection title={t("detection.title")} footer={t("detection.accuracy")}>
      <FeedbackRow />
      <ListRow
        canWrap
        title={t("detection.language")}
        trailing={<LanguageSwitch testID="settings-language" />}
      />
      <View>
        <View style={styles.slider}>
          <SensitivitySlider testID="settings-sensitivity" />
          <SensitivityChangeNote />
        </View>
        <SensitivityTrialRow />
      </View>
    </ListSection>
  );
};

const styles = StyleSheet.create({
  slider: {
    paddingHorizontal: LAYOUT.cardPadding,
    paddingTop: 14,
    paddingBottom: 10,
    gap: LAYOUT.gap,
  },
});
