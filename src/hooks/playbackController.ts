import { createStore } from "zustand/vanilla";

import type { TimeRange } from "@/src/domain/session";
import type { Playback, PlaybackStatus } from "@/src/services/audio-player/audioPlayer";
import type { Services } from "@/src/services/services";

export type PlaybackState = {
  positionMs: number;
  isPlaying: boolean;
  /** The key given to `playRanges`, for as long as those ranges play. */
  activeKey: string | null;
  /** The last attempt to play failed. The next attempt loads the file again. */
  hasFailed: boolean;
};

type Dependencies = Pick<Services, "audioPlayer"> & { audioPath: string };

const START_TOLERANCE_MS = 1000;

const isNearStart = ({ startMs }: TimeRange, positionMs: number) =>
  Math.abs(positionMs - startMs) <= START_TOLERANCE_MS;

/** Plays one audio file. The file is loaded by the first request to play, never earlier. */
export const createPlaybackController = ({ audioPlayer, audioPath }: Dependencies) => {
  const store = createStore<PlaybackState>(() => ({
    positionMs: 0,
    isPlaying: false,
    activeKey: null,
    hasFailed: false,
  }));

  let pendingLoad: Promise<Playback> | null = null;
  let playback: Playback | null = null;
  /** Incremented by every command, so that a command overtaken during an await does nothing. */
  let latestCommandId = 0;
  let phase: "idle" | "seeking" | "starting" | "playing" = "idle";
  /** The range that is playing, followed by those still to play. */
  let remainingRanges: TimeRange[] = [];

  const pause = (): void => {
    latestCommandId++;
    phase = "idle";
    playback?.pause();
    store.setState({ isPlaying: false, activeKey: null });
  };

  const release = (): void => {
    pause();
    playback?.release();
    playback = null;
    pendingLoad = null;
  };

  const handleStatus = ({ positionMs, isPlaying }: PlaybackStatus): void => {
    // A player reports "not playing" while it buffers, and its old position even after a seek.
    if (phase === "starting" && isPlaying && isNearStart(remainingRanges[0], positionMs)) {
      phase = "playing";
    }
    if (phase !== "playing") {
      return;
    }
    store.setState({ positionMs });
    if (positionMs >= remainingRanges[0].endMs) {
      void startRanges(remainingRanges.slice(1), store.getState().activeKey);
    } else if (!isPlaying) {
      pause();
    }
  };

  const loadPlayback = (): Promise<Playback> => {
    const load = audioPlayer.load(audioPath, handleStatus).then((loadedPlayback) => {
      if (pendingLoad === load) {
        playback = loadedPlayback;
      } else {
        loadedPlayback.release();
      }
      return loadedPlayback;
    });
    return load;
  };

  const startRanges = async (ranges: TimeRange[], activeKey: string | null): Promise<void> => {
    if (ranges.length === 0) {
      pause();
      return;
    }
    const commandId = ++latestCommandId;
    const isLatestCommand = () => commandId === latestCommandId;
    const { startMs } = ranges[0];
    phase = "seeking";
    remainingRanges = ranges;
    store.setState({ positionMs: startMs, isPlaying: true, activeKey, hasFailed: false });

    try {
      pendingLoad ??= loadPlayback();
      const loadedPlayback = await pendingLoad;
      if (isLatestCommand()) {
        await loadedPlayback.seekTo(startMs);
      }
      if (isLatestCommand()) {
        phase = "starting";
        loadedPlayback.play();
      }
    } catch {
      if (isLatestCommand()) {
        release();
        store.setState({ hasFailed: true });
      }
    }
  };

  const playFrom = (startMs: number): void =>
    void startRanges([{ startMs, endMs: Infinity }], null);

  return {
    store,
    playFrom,
    /** Plays `ranges` in order, then pauses. `key` identifies the control that asked. */
    playRanges: (ranges: TimeRange[], key: string): void => void startRanges(ranges, key),
    pause,
    /** Moves the position, and keeps playing only if audio was playing. */
    seekTo: (positionMs: number): void =>
      store.getState().isPlaying ? playFrom(positionMs) : store.setState({ positionMs }),
    /** Frees the native player and keeps the position. Playing again reloads the file. */
    release,
  };
};
