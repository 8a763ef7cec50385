import type { InferenceSession } from "@/modules/hesitation-model";
import { FRAME_SAMPLE_COUNT } from "@/src/domain/detection/frame";
import type { Clock } from "@/src/services/clock/clock";

export type ProbeResult = { scores: number[]; inferenceMs: number };

const PROBE_FRAME_COUNT = 20;
const PROBE_PERIOD_SAMPLE_COUNT = 160;

/** A loud 100 Hz sawtooth. Unlike silence, it excites every band and can overflow float16. */
const PROBE_FRAME = Float32Array.from(
  { length: FRAME_SAMPLE_COUNT },
  (_, index) => (index % PROBE_PERIOD_SAMPLE_COUNT) / PROBE_PERIOD_SAMPLE_COUNT - 0.5,
);

/** An iOS buffer holds five frames, and feedback is due within 20 ms of its arrival. */
const MAX_INFERENCE_MS = 3;

/** Well above float16's rounding error. */
const MAX_SCORE_DIFFERENCE = 0.05;

/** Scores and times a fixed signal, which stays in the state of `session`. */
export const probeSession = (session: InferenceSession, clock: Clock): ProbeResult => {
  // The first call initializes the provider, so it is not timed.
  session.runInference(PROBE_FRAME);
  const scores: number[] = [];
  const startMs = clock.now().getTime();
  for (let frameIndex = 0; frameIndex < PROBE_FRAME_COUNT; frameIndex++) {
    scores.push(...session.runInference(PROBE_FRAME));
  }
  return { scores, inferenceMs: (clock.now().getTime() - startMs) / PROBE_FRAME_COUNT };
};

/** A driver can accept a model and then miscompute it or run too slowly. */
export const assertAcceleratorUsable = (accelerator: ProbeResult, cpu: ProbeResult): void => {
  const scoreDifference = Math.max(
    ...cpu.scores.map((score, index) => Math.abs(score - accelerator.scores[index])),
  );
  if (Number.isNaN(scoreDifference) || scoreDifference > MAX_SCORE_DIFFERENCE) {
    throw new Error(
      `Accelerator scores differ by ${scoreDifference}; the limit is ${MAX_SCORE_DIFFERENCE}.`,
    );
  }
  if (accelerator.inferenceMs > MAX_INFERENCE_MS) {
    throw new Error(
      `Accelerator inferenceMs is ${accelerator.inferenceMs}; the limit is ${MAX_INFERENCE_MS}.`,
    );
  }
};
