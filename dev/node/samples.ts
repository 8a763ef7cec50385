import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";

export const getDurationMs = (samples: Float32Array): number => samples.length / SAMPLES_PER_MS;

export const createSilence = (durationMs: number): Float32Array =>
  new Float32Array(durationMs * SAMPLES_PER_MS);

export const concatenateSamples = (parts: Float32Array[]): Float32Array => {
  const output = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let writeIndex = 0;
  for (const part of parts) {
    output.set(part, writeIndex);
    writeIndex += part.length;
  }
  return output;
};

/** Repeats or truncates `samples` to `sampleCount` samples. */
export const loopSamples = (samples: Float32Array, sampleCount: number): Float32Array =>
  new Float32Array(sampleCount).map((_, index) => samples[index % samples.length]);

export const computeRms = (samples: Float32Array): number =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

export const convertDbToGain = (levelDb: number): number => 10 ** (levelDb / 20);

export const applyGain = (samples: Float32Array, gain: number): Float32Array =>
  samples.map((sample) => sample * gain);

/** Adds `sound` to `target` in place from `offsetMs`, clipping at full scale as a microphone does. */
export const mixInto = (target: Float32Array, sound: Float32Array, offsetMs = 0): void => {
  const overlap = target.subarray(offsetMs * SAMPLES_PER_MS).subarray(0, sound.length);
  for (let index = 0; index < overlap.length; index += 1) {
    overlap[index] = Math.max(-1, Math.min(1, overlap[index] + sound[index]));
  }
};

/** Yields consecutive views of `samples`, each at most `bufferLength` long. */
export function* iterateBuffers(samples: Float32Array, bufferLength: number) {
  for (let startIndex = 0; startIndex < samples.length; startIndex += bufferLength) {
    yield samples.subarray(startIndex, startIndex + bufferLength);
  }
}
