import { alignWords } from "@/src/recording/wordTiming";

const SEGMENT = {
  startMs: 10_000,
  endMs: 16_000,
  speechRanges: [
    { startMs: 10_300, endMs: 11_300 },
    { startMs: 14_000, endMs: 15_000 },
  ],
};

it("adds the segment's offset to the recognizer's times", () => {
  const speech = { text: "Hi", words: [{ text: "Hi", startMs: 300.4, endMs: 650 }] };

  expect(alignWords(speech, SEGMENT)).toEqual([{ text: "Hi", startMs: 10_300, endMs: 10_650 }]);
});

it("spreads untimed words over the speech by length, and none over the silence", () => {
  expect(alignWords({ text: " we did\nfine. ", words: null }, SEGMENT)).toEqual([
    { text: "we", startMs: 10_300, endMs: 10_700 },
    { text: "did", startMs: 10_700, endMs: 11_300 },
    { text: "fine.", startMs: 14_000, endMs: 15_000 },
  ]);
});

it("keeps a word that straddles a silence on one side of it", () => {
  expect(alignWords({ text: "we doubled that", words: null }, SEGMENT)[1]).toMatchObject({
    endMs: 11_300,
  });
});

it("spreads words over a whole segment that has no speech ranges", () => {
  expect(alignWords({ text: "Hi", words: null }, { ...SEGMENT, speechRanges: [] })).toEqual([
    { text: "Hi", startMs: 10_000, endMs: 16_000 },
  ]);
});

it("returns no words for empty text", () => {
  expect(alignWords({ text: "", words: null }, SEGMENT)).toEqual([]);
});
