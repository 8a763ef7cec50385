import type { createAudioPlayer } from "expo-audio";

import beepSound from "@/assets/sounds/beep.wav";
import type { AudioSession } from "@/src/services/audio-session/audioSession";

import type { Feedback } from "./feedback";

type Dependencies = {
  audioSession: AudioSession;
  createPlayer: typeof createAudioPlayer;
  startVibration: () => Promise<void>;
};

/** Returns the function that beeps. The player rewinds after a beep, so the next needs no seek. */
const loadBeep = (createPlayer: Dependencies["createPlayer"]) => {
  // Without this option, iOS deactivates the audio session after the beep, which ends the capture.
  const player = createPlayer(beepSound, { keepAudioSessionActive: true });
  let isRewound = true;

  const rewindPlayer = async () => {
    // A finished Android player would start again after the seek.
    player.pause();
    await player.seekTo(0, 0, 0);
    isRewound = true;
  };

  player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
    if (didJustFinish) {
      rewindPlayer().catch(console.warn);
    }
  });

  return async () => {
    // An interrupted beep never finishes.
    if (!isRewound) {
      await rewindPlayer();
    }
    isRewound = false;
    player.play();
  };
};

export const createNativeFeedback = (dependencies: Dependencies): Feedback => {
  const { audioSession, createPlayer, startVibration } = dependencies;
  let startBeep: (() => Promise<void>) | undefined;

  return {
    prepare: async () => {
      startBeep ??= loadBeep(createPlayer);
      await audioSession.preparePlayback("mixWithOthers");
    },
    play: (mode) => {
      const playback = mode === "beep" ? startBeep?.() : startVibration();
      // The hesitation is still counted and stored when its feedback fails.
      playback?.catch(console.warn);
    },
  };
};
