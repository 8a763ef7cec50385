import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import { PEAK_INTERVAL_MS } from "@/src/domain/session";

import { PCM_FULL_SCALE } from "./wavFormat";

export const MAX_PEAK = 255;
export const PEAK_SAMPLE_COUNT = PEAK_INTERVAL_MS * SAMPLES_PER_MS;

const FLOOR_DBFS = -60;

/** Returns the peak amplitude of `pcm` in decibels, mapped from `FLOOR_DBFS`..0 to 0..`MAX_PEAK`. */
export const computePeak = (pcm: Int16Array): number => {
  const sampleCount = pcm.length;
  let amplitude = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = pcm[index];
    if (sample > amplitude || sample < -amplitude) {
      amplitude = Math.abs(sample);
    }
  }
  const levelDbfs = 20 * Math.log10(amplitude / PCM_FULL_SCALE);
  return Math.round(MAX_PEAK * Math.max(0, 1 - levelDbfs / FLOOR_DBFS));
};

/** Returns one peak for each `PEAK_INTERVAL_MS` of `pcm`, a final partial interval included. */
export const computePeaks = (pcm: Int16Array): Uint8Array =>
  Uint8Array.from({ length: Math.ceil(pcm.length / PEAK_SAMPLE_COUNT) }, (_, index) =>
    computePeak(pcm.subarray(index * PEAK_SAMPLE_COUNT, (index + 1) * PEAK_SAMPLE_COUNT)),
  );
