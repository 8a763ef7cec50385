import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_TRANSCRIPT_LENGTH } from "@/src/coaching/transcriptLimit";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { IconListItem } from "@/src/components/ui/IconListItem";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useFormatters } from "@/src/hooks/useFormatters";
import { usePreference } from "@/src/hooks/usePreference";

type Props = {
  isVisible: boolean;
  /** The feature that asks. The consent covers both. */
  feature: "analysis" | "live-coach";
  /** Fires once the consent is in force. */
  onConsent: () => void;
  onClose: () => void;
};

export const ConsentSheet = ({ isVisible, feature, onConsent, onClose }: Props) => {
  const { t } = useTranslation("coaching", { keyPrefix: "consent" });
  const { clock } = useDependencies().services;
  const { formatInteger } = useFormatters();
  const [, setConsentDate] = usePreference("aiConsentAt");

  const giveConsent = () => {
    setConsentDate(clock.now());
    onClose();
    onConsent();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`${feature}.title`)}
      description={t("description")}
      onDismiss={onClose}
      testID="consent-sheet"
    >
      <View style={styles.statements}>
        <IconListItem
          icon="align-left"
          title={t("text.title")}
          description={t("text.description", { maxLength: formatInteger(MAX_TRANSCRIPT_LENGTH) })}
        />
        <IconListItem icon="lock" title={t("audio.title")} description={t("audio.description")} />
        <IconListItem
          icon="rotate-left"
          title={t("revocation.title")}
          description={t("revocation.description")}
        />
      </View>
      <Button
        variant="accent"
        label={t(`${feature}.allow`)}
        onPress={giveConsent}
        testID="consent-allow"
      />
      <Button variant="neutral" label={t("decline")} onPress={onClose} testID="consent-decline" />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  statements: { gap: 18, marginBottom: 10 },
});
