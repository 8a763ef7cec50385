import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useRecorderState } from "@/src/hooks/useRecorderState";
import { TEXT_VARIANTS } from "@/src/theme/typography";

import { LevelMeter } from "./LevelMeter";

const LOW_QUOTA_MS = 60_000;

/** Returns the remaining quota rounded up to whole seconds, or null while it is not low. */
const useLowQuotaMs = (): number | null => {
  const { preferences, quotaTracker } = useDependencies();
  return useStore(preferences, () => {
    const remainingMs = quotaTracker.getRemainingMs();
    return remainingMs <= LOW_QUOTA_MS ? Math.ceil(remainingMs / 1000) * 1000 : null;
  });
};

const useHint = (isTest: boolean) => {
  const { t } = useTranslation("liveSession");
  const { formatDuration } = useFormatters();
  const isTooQuiet = useRecorderState((state) => state.isTooQuiet);
  const lowQuotaMs = useLowQuotaMs();
  if (isTooQuiet) {
    return { icon: "ear-listen", text: t("tooQuiet") };
  }
  if (!isTest && lowQuotaMs !== null) {
    return { icon: "hourglass-end", text: t("lowQuota", { time: formatDuration(lowQuotaMs) }) };
  }
  return null;
};

type Props = { isTest: boolean; isCompact: boolean };

/** Where there is room it keeps its height while empty, so that a hint does not move the counter. */
const HintLine = ({ isTest, isCompact }: Props) => {
  const hint = useHint(isTest);
  return (
    <View style={[styles.hint, !isCompact && styles.reservedLine]}>
      {hint && (
        <>
          <Icon name={hint.icon} size={16} color="onSolid" />
          <AppText weight="semibold" color="onSolid" style={styles.hintText} testID="live-hint">
            {hint.text}
          </AppText>
        </>
      )}
    </View>
  );
};

/** The level meter and its hint. The screen stays awake while they are shown. */
export const ListeningPanel = ({ isTest, isCompact }: Props) => {
  // Android rejects the deactivation when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.panel}>
      <HintLine isTest={isTest} isCompact={isCompact} />
      <LevelMeter isCompact={isCompact} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: 2 },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  reservedLine: { minHeight: TEXT_VARIANTS.body.lineHeight },
  hintText: { flexShrink: 1 },
});
