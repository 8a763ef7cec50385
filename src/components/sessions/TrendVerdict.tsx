import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/ui/Chip";
import type { Trend } from "@/src/domain/trend";
import { useFormatters } from "@/src/hooks/useFormatters";

const APPEARANCES = {
  falling: { tone: "positive", icon: "arrow-trend-down" },
  rising: { tone: "caution", icon: "arrow-trend-up" },
} as const;

type Props = { trend: Trend };

export const TrendVerdict = ({
  trend: { points, direction, firstRate, endpointsMatchDirection },
}: Props) => {
  const { t } = useTranslation("sessions");
  const { formatDecimal } = useFormatters();

  if (direction === null) {
    return (
      <Chip tone="accent" label={t(points.length === 1 ? "trend.baseline" : "trend.undecided")} />
    );
  }
  if (direction === "flat") {
    return <Chip tone="accent" icon="arrow-right" label={t("trend.flat")} />;
  }
  const label = endpointsMatchDirection
    ? t(`trend.${direction}From`, { rate: formatDecimal(firstRate) })
    : t(`trend.${direction}`);
  return <Chip {...APPEARANCES[direction]} label={label} />;
};
