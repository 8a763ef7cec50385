import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Svg from "react-native-svg";

import { Icon } from "@/src/components/ui/Icon";
import { RowCard } from "@/src/components/ui/RowCard";
import { useTrend } from "@/src/hooks/sessionQueries";
import { useFormatters } from "@/src/hooks/useFormatters";

import { TrendLine, type PlotArea } from "./TrendLine";

const SPARKLINE_SIZE = { width: 88, height: 38 };
const SPARKLINE_AREA: PlotArea = { left: 2, right: 82, top: 6, bottom: 32 };

/** Home's link to Sessions, with the latest rate and a sparkline of the trend. */
export const SessionsCard = () => {
  const { t } = useTranslation("sessions");
  const { formatDecimal } = useFormatters();
  const navigation = useNavigation();
  const { data: trend } = useTrend();
  const rates = trend?.points.map(({ rate }) => rate) ?? [];

  const describeTrend = () => {
    if (!trend) {
      return t("homeCard.default");
    }
    const rate = formatDecimal(trend.latestRate);
    if (!trend.endpointsMatchDirection) {
      return t("homeCard.latest", { rate });
    }
    return t(trend.direction === "falling" ? "homeCard.falling" : "homeCard.rising", { rate });
  };

  return (
    <RowCard
      title={t("title")}
      description={describeTrend()}
      trailing={
        rates.length > 1 ? (
          <Svg {...SPARKLINE_SIZE}>
            <TrendLine rates={rates} maxRate={Math.max(1, ...rates)} area={SPARKLINE_AREA} />
          </Svg>
        ) : (
          <Icon name="chart-line" size={20} />
        )
      }
      onPress={() => navigation.navigate("Sessions")}
      testID="sessions-card"
    />
  );
};
