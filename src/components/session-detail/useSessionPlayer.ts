import { useCallback, useRef, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getHesitationCursor, getHesitationPlaybackStartMs } from "@/src/domain/playback";
import { usePlayback } from "@/src/hooks/usePlayback";
import type { SessionOverview } from "@/src/storage/sessionRepository";

/** A player's last position report can be this far from the end of the file. */
const END_TOLERANCE_MS = 250;

export type SessionPlayer = ReturnType<typeof useSessionPlayer>;

/** Adds jumps between hesitations and scrubbing to `usePlayback`. */
export const useSessionPlayer = ({ audioPath, durationMs, hesitations }: SessionOverview) => {
  const playback = usePlayback(audioPath);
  const { store, isPlaying, isAudioMissing, hasFailed, playFrom: startPlayback } = playback;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const wasPlayingBeforeScrub = useRef(false);
  const cursor = useStore(
    store,
    useShallow(({ positionMs }) => getHesitationCursor(hesitations, positionMs, selectedIndex)),
  );

  const playFrom = useCallback(
    (startMs: number) => {
      setSelectedIndex(null);
      startPlayback(startMs);
    },
    [startPlayback],
  );
  const playHesitation = useCallback(
    (index: number) => {
      setSelectedIndex(index);
      startPlayback(getHesitationPlaybackStartMs(hesitations[index].offsetMs));
    },
    [startPlayback, hesitations],
  );
  const resumePlayback = () => startPlayback(store.getState().positionMs);
  const isAtEnd = () => store.getState().positionMs >= durationMs - END_TOLERANCE_MS;

  return {
    store,
    isPlaying,
    isAudioMissing,
    hasFailed,
    cursor,
    playFrom,
    playHesitation,
    togglePlayback: () => {
      if (isPlaying) {
        playback.pause();
      } else if (isAtEnd()) {
        playFrom(0);
      } else {
        resumePlayback();
      }
    },
    seekTo: (positionMs: number) => {
      setSelectedIndex(null);
      playback.seekTo(positionMs);
    },
    /** Pauses, so that the seeks of a drag move only the playhead and not the native player. */
    startScrub: () => {
      wasPlayingBeforeScrub.current = isPlaying;
      playback.pause();
    },
    endScrub: () => {
      if (wasPlayingBeforeScrub.current && !isAtEnd()) {
        resumePlayback();
      }
    },
  };
};
