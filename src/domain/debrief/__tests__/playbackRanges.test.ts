import {
  getHesitationRanges,
  getPauseRanges,
  getSentenceRanges,
} from "@/src/domain/debrief/playbackRanges";

import { createHesitations } from "./fixtures";

test("a hesitation at the start plays from 0", () => {
  expect(getHesitationRanges(createHesitations([1000]))).toEqual([{ startMs: 0, endMs: 2500 }]);
});

test("close hesitations play as one range", () => {
  expect(getHesitationRanges(createHesitations([10_000, 12_000, 30_000]))).toEqual([
    { startMs: 7000, endMs: 13_500 },
    { startMs: 27_000, endMs: 31_500 },
  ]);
});

test("a pause plays with the speech on both sides", () => {
  expect(getPauseRanges({ startMs: 10_000, lengthMs: 2000 })).toEqual([
    { startMs: 7500, endMs: 13_500 },
  ]);
});

test("a long pause skips its silence after 5 s", () => {
  expect(getPauseRanges({ startMs: 10_000, lengthMs: 60_000 })).toEqual([
    { startMs: 7500, endMs: 15_000 },
    { startMs: 69_600, endMs: 71_500 },
  ]);
});

test("a sentence plays with a margin on both sides", () => {
  expect(getSentenceRanges({ startMs: 10_000, endMs: 14_000 })).toEqual([
    { startMs: 9600, endMs: 14_400 },
  ]);
});
