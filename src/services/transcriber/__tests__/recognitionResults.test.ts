import { createRecognitionResult as createResult } from "@/src/services/__tests__/libraryStandIns";
import { mergeRecognitionResults } from "@/src/services/transcriber/recognitionResults";

const getWordTexts = (results) => mergeRecognitionResults(results).words.map((word) => word.text);

describe("mergeRecognitionResults", () => {
  it("concatenates consecutive utterances", () => {
    const speech = mergeRecognitionResults([
      createResult("Hello.", ["Hello.", 210.4, 600]),
      createResult(" Welcome.", ["Welcome.", 3000, 3500]),
    ]);

    expect(speech).toEqual({
      text: "Hello. Welcome.",
      words: [
        { text: "Hello.", startMs: 210, endMs: 600 },
        { text: "Welcome.", startMs: 3000, endMs: 3500 },
      ],
    });
  });

  it("keeps only the last report of an utterance that is reported again", () => {
    const texts = getWordTexts([
      createResult("Hello", ["Hello", 200, 600]),
      createResult("Hello there", ["Hello", 200, 600], ["there", 600, 900]),
    ]);

    expect(texts).toEqual(["Hello", "there"]);
  });

  it("keeps a sentence that the speaker says twice", () => {
    const texts = getWordTexts([
      createResult("Hello", ["Hello", 200, 600]),
      createResult("Hello", ["Hello", 3000, 3400]),
    ]);

    expect(texts).toEqual(["Hello", "Hello"]);
  });

  it("takes punctuation from the transcript when the segments have none", () => {
    const texts = getWordTexts([createResult("Well, yes.", ["well", 200, 400], ["yes", 500, 800])]);

    expect(texts).toEqual(["Well,", "yes."]);
  });

  it("attaches a free-standing question mark to its word", () => {
    const texts = getWordTexts([
      createResult("Ça va ?", ["Ça", 200, 400], ["va", 400, 700], ["?", 700, 700]),
    ]);

    expect(texts).toEqual(["Ça", "va ?"]);
  });

  it("divides a segment of two words between them", () => {
    const { words } = mergeRecognitionResults([createResult("New York", ["New York", 200, 800])]);

    expect(words).toEqual([
      { text: "New", startMs: 200, endMs: 500 },
      { text: "York", startMs: 500, endMs: 800 },
    ]);
  });

  it("limits an Android word that spans a pause to 1 s", () => {
    const { words } = mergeRecognitionResults([createResult("so", ["so", 200, 4999])]);

    expect(words).toEqual([{ text: "so", startMs: 200, endMs: 1200 }]);
  });

  it("gives 300 ms to Android's last word, which has no length", () => {
    const { words } = mergeRecognitionResults([createResult("yes", ["yes", 5000, 5000])]);

    expect(words).toEqual([{ text: "yes", startMs: 5000, endMs: 5300 }]);
  });

  it.each([
    ["no segments", [createResult("one"), createResult("two")]],
    ["segments for one result only", [createResult("one", ["one", 200, 500]), createResult("two")]],
    [
      "zero for every time",
      [createResult("one", ["one", 0, 0]), createResult("two", ["two", 0, 0])],
    ],
    [
      "times that run backward",
      [createResult("one", ["one", 900, 1200]), createResult("two", ["two", 100, 400])],
    ],
  ])("returns the text without word times given %s", (_description, results) => {
    expect(mergeRecognitionResults(results)).toEqual({ text: "one two", words: null });
  });

  it("ignores an empty result", () => {
    expect(getWordTexts([createResult("yes", ["yes", 200, 500]), createResult("")])).toEqual([
      "yes",
    ]);
  });
});
