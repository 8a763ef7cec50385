import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import type { TranscriptItem } from "@/src/domain/transcriptLayout";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createThemedStyles } from "@/src/theme/theme";

/** Ends each word, so that the gap scales with the text. A trailing plain space would collapse. */
const NO_BREAK_SPACE = "\u00A0";
const SPACE_WIDTH = 4.5;

type Props = {
  item: TranscriptItem;
  /** Underlines the token. A press makes it current at once, which is its press feedback. */
  isCurrent: boolean;
  /** Undefined when there is no audio to play. */
  onPress?: (item: TranscriptItem) => void;
};

/** Screen readers skip tokens, and read each paragraph as one element. */
export const TranscriptToken = ({ item, isCurrent, onPress }: Props) => {
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const handlePress = onPress && (() => onPress(item));
  const underline = <View style={styles.underline} />;

  // Most tokens are words, so each is a single native view. Bold would reflow the paragraph.
  if (item.kind === "word") {
    const word = (
      <AppText
        accessible={false}
        role="none"
        color={isCurrent ? "accent" : "text"}
        onPress={handlePress}
        style={styles.word}
      >
        {item.text + NO_BREAK_SPACE}
      </AppText>
    );
    return isCurrent ? (
      <View style={styles.currentWord}>
        {word}
        {underline}
      </View>
    ) : (
      word
    );
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={handlePress} style={styles.highlight}>
      {item.kind === "cautious-phrase" && (
        <AppText weight="bold" color="caution" style={styles.cautiousPhrase}>
          {item.text}
        </AppText>
      )}
      {item.kind === "hesitation" && <Chip tone="hesitation" label={item.text} />}
      {item.kind === "pause" && (
        <Chip tone="positive" label={formatSeconds(item.endMs - item.startMs)} />
      )}
      {isCurrent && underline}
    </Pressable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  word: { maxWidth: "100%", paddingVertical: 3.5 },
  currentWord: { maxWidth: "100%" },
  highlight: {
    maxWidth: "100%",
    minHeight: 30,
    justifyContent: "center",
    paddingRight: SPACE_WIDTH,
  },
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
    bottom: 1,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accent,
  },
}));
