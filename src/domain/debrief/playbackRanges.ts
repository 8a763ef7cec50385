import { getHesitationPlaybackStartMs } from "@/src/domain/playback";
import type { CoachTip, Hesitation, Pause, TimeRange } from "@/src/domain/session";

import type { Pace } from "./pace";
import { LONG_PAUSE_MS } from "./pauses";
import { getPauseRange, mergeRanges } from "./timeRanges";

// The audio that each finding plays. A range may extend past the end of the file.

const POSTROLL_MS = 1500;
const PAUSE_PREROLL_MS = 2500;
/** Word times are approximate, so a sentence plays with a margin on both sides. */
const EXCERPT_MARGIN_MS = 400;
const SAMPLE_LENGTH_MS = 12_000;

const createRange = (startMs: number, endMs: number): TimeRange => ({
  startMs: Math.max(0, startMs),
  endMs,
});

export const getHesitationRanges = (hesitations: readonly Hesitation[]): TimeRange[] =>
  mergeRanges(
    hesitations.map(({ offsetMs }) =>
      createRange(getHesitationPlaybackStartMs(offsetMs), offsetMs + POSTROLL_MS),
    ),
  );

/** Plays the speech on both sides of `pause`, and skips its silence after `LONG_PAUSE_MS`. */
export const getPauseRanges = (pause: Pause): TimeRange[] => {
  const { startMs, endMs } = getPauseRange(pause);
  return mergeRanges([
    createRange(startMs - PAUSE_PREROLL_MS, Math.min(endMs, startMs + LONG_PAUSE_MS)),
    createRange(endMs - EXCERPT_MARGIN_MS, endMs + POSTROLL_MS),
  ]);
};

export const getSentenceRanges = ({ startMs, endMs }: TimeRange): TimeRange[] => [
  createRange(startMs - EXCERPT_MARGIN_MS, endMs + EXCERPT_MARGIN_MS),
];

/** Plays the outlier or, when the pace is steady, the middle of the transcribed speech. */
export const getPaceRanges = ({ outlier, series }: Pace): TimeRange[] => {
  const points = series.flat();
  const { offsetMs } = outlier ?? points[Math.floor(points.length / 2)];
  return [createRange(offsetMs - SAMPLE_LENGTH_MS / 2, offsetMs + SAMPLE_LENGTH_MS / 2)];
};

/** Plays the speech that led to `coachTip`. */
export const getCoachTipRanges = (coachTip: CoachTip): TimeRange[] => [
  createRange(coachTip.offsetMs - SAMPLE_LENGTH_MS, coachTip.offsetMs),
];
