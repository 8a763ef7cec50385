import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { ErrorNotice } from "@/src/components/ui/ErrorNotice";
import { MAX_TEST_SCORE } from "@/src/domain/testScore";
import { useDependencies } from "@/src/hooks/useDependencies";

type Props = { score: number };

export const ShareScoreButton = ({ score }: Props) => {
  const { t } = useTranslation("test");
  const { system } = useDependencies().services;
  const scoreText = t("result.shareText", { score, maxScore: MAX_TEST_SCORE });
  const sharing = useMutation({
    mutationFn: () =>
      system.shareText(system.storeUrl === null ? scoreText : `${scoreText}\n${system.storeUrl}`),
  });
  return (
    <>
      {sharing.isError && <ErrorNotice message={t("result.shareFailure")} />}
      <Button
        icon="arrow-up-from-bracket"
        label={t("result.share")}
        onPress={sharing.mutate}
        testID="test-share"
      />
    </>
  );
};
