import { FRAME_DURATION_MS } from "@/src/domain/detection/frame";
import type { TimeRange } from "@/src/domain/session";
import type { SpeechSegment } from "@/src/storage/transcriptRepository";

export const MIN_SEGMENT_MS = 6000;
export const MAX_SEGMENT_MS = 12_000;

/** Audio kept before the first speech frame, because the model reports an onset late. */
const LEAD_IN_MS = 300;

/** A silence this long lies between words, not inside one. */
const CUT_SILENCE_MS = 300;

/** Isolated speech shorter than this is a click, not a word. */
const MIN_SPEECH_MS = 120;

export type Segmenter = {
  addFrame(frame: { endMs: number; isSpeech: boolean }): void;
  /** Closes the open segment at the last frame, however short it is. More frames may follow. */
  flush(): void;
};

export const sumDurationsMs = (ranges: TimeRange[]): number =>
  ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0);

/** Returns the middle of the longest silence after `MIN_SEGMENT_MS`, or the end if there is none. */
const findForcedCutMs = ({ startMs, endMs, speechRanges }: SpeechSegment): number => {
  let cutMs = endMs;
  let longestSilenceMs = 0;
  speechRanges.forEach((range, index) => {
    const silenceMs = (speechRanges[index + 1]?.startMs ?? endMs) - range.endMs;
    if (range.endMs - startMs >= MIN_SEGMENT_MS && silenceMs > longestSilenceMs) {
      longestSilenceMs = silenceMs;
      cutMs = range.endMs + silenceMs / 2;
    }
  });
  return cutMs;
};

/** Splits speech into segments for the recognizer. Silence between segments belongs to none. */
export const createSegmenter = (onSegment: (segment: SpeechSegment) => void): Segmenter => {
  let speechRanges: TimeRange[] = [];
  let previousCutMs = 0;
  let positionMs = 0;

  const getStartMs = () => Math.max(previousCutMs, speechRanges[0].startMs - LEAD_IN_MS);

  const cutSegment = (cutMs: number) => {
    const segment = {
      startMs: getStartMs(),
      endMs: cutMs,
      speechRanges: speechRanges.filter((range) => range.startMs < cutMs),
    };
    const continuesSpeech = previousCutMs > 0 && speechRanges[0].startMs === previousCutMs;
    speechRanges = speechRanges.slice(segment.speechRanges.length);
    previousCutMs = cutMs;
    if (continuesSpeech || sumDurationsMs(segment.speechRanges) >= MIN_SPEECH_MS) {
      onSegment(segment);
    }
  };

  const addSpeechFrame = (endMs: number) => {
    const startMs = endMs - FRAME_DURATION_MS;
    const lastRange = speechRanges.at(-1);
    if (lastRange?.endMs === startMs) {
      lastRange.endMs = endMs;
    } else {
      speechRanges.push({ startMs, endMs });
    }
  };

  return {
    addFrame: ({ endMs, isSpeech }) => {
      positionMs = endMs;
      if (isSpeech) {
        addSpeechFrame(endMs);
      }
      const lastRange = speechRanges.at(-1);
      if (!lastRange) {
        return;
      }
      const startMs = getStartMs();
      if (endMs - startMs >= MIN_SEGMENT_MS && endMs - lastRange.endMs >= CUT_SILENCE_MS) {
        cutSegment(endMs);
      } else if (endMs + FRAME_DURATION_MS - startMs > MAX_SEGMENT_MS) {
        cutSegment(findForcedCutMs({ startMs, endMs, speechRanges }));
      }
    },
    flush: () => {
      if (speechRanges.length > 0) {
        cutSegment(positionMs);
      }
    },
  };
};
