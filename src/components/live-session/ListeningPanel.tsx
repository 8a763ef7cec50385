import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useRecorderState } from "@/src/hooks/useRecorderState";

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

type Props = { isTest: boolean };

const useHint = ({ isTest }: Props) => {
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

/** Keeps its height while empty, so that a hint does not move the counter. */
const HintLine = (props: Props) => {
  const hint = useHint(props);
  return (
    <View style={styles.hint}>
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
export const ListeningPanel = ({ isTest }: Props) => {
  // Android rejects the deactivation when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.panel}>
      <HintLine isTest={isTest} />
      <LevelMeter />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: 2 },
  hint: {
    minHeight: 23,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  hintText: { flexShrink: 1 },
});
