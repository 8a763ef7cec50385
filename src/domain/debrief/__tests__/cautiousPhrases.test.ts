import fc from "fast-check";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { findCautiousPhrases } from "@/src/domain/debrief/cautiousPhrases";
import { ENGLISH_PHRASES } from "@/src/domain/debrief/phrases/englishPhrases";
import { FRENCH_PHRASES } from "@/src/domain/debrief/phrases/frenchPhrases";
import { type Language, LANGUAGES } from "@/src/domain/language";

import { createWords } from "./fixtures";

const findTexts = (text: string, language: Language = "en") =>
  findCautiousPhrases(createWords(text), language).map((phrase) => phrase.text);

const findIds = (text: string, language: Language) =>
  findCautiousPhrases(createWords(text), language).map((phrase) => phrase.phraseId);

/** Reads model-labelled sentences, one a line, with each cautious phrase in square brackets. */
const readSentences = (language: Language, setName: "regression" | "held-out") =>
  readFileSync(join(__dirname, "sentences", `${language}-${setName}.txt`), "utf8")
    .trim()
    .split("\n");

const removeBrackets = (sentence: string) => sentence.replace(/[[\]]/g, "");

const bracketPhrases = (text: string, language: Language) => {
  const words = createWords(text);
  const insertText = (wordIndex: number, charIndex: number, insertedText: string) => {
    const word = words[wordIndex];
    word.text = word.text.slice(0, charIndex) + insertedText + word.text.slice(charIndex);
  };
  for (const phrase of findCautiousPhrases(words, language).reverse()) {
    insertText(phrase.endWordIndex - 1, phrase.endCharIndex, "]");
    insertText(phrase.startWordIndex, phrase.startCharIndex, "[");
  }
  return words.map((word) => word.text).join(" ");
};

test("reports the position of a phrase in time and in the words", () => {
  expect(findCautiousPhrases(createWords("Sauf qu'à mon avis, non."), "fr")).toEqual([
    {
      phraseId: "aMonAvis",
      text: "à mon avis",
      offsetMs: 400,
      endMs: 1600,
      startWordIndex: 1,
      endWordIndex: 4,
      startCharIndex: 3,
      endCharIndex: 4,
    },
  ]);
});

test.each([
  ["finds nothing in an empty transcript", "", []],
  ["matches whole words only", "I thinker and Maybelle guessed", []],
  ["ignores a part of a compound", "a maybe-someday list", []],
  ["omits a filler inside a phrase", "We sort, uh, of won", ["sort of"]],
  ["counts nested phrases once", "I might be wrong here", ["I might be wrong"]],
  ["counts adjacent phrases apart", "I guess maybe we can", ["I guess", "maybe"]],
  ["matches across a segment cut", "By then I. Guess we knew", ["I Guess"]],
  ["stops at the end of a sentence", "Nor was I. Suppose we had failed", []],
  ["stops at a question mark", "Who was I? Think it was easy", []],
  ["reads context across a segment cut", "I believe. In small teams", []],
  ["treats object property names as plain words", "constructor __proto__ maybe", ["maybe"]],
])("%s", (_title, text, expectedTexts) => {
  expect(findTexts(text)).toEqual(expectedTexts);
});

test("finds a phrase inside one result that holds several words", () => {
  expect(findTexts("Well\u00A0I\tguess\nso")).toEqual(["I guess"]);
});

test("joins an elision that the recognizer detached", () => {
  expect(findTexts("j' imagine que non", "fr")).toEqual(["j'imagine"]);
});

test("reports the text in composed Unicode form", () => {
  expect(findTexts("a\u0300 mon avis", "fr")).toEqual(["\u00E0 mon avis"]);
});

describe.each(LANGUAGES)("sentences in %s", (language) => {
  const sentences = readSentences(language, "regression");
  const textArbitrary = fc.constantFrom(...sentences.map(removeBrackets));
  const parameters = { seed: 3, numRuns: 400 };

  test("get their labelled phrases and no others", () => {
    expect(sentences.map((sentence) => bracketPhrases(removeBrackets(sentence), language))).toEqual(
      sentences,
    );
  });

  test("match alike in any case, Unicode form, apostrophe and hyphen, with or without accents", () => {
    const spellingArbitrary = fc.record({
      isUpperCase: fc.boolean(),
      hasAccents: fc.boolean(),
      form: fc.constantFrom("NFC", "NFD"),
      apostrophe: fc.constantFrom(..."'’‘ʼ`´′"),
      hyphen: fc.constantFrom(..."-\u2010\u2011\u2012\u2013\u2212"),
    });
    fc.assert(
      fc.property(textArbitrary, spellingArbitrary, (text, spelling) => {
        const variant = (spelling.isUpperCase ? text.toUpperCase() : text.toLowerCase())
          .normalize("NFD")
          .replace(/\p{M}/gu, (accent) => (spelling.hasAccents ? accent : ""))
          .normalize(spelling.form)
          .replaceAll("'", spelling.apostrophe)
          .replaceAll("-", spelling.hyphen);
        expect(findIds(variant, language)).toEqual(findIds(text, language));
      }),
      parameters,
    );
  });

  test("match alike with a filler at any position", () => {
    const fillerArbitrary = fc.constantFrom(
      ...(language === "en" ? ["um", "Uh,"] : ["euh", "Euh,"]),
    );
    fc.assert(
      fc.property(textArbitrary, fillerArbitrary, fc.nat(), (text, filler, position) => {
        const parts = text.split(" ");
        parts.splice(position % (parts.length + 1), 0, filler);
        expect(findIds(parts.join(" "), language)).toEqual(findIds(text, language));
      }),
      parameters,
    );
  });
});

describe("held-out sentences, which no rule was written for", () => {
  const removePunctuation = (sentence: string) => sentence.toLowerCase().replace(/ ?[.,?!]/g, "");
  const countCorrect = (sentences: string[], language: Language) =>
    sentences.filter((sentence) => bracketPhrases(removeBrackets(sentence), language) === sentence)
      .length;

  test.each([
    ["en", 96],
    ["fr", 99],
  ] as const)("in %s, at least %i are correct", (language, minCount) => {
    expect(countCorrect(readSentences(language, "held-out"), language)).toBeGreaterThanOrEqual(
      minCount,
    );
  });

  test.each([
    ["en", 95],
    ["fr", 99],
  ] as const)("in %s without punctuation, at least %i are correct", (language, minCount) => {
    const sentences = readSentences(language, "held-out").map(removePunctuation);
    expect(countCorrect(sentences, language)).toBeGreaterThanOrEqual(minCount);
  });
});

describe("the catalogs", () => {
  test("have at least 40 phrases each", () => {
    expect(Object.keys(ENGLISH_PHRASES).length).toBeGreaterThanOrEqual(40);
    expect(Object.keys(FRENCH_PHRASES).length).toBeGreaterThanOrEqual(40);
  });

  test("share no id, so each phrase has its own advice", () => {
    expect(Object.keys(ENGLISH_PHRASES).filter((id) => id in FRENCH_PHRASES)).toEqual([]);
  });
});
