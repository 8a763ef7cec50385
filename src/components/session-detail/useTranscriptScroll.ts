import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { findRangeIndex, type TranscriptParagraph } from "@/src/domain/transcriptLayout";

import type { SessionPlayer } from "./useSessionPlayer";

/** Distance from the middle of the play button to the bottom of its card. */
const PLAY_BUTTON_INSET = 53;

/** Scrolls the transcript to a time, and along with playback while the user reads it. */
export const useTranscriptScroll = (
  paragraphs: TranscriptParagraph[],
  { store }: SessionPlayer,
) => {
  const listRef = useRef<FlashListRef<TranscriptParagraph>>(null);
  const playButtonY = useRef(Infinity);
  const [isPlayerOffscreen, setIsPlayerOffscreen] = useState(false);

  const scrollToTime = (timeMs: number) => {
    const index = findRangeIndex(paragraphs, timeMs);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
    }
  };

  const followPlayback = useEffectEvent((positionMs: number, previousPositionMs: number) => {
    const previousIndex = findRangeIndex(paragraphs, previousPositionMs);
    const hasAdvanced = findRangeIndex(paragraphs, positionMs) === previousIndex + 1;
    if (!isPlayerOffscreen || !hasAdvanced || !listRef.current) {
      return;
    }
    // A user who has scrolled away from the playing paragraph is left where they are.
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (startIndex <= previousIndex && previousIndex <= endIndex) {
      scrollToTime(positionMs);
    }
  });
  useEffect(
    () =>
      store.subscribe((state, previousState) =>
        followPlayback(state.positionMs, previousState.positionMs),
      ),
    [store],
  );

  return {
    listRef,
    isPlayerOffscreen,
    scrollToTime,
    handlePlayerLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      playButtonY.current = layout.y + layout.height - PLAY_BUTTON_INSET;
    },
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsPlayerOffscreen(nativeEvent.contentOffset.y > playButtonY.current),
  };
};
