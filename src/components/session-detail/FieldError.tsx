import { AppText } from "@/src/components/ui/AppText";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

type Props = { message: string };

export const FieldError = ({ message }: Props) => {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="footnote" weight="semibold" color="danger">
      {message}
    </AppText>
  );
};
