import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/src/components/ui/Icon";
import { RowCard } from "@/src/components/ui/RowCard";

type Props = { sessionId: string; score: number };

export const TestResultLink = ({ sessionId, score }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const navigation = useNavigation();

  return (
    <RowCard
      title={t("testResult.title", { score })}
      description={t("testResult.description")}
      trailing={<Icon name="chevron-right" size={16} />}
      onPress={() => navigation.navigate("TestResult", { sessionId }, { pop: true })}
      testID="open-test-result"
    />
  );
};
