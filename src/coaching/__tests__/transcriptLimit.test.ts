import fc from "fast-check";

import { truncateTranscript } from "@/src/coaching/transcriptLimit";

describe("truncateTranscript", () => {
  it("keeps a transcript of exactly 8,000 characters", () => {
    expect(truncateTranscript("abc ".repeat(2000))).toHaveLength(8000);
  });

  it("cuts at the end of the last sentence that fits", () => {
    const sentence = "We shipped the product in May. ";

    expect(truncateTranscript(sentence.repeat(300))).toBe(sentence.repeat(258).trim());
  });

  it("cuts at the end of a word when the last sentence ends early", () => {
    expect(truncateTranscript(`Hello. ${"speaking ".repeat(1000)}`)).toBe(
      `Hello. ${"speaking ".repeat(888).trim()}`,
    );
  });

  it("cuts text without spaces at 8,000 characters", () => {
    expect(truncateTranscript("a".repeat(9000))).toHaveLength(8000);
  });

  it("always returns whole words from the start, within the limit", () => {
    const words = fc.constantFrom("I", "led", "l’équipe", "3.5", "done.", "vraiment ?", "🎤");
    fc.assert(
      fc.property(fc.array(words, { minLength: 1 }), (phrase) => {
        const transcript = `${phrase.join(" ")} `.repeat(4001);
        const result = truncateTranscript(transcript);

        expect(result.length).toBeLessThanOrEqual(8000);
        expect(transcript.startsWith(`${result} `)).toBe(true);
      }),
      { seed: 8000 },
    );
  });
});
