import fc from "fast-check";

import { createResampler } from "@/src/services/microphone/resampler";

const createOneSecondTone = (frequencyHz, sampleRateHz) =>
  Float32Array.from({ length: sampleRateHz }, (_, index) =>
    Math.cos((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );

const computeAmplitude = (samples) =>
  Math.sqrt((2 * samples.reduce((sum, sample) => sum + sample ** 2, 0)) / samples.length);

const countCycles = (samples) =>
  samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;

describe.each([48_000, 44_100, 22_050, 8000])("createResampler from %i Hz", (inputRateHz) => {
  const resampleTone = () => createResampler(inputRateHz)(createOneSecondTone(440, inputRateHz));

  it("returns 16,000 samples for one second", () => {
    expect(resampleTone()).toHaveLength(16_000);
  });

  it("keeps the frequency of a tone", () => {
    expect(countCycles(resampleTone())).toBe(440);
  });

  it("keeps the amplitude of a tone", () => {
    expect(computeAmplitude(resampleTone())).toBeCloseTo(1, 2);
  });

  it("returns the same samples wherever the input is split", () => {
    const input = createOneSecondTone(440, inputRateHz).subarray(0, 200);
    const expectedSamples = [...createResampler(inputRateHz)(input)];

    fc.assert(
      fc.property(fc.nat(input.length), (splitIndex) => {
        const resample = createResampler(inputRateHz);
        const head = resample(input.subarray(0, splitIndex));
        const tail = resample(input.subarray(splitIndex));
        expect([...head, ...tail]).toEqual(expectedSamples);
      }),
      { seed: 1 },
    );
  });
});

it("attenuates a 15 kHz tone, which would alias to 1 kHz, by 20 dB", () => {
  const output = createResampler(48_000)(createOneSecondTone(15_000, 48_000));

  expect(computeAmplitude(output)).toBeLessThan(0.1);
});
