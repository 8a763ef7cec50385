import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";
import type { Microphone, PermissionStatus } from "@/src/services/microphone/microphone";

/** The phones capture unprocessed audio, so the browser's voice processing is off. */
const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });

const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const createBrowserMicrophone = (): Microphone => ({
  async getPermission(): Promise<PermissionStatus> {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "prompt" ? "undetermined" : state;
  },

  async requestPermission() {
    try {
      closeStream(await openStream());
      return "granted";
    } catch {
      return "denied";
    }
  },

  async startCapture({ onSamples }) {
    const stream = await openStream();
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    await context.audioWorklet.addModule("/captureProcessor.js");
    const captureNode = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    captureNode.port.onmessage = ({ data }) => onSamples(data);
    context.createMediaStreamSource(stream).connect(captureNode);
    return {
      stop() {
        captureNode.port.onmessage = null;
        closeStream(stream);
        void context.close();
      },
    };
  },
});
