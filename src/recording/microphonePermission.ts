import type { Microphone } from "@/src/services/microphone/microphone";

/**
 * Returns whether the permission is granted. It requests only a missing permission, because on
 * Android a request can move the app to the background even when it shows no dialog.
 */
export const obtainMicrophonePermission = async (microphone: Microphone): Promise<boolean> =>
  (await microphone.getPermission()) === "granted" ||
  (await microphone.requestPermission()) === "granted";
