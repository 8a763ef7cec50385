import { createSampleSession } from "@/dev/samples/createSampleSession";
import { listParagraphItems, splitIntoParagraphs } from "@/src/domain/transcriptLayout";

/** Word `index` starts at `index` seconds and lasts 500 ms. */
const createWords = (text) =>
  text
    .split(" ")
    .map((word, index) => ({ text: word, startMs: index * 1000, endMs: index * 1000 + 500 }));

const listItems = (source) =>
  splitIntoParagraphs(source.words).flatMap((paragraph) =>
    listParagraphItems({ language: "en", hesitations: [], pauses: [], ...source }, paragraph),
  );

const describeItems = (source) =>
  listItems(source).map(({ kind, text }) => (kind === "word" ? text : `<${text ?? kind}>`));

const countParagraphWords = (text) =>
  splitIntoParagraphs(createWords(text)).map(
    ({ startWordIndex, endWordIndex }) => endWordIndex - startWordIndex,
  );

describe("splitIntoParagraphs", () => {
  it("splits at the first sentence end after 35 words", () => {
    const sentence = `${"word ".repeat(19)}end.`;

    expect(countParagraphWords([sentence, sentence, sentence].join(" "))).toEqual([40, 20]);
  });

  it("splits unpunctuated text every 70 words", () => {
    expect(countParagraphWords("word ".repeat(150).trim())).toEqual([70, 70, 10]);
  });
});

describe("listParagraphItems", () => {
  it("orders hesitations and pauses among the words", () => {
    const words = [
      { text: "Hello.", startMs: 0, endMs: 500 },
      { text: "Welcome", startMs: 3500, endMs: 4000 },
    ];
    const pauses = [{ startMs: 500, lengthMs: 2400 }];
    const hesitations = [{ offsetMs: 2900, token: "uh" }];

    expect(describeItems({ words, pauses, hesitations })).toEqual([
      "Hello.",
      "<pause>",
      "<uh>",
      "Welcome",
    ]);
  });

  it("shows a filler once when it was both detected and transcribed", () => {
    const hesitations = [{ offsetMs: 1100, token: "um" }];

    expect(describeItems({ words: createWords("We um, won"), hesitations })).toEqual([
      "We",
      "<um>",
      "won",
    ]);
  });

  it("keeps a transcribed filler that was not detected", () => {
    expect(describeItems({ words: createWords("We um, won") })).toEqual(["We", "um,", "won"]);
  });

  it("joins the words of a cautious phrase", () => {
    expect(describeItems({ words: createWords("I think we won") })).toEqual([
      "<I think>",
      "we",
      "won",
    ]);
  });

  it("marks a cautious phrase that spans two paragraphs", () => {
    const words = createWords(`${"word ".repeat(69)}I think we won`);

    expect(describeItems({ words }).slice(69)).toEqual(["<I>", "<think>", "we", "won"]);
  });

  it("lists every hesitation of a session exactly once", () => {
    const items = listItems(createSampleSession()).filter(({ kind }) => kind === "hesitation");

    expect(items.map(({ hesitationIndex }) => hesitationIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});
