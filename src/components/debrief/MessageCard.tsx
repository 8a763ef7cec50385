import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { LAYOUT, useColors } from "@/src/theme/theme";

import { FindingCard } from "./FindingCard";

type Props = { title: string; message: string; isBusy?: boolean };

/** A finding that has nothing to list, or nothing yet. */
export const MessageCard = ({ title, message, isBusy }: Props) => {
  const colors = useColors();
  return (
    <FindingCard title={title}>
      <View accessible style={styles.row}>
        {isBusy && <ActivityIndicator color={colors.accent} />}
        <AppText variant="callout" color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      </View>
    </FindingCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: LAYOUT.cardPadding,
    paddingTop: 6,
  },
  message: { flex: 1 },
});
