import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

export type Resampler = (samples: Float32Array) => Float32Array;

/**
 * Converts a stream to `SAMPLE_RATE_HZ`. Each output sample is the mean of the input over its own
 * period, which also attenuates the frequencies that would alias.
 */
export const createResampler = (inputRateHz: number): Resampler => {
  if (inputRateHz === SAMPLE_RATE_HZ) {
    return (samples) => samples;
  }
  // A tick is 1 / (inputRateHz * SAMPLE_RATE_HZ) s: both periods are integers, so nothing drifts.
  const inputPeriodTicks = SAMPLE_RATE_HZ;
  const outputPeriodTicks = inputRateHz;
  let accumulatedTicks = 0;
  let weightedSum = 0;

  return (samples) => {
    const totalTicks = accumulatedTicks + samples.length * inputPeriodTicks;
    const output = new Float32Array(Math.floor(totalTicks / outputPeriodTicks));
    let outputIndex = 0;
    for (const sample of samples) {
      let remainingTicks = inputPeriodTicks;
      while (remainingTicks > 0) {
        const ticks = Math.min(remainingTicks, outputPeriodTicks - accumulatedTicks);
        weightedSum += sample * ticks;
        accumulatedTicks += ticks;
        remainingTicks -= ticks;
        if (accumulatedTicks === outputPeriodTicks) {
          output[outputIndex++] = weightedSum / outputPeriodTicks;
          accumulatedTicks = 0;
          weightedSum = 0;
        }
      }
    }
    return output;
  };
};
