import type { Language } from "@/src/domain/language";

import { FRAME_DURATION_MS, type FrameScores } from "./frame";
import { createFrameSplitter } from "./frameSplitter";
import { createHesitationDetector, type DetectionListener } from "./hesitationDetector";
import { createSpeechTracker, type SpeechListener, type SpeechSummary } from "./speechTracker";

export type AudioAnalyzerListener = DetectionListener & SpeechListener;

export type AudioAnalyzerOptions = {
  runInference: (frame: Float32Array) => Promise<FrameScores>;
  language: Language;
  sensitivity: number;
  listener: AudioAnalyzerListener;
};

export type AudioAnalyzer = {
  /**
   * Analyzes a buffer of any length. Calls are queued in order, and `samples` can be reused as soon
   * as the call returns. After a failure the frames no longer line up with the recording, so every
   * later call rejects with the same error.
   */
  processSamples(samples: Float32Array): Promise<void>;
  /** Waits for the queue, also a failed one, and ends an open hesitation. Analysis can continue. */
  flush(): Promise<void>;
  getSpeechSummary(): SpeechSummary;
};

/** Finds hesitations, pauses and speech in a 16 kHz mono stream. The sample count is its clock. */
export const createAudioAnalyzer = ({
  runInference,
  language,
  sensitivity,
  listener,
}: AudioAnalyzerOptions): AudioAnalyzer => {
  const frameSplitter = createFrameSplitter();
  const detector = createHesitationDetector({ language, sensitivity, listener });
  const speechTracker = createSpeechTracker(listener);
  let queue = Promise.resolve();
  let endMs = 0;

  const processFrames = async (frames: Float32Array[]) => {
    for (const frame of frames) {
      const scores = await runInference(frame);
      endMs += FRAME_DURATION_MS;
      detector.processFrame(scores, endMs);
      speechTracker.processFrame({
        endMs,
        speechProbability: scores.speechProbability,
        isHesitation: detector.isHesitationOpen(),
      });
    }
  };

  return {
    processSamples: (samples) => {
      const frames = frameSplitter.splitSamples(samples);
      queue = queue.then(() => processFrames(frames));
      return queue;
    },
    flush: () => queue.then(detector.endHesitation, detector.endHesitation),
    getSpeechSummary: speechTracker.getSummary,
  };
};
