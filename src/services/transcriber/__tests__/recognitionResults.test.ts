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

  describe("given two utterances with a pause between them", () => {
    const firstSegments = [
      ["We", 200, 400],
      ["grew.", 400, 900],
    ];
    const secondSegments = [
      ["Sales", 3000, 3400],
      ["doubled", 3400, 3900],
      ["too.", 3900, 4200],
    ];
    const first = createResult("We grew.", ...firstSegments);
    const second = createResult("Sales doubled too.", ...secondSegments);
    const both = createResult("We grew. Sales doubled too.", ...firstSegments, ...secondSegments);

    it.each([
      ["restarts its text after the pause", [first, second]],
      ["restarts its text and repeats the last utterance", [first, second, second]],
      ["restarts its text and then reports all of it", [first, second, both]],
      ["accumulates its text", [first, both, both]],
      ["accumulates its text and repeats the last utterance", [first, both, second]],
    ])("returns each word once when the recognizer %s", (_description, results) => {
      expect(getWordTexts(results)).toEqual(["We", "grew.", "Sales", "doubled", "too."]);
    });
  });

  it("recognizes a second report whose times, case and punctuation differ", () => {
    const texts = getWordTexts([
      createResult("hello there", ["hello", 200, 600], ["there", 600, 900]),
      createResult("Hello, there.", ["Hello,", 230, 630], ["there.", 630, 930]),
    ]);

    expect(texts).toEqual(["Hello,", "there."]);
  });

  it("recognizes a second report that revises the spelling", () => {
    const texts = getWordTexts([
      createResult("Too", ["Too", 200, 600]),
      createResult("Two", ["Two", 200, 600]),
    ]);

    expect(texts).toEqual(["Two"]);
  });

  it("keeps different utterances that are each timed from zero", () => {
    const speech = mergeRecognitionResults([
      createResult("I know.", ["I", 0, 200], ["know.", 200, 600]),
      createResult("I tried it.", ["I", 0, 150], ["tried", 150, 500], ["it.", 500, 700]),
    ]);

    expect(speech).toEqual({ text: "I know. I tried it.", words: null });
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
