import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { useDependencies } from "@/src/hooks/useDependencies";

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
      <Button
        variant="dangerLink"
        label={t("leave.discard")}
        onPress={() => runCommand(recorder.discard)}
      />
    </BottomSheet>
  );
};
