import type { Language } from "@/src/domain/language";
import type { HesitationToken } from "@/src/domain/session";
import type { Tone } from "@/src/theme/theme";

/** Matches the hue of each language's live screen. */
export const LANGUAGE_TONES: Record<Language, Tone> = { en: "accent", fr: "positive" };

/** The first token of a language is the example in prompts. */
export const LANGUAGE_TOKENS: Record<Language, HesitationToken[]> = {
  en: ["um", "uh", "er"],
  fr: ["euh"],
};
