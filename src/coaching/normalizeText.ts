/** Reduces `text` to space-separated words without case, accents or punctuation, for comparison. */
export const normalizeText = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/œ/g, "oe")
    // U+02BC is an apostrophe that Unicode classifies as a letter.
    .replace(/(?:[^\p{L}\p{N}]|\u02BC)+/gu, " ")
    .trim();
