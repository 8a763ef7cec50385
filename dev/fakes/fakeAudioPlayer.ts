import type {
  AudioPlayer,
  Playback,
  PlaybackStatus,
} from "@/src/services/audio-player/audioPlayer";

export type FakePlayback = Playback &
  PlaybackStatus & {
    audioPath: string;
    isReleased: boolean;
    /** Reports that playback has reached `positionMs`. */
    advanceTo(positionMs: number): void;
  };

export type FakeAudioPlayer = AudioPlayer & {
  /** The most recently loaded file. */
  playback: FakePlayback | null;
};

export const createFakeAudioPlayer = (): FakeAudioPlayer => {
  const player: FakeAudioPlayer = {
    playback: null,
    async load(audioPath, onStatus) {
      const updateStatus = (change: Partial<PlaybackStatus>) => {
        const { positionMs, isPlaying } = Object.assign(playback, change);
        onStatus({ positionMs, isPlaying });
      };
      const playback: FakePlayback = {
        audioPath,
        positionMs: 0,
        isPlaying: false,
        isReleased: false,
        seekTo: async (positionMs) => updateStatus({ positionMs }),
        advanceTo: (positionMs) => updateStatus({ positionMs }),
        play: () => updateStatus({ isPlaying: true }),
        pause: () => updateStatus({ isPlaying: false }),
        release: () => void Object.assign(playback, { isPlaying: false, isReleased: true }),
      };
      player.playback = playback;
      return playback;
    },
  };
  return player;
};
