import { computeMedian, computeQuantile } from "@/scripts/cli/statistics";

describe("computeMedian", () => {
  it.each([
    [[100, 9, 20], 20],
    [[100, 9, 20, 30], 25],
    [[], null],
  ])("of %j is %j", (values, expected) => {
    expect(computeMedian(values)).toBe(expected);
  });
});

describe("computeQuantile", () => {
  it("interpolates between the two nearest ranks", () => {
    expect(computeQuantile([0, 100, 200], 0.75)).toBe(150);
  });
});
