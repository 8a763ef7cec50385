import { countSpokenWords, isFillerWord, joinWords } from "@/src/domain/debrief/words";

import { createWords } from "./fixtures";

describe("isFillerWord", () => {
  test.each(["um", "Um,", "UHH", "er", "erm…", "hmm."])("accepts %s in English", (text) => {
    expect(isFillerWord(text, "en")).toBe(true);
  });

  test.each(["euh", "Euh,", "heu", "euhm", "hum"])("accepts %s in French", (text) => {
    expect(isFillerWord(text, "fr")).toBe(true);
  });

  test.each([
    ["umbrella", "en"],
    ["err", "en"],
    ["hum", "en"],
    ["eu", "fr"],
    ["heure", "fr"],
  ] as const)("rejects the word %s in %s", (text, language) => {
    expect(isFillerWord(text, language)).toBe(false);
  });
});

describe("countSpokenWords", () => {
  test("excludes fillers", () => {
    expect(countSpokenWords(createWords("We, um, shipped it"), "en")).toBe(3);
  });

  test("excludes detached punctuation", () => {
    expect(countSpokenWords(createWords("Ça marche !"), "fr")).toBe(2);
  });

  test.each(["j'ai fini", "j’ ai fini"])("counts the elision in %p as one word", (text) => {
    expect(countSpokenWords(createWords(text), "fr")).toBe(2);
  });

  test("counts each word of a result that holds several", () => {
    expect(countSpokenWords([{ text: "New York", startMs: 0, endMs: 500 }], "en")).toBe(2);
  });
});

describe("joinWords", () => {
  test("attaches detached punctuation and elisions", () => {
    expect(joinWords(createWords("Oui , j' ai fini ."))).toBe("Oui, j'ai fini.");
  });
});
