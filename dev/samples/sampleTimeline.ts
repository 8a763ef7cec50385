import {
  HESITATION_TOKENS,
  type Hesitation,
  type Pause,
  type TranscriptSegment,
  type Word,
} from "@/src/domain/session";
import { MS_PER_MINUTE } from "@/src/domain/rate";

import type { SamplePassage, SampleScript } from "./sampleScripts";

export type SampleTimeline = { words: Word[]; hesitations: Hesitation[]; pauses: Pause[] };

export const SAMPLE_HESITATION_DURATION_MS = 450;

const EDGE_SILENCE_MS = 600;
const SEGMENT_DURATION_MS = 9000;

type ScriptItem = { kind: "word" | "hesitation" | "pause"; text: string; lengthMs: number };

const parsePassage = ({ text, wordsPerMinute }: SamplePassage): ScriptItem[] =>
  text.split(/\s+/).map((item) => {
    const annotation = /^\[(.+)\]$/.exec(item)?.[1];
    if (annotation === undefined) {
      return { kind: "word", text: item, lengthMs: Math.round(MS_PER_MINUTE / wordsPerMinute) };
    }
    return /^\d+$/.test(annotation)
      ? { kind: "pause", text: annotation, lengthMs: Number(annotation) }
      : { kind: "hesitation", text: annotation, lengthMs: SAMPLE_HESITATION_DURATION_MS };
  });

/** Times `script` at its own pace, repeating or cutting it to fill `durationMs`. */
export const createSampleTimeline = (script: SampleScript, durationMs: number): SampleTimeline => {
  const items = script.passages.flatMap(parsePassage);
  const timeline: SampleTimeline = { words: [], hesitations: [], pauses: [] };
  let startMs = EDGE_SILENCE_MS;

  for (let index = 0; ; index++) {
    const { kind, text, lengthMs } = items[index % items.length];
    const endMs = startMs + lengthMs;
    // A repetition needs room for a sentence, and a pause needs speech after it.
    const needsMoreSpeech = kind === "pause" || (index > 0 && index % items.length === 0);
    if (endMs > durationMs - (needsMoreSpeech ? 3000 : EDGE_SILENCE_MS)) {
      return timeline;
    }
    const token = HESITATION_TOKENS.find((candidate) => candidate === text);
    if (kind === "pause") {
      timeline.pauses.push({ startMs, lengthMs });
    } else if (kind === "hesitation" && token) {
      timeline.hesitations.push({ offsetMs: startMs, token, confidence: 0.9 });
    } else {
      timeline.words.push({ text, startMs, endMs });
    }
    startMs = endMs;
  }
};

/** Groups `words` into segments of about the length that the recorder cuts. */
export const createSampleSegments = (
  words: Word[],
  status: TranscriptSegment["status"],
): TranscriptSegment[] => {
  const segments: TranscriptSegment[] = [];
  for (const { startMs, endMs } of words) {
    const lastSegment = segments.at(-1);
    if (lastSegment && startMs < lastSegment.startMs + SEGMENT_DURATION_MS) {
      lastSegment.endMs = endMs;
    } else {
      segments.push({ startMs, endMs, status });
    }
  }
  return segments;
};
