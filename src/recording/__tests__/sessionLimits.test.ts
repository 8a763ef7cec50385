import { findReachedLimit } from "@/src/recording/sessionLimits";

it.each([
  [7_199_500, null],
  [7_200_000, "duration-limit"],
])("gives a paid session at %i ms the limit %s", (elapsedMs, expectedLimit) => {
  expect(findReachedLimit({ elapsedMs, isTest: false, remainingQuotaMs: Infinity })).toBe(
    expectedLimit,
  );
});
