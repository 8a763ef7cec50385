import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createPlaybackController } from "./playbackController";
import { useDependencies } from "./useDependencies";

export type SessionPlayback = ReturnType<typeof usePlayback>;

/**
 * Plays a session's audio while the screen has focus. The position is only in `store`, so that
 * its updates render the components that select it and not the screen.
 */
export const usePlayback = (audioPath: string) => {
  const { audioPlayer, audioFileStore } = useDependencies().services;
  const controller = useMemo(
    () => createPlaybackController({ audioPlayer, audioPath }),
    [audioPlayer, audioPath],
  );
  const state = useStore(
    controller.store,
    useShallow(({ isPlaying, activeKey, hasFailed }) => ({ isPlaying, activeKey, hasFailed })),
  );
  const { data: audioExists } = useQuery({
    queryKey: ["audio-exists", audioPath],
    queryFn: () => audioFileStore.exists(audioPath),
    staleTime: 0,
  });

  // A player that outlived its screen would stop the next recording on iOS.
  useFocusEffect(useCallback(() => controller.release, [controller]));

  return useMemo(
    () => ({ ...controller, ...state, isAudioMissing: audioExists === false }),
    [controller, state, audioExists],
  );
};
