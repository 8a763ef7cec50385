import type { AudioPlayer as ExpoPlayer, createAudioPlayer } from "expo-audio";

import { clamp } from "@/src/domain/clamp";
import type { AudioSession } from "@/src/services/audio-session/audioSession";

import type { AudioPlayer } from "./audioPlayer";

type Dependencies = {
  audioSession: AudioSession;
  createPlayer: typeof createAudioPlayer;
  getAudioFileUri: (audioPath: string) => string;
};

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the audio session 100 ms after a pause, which can end a new capture.
  keepAudioSessionActive: true,
};

/** A player that starts at the very end reports neither that it plays nor that it has finished. */
const MIN_REMAINING_MS = 100;

const waitUntilLoaded = (player: ExpoPlayer, audioPath: string) =>
  new Promise<void>((resolve, reject) => {
    player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
      if (error) {
        reject(new Error(`Cannot load audioPath "${audioPath}": ${error}`));
      } else if (isLoaded) {
        resolve();
      }
    });
    if (player.isLoaded) {
      resolve();
    }
  });

const seekPlayer = (player: ExpoPlayer, positionMs: number) => {
  // An unknown duration is reported as 0.
  const durationMs = player.duration * 1000 || Infinity;
  const targetMs = clamp(positionMs, 0, durationMs - MIN_REMAINING_MS);
  // The tolerances are zero because iOS defaults to infinite ones.
  return player.seekTo(targetMs / 1000, 0, 0);
};

const releasePlayer = (player: ExpoPlayer) => {
  player.removeAllListeners("playbackStatusUpdate");
  // On Android, `release` alone leaves the player in the module's registry.
  player.remove();
  player.release();
};

export const createNativeAudioPlayer = (dependencies: Dependencies): AudioPlayer => ({
  load: async (audioPath, onStatus) => {
    const { audioSession, createPlayer, getAudioFileUri } = dependencies;
    await audioSession.preparePlayback("doNotMix");
    const player = createPlayer({ uri: getAudioFileUri(audioPath) }, PLAYER_OPTIONS);
    try {
      await waitUntilLoaded(player, audioPath);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }

    let isPlayRequested = false;
    const pausePlayer = () => {
      isPlayRequested = false;
      player.pause();
    };

    player.addListener("playbackStatusUpdate", (status) => {
      // `playing` is false while iOS buffers, which is not a pause.
      const isRunning = status.timeControlStatus !== "paused";
      // expo-audio resumes a player after the background or a call, even one paused in between.
      const wasResumedAutomatically = isRunning && !isPlayRequested;
      // A finished Android player would start again after the next seek.
      if (wasResumedAutomatically || status.didJustFinish) {
        pausePlayer();
      }
      onStatus({
        positionMs: Math.round(status.currentTime * 1000),
        isPlaying: isRunning && isPlayRequested,
      });
    });

    return {
      seekTo: (positionMs) => seekPlayer(player, positionMs),
      play: () => {
        isPlayRequested = true;
        player.play();
      },
      pause: pausePlayer,
      release: () => releasePlayer(player),
    };
  },
});
