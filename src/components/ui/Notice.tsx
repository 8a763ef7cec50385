import { StyleSheet, View } from "react-native";

import { LAYOUT, useColors, type Tone } from "@/src/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: string;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; testID?: string };
  testID?: string;
};

/** An inline message that says what happened and what to do next. */
export const Notice = ({ icon, tone = "caution", title, message, action, testID }: Props) => {
  const colors = useColors();
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
      testID={testID}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={17} color={tone} />
      </View>
      <View style={styles.text}>
        {title !== undefined && (
          <AppText weight="bold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="callout">{message}</AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, { backgroundColor: colors.card }]}
            testID={action.testID}
          >
            <AppText variant="callout" weight="bold" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, borderRadius: LAYOUT.radius, padding: 14 },
  icon: { width: 24, height: 22, alignItems: "center", justifyContent: "center" },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: LAYOUT.minTouchSize,
    justifyContent: "center",
    borderRadius: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
    marginTop: 8,
  },
});
