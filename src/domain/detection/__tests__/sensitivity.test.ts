import { computeThreshold } from "@/src/domain/detection/sensitivity";

describe("computeThreshold", () => {
  it.each([
    [0, 0.9],
    [50, 0.6],
    [100, 0.3],
  ])("maps sensitivity %d to threshold %d", (sensitivity, expectedThreshold) => {
    expect(computeThreshold(sensitivity)).toBe(expectedThreshold);
  });

  it.each([-1, 101, NaN])("rejects sensitivity %d", (sensitivity) => {
    expect(() => computeThreshold(sensitivity)).toThrow(
      `sensitivity must be between 0 and 100, got ${sensitivity}`,
    );
  });
});
