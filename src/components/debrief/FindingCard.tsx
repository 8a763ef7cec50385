import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { LAYOUT } from "@/src/theme/theme";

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
  // With `flexShrink` too, Yoga would squeeze the title instead of wrapping the accessory.
  title: { flexGrow: 1, maxWidth: "100%" },
});
