import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Mascot } from "@/src/components/ui/Mascot";
import { useIsCompactHeight } from "@/src/components/ui/useIsCompactHeight";
import type { Findings } from "@/src/domain/debrief/findings";
import { type Headline, selectHeadline } from "@/src/domain/debrief/headline";
import type { Session } from "@/src/domain/session";
import { useSessionComparison } from "@/src/hooks/sessionQueries";
import { useFormatters } from "@/src/hooks/useFormatters";
import { LAYOUT } from "@/src/theme/theme";

const POSITIVE_KINDS: Headline["kind"][] = ["no-hesitations", "best", "better"];

type Props = { session: Session; findings: Findings };

const getComparisonKey = ({ kind, rateChange }: Headline) => {
  if (rateChange === null) {
    return kind === "short" || kind === "mostly-silent" ? kind : "first";
  }
  if (rateChange === 0) {
    return "same";
  }
  return rateChange < 0 ? "fewer" : "more";
};

export const HeadlineBanner = ({ session, findings }: Props) => {
  const { t } = useTranslation("debrief");
  const { formatDecimal } = useFormatters();
  const isCompact = useIsCompactHeight();
  const { data: baseline } = useSessionComparison(session);
  const headline = baseline && selectHeadline(findings, baseline);

  return (
    <View style={styles.banner}>
      <Mascot
        pose={headline && POSITIVE_KINDS.includes(headline.kind) ? "happy" : "idle"}
        size={isCompact ? 56 : 76}
      />
      {headline && (
        <View style={styles.text} testID="debrief-headline">
          <AppText role="heading" variant={isCompact ? "heading" : "title"}>
            {t(`headline.${headline.kind}`)}
          </AppText>
          <AppText variant="footnote" color="secondaryText">
            {t(`comparison.${getComparisonKey(headline)}`, {
              change: formatDecimal(Math.abs(headline.rateChange ?? 0)),
            })}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: LAYOUT.gap, paddingVertical: 2 },
  text: { flex: 1, gap: 1 },
});
