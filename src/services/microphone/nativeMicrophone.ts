import type { AudioModule, AudioStreamBuffer } from "expo-audio";

import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";
import type { AudioSession } from "@/src/services/audio-session/audioSession";

import type { CaptureListener, Microphone } from "./microphone";
import { getPermissionStatus } from "./permissionStatus";
import { createResampler, type Resampler } from "./resampler";

type Dependencies = {
  audioModule: Pick<
    typeof AudioModule,
    "AudioStream" | "getRecordingPermissionsAsync" | "requestRecordingPermissionsAsync"
  >;
  audioSession: AudioSession;
};

const STREAM_OPTIONS = { sampleRate: SAMPLE_RATE_HZ, channels: 1, encoding: "float32" };

/** A stream falls back to a hardware format when it cannot convert, and keeps that format. */
const createBufferHandler = (listener: CaptureListener, stopCapture: () => void) => {
  let resample: Resampler | undefined;
  return ({ data, sampleRate, channels }: AudioStreamBuffer) => {
    if (channels !== 1) {
      stopCapture();
      listener.onError(new Error(`The microphone delivered ${channels} channels instead of 1.`));
      return;
    }
    resample ??= createResampler(Math.round(sampleRate));
    listener.onSamples(resample(new Float32Array(data)));
  };
};

export const createNativeMicrophone = ({ audioModule, audioSession }: Dependencies): Microphone => {
  /** A refusal holds until the next launch, although Android would show its dialog once more. */
  let wasRefused = false;

  const getPermission: Microphone["getPermission"] = async () => {
    const status = getPermissionStatus(await audioModule.getRecordingPermissionsAsync());
    return status === "undetermined" && wasRefused ? "denied" : status;
  };

  return {
    getPermission,

    requestPermission: async () => {
      // Android pauses the activity for every request, even for a permission that it has granted.
      if ((await getPermission()) === "granted") {
        return "granted";
      }
      const { granted } = await audioModule.requestRecordingPermissionsAsync();
      wasRefused = !granted;
      return granted ? "granted" : "denied";
    },

    startCapture: async (listener) => {
      const stream = new audioModule.AudioStream(STREAM_OPTIONS);
      audioSession.beginCapture();
      let isStopped = false;

      const stopCapture = () => {
        if (!isStopped) {
          isStopped = true;
          audioSession.endCapture();
          subscription.remove();
          stream.stop();
          stream.release();
        }
      };
      const subscription = stream.addListener(
        "audioStreamBuffer",
        createBufferHandler(listener, stopCapture),
      );

      try {
        await stream.start();
      } catch (error) {
        stopCapture();
        throw error;
      }
      return { stop: stopCapture };
    },
  };
};
