import { findChangedWords } from "@/src/coaching/changedWords";

describe("findChangedWords", () => {
  const pair = { original: "I think we kind of grew.", improved: "We grew by half." };

  it("marks the removed words of the original", () => {
    expect(findChangedWords(pair).original).toEqual([
      { text: "I think", isChanged: true },
      { text: "we", isChanged: false },
      { text: "kind of", isChanged: true },
      { text: "grew.", isChanged: false },
    ]);
  });

  it("marks the added words of the improvement", () => {
    const changedSpans = findChangedWords(pair).improved.filter(({ isChanged }) => isChanged);

    expect(changedSpans).toEqual([{ text: "by half.", isChanged: true }]);
  });

  it("marks a leading hedge that repeats the next word", () => {
    const { original } = findChangedWords({ original: "I think I led.", improved: "I led." });

    expect(original[0]).toEqual({ text: "I think", isChanged: true });
  });

  it("keeps the spelling of each sentence", () => {
    const texts = findChangedWords(pair).improved.map(({ text }) => text);

    expect(texts.join(" ")).toBe("We grew by half.");
  });
});
