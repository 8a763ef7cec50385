import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Mascot } from "./Mascot";
import type { MascotPose } from "./MascotDrawing";

type Props = {
  pose: MascotPose;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  testID?: string;
};

/** An empty or error state that fills a scrollable `Screen`. */
export const MessageState = ({ pose, title, message, children, testID }: Props) => (
  <View style={styles.state} testID={testID}>
    <Mascot pose={pose} size={120} />
    <AppText role="heading" variant="title" isCentered>
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingBottom: 32,
  },
  actions: { alignSelf: "stretch", gap: 10, marginTop: 16 },
});
