import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { IconButton } from "@/src/components/ui/IconButton";
import { LANGUAGE_NAMES } from "@/src/domain/language";
import type { Session } from "@/src/domain/session";
import { useFormatters } from "@/src/hooks/useFormatters";

type Props = { session: Session; onRename: () => void };

export const SessionHeading = ({ session, onRename }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const { formatDateTime, formatDuration } = useFormatters();
  const facts = [
    formatDateTime(session.createdAt),
    formatDuration(session.durationMs),
    LANGUAGE_NAMES[session.language],
  ];

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {session.title}
        </AppText>
        <IconButton
          icon="pen"
          iconSize={15}
          color="secondaryText"
          label={t("rename.action")}
          onPress={onRename}
          testID="rename-session"
        />
      </View>
      <AppText variant="footnote" color="secondaryText" style={styles.facts}>
        {facts.join(" · ")}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "flex-start" },
  title: { flexShrink: 1, paddingVertical: 7 },
  facts: { marginTop: -6, pointerEvents: "none" },
});
