import type { MemoryAudioFileStore } from "@/dev/fakes/memoryAudioFileStore";
import type { AudioPlayer } from "@/src/services/audio-player/audioPlayer";

const STATUS_INTERVAL_MS = 100;

export const createBrowserAudioPlayer = (audioFileStore: MemoryAudioFileStore): AudioPlayer => ({
  async load(audioPath, onStatus) {
    const blob = new Blob([audioFileStore.getBytes(audioPath)], { type: "audio/wav" });
    const audio = new Audio(URL.createObjectURL(blob));
    const reportStatus = () =>
      onStatus({ positionMs: audio.currentTime * 1000, isPlaying: !audio.paused });
    audio.onplay = audio.onpause = reportStatus;
    const timer = setInterval(() => audio.paused || reportStatus(), STATUS_INTERVAL_MS);

    return {
      async seekTo(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      // `play` rejects when `pause` follows before the sound starts.
      play: () => void audio.play().catch(reportStatus),
      pause: () => audio.pause(),
      release() {
        clearInterval(timer);
        audio.onpause = null;
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
});
