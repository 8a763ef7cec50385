import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/src/components/ui/Icon";
import { RowCard } from "@/src/components/ui/RowCard";
import type { SessionSummary } from "@/src/domain/sessionSummary";

type Props = { sessionId: string; summary: SessionSummary | null };

export const DebriefLink = ({ sessionId, summary }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const navigation = useNavigation();

  const describeSummary = ({ wordsPerMinute, pauseCount, cautiousPhraseCount }: SessionSummary) =>
    [
      wordsPerMinute !== null && t("debrief.pace", { wordsPerMinute }),
      t("debrief.pauseCount", { count: pauseCount }),
      cautiousPhraseCount !== null &&
        t("debrief.cautiousPhraseCount", { count: cautiousPhraseCount }),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <RowCard
      title={t("debrief.title")}
      description={summary ? describeSummary(summary) : t("debrief.noSpeech")}
      trailing={<Icon name="chevron-right" size={16} />}
      // `pop` returns to the Debrief that opened this screen, instead of stacking another.
      onPress={() => navigation.navigate("Debrief", { sessionId }, { pop: true })}
      testID="open-debrief"
    />
  );
};
