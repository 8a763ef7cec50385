import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/ui/Notice";
import type { EndReason } from "@/src/domain/session";

const ICONS = {
  quota: "hourglass-end",
  "duration-limit": "clock",
  "storage-failure": "hard-drive",
  "microphone-failure": "microphone-slash",
  "model-failure": "triangle-exclamation",
  recovered: "clock-rotate-left",
};

type Props = { endReason: EndReason };

/** Says why the session ended, unless it ended as the user intended. */
export const EndReasonNotice = ({ endReason }: Props) => {
  const { t } = useTranslation("debrief");
  if (endReason === "user" || endReason === "test-complete") {
    return null;
  }
  return (
    <Notice
      icon={ICONS[endReason]}
      title={t(`endReason.${endReason}.title`)}
      message={t(`endReason.${endReason}.message`)}
      testID={`end-reason-${endReason}`}
    />
  );
};
