import { normalizeText, WORD_CHARACTER } from "@/src/domain/debrief/normalizeText";

const WORD = new RegExp(`${WORD_CHARACTER}+`, "gu");

/** Returns the words of `text` without case, accents or punctuation, for comparison. */
export const splitIntoNormalizedWords = (text: string): string[] =>
  normalizeText(text).match(WORD) ?? [];

export const normalizeSentence = (text: string): string => splitIntoNormalizedWords(text).join(" ");
