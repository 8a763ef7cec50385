import type { WaveformBar } from "@/src/domain/waveform";

export const BAR_WIDTH = 2.6;
export const MARKED_BAR_WIDTH = 3.8;
export const MARKER_RADIUS = 3.5;

const BAR_PITCH = 4.4;
/** A hesitation is often quieter than the words around it, and its bar must still stand out. */
const MIN_HESITATION_LEVEL = 0.9;

export const getBarCount = (width: number): number => Math.floor(width / BAR_PITCH);

export type BarShape = WaveformBar & { x: number; path: string };

/** Lays `bars` out across `width`. Each `path` is a vertical line to stroke with round caps. */
export const layOutBars = (
  bars: WaveformBar[],
  { width, top, bottom }: { width: number; top: number; bottom: number },
): BarShape[] =>
  bars.map((bar, index) => {
    const x = MARKER_RADIUS + (index * (width - 2 * MARKER_RADIUS)) / Math.max(1, bars.length - 1);
    const level = bar.hasHesitation ? Math.max(MIN_HESITATION_LEVEL, bar.level) : bar.level;
    const length = Math.max(0.2, level * (bottom - top - BAR_WIDTH));
    return { ...bar, x, path: `M${x} ${(top + bottom - length) / 2}v${length}` };
  });

/** Bars of one colour share a path, so a waveform is a few native nodes and not one per bar. */
export const joinBarPaths = (shapes: BarShape[]): string => shapes.map(({ path }) => path).join("");
