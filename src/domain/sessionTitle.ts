export const MAX_TITLE_LENGTH = 60;

export type TitleError = "empty" | "too-long";

// One visible character: a flag, or a code point with its combining marks, skin tones, tag
// characters and zero-width-joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.){0,8}/gu;

/** Trims `text` and replaces pasted line breaks and other control characters with a space. */
export const normalizeTitle = (text: string): string =>
  text.replace(/[\p{Cc}\u2028\u2029]+/gu, " ").trim();

/** Counts the characters of the normalized title as a reader would: an emoji is one. */
export const countTitleCharacters = (text: string): number =>
  normalizeTitle(text).match(CHARACTER_PATTERN)?.length ?? 0;

export const validateTitle = (text: string): TitleError | null => {
  if (!/[^\s\p{Cc}\p{Cf}]/u.test(text)) {
    return "empty";
  }
  return countTitleCharacters(text) > MAX_TITLE_LENGTH ? "too-long" : null;
};
