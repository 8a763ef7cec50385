import { useTranslation } from "react-i18next";

import type { RouteParameters } from "@/src/components/navigation/routes";
import { normalizeTitle, validateTitle } from "@/src/domain/sessionTitle";
import { useDependencies } from "@/src/hooks/useDependencies";

const getDayPeriod = (date: Date) => {
  const hour = date.getHours();
  if (hour >= 5 && hour < 12) {
    return "morning";
  }
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
};

/** A test is named after its topic if that is a valid title; other sessions after the time of day. */
export const useDefaultTitle = ({ isTest, topic }: RouteParameters["LiveSession"]): string => {
  const { t } = useTranslation("liveSession");
  const { clock } = useDependencies().services;
  if (topic !== undefined && validateTitle(topic) === null) {
    return normalizeTitle(topic);
  }
  return t(`defaultTitle.${isTest ? "test" : getDayPeriod(clock.now())}`);
};
