import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { IconListItem } from "@/src/components/ui/IconListItem";

const TERMS = [
  { name: "payment", icon: "credit-card" },
  { name: "renewal", icon: "arrows-rotate" },
  { name: "cancellation", icon: "calendar-xmark" },
  { name: "refunds", icon: "receipt" },
  { name: "sessions", icon: "lock" },
] as const;

type Props = { isVisible: boolean; onClose: () => void };

export const TermsSheet = ({ isVisible, onClose }: Props) => {
  const { t } = useTranslation("paywall");
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t("terms.title")}
      onDismiss={onClose}
      testID="terms-sheet"
    >
      <View style={styles.terms}>
        {TERMS.map(({ name, icon }) => (
          <IconListItem
            key={name}
            icon={icon}
            title={t(`terms.${name}.title`)}
            description={t(`terms.${name}.description`)}
          />
        ))}
      </View>
      <Button variant="neutral" label={t("acknowledge")} onPress={onClose} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  terms: { gap: 16, marginVertical: 8 },
});
