import type { Language } from "./language";

// All offsets are milliseconds of recorded audio since the first sample of the session.

export type TimeRange = { startMs: number; endMs: number };

export type Word = TimeRange & { text: string };

export const HESITATION_TOKENS = ["um", "uh", "er", "euh"] as const;

export type HesitationToken = (typeof HESITATION_TOKENS)[number];

export type Hesitation = {
  /** Estimated onset of the sound. */
  offsetMs: number;
  token: HesitationToken;
  confidence: number;
};

export type Pause = { startMs: number; lengthMs: number };

export type CoachTip = { offsetMs: number; text: string };

export const SEGMENT_STATUSES = ["queued", "done", "failed"] as const;

/**
 * A stretch of speech that is transcribed as one unit. "failed" covers every segment without a
 * result, including those recorded while recognition was unavailable; it can be queued again.
 */
export type TranscriptSegment = TimeRange & { status: (typeof SEGMENT_STATUSES)[number] };

export const END_REASONS = [
  "user",
  "test-complete",
  "quota",
  "duration-limit",
  "storage-failure",
  "microphone-failure",
  "model-failure",
  "recovered",
] as const;

export type EndReason = (typeof END_REASONS)[number];

/** A finished session, without its child records. */
export type Session = {
  id: string;
  createdAt: Date;
  title: string;
  language: Language;
  sensitivity: number;
  durationMs: number;
  /** Relative to the documents directory. */
  audioPath: string;
  hesitationCount: number;
  /** Transcribed words, fillers excluded. */
  wordsCount: number;
  pauseCount: number;
  /** Total time classified as speech. */
  speechDurationMs: number;
  /** From the first to the last speech; null when the session has no speech. */
  speechRange: TimeRange | null;
  isTest: boolean;
  testScore: number | null;
  endReason: EndReason;
};

/** Duration of audio that one entry of `SessionDetail.peaks` covers. */
export const PEAK_INTERVAL_MS = 100;

/** A session with its child records, each array ordered by time. */
export type SessionDetail = Session & {
  /** Null until a segment has produced words. */
  transcript: string | null;
  hesitations: Hesitation[];
  pauses: Pause[];
  words: Word[];
  segments: TranscriptSegment[];
  coachTips: CoachTip[];
  /** Level from 0 (silence) to 255 (full scale) for each `PEAK_INTERVAL_MS`. */
  peaks: Uint8Array;
};
