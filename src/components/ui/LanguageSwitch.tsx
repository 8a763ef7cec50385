import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES, LANGUAGES } from "@/src/domain/language";
import { usePreference } from "@/src/hooks/usePreference";

import { SegmentedControl } from "./SegmentedControl";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type Props = { testID: string };

/** Shows and sets the practice language. */
export const LanguageSwitch = ({ testID }: Props) => {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference("language");
  return (
    <SegmentedControl
      label={t("practiceLanguage")}
      options={OPTIONS}
      value={language}
      onChange={setLanguage}
      testID={testID}
    />
  );
};
