import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { IconListItem } from "@/src/components/ui/IconListItem";

import { StepLayout } from "./StepLayout";
import { useFinishOnboarding } from "./useFinishOnboarding";

type Props = { requestPermission: () => Promise<unknown> };

export const MicrophoneRequest = ({ requestPermission }: Props) => {
  const { t } = useTranslation("onboarding");
  const { openHome } = useFinishOnboarding();
  const request = useMutation({ mutationFn: requestPermission });
  // The system's prompt is the only question asked. One closed without an answer adds a way out.
  const canSkip = request.isSuccess || request.isError;
  return (
    <StepLayout
      pose="idle"
      title={t("microphone.title")}
      subtitle={t("microphone.subtitle")}
      footer={
        <>
          <Button
            label={t("continue")}
            isBusy={request.isPending}
            onPress={request.mutate}
            testID="onboarding-microphone-continue"
          />
          {canSkip && (
            <Button
              variant="link"
              label={t("microphone.skip")}
              onPress={openHome}
              testID="onboarding-skip"
            />
          )}
        </>
      }
      testID="onboarding-microphone"
    >
      <IconListItem
        icon="microphone"
        title={t("microphone.controlTitle")}
        description={t("microphone.controlDescription")}
      />
      <IconListItem
        icon="headphones"
        title={t("microphone.replayTitle")}
        description={t("microphone.replayDescription")}
      />
    </StepLayout>
  );
};
