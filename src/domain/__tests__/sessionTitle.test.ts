import { countTitleCharacters, normalizeTitle, validateTitle } from "@/src/domain/sessionTitle";

describe("validateTitle", () => {
  it.each(["", "   ", "\n\t", "\u00A0", "\u200B"])("rejects %j as empty", (title) => {
    expect(validateTitle(title)).toBe("empty");
  });

  it("accepts 60 characters between spaces", () => {
    expect(validateTitle(`  ${"a".repeat(60)}  `)).toBeNull();
  });

  it("rejects 61 characters", () => {
    expect(validateTitle("a".repeat(61))).toBe("too-long");
  });

  it("rejects one letter under a thousand combining marks", () => {
    expect(validateTitle(`e${"\u0301".repeat(1000)}`)).toBe("too-long");
  });
});

describe("countTitleCharacters", () => {
  it.each(["é", "e\u0301", "🎤", "❤️", "👍🏽", "🇫🇷", "👨‍👩‍👧‍👦"])("counts %s as one", (character) => {
    expect(countTitleCharacters(character)).toBe(1);
  });
});

describe("normalizeTitle", () => {
  it("replaces a pasted line break with a space", () => {
    expect(normalizeTitle(" Seed\r\npitch\n")).toBe("Seed pitch");
  });
});
