import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import type { Session } from "@/src/domain/session";
import { formatDuration } from "@/src/i18n/formatters";

import { MascotBubble } from "./MascotBubble";

type Props = { session: Session; onDismiss: () => void };

export const RecoveryMessage = ({ session, onDismiss }: Props) => {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <MascotBubble pose="happy" testID="home-recovered">
      <View accessible role="alert">
        <AppText weight="semibold" style={styles.title}>
          {t("recovered.title")}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {t("recovered.message", { duration: formatDuration(session.durationMs) })}
        </AppText>
      </View>
      <Button
        variant="link"
        label={t("recovered.open")}
        onPress={() => navigation.navigate("Debrief", { sessionId: session.id })}
        style={styles.openButton}
        testID="home-recovered-open"
      />
      <IconButton
        icon="xmark"
        iconSize={16}
        color="secondaryText"
        label={t("recovered.dismiss")}
        onPress={onDismiss}
        style={styles.dismissButton}
        testID="home-recovered-dismiss"
      />
    </MascotBubble>
  );
};

const styles = StyleSheet.create({
  title: { paddingRight: 32 },
  openButton: { alignSelf: "flex-start", maxWidth: "100%", marginTop: -2, marginBottom: -8 },
  dismissButton: { position: "absolute", top: 0, right: 0 },
});
