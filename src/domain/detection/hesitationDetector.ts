import type { Language } from "@/src/domain/language";
import type { Hesitation, HesitationToken } from "@/src/domain/session";

import type { FrameScores } from "./frame";
import { computeThreshold } from "./sensitivity";

const REFRACTORY_GAP_MS = 400;

/** The detector re-arms below this fraction of the threshold, so one long sound fires once. */
const RELEASE_RATIO = 0.5;

/** "Um" and "uh" differ only in how they end, so the token comes from the last frames. */
const TOKEN_FRAME_COUNT = 5;

// The onset is estimated from the frame at which the probability rose past `RISE_PROBABILITY`,
// which is the lowest release threshold. Unlike the crossing, it is independent of the sensitivity.
const RISE_PROBABILITY = 0.15;
const ONSET_TO_RISE_MS = 140;
const MAX_ONSET_TO_DETECTION_MS = 600;

export type Detection = Hesitation & {
  /** End of the frame that crossed the threshold. */
  detectedAtMs: number;
};

export type DetectionListener = {
  /** Called at the threshold crossing. `token` and `confidence` are provisional. */
  onDetection?: (detection: Detection) => void;
  /** Called once after each `onDetection`, with the final token and the peak confidence. */
  onHesitationEnd?: (detection: Detection) => void;
};

type Options = { language: Language; sensitivity: number; listener: DetectionListener };

/** Turns per-frame scores into one detection per hesitation. */
export const createHesitationDetector = ({ language, sensitivity, listener }: Options) => {
  const threshold = computeThreshold(sensitivity);
  const releaseThreshold = threshold * RELEASE_RATIO;

  let isArmed = true;
  let lastDetectedAtMs = -Infinity;
  let riseMs: number | null = null;
  let openDetection: Detection | null = null;
  let tokenFrames: FrameScores[] = [];

  const selectToken = (): HesitationToken => {
    if (language === "fr") {
      return "euh";
    }
    const umMargin = tokenFrames.reduce((sum, { umScore, uhScore }) => sum + umScore - uhScore, 0);
    return umMargin > 0 ? "um" : "uh";
  };

  const estimateOnsetMs = (detectedAtMs: number): number => {
    const earliestOnsetMs = Math.max(0, lastDetectedAtMs, detectedAtMs - MAX_ONSET_TO_DETECTION_MS);
    return Math.max(earliestOnsetMs, (riseMs ?? detectedAtMs) - ONSET_TO_RISE_MS);
  };

  const startHesitation = (scores: FrameScores, endMs: number) => {
    tokenFrames = [scores];
    openDetection = {
      offsetMs: estimateOnsetMs(endMs),
      detectedAtMs: endMs,
      token: selectToken(),
      confidence: scores.hesitationProbability,
    };
    isArmed = false;
    lastDetectedAtMs = endMs;
    listener.onDetection?.({ ...openDetection });
  };

  /** Ends the open hesitation, if any. The detector stays disarmed until the probability falls. */
  const endHesitation = () => {
    if (openDetection) {
      const detection = { ...openDetection, token: selectToken() };
      openDetection = null;
      listener.onHesitationEnd?.(detection);
    }
  };

  /** Consumes the scores of the frame that ends at `endMs`. */
  const processFrame = (scores: FrameScores, endMs: number) => {
    const probability = scores.hesitationProbability;
    riseMs = probability >= RISE_PROBABILITY ? (riseMs ?? endMs) : null;

    if (probability < releaseThreshold) {
      isArmed = true;
      endHesitation();
    } else if (openDetection) {
      openDetection.confidence = Math.max(openDetection.confidence, probability);
      tokenFrames = [...tokenFrames, scores].slice(-TOKEN_FRAME_COUNT);
    } else if (
      isArmed &&
      probability >= threshold &&
      endMs - lastDetectedAtMs >= REFRACTORY_GAP_MS
    ) {
      startHesitation(scores, endMs);
    }
  };

  const isHesitationOpen = () => openDetection !== null;

  return { processFrame, endHesitation, isHesitationOpen };
};
