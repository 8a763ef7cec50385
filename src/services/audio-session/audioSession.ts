import type { InterruptionMode, setAudioModeAsync } from "expo-audio";

type Dependencies = { setAudioMode: typeof setAudioModeAsync };

export type AudioSession = ReturnType<typeof createAudioSession>;

/**
 * Arbitrates iOS's one audio session between the microphone and the players: switching it to
 * playback would end a running capture. See docs/native-audio.md.
 */
export const createAudioSession = ({ setAudioMode }: Dependencies) => {
  let isCapturing = false;

  return {
    /** The stream configures the session itself. A second one would stop along with the first. */
    beginCapture: (): void => {
      if (isCapturing) {
        throw new Error("The microphone is in use. Stop the running capture first.");
      }
      isCapturing = true;
    },

    endCapture: (): void => {
      isCapturing = false;
    },

    /** Makes players audible despite the silent switch, as they already are during a capture. */
    preparePlayback: async (interruptionMode: InterruptionMode): Promise<void> => {
      if (!isCapturing) {
        await setAudioMode({ playsInSilentMode: true, interruptionMode });
      }
    },
  };
};
