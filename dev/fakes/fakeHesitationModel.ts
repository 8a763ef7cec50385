import { SAMPLES_PER_MS, type FrameScores } from "@/src/domain/detection/frame";
import type { HesitationModel } from "@/src/services/hesitation-model/hesitationModel";

// The fake model classifies a frame by its amplitude, and `createFakeAudio` writes signals at
// those amplitudes. Together they script a session of any length without running inference.

const MIN_SPEECH_AMPLITUDE = 0.01;
const MIN_HESITATION_AMPLITUDE = 0.3;

const AMPLITUDE_ENVELOPES = {
  silence: () => 0.0005,
  speech: (timeMs: number) => 0.015 + 0.25 * (Math.sin(timeMs / 170) * Math.sin(timeMs / 610)) ** 4,
  hesitation: () => 0.35,
};

export type FakeAudioPart = [kind: keyof typeof AMPLITUDE_ENVELOPES, durationMs: number];

/** Example: `createFakeAudio(["speech", 3000], ["hesitation", 400], ["silence", 2000])`. */
export const createFakeAudio = (...parts: FakeAudioPart[]): Float32Array => {
  const totalMs = parts.reduce((sum, [, durationMs]) => sum + durationMs, 0);
  const samples = new Float32Array(totalMs * SAMPLES_PER_MS);
  let timeMs = 0;
  for (const [kind, durationMs] of parts) {
    for (const endMs = timeMs + durationMs; timeMs < endMs; timeMs++) {
      const polarity = timeMs % 8 < 4 ? 1 : -1;
      const sample = polarity * AMPLITUDE_ENVELOPES[kind](timeMs);
      samples.fill(sample, timeMs * SAMPLES_PER_MS, (timeMs + 1) * SAMPLES_PER_MS);
    }
  }
  return samples;
};

const scoreFrame = (frame: Float32Array): FrameScores => {
  const amplitude = Math.abs(frame[frame.length - 1]);
  return {
    hesitationProbability: amplitude >= MIN_HESITATION_AMPLITUDE ? 0.95 : 0,
    umScore: 0.8,
    uhScore: 0.2,
    speechProbability: amplitude >= MIN_SPEECH_AMPLITUDE ? 1 : 0,
  };
};

export const createFakeHesitationModel = (): HesitationModel => ({
  load: async () => ({
    runInference: async (frame) => scoreFrame(frame),
    resetState: () => {},
    unload: async () => {},
  }),
});
