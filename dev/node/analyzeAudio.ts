import {
  createAudioAnalyzer,
  type AudioAnalyzerListener,
} from "@/src/domain/detection/audioAnalyzer";
import { FRAME_SAMPLE_COUNT, SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import type { Detection } from "@/src/domain/detection/hesitationDetector";
import type { SpeechSummary } from "@/src/domain/detection/speechTracker";
import type { Language } from "@/src/domain/language";
import type { Pause } from "@/src/domain/session";
import type { LoadedModel } from "@/src/services/hesitation-model/hesitationModel";

import { iterateBuffers, mixInto } from "./samples";

/** Assumed time from a detection until the microphone picks up the feedback. */
const FEEDBACK_DELAY_MS = 80;

export type AnalysisOptions = { model: LoadedModel; language: Language; sensitivity: number };

export type AudioAnalysis = SpeechSummary & {
  durationMs: number;
  hesitations: Detection[];
  pauses: Pause[];
};

/** Runs one recording through the app's analyzer, from a reset model state. */
export const analyzeAudio = async (
  buffers: Iterable<Float32Array>,
  { model, language, sensitivity }: AnalysisOptions,
  onDetection?: AudioAnalyzerListener["onDetection"],
): Promise<AudioAnalysis> => {
  const hesitations: Detection[] = [];
  const pauses: Pause[] = [];
  model.resetState();
  const analyzer = createAudioAnalyzer({
    runInference: model.runInference,
    language,
    sensitivity,
    listener: {
      onDetection,
      onHesitationEnd: (detection) => hesitations.push(detection),
      onPause: (pause) => pauses.push(pause),
    },
  });

  let sampleCount = 0;
  for (const samples of buffers) {
    sampleCount += samples.length;
    await analyzer.processSamples(samples);
  }
  await analyzer.flush();

  const durationMs = Math.round(sampleCount / SAMPLES_PER_MS);
  return { durationMs, hesitations, pauses, ...analyzer.getSpeechSummary() };
};

/** Closes the loop: each detection adds `feedbackSound` to the audio that is still to be read. */
export const analyzeAudioWithFeedback = (
  samples: Float32Array,
  feedbackSound: Float32Array,
  options: AnalysisOptions,
): Promise<AudioAnalysis> => {
  const mixedSamples = samples.slice();
  return analyzeAudio(iterateBuffers(mixedSamples, FRAME_SAMPLE_COUNT), options, (detection) =>
    mixInto(mixedSamples, feedbackSound, detection.detectedAtMs + FEEDBACK_DELAY_MS),
  );
};
