import { analyzeAudio, type AnalysisOptions } from "@/dev/node/analyzeAudio";
import { iterateBuffers } from "@/dev/node/samples";
import { getCpuTimeMs } from "@/scripts/cli/statistics";
import { FRAME_DURATION_MS, SAMPLE_RATE_HZ, type FrameScores } from "@/src/domain/detection/frame";
import {
  createHesitationDetector,
  type Detection,
} from "@/src/domain/detection/hesitationDetector";
import type { Language } from "@/src/domain/language";

import type { Clip } from "./corpus";
import { decodeClip } from "./ffmpeg";

export type InferencePass = {
  clip: Clip;
  detections: Detection[];
  frameScores: FrameScores[];
  /** Excludes decoding. */
  cpuTimeMs: number;
};

/** Streams a clip through the app's analyzer and keeps the model's scores for replay. */
export const runInferencePass = async (
  clip: Clip,
  options: AnalysisOptions,
): Promise<InferencePass> => {
  const frameScores: FrameScores[] = [];
  const runInference = async (frame: Float32Array) => {
    const scores = await options.model.runInference(frame);
    frameScores.push(scores);
    return scores;
  };
  const buffers = iterateBuffers(decodeClip(clip), SAMPLE_RATE_HZ);

  const startCpuTimeMs = getCpuTimeMs();
  const model = { ...options.model, runInference };
  const { hesitations } = await analyzeAudio(buffers, { ...options, model });
  return { clip, detections: hesitations, frameScores, cpuTimeMs: getCpuTimeMs() - startCpuTimeMs };
};

/** Runs the app's detector over stored scores, which do not depend on the sensitivity. */
export const replayDetector = (
  frameScores: FrameScores[],
  language: Language,
  sensitivity: number,
): Detection[] => {
  const detections: Detection[] = [];
  const detector = createHesitationDetector({
    language,
    sensitivity,
    listener: { onHesitationEnd: (detection) => detections.push(detection) },
  });
  frameScores.forEach((scores, frameIndex) =>
    detector.processFrame(scores, (frameIndex + 1) * FRAME_DURATION_MS),
  );
  detector.endHesitation();
  return detections;
};
