import { normalizeText } from "@/src/domain/debrief/phrases/tokens";
import { APOSTROPHES } from "@/src/domain/debrief/words";

// Unicode classifies some apostrophes as letters.
const SEPARATORS = new RegExp(`(?:[^\\p{L}\\p{N}]|[${APOSTROPHES}])+`, "gu");

/** Reduces `text` to space-separated words without case, accents or punctuation, for comparison. */
export const normalizeSentence = (text: string): string =>
  normalizeText(text).replace(/œ/g, "oe").replace(SEPARATORS, " ").trim();
