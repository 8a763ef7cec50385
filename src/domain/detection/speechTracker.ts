import type { Pause, TimeRange } from "@/src/domain/session";

import { FRAME_DURATION_MS } from "./frame";

/** A silence between two utterances is a pause when it is longer than this. */
export const PAUSE_THRESHOLD_MS = 1500;

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_RELEASE_PROBABILITY = 0.35;

/** Speech frames at most this far apart belong to one utterance. */
const MAX_WORD_GAP_MS = 300;

/** An utterance with no more speech than this and no hesitation is a transient: a click, a cough. */
const MAX_TRANSIENT_MS = 400;

/** Noise masks the faint ends of words, so a pause excludes this much next to each utterance. */
const PAUSE_MARGIN_MS = 40;

export type SpeechSummary = {
  /** Total length of the utterances, the gaps between their words included. */
  speechDurationMs: number;
  /** From the first to the last speech; null without speech. */
  speechRange: TimeRange | null;
};

export type SpeechListener = {
  /** Called shortly after the speech that ends the pause has started. */
  onPause?: (pause: Pause) => void;
  /** Called for every frame. `isSpeech` has no look-ahead, so it can be true for a transient. */
  onFrame?: (frame: { endMs: number; isSpeech: boolean }) => void;
};

type Frame = { endMs: number; speechProbability: number; isHesitation: boolean };

type Utterance = TimeRange & { speechMs: number; isConfirmed: boolean };

/** Groups speech frames into utterances and reports the pauses between them. */
export const createSpeechTracker = (listener: SpeechListener) => {
  let isSpeech = false;
  let utterance: Utterance | null = null;
  let speechRange: TimeRange | null = null;
  let speechDurationMs = 0;

  /** Adds the part of a confirmed utterance that the summary does not cover yet. */
  const extendSummary = ({ startMs, endMs }: TimeRange) => {
    const previousEndMs = speechRange?.endMs ?? startMs;
    speechDurationMs += endMs - Math.max(startMs, previousEndMs);
    speechRange = { startMs: speechRange?.startMs ?? startMs, endMs };

    const lengthMs = startMs - previousEndMs - 2 * PAUSE_MARGIN_MS;
    if (lengthMs > PAUSE_THRESHOLD_MS) {
      listener.onPause?.({ startMs: previousEndMs + PAUSE_MARGIN_MS, lengthMs });
    }
  };

  const addSpeechFrame = ({ endMs, isHesitation }: Frame) => {
    const startMs = endMs - FRAME_DURATION_MS;
    if (!utterance || startMs - utterance.endMs > MAX_WORD_GAP_MS) {
      utterance = { startMs, endMs, speechMs: 0, isConfirmed: false };
    }
    utterance.endMs = endMs;
    utterance.speechMs += FRAME_DURATION_MS;
    utterance.isConfirmed ||= isHesitation || utterance.speechMs > MAX_TRANSIENT_MS;
    if (utterance.isConfirmed) {
      extendSummary(utterance);
    }
  };

  const processFrame = (frame: Frame) => {
    const minProbability = isSpeech ? SPEECH_RELEASE_PROBABILITY : SPEECH_START_PROBABILITY;
    isSpeech = frame.isHesitation || frame.speechProbability >= minProbability;
    if (isSpeech) {
      addSpeechFrame(frame);
    }
    listener.onFrame?.({ endMs: frame.endMs, isSpeech });
  };

  const getSummary = (): SpeechSummary => ({ speechDurationMs, speechRange });

  return { processFrame, getSummary };
};
