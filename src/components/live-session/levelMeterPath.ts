import { LEVEL_COUNT, type Level } from "@/src/recording/levelHistory";
import { MAX_PEAK } from "@/src/recording/peaks";

export const BAR_WIDTH = 4.4;
export const BAR_PITCH = 7.6;
export const METER_WIDTH = LEVEL_COUNT * BAR_PITCH;
export const METER_HEIGHT = 64;

/** Keeps a quiet hesitation visible. */
const MIN_HESITATION_RATIO = 0.45;

/** Above zero, because not every renderer draws the round caps of an empty line. */
const MIN_LINE_LENGTH = 0.2;

const SILENT_LEVEL: Level = { endMs: 0, peak: 0, isHesitation: false };

const buildBarPath = ({ peak, isHesitation }: Level, index: number): string => {
  // Squared, so that room noise stays a dot and syllables differ visibly.
  const ratio = Math.max((peak / MAX_PEAK) ** 2, isHesitation ? MIN_HESITATION_RATIO : 0);
  const length = Math.max(MIN_LINE_LENGTH, Math.round(ratio * METER_HEIGHT - BAR_WIDTH));
  const x = Math.round((index + 0.5) * BAR_PITCH * 10) / 10;
  return `M${x} ${(METER_HEIGHT - length) / 2}v${length}`;
};

/** Returns SVG paths with one vertical line for each level, the newest at the right edge. */
export const buildMeterPaths = (levels: readonly Level[]) => {
  const paths = { speech: "", hesitations: "" };
  for (let index = 0; index < LEVEL_COUNT; index++) {
    const level = levels.at(index - LEVEL_COUNT) ?? SILENT_LEVEL;
    paths[level.isHesitation ? "hesitations" : "speech"] += buildBarPath(level, index);
  }
  return paths;
};
