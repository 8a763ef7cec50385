import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useStartSession } from "@/src/components/live-session/useStartSession";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";

type Props = {
  /** Stays visible at any scroll position. */
  footerNotice?: ReactNode;
  children: ReactNode;
};

export const DebriefLayout = ({ footerNotice, children }: Props) => {
  const { t } = useTranslation(["debrief", "common"]);
  const navigation = useNavigation();
  const startSession = useStartSession();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("title")}
          leading="none"
          trailing={
            <Button
              variant="link"
              label={t("common:done")}
              onPress={navigation.goBack}
              testID="debrief-done"
            />
          }
        />
      }
      footer={
        <>
          {footerNotice}
          <Button
            icon="microphone"
            label={t("startAnother")}
            onPress={startSession}
            testID="start-another-session"
          />
        </>
      }
      testID="debrief-screen"
    >
      {children}
    </Screen>
  );
};
