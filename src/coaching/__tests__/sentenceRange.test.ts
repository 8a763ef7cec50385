import { createSentenceLocator } from "@/src/coaching/sentenceRange";

const WORDS = ["Bonjour", "!", "J'ai", "peut-être", "réussi.", "Merci."].map((text, index) => ({
  text,
  startMs: index * 1000,
  endMs: index * 1000 + 800,
}));

describe("createSentenceLocator", () => {
  const locateSentence = createSentenceLocator(WORDS);

  it("spans the first to the last word of the sentence", () => {
    expect(locateSentence("j’ai peut-être réussi")).toEqual({
      startMs: 2000,
      endMs: 4800,
    });
  });

  it("returns null for a sentence that was not spoken", () => {
    expect(locateSentence("Merci beaucoup.")).toBeNull();
  });
});
