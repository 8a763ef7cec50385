export const LANGUAGES = ["en", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, as language pickers show it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français" };
