import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { LAYOUT, useColors } from "@/src/theme/theme";

type Props = {
  title: string;
  /** A note or chips beside the title. */
  accessory?: ReactNode;
  /** They reach the card's edges, so they pad themselves. */
  children: ReactNode;
  testID?: string;
};

export const FindingCard = ({ title, accessory, children, testID }: Props) => (
  <Card isFlush testID={testID}>
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </Card>
);

type MessageCardProps = { title: string; message: string; isBusy?: boolean };

/** A finding that has nothing to list, or nothing yet. */
export const MessageCard = ({ title, message, isBusy }: MessageCardProps) => {
  const colors = useColors();
  return (
    <FindingCard title={title}>
      <View style={styles.messageRow}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
        <AppText variant="callout" color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      </View>
    </FindingCard>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingTop: LAYOUT.cardPadding,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  messageRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: LAYOUT.cardPadding,
    paddingTop: 6,
  },
  message: { flex: 1 },
});
