import {
  analyzeAudio,
  analyzeAudioWithFeedback,
  type AnalysisOptions,
  type AudioAnalysis,
} from "@/dev/node/analyzeAudio";
import { readBeepSound, synthesizeVibrationSound } from "@/dev/node/feedbackSounds";
import { applyGain, computeRms, convertDbToGain, getDurationMs, mixInto } from "@/dev/node/samples";

import { synthesizeSteadyNoise } from "./ffmpeg";

const ATTENUATION_DB = 20;
const SIGNAL_TO_NOISE_RATIO_DB = 15;

export const CONDITION_NAMES = ["attenuated", "noise", "beep", "vibration"] as const;

export type ConditionName = (typeof CONDITION_NAMES)[number];

/** Returns a copy of `samples` with steady noise `SIGNAL_TO_NOISE_RATIO_DB` below `signalRms`. */
export const addSteadyNoise = (samples: Float32Array, signalRms: number): Float32Array => {
  const noise = synthesizeSteadyNoise(Math.ceil(getDurationMs(samples)));
  const noiseRms = signalRms * convertDbToGain(-SIGNAL_TO_NOISE_RATIO_DB);
  const mixedSamples = samples.slice();
  mixInto(mixedSamples, applyGain(noise, noiseRms / computeRms(noise)));
  return mixedSamples;
};

export const analyzeUnderCondition = (
  condition: ConditionName,
  samples: Float32Array,
  options: AnalysisOptions,
): Promise<AudioAnalysis> => {
  switch (condition) {
    case "attenuated":
      return analyzeAudio([applyGain(samples, convertDbToGain(-ATTENUATION_DB))], options);
    case "noise":
      return analyzeAudio([addSteadyNoise(samples, computeRms(samples))], options);
    case "beep":
      return analyzeAudioWithFeedback(samples, readBeepSound(), options);
    case "vibration":
      return analyzeAudioWithFeedback(samples, synthesizeVibrationSound(), options);
  }
};
