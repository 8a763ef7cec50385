import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { Touchable } from "@/src/components/ui/Touchable";
import { useDependencies } from "@/src/hooks/useDependencies";
import { LAYOUT } from "@/src/theme/theme";

type Props = { isVisible: boolean; isTest: boolean; onDismiss: () => void };

/** Asks what to do with the paused session when the user navigates back. */
export const LeaveSheet = ({ isVisible, isTest, onDismiss }: Props) => {
  const { t } = useTranslation("liveSession");
  const { recorder } = useDependencies();

  const runCommand = (command: () => Promise<void>) => {
    onDismiss();
    void command();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isTest ? "leave.testTitle" : "leave.title")}
      description={t(isTest ? "leave.testMessage" : "leave.message")}
      onDismiss={onDismiss}
      testID="live-leave-sheet"
    >
      <Button variant="accent" label={t("leave.save")} onPress={() => runCommand(recorder.stop)} />
      <Button
        variant="neutral"
        label={t("leave.resume")}
        onPress={() => runCommand(recorder.resume)}
      />
      <Touchable onPress={() => runCommand(recorder.discard)} style={styles.discardButton}>
        <AppText weight="bold" color="danger" isCentered>
          {t("leave.discard")}
        </AppText>
      </Touchable>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  discardButton: { minHeight: LAYOUT.minTouchSize, justifyContent: "center" },
});
