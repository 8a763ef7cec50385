import { Asset } from "expo-asset";

import beepSound from "@/assets/sounds/beep.wav";
import type { Feedback } from "@/src/services/feedback/feedback";

const VIBRATION_DURATION_MS = 200;

export const createBrowserFeedback = (): Feedback => {
  const beep = new Audio(Asset.fromModule(beepSound).uri);
  return {
    prepare: async () => beep.load(),
    play: (mode) => void (mode === "beep" ? beep.play() : navigator.vibrate(VIBRATION_DURATION_MS)),
  };
};
