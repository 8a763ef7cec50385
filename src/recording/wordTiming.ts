import type { TimeRange, Word } from "@/src/domain/session";
import type { RecognizedSpeech } from "@/src/services/transcriber/transcriber";
import type { SpeechSegment } from "@/src/storage/transcriptRepository";

import { sumDurationsMs } from "./segmenter";

/** Places an interval of speech time, which skips silence, in the range that holds its middle. */
const convertToSessionTime = (interval: TimeRange, speechRanges: TimeRange[]): TimeRange => {
  const middleMs = (interval.startMs + interval.endMs) / 2;
  let precedingSpeechMs = 0;
  for (const range of speechRanges) {
    const precedingSilenceMs = range.startMs - precedingSpeechMs;
    if (middleMs + precedingSilenceMs <= range.endMs) {
      return {
        startMs: Math.max(range.startMs, Math.round(interval.startMs + precedingSilenceMs)),
        endMs: Math.min(range.endMs, Math.round(interval.endMs + precedingSilenceMs)),
      };
    }
    precedingSpeechMs += range.endMs - range.startMs;
  }
  throw new RangeError(`Speech time ${middleMs} ms exceeds the total of ${precedingSpeechMs} ms.`);
};

/** Divides `speechRanges` among the words of `text`, in proportion to their character counts. */
const spreadWords = (text: string, speechRanges: TimeRange[]): Word[] => {
  const tokens = text.split(/\s+/).filter((token) => token !== "");
  const msPerCharacter = sumDurationsMs(speechRanges) / tokens.join("").length;
  let characterCount = 0;
  return tokens.map((token) => {
    const startMs = characterCount * msPerCharacter;
    characterCount += token.length;
    const endMs = characterCount * msPerCharacter;
    return { text: token, ...convertToSessionTime({ startMs, endMs }, speechRanges) };
  });
};

/** Returns the words of `segment` in session time, estimating the times if `speech` has none. */
export const alignWords = (speech: RecognizedSpeech, segment: SpeechSegment): Word[] => {
  if (speech.words === null) {
    const { speechRanges } = segment;
    return spreadWords(speech.text, speechRanges.length > 0 ? speechRanges : [segment]);
  }
  const addOffset = (timeMs: number) =>
    Math.min(segment.endMs, segment.startMs + Math.round(timeMs));
  return speech.words.map((word) => ({
    text: word.text,
    startMs: addOffset(word.startMs),
    endMs: addOffset(word.endMs),
  }));
};
