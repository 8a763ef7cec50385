import fc from "fast-check";

import { computeTrend, computeTrendDirection } from "@/src/domain/trend";

const createSessions = (rates) =>
  rates.map((rate, index) => ({
    id: `session-${index}`,
    createdAt: new Date(2027, 0, index + 1),
    sensitivity: 50,
    durationMs: 600_000,
    hesitationCount: rate * 10,
  }));

const rateArbitrary = fc.integer({ min: 0, max: 300 }).map((tenths) => tenths / 10);

describe("computeTrendDirection", () => {
  it.each([
    ["falling", [8.6, 7.4, 8, 6.1, 6.5, 5.2, 4.4, 4.9, 4, 2.9]],
    ["rising", [2, 2.5, 3, 5, 6]],
    ["flat", [5, 5.3, 4.8, 5.1, 4.9, 5.2]],
  ])("reports %s for %j", (expected, rates) => {
    expect(computeTrendDirection(rates)).toBe(expected);
  });

  it("reports no direction for four sessions", () => {
    expect(computeTrendDirection([9, 7, 5, 3])).toBeNull();
  });

  it("reports a drop of under a tenth as flat", () => {
    expect(computeTrendDirection([20, 20, 20, 19, 19, 19])).toBe("flat");
  });

  it("keeps a falling direction after one high rate", () => {
    expect(computeTrendDirection([9, 8, 8, 7, 5, 4, 4, 3, 15])).toBe("falling");
  });

  it("keeps a constant history flat whatever one rate becomes", () => {
    const lengthArbitrary = fc.integer({ min: 5, max: 20 });
    fc.assert(
      fc.property(lengthArbitrary, fc.nat(), rateArbitrary, (length, index, outlier) => {
        const rates = new Array(length).fill(6).with(index % length, outlier);

        expect(computeTrendDirection(rates)).toBe("flat");
      }),
      { seed: 1 },
    );
  });

  it("never reverses when one rate changes", () => {
    const ratesArbitrary = fc.array(rateArbitrary, { minLength: 5, maxLength: 20 });
    fc.assert(
      fc.property(ratesArbitrary, fc.nat(), (rates, index) => {
        const directions = [0, 100].map((outlier) =>
          computeTrendDirection(rates.with(index % rates.length, outlier)),
        );

        expect(directions.sort()).not.toEqual(["falling", "rising"]);
      }),
      { seed: 2 },
    );
  });
});

describe("computeTrend", () => {
  it("returns null without sessions", () => {
    expect(computeTrend([])).toBeNull();
  });

  it("gives the first and latest rates", () => {
    expect(computeTrend(createSessions([9, 8, 6, 4, 3]))).toMatchObject({
      firstRate: 9,
      latestRate: 3,
      endpointsMatchDirection: true,
    });
  });

  it("flags a latest rate that contradicts the direction", () => {
    expect(computeTrend(createSessions([9, 8, 8, 7, 5, 4, 4, 3, 15]))).toMatchObject({
      direction: "falling",
      endpointsMatchDirection: false,
    });
  });
});
