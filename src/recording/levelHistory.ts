import { PEAK_INTERVAL_MS } from "@/src/domain/session";

/** Number of most recent levels that the live meter shows. */
export const LEVEL_COUNT = 46;

/** Speech whose peak is lower, about -48 dBFS, is too far from the microphone to be trusted. */
const MIN_AUDIBLE_PEAK = 50;

/** Longer than a deliberate pause, which must not read as a problem. */
const TOO_QUIET_AFTER_MS = 6000;

/** The audio of one `PEAK_INTERVAL_MS`. */
export type Level = { endMs: number; peak: number; isHesitation: boolean };

/** Keeps the recent levels for the live meter. `getLevels` returns a new array after a change. */
export const createLevelHistory = () => {
  let levels: readonly Level[] = [];
  let isHesitationOpen = false;
  let hasHesitation = false;
  let hasSpeech = false;
  let quietMs = 0;

  return {
    markSpeech: () => {
      hasSpeech = true;
    },
    /** Marks the levels from `offsetMs`, which is in the past, until `endHesitation`. */
    startHesitation: (offsetMs: number) => {
      isHesitationOpen = true;
      hasHesitation = true;
      levels = levels.map((level) =>
        level.endMs > offsetMs ? { ...level, isHesitation: true } : level,
      );
    },
    endHesitation: () => {
      isHesitationOpen = false;
    },
    addPeak: (peak: number, endMs: number) => {
      levels = [...levels, { endMs, peak, isHesitation: hasHesitation }].slice(-LEVEL_COUNT);
      quietMs = hasSpeech && peak >= MIN_AUDIBLE_PEAK ? 0 : quietMs + PEAK_INTERVAL_MS;
      hasSpeech = false;
      hasHesitation = isHesitationOpen;
    },
    resetQuietTime: () => {
      quietMs = 0;
    },
    getLevels: () => levels,
    isTooQuiet: () => quietMs >= TOO_QUIET_AFTER_MS,
  };
};
