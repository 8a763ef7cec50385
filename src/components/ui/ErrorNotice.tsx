import type { ComponentProps } from "react";

import { Notice } from "./Notice";
import { useAnnouncement } from "./useAnnouncement";

type Props = Omit<ComponentProps<typeof Notice>, "icon" | "tone">;

/** Reports that an action has just failed, to screen readers too. */
export const ErrorNotice = (props: Props) => {
  useAnnouncement(props.title ?? props.message);
  return <Notice icon="triangle-exclamation" {...props} />;
};
