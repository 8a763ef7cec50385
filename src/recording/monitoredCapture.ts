import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import type { Capture, CaptureListener, Microphone } from "@/src/services/microphone/microphone";

const BUFFER_TIMEOUT_MS = 1000;
const WATCHDOG_INTERVAL_MS = 200;

/** Long, because noise-gated headsets also send zeros during ordinary pauses. */
const MAX_ZERO_SIGNAL_MS = 10_000;

export type MonitoredCaptureListener = CaptureListener & {
  /** Called repeatedly until the capture is stopped. */
  onInterruption(): void;
};

/**
 * Starts a capture and infers interruptions, which streams do not report: during a call iOS stops
 * delivering buffers and Android fills them with zeros. No callback follows `stop`.
 */
export const startMonitoredCapture = async (
  microphone: Microphone,
  listener: MonitoredCaptureListener,
): Promise<Capture> => {
  let isStopped = false;
  let msSinceBuffer = 0;
  let zeroSampleCount = 0;

  const capture = await microphone.startCapture({
    onSamples: (samples) => {
      if (isStopped || samples.length === 0) {
        return;
      }
      listener.onSamples(samples);
      msSinceBuffer = 0;
      const hasSignal = samples.some((sample) => sample !== 0);
      zeroSampleCount = hasSignal ? 0 : zeroSampleCount + samples.length;
      if (zeroSampleCount >= MAX_ZERO_SIGNAL_MS * SAMPLES_PER_MS) {
        listener.onInterruption();
      }
    },
    onError: (error) => {
      if (!isStopped) {
        listener.onError(error);
      }
    },
  });

  // Counts ticks instead of reading a clock: a blocked JavaScript thread delays the buffers too,
  // and produces a single tick however long it was blocked.
  const watchdog = setInterval(() => {
    msSinceBuffer += WATCHDOG_INTERVAL_MS;
    if (msSinceBuffer > BUFFER_TIMEOUT_MS) {
      listener.onInterruption();
    }
  }, WATCHDOG_INTERVAL_MS);

  return {
    stop: () => {
      isStopped = true;
      clearInterval(watchdog);
      capture.stop();
    },
  };
};
