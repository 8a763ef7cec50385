export const MAX_TRANSCRIPT_LENGTH = 8000;

/** A sentence boundary before this index would discard too much of a sparsely punctuated text. */
const MIN_SENTENCE_CUT_INDEX = 7000;

const UP_TO_LAST_SENTENCE_END = /^[\s\S]*[.!?…](?=\s)/;
const UP_TO_LAST_WORD_END = /^[\s\S]*\S(?=\s)/;

/** Cuts `transcript` to `MAX_TRANSCRIPT_LENGTH` at the end of a sentence, or else of a word. */
export const truncateTranscript = (transcript: string): string => {
  if (transcript.length <= MAX_TRANSCRIPT_LENGTH) return transcript;

  // The extra character shows whether the limit itself falls on a boundary.
  const prefix = transcript.slice(0, MAX_TRANSCRIPT_LENGTH + 1);
  const wholeSentences = UP_TO_LAST_SENTENCE_END.exec(prefix)?.[0] ?? "";
  if (wholeSentences.length >= MIN_SENTENCE_CUT_INDEX) return wholeSentences;
  return UP_TO_LAST_WORD_END.exec(prefix)?.[0] ?? transcript.slice(0, MAX_TRANSCRIPT_LENGTH);
};
