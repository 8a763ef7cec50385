export type PlaybackStatus = { positionMs: number; isPlaying: boolean };

export interface Playback {
  seekTo(positionMs: number): Promise<void>;
  play(): void;
  pause(): void;
  /** Frees the player. Call it before a recording starts, and make no other call after it. */
  release(): void;
}

export interface AudioPlayer {
  /** Loads a file of the `AudioFileStore`. `onStatus` fires about every 100 ms while it plays. */
  load(audioPath: string, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}
