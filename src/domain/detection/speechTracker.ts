import type { Pause, TimeRange } from "@/src/domain/session";

import { FRAME_DURATION_MS } from "./frame";

/** A silence between two utterances is a pause when it is longer than this. */
export const PAUSE_THRESHOLD_MS = 1500;

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_RELEASE_PROBABILITY = 0.35;

/** Speech frames at most this far apart belong to one burst. */
const MAX_FRAME_GAP_MS = 300;

/** A burst with no more speech than this and no hesitation is a click, even close to speech. */
const MAX_CLICK_MS = 120;

/** Bursts at most this far apart belong to one utterance, as in "Well... I agree". */
const MAX_BURST_GAP_MS = 600;

/** An utterance with no more speech than this and no hesitation is a transient, like a cough. */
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

type SpeechSpan = TimeRange & { speechMs: number; hasHesitation: boolean };

/** Appends `next` to `span` when they are at most `maxGapMs` apart, and otherwise returns `next`. */
const joinSpans = (span: SpeechSpan | null, next: SpeechSpan, maxGapMs: number): SpeechSpan =>
  span && next.startMs - span.endMs <= maxGapMs
    ? {
        startMs: span.startMs,
        endMs: next.endMs,
        speechMs: span.speechMs + next.speechMs,
        hasHesitation: span.hasHesitation || next.hasHesitation,
      }
    : next;

const isClick = (burst: SpeechSpan) => !burst.hasHesitation && burst.speechMs <= MAX_CLICK_MS;

const isTransient = (utterance: SpeechSpan) =>
  !utterance.hasHesitation && utterance.speechMs <= MAX_TRANSIENT_MS;

/** Groups speech frames into bursts and bursts into utterances, and reports the pauses. */
export const createSpeechTracker = (listener: SpeechListener) => {
  let isSpeech = false;
  let burst: SpeechSpan | null = null;
  let utterance: SpeechSpan | null = null;
  let utteranceBeforeBurst: SpeechSpan | null = null;
  let speechRange: TimeRange | null = null;
  let speechDurationMs = 0;

  /** Adds the part of an utterance that the summary does not cover yet. */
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
    const frameSpan = { startMs, endMs, speechMs: FRAME_DURATION_MS, hasHesitation: isHesitation };
    burst = joinSpans(burst, frameSpan, MAX_FRAME_GAP_MS);
    if (burst.startMs === startMs) {
      utteranceBeforeBurst = utterance;
    }
    if (isClick(burst)) {
      return;
    }
    utterance = joinSpans(utteranceBeforeBurst, burst, MAX_BURST_GAP_MS);
    if (!isTransient(utterance)) {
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
