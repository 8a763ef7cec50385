import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";
import { PEAK_INTERVAL_MS, type TimeRange } from "@/src/domain/session";
import { MAX_PEAK, PEAK_SAMPLE_COUNT } from "@/src/recording/peaks";
import { BYTES_PER_MS, PCM_FULL_SCALE } from "@/src/recording/wavFormat";

const ROOM_NOISE_PEAK = 30;
/** A whole number of periods fits in one peak interval, so that intervals join without a click. */
const TONE_FREQUENCY_HZ = 180;

/** Returns peaks that rise and fall like a voice within `voicedRanges`, and are low elsewhere. */
export const createSamplePeaks = (voicedRanges: TimeRange[], durationMs: number): Uint8Array => {
  const peaks = new Uint8Array(Math.ceil(durationMs / PEAK_INTERVAL_MS)).fill(ROOM_NOISE_PEAK);
  for (const { startMs, endMs } of voicedRanges) {
    const startIndex = Math.floor(startMs / PEAK_INTERVAL_MS);
    for (let index = startIndex; index < endMs / PEAK_INTERVAL_MS; index++) {
      const phraseLevel = 24 * Math.sin(index / 9.1) + 20 * Math.sin(index / 23);
      peaks[index] = 172 + phraseLevel + 12 * Math.sin(index * 1.9) + 14 * Math.sin(index / 431);
    }
  }
  return peaks;
};

/** Returns 16-bit PCM of a soft tone whose level follows `peaks`. */
export const synthesizeSamplePcm = (peaks: Uint8Array, durationMs: number): Uint8Array => {
  const tone = Array.from({ length: PEAK_SAMPLE_COUNT }, (_, index) =>
    Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ),
  );
  const pcm = new Int16Array(Math.ceil(durationMs / PEAK_INTERVAL_MS) * PEAK_SAMPLE_COUNT);
  const intervalsByPeak = new Map<number, Int16Array>();

  peaks.subarray(0, pcm.length / PEAK_SAMPLE_COUNT).forEach((peak, index) => {
    const amplitude = (PCM_FULL_SCALE / 4) * (peak / MAX_PEAK) ** 4;
    const interval =
      intervalsByPeak.get(peak) ?? new Int16Array(tone.map((sample) => sample * amplitude));
    intervalsByPeak.set(peak, interval);
    pcm.set(interval, index * PEAK_SAMPLE_COUNT);
  });
  return new Uint8Array(pcm.buffer, 0, durationMs * BYTES_PER_MS);
};
