import { getUnixTime } from "date-fns/getUnixTime";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconListItem } from "@/src/components/ui/IconListItem";
import { MicrophoneDeniedNotice } from "@/src/components/ui/MicrophoneDeniedNotice";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { MAX_TEST_SCORE, PENALTY_PER_HESITATION } from "@/src/domain/testScore";
import { getTestTopic } from "@/src/domain/testTopics";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useMicrophoneGate } from "@/src/hooks/useMicrophoneGate";
import { usePreference } from "@/src/hooks/usePreference";

import { TopicSuggestion } from "./TopicSuggestion";

export const TestIntroScreen = ({ navigation }: ScreenProps<"TestIntro">) => {
  const { t } = useTranslation("test");
  const { clock } = useDependencies().services;
  const [language] = usePreference("language");
  const { isMicrophoneDenied, runWithPermission } = useMicrophoneGate();
  // Seeding from the clock varies the first topic between visits.
  const [topicIndex, setTopicIndex] = useState(() => getUnixTime(clock.now()));
  const topic = getTestTopic(topicIndex);

  const startTest = () =>
    navigation.replace("LiveSession", { isTest: true, topic: topic[language] });

  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      footer={
        <Button
          icon="microphone"
          label={t("intro.start")}
          isDisabled={isMicrophoneDenied}
          onPress={() => runWithPermission(startTest)}
          testID="test-start"
        />
      }
      testID="test-intro-screen"
    >
      {isMicrophoneDenied && <MicrophoneDeniedNotice />}
      <TopicSuggestion
        topic={topic}
        language={language}
        onNextTopic={() => setTopicIndex(topicIndex + 1)}
      />
      <Card style={styles.rules}>
        <IconListItem
          icon="stopwatch"
          title={t(`intro.talkTitle.${language}`)}
          description={t("intro.talkDescription")}
        />
        <IconListItem
          icon="trophy"
          title={t("intro.scoreTitle", { maxScore: MAX_TEST_SCORE })}
          description={t("intro.scoreDescription", { penalty: PENALTY_PER_HESITATION })}
        />
        <IconListItem
          icon="infinity"
          title={t("intro.freeTitle")}
          description={t("intro.freeDescription")}
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  rules: { gap: 16 },
});
