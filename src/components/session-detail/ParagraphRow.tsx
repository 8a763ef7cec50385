import { memo, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import {
  findRangeIndex,
  listParagraphItems,
  type TranscriptItem,
  type TranscriptParagraph,
  type TranscriptSource,
} from "@/src/domain/transcriptLayout";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { TranscriptToken } from "./TranscriptToken";
import type { SessionPlayer } from "./useSessionPlayer";

/** As playback moves to the next word, two tokens render instead of the whole paragraph. */
const MemoizedToken = memo(TranscriptToken);

type Props = { session: TranscriptSource; paragraph: TranscriptParagraph; player: SessionPlayer };

export const ParagraphRow = ({ session, paragraph, player }: Props) => {
  const { t } = useTranslation("sessionDetail");
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const { isAudioMissing, playFrom, playHesitation } = player;
  const items = useMemo(() => listParagraphItems(session, paragraph), [session, paragraph]);
  const currentIndex = useStore(player.store, ({ positionMs }) =>
    findRangeIndex(items, positionMs),
  );

  const playItem = useCallback(
    (item: TranscriptItem) =>
      item.kind === "hesitation" ? playHesitation(item.hesitationIndex) : playFrom(item.startMs),
    [playFrom, playHesitation],
  );
  const playParagraph = () => playFrom(session.words[paragraph.startWordIndex].startMs);
  const getSpokenText = (item: TranscriptItem) => {
    switch (item.kind) {
      case "word":
        return item.text;
      case "cautious-phrase":
        return t("transcript.spoken.cautiousPhrase", { text: item.text });
      case "hesitation":
        return t("transcript.spoken.hesitation", { text: item.text });
      case "pause":
        return t("transcript.spoken.pause", { length: formatSeconds(item.endMs - item.startMs) });
    }
  };

  return (
    <View
      accessible
      aria-label={items.map(getSpokenText).join(" ")}
      accessibilityActions={
        isAudioMissing ? [] : [{ name: "activate", label: t("transcript.playFromHere") }]
      }
      onAccessibilityAction={playParagraph}
      // VoiceOver's double tap emits this event and not the "activate" action.
      onAccessibilityTap={isAudioMissing ? undefined : playParagraph}
      style={styles.paragraph}
      testID="transcript-paragraph"
    >
      {items.map((item, index) => (
        <MemoizedToken
          key={index}
          item={item}
          isCurrent={index === currentIndex}
          onPress={isAudioMissing ? undefined : playItem}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  paragraph: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
}));
