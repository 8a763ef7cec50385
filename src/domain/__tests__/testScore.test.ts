import { computeTestScore, getTestVerdict, rankTestScore } from "@/src/domain/testScore";

const COMPLETE_TEST = { durationMs: 60_000, speechDurationMs: 45_000, hesitationCount: 0 };

describe("computeTestScore", () => {
  it.each([
    [0, 100],
    [2, 90],
    [20, 0],
    [27, 0],
  ])("scores %i hesitations as %i", (hesitationCount, expectedScore) => {
    expect(computeTestScore({ ...COMPLETE_TEST, hesitationCount })).toBe(expectedScore);
  });

  it("gives no score to a test that stopped early", () => {
    expect(computeTestScore({ ...COMPLETE_TEST, durationMs: 59_999 })).toBeNull();
  });

  it("gives no score under 20 s of speech", () => {
    expect(computeTestScore({ ...COMPLETE_TEST, speechDurationMs: 19_999 })).toBeNull();
  });

  it("scores exactly 20 s of speech", () => {
    expect(computeTestScore({ ...COMPLETE_TEST, speechDurationMs: 20_000 })).toBe(100);
  });
});

describe("getTestVerdict", () => {
  it.each([
    [100, "flawless"],
    [95, "polished"],
    [90, "polished"],
    [85, "natural"],
    [70, "natural"],
    [65, "noticeable"],
    [40, "noticeable"],
    [35, "frequent"],
  ])("maps %i to %s", (score, expectedVerdict) => {
    expect(getTestVerdict(score)).toBe(expectedVerdict);
  });
});

describe("rankTestScore", () => {
  it.each([
    [80, null, "first"],
    [80, 75, "newBest"],
    [5, 0, "newBest"],
    [80, 80, "equalsBest"],
    [80, 85, "belowBest"],
  ])("ranks %i against an earlier best of %p as %s", (score, bestEarlierScore, expectedRanking) => {
    expect(rankTestScore(score, bestEarlierScore)).toBe(expectedRanking);
  });
});
