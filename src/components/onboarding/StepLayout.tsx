import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Mascot } from "@/src/components/ui/Mascot";
import type { MascotPose } from "@/src/components/ui/MascotDrawing";
import { Screen } from "@/src/components/ui/Screen";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import { useColors } from "@/src/theme/theme";

import { StepHeader } from "./StepHeader";

type Props = {
  pose: MascotPose;
  /** Sits between the mascot and the title. */
  badge?: ReactNode;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
  testID: string;
};

export const StepLayout = ({ pose, badge, title, subtitle, footer, children, testID }: Props) => {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  return (
    <Screen
      header={<StepHeader />}
      footer={footer}
      backgroundColor={colors.card}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      testID={testID}
    >
      <View style={styles.introduction}>
        <View style={[styles.illustration, isCompact && styles.compactIllustration]}>
          <Mascot pose={pose} size={isCompact ? 56 : 132} />
          {badge}
        </View>
        <AppText
          role="heading"
          variant={isCompact ? "title" : "largeTitle"}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? "callout" : "body"}
          color="secondaryText"
          isCentered
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      </View>
      <View style={styles.details}>{children}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 22, gap: 30 },
  compactContent: { paddingTop: 0, gap: 14 },
  introduction: { alignItems: "center", gap: 8 },
  illustration: { alignItems: "center", gap: 6, maxWidth: "100%", marginBottom: 8 },
  compactIllustration: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginBottom: 0,
  },
  title: { maxWidth: 300 },
  subtitle: { maxWidth: 320 },
  details: { gap: 18 },
});
