import fc from "fast-check";

import { createFrameSplitter } from "@/src/domain/detection/frameSplitter";

const createRamp = (firstValue, length) =>
  Float32Array.from({ length }, (_, index) => firstValue + index);

describe("createFrameSplitter", () => {
  it("holds samples back until they fill a frame", () => {
    const { splitSamples } = createFrameSplitter();

    expect(splitSamples(createRamp(0, 319))).toEqual([]);
    expect(splitSamples(createRamp(319, 1))).toEqual([createRamp(0, 320)]);
  });

  it("returns frames that do not change when the input buffer is reused", () => {
    const buffer = createRamp(0, 320);

    const frames = createFrameSplitter().splitSamples(buffer);
    buffer.fill(0);

    expect(frames).toEqual([createRamp(0, 320)]);
  });

  it("returns every complete frame in order for any buffer lengths", () => {
    const property = fc.property(fc.array(fc.nat(1000)), (bufferLengths) => {
      const { splitSamples } = createFrameSplitter();
      const frames = [];
      let sampleCount = 0;

      for (const length of bufferLengths) {
        frames.push(...splitSamples(createRamp(sampleCount, length)));
        sampleCount += length;
      }

      expect(frames).toHaveLength(Math.floor(sampleCount / 320));
      expect(frames).toEqual(frames.map((_, index) => createRamp(index * 320, 320)));
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
