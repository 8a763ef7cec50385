import { Button } from "@/src/components/ui/Button";
import { MessageState } from "@/src/components/ui/MessageState";
import { Screen } from "@/src/components/ui/Screen";

type Props = { title: string; message: string; actionLabel: string; onAction: () => void };

export const FailureScreen = ({ title, message, actionLabel, onAction }: Props) => (
  <Screen testID="failure-screen">
    <MessageState pose="wince" title={title} message={message}>
      <Button label={actionLabel} onPress={onAction} />
    </MessageState>
  </Screen>
);
