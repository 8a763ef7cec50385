import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { Waveform } from "@/src/components/waveform/Waveform";
import type { SessionOverview } from "@/src/storage/sessionRepository";

type Props = {
  session: SessionOverview;
  ring: ReactNode;
  title: string;
  explanation: string;
  chip: ReactNode;
  /** The buttons. */
  children: ReactNode;
};

export const ResultLayout = ({ session, ring, title, explanation, chip, children }: Props) => {
  const { t } = useTranslation("test");
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  return (
    <>
      <Card style={styles.card}>
        {ring}
        <AppText role="heading" variant={isCompact ? "title" : "largeTitle"} isCentered>
          {title}
        </AppText>
        <AppText variant={isCompact ? "callout" : "body"} color="secondaryText" isCentered>
          {explanation}
        </AppText>
        <View style={styles.chip}>{chip}</View>
        <Touchable
          aria-label={t("result.listen")}
          onPress={() =>
            navigation.navigate("SessionDetail", { sessionId: session.id }, { pop: true })
          }
          testID="test-waveform"
        >
          <Waveform
            peaks={session.peaks}
            durationMs={session.durationMs}
            hesitations={session.hesitations}
            height={isCompact ? 48 : 60}
          />
        </Touchable>
      </Card>
      <View style={styles.buttons}>{children}</View>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4 },
  chip: { minHeight: 25, alignItems: "center", marginVertical: 6 },
  buttons: { flexGrow: 1, justifyContent: "flex-end", gap: 10 },
});
