import { useState } from "react";
import { useTranslation } from "react-i18next";

import notices from "@/assets/licenses/notices.json";
import { AppText } from "@/src/components/ui/AppText";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { ListSection } from "@/src/components/ui/ListSection";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";

import { DATASET_NOTICES } from "./datasetNotices";
import type { LicenseNotice } from "./licenseNotice";

export const LicensesScreen = () => {
  const { t } = useTranslation(["settings", "common"]);
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  const closeSheet = () => setSelectedNotice(null);

  const renderRow = (notice: LicenseNotice) => (
    <ListRow
      key={notice.name}
      // A zero-width space lets a long package name wrap after its scope.
      title={notice.name.replace("/", "/\u200B")}
      description={notice.author ? `${notice.author} · ${notice.license}` : notice.license}
      trailing={<Icon name="chevron-right" size={13} color="secondaryText" />}
      onPress={() => setSelectedNotice(notice)}
      testID={`license-${notice.name}`}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("licenses.title")} />} testID="licenses-screen">
      <AppText color="secondaryText">{t("licenses.introduction")}</AppText>
      <ListSection title={t("licenses.datasets")} footer={t("licenses.datasetsFooter")}>
        {DATASET_NOTICES.map(renderRow)}
      </ListSection>
      <ListSection title={t("licenses.fonts")}>{notices.fonts.map(renderRow)}</ListSection>
      <ListSection title={t("licenses.software")}>{notices.software.map(renderRow)}</ListSection>
      {selectedNotice && (
        <BottomSheet
          isVisible
          title={selectedNotice.name}
          description={selectedNotice.author}
          onDismiss={closeSheet}
          testID="license-sheet"
        >
          <AppText selectable variant="footnote" accessibilityLanguage="en">
            {selectedNotice.text}
          </AppText>
          <Button variant="neutral" label={t("common:done")} onPress={closeSheet} />
        </BottomSheet>
      )}
    </Screen>
  );
};
