import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import type {
  CaptureListener,
  Microphone,
  PermissionStatus,
} from "@/src/services/microphone/microphone";

export type FakeMicrophone = Microphone & {
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  isCapturing(): boolean;
  /** Delivers `samples` in buffers of `bufferSampleCount`, until the capture stops. */
  emitSamples(samples: Float32Array, bufferSampleCount?: number): void;
  emitError(error: Error): void;
};

export const createFakeMicrophone = (): FakeMicrophone => {
  let activeListener: CaptureListener | null = null;

  const microphone: FakeMicrophone = {
    permission: "granted",
    promptAnswer: "granted",
    getPermission: async () => microphone.permission,
    async requestPermission() {
      if (microphone.permission === "undetermined") {
        microphone.permission = microphone.promptAnswer;
      }
      return microphone.permission;
    },
    async startCapture(listener) {
      if (microphone.permission !== "granted") {
        throw new Error(`Capture needs permission "granted", got "${microphone.permission}".`);
      }
      if (activeListener !== null) {
        throw new Error("A capture is already running.");
      }
      activeListener = listener;
      return {
        stop() {
          if (activeListener === listener) {
            activeListener = null;
          }
        },
      };
    },
    isCapturing: () => activeListener !== null,
    emitSamples(samples, bufferSampleCount = 100 * SAMPLES_PER_MS) {
      for (let start = 0; start < samples.length; start += bufferSampleCount) {
        activeListener?.onSamples(samples.slice(start, start + bufferSampleCount));
      }
    },
    emitError(error) {
      const listener = activeListener;
      activeListener = null;
      listener?.onError(error);
    },
  };
  return microphone;
};
