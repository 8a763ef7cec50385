import { selectHeadline } from "@/src/domain/debrief/headline";

import { createFindings, createHesitations } from "./fixtures";

const FINDINGS_AT_RATE_3 = createFindings({
  hesitations: createHesitations([5000, 25_000, 45_000]),
});

const createBaseline = (previousRate: number, bestEarlierRate: number) => ({
  previous: { hesitationCount: previousRate * 10, durationMs: 600_000 },
  bestEarlierRate,
});

test.each([
  [4.1, 3.5, { kind: "best", rateChange: -1.1 }],
  [4.1, 3, { kind: "better", rateChange: -1.1 }],
  [3.2, 2, { kind: "steady", rateChange: -0.2 }],
  [2, 2, { kind: "worse", rateChange: 1 }],
])("a rate of 3 after %d, with a best of %d, is %j", (previousRate, bestRate, expectedHeadline) => {
  expect(selectHeadline(FINDINGS_AT_RATE_3, createBaseline(previousRate, bestRate))).toEqual(
    expectedHeadline,
  );
});

test("the first session is not called the best", () => {
  const headline = selectHeadline(FINDINGS_AT_RATE_3, { previous: null, bestEarlierRate: null });
  expect(headline).toEqual({ kind: "first", rateChange: null });
});

test("a session without hesitations is praised for it", () => {
  expect(selectHeadline(createFindings(), createBaseline(2, 0)).kind).toBe("no-hesitations");
});

test("a few words in a long silence are neither praised nor compared", () => {
  const findings = createFindings({ speechRange: { startMs: 0, endMs: 3000 } });
  expect(selectHeadline(findings, createBaseline(4, 4))).toEqual({
    kind: "short",
    rateChange: null,
  });
});

test("a rate that silence dilutes is not called the best", () => {
  const findings = createFindings({
    durationMs: 300_000,
    speechRange: { startMs: 0, endMs: 15_000 },
    hesitations: createHesitations([2000, 6000, 11_000]),
  });
  expect(selectHeadline(findings, createBaseline(4, 4))).toEqual({
    kind: "mostly-silent",
    rateChange: null,
  });
});
