/** Characters that recognizers and keyboards use as an apostrophe. */
export const APOSTROPHES = "'’‘‛ʼʻʹ′`´＇";

// Babel compiles Unicode property escapes only in regular expression literals.
const ALPHANUMERIC = /[\p{L}\p{M}\p{N}]/u.source;

/** The source of a pattern for one letter or digit. Unicode counts some apostrophes as letters. */
export const WORD_CHARACTER = `(?:(?![${APOSTROPHES}])${ALPHANUMERIC})`;

/** Removes the differences of letter case, accents, ligatures and Unicode form. */
export const normalizeText = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase()
    .replaceAll("œ", "oe");
