import { View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import { Touchable } from "@/src/components/ui/Touchable";
import type { TranscriptItem } from "@/src/domain/transcriptLayout";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createThemedStyles } from "@/src/theme/theme";

/** Ends each word, so that the gap scales with the text. A trailing plain space would collapse. */
const NO_BREAK_SPACE = "\u00A0";
const SPACE_WIDTH = 4.5;

type Props = {
  item: TranscriptItem;
  isCurrent: boolean;
  /** Undefined when there is no audio to play. */
  onPress?: (item: TranscriptItem) => void;
};

export const TranscriptToken = ({ item, isCurrent, onPress }: Props) => {
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const style = [styles.token, item.kind !== "word" && styles.highlightedToken];

  const renderContent = () => {
    switch (item.kind) {
      case "word":
        // Bold would widen the current word and reflow the paragraph as it plays.
        return (
          <AppText color={isCurrent ? "accent" : "text"}>{item.text + NO_BREAK_SPACE}</AppText>
        );
      case "cautious-phrase":
        return (
          <AppText weight="bold" color="caution" style={styles.cautiousPhrase}>
            {item.text}
          </AppText>
        );
      case "hesitation":
        return <Chip tone="hesitation" label={item.text} />;
      case "pause":
        return <Chip tone="positive" label={formatSeconds(item.endMs - item.startMs)} />;
    }
  };

  if (!onPress) {
    return <View style={style}>{renderContent()}</View>;
  }
  return (
    // A screen reader gets the paragraph as one element, instead of stopping at every word.
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress(item)}
      style={style}
    >
      {renderContent()}
      {isCurrent && <View style={styles.underline} />}
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  token: { maxWidth: "100%", minHeight: 30, justifyContent: "center", paddingVertical: 2 },
  highlightedToken: { paddingRight: SPACE_WIDTH },
  cautiousPhrase: {
    overflow: "hidden",
    borderRadius: 5,
    paddingHorizontal: 3,
    backgroundColor: colors.cautionTint,
  },
  underline: {
    position: "absolute",
    left: 0,
    right: SPACE_WIDTH,
    bottom: 0,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accent,
  },
}));
