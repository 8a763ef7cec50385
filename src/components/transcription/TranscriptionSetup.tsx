import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/ui/Notice";
import type { Language } from "@/src/domain/language";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useTranscriberAvailability } from "@/src/hooks/useTranscriberAvailability";

type Props = { language: Language };

/** Says why `language` cannot be transcribed and offers the remedy. Renders nothing when it can. */
export const TranscriptionSetup = ({ language }: Props) => {
  const { t } = useTranslation(["transcription", "common"]);
  const { system } = useDependencies().services;
  const { availability, permissionRequest, download } = useTranscriberAvailability(language);

  if (availability === undefined || availability === "available") {
    return null;
  }

  const values = { language: t(`languageName.${language}`) };
  const title = t(`${availability}.title`, values);
  const message = t(`${availability}.message`, values);
  const testID = "transcription-setup";
  const createAction = (label: string, onPress: () => void) => ({
    label,
    onPress,
    testID: "transcription-setup-action",
  });

  switch (availability) {
    case "permission-undetermined":
      return (
        <Notice
          icon="closed-captioning"
          tone="accent"
          title={title}
          message={permissionRequest.isError ? t("requestFailure") : message}
          action={createAction(t("permission-undetermined.action"), permissionRequest.mutate)}
          testID={testID}
        />
      );
    case "language-not-installed":
      return download.isPending || download.isSuccess ? (
        <Notice
          icon="hourglass-half"
          tone="accent"
          title={t("downloading.title")}
          message={t("downloading.message")}
          // Android 13 reports success once its dialog opens, even if the user then dismisses it.
          action={
            download.isSuccess ? createAction(t("downloading.action"), download.mutate) : undefined
          }
          testID={testID}
        />
      ) : (
        <Notice
          icon="download"
          tone="accent"
          title={title}
          message={download.isError ? t("downloadFailure") : message}
          action={createAction(t("language-not-installed.action"), download.mutate)}
          testID={testID}
        />
      );
    case "permission-denied":
    case "service-disabled":
      return (
        <Notice
          icon="gear"
          title={title}
          message={message}
          action={createAction(t("common:openSettings"), () => void system.openSettings())}
          testID={testID}
        />
      );
    case "unsupported":
      return (
        <Notice icon="circle-info" tone="accent" title={title} message={message} testID={testID} />
      );
  }
};
