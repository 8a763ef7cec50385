import { analyzeAudio, type AnalysisOptions, type AudioAnalysis } from "@/dev/node/analyzeAudio";
import { applyGain, computeRms, concatenateSamples, createSilence } from "@/dev/node/samples";

import { addSteadyNoise } from "./conditions";
import type { Clip } from "./corpus";
import { decodeClip } from "./ffmpeg";
import { computeGapMetrics, joinWithGaps, trimToSpeech } from "./gaps";
import type { ReportRow } from "./report";

const PADDING_MS = 20_000;

/** Every clip is scaled to this level, so that one noise level gives them all the same SNR. */
const SPEECH_RMS = 0.05;

const readUtterance = (clip: Clip): Float32Array => {
  const samples = trimToSpeech(decodeClip(clip));
  return applyGain(samples, SPEECH_RMS / computeRms(samples));
};

const getSpeechRangeMs = ({ speechRange }: AudioAnalysis) =>
  speechRange ? speechRange.endMs - speechRange.startMs : 0;

/**
 * Joins the clips with gaps of known length and scores the pauses, clean and in steady noise. Each
 * recording is analyzed again with `PADDING_MS` without speech on both ends, to show what that changes.
 */
export const evaluatePauses = async (
  name: string,
  clips: Clip[],
  options: AnalysisOptions,
): Promise<ReportRow[]> => {
  const { samples, gaps } = joinWithGaps(clips.map(readUtterance));
  const padding = createSilence(PADDING_MS);
  const clean = concatenateSamples([padding, samples, padding]);
  const paddedRecordings = { clean, noise: addSteadyNoise(clean, SPEECH_RMS) };

  const rows: ReportRow[] = [];
  for (const [condition, paddedSamples] of Object.entries(paddedRecordings)) {
    const unpaddedSamples = paddedSamples.subarray(padding.length, -padding.length);
    const unpadded = await analyzeAudio([unpaddedSamples], options);
    const padded = await analyzeAudio([paddedSamples], options);
    rows.push({
      section: "pauses",
      name: `${name}/pauses-${condition}`,
      metrics: {
        ...computeGapMetrics(gaps, unpadded.pauses),
        paddedPauseCountChange: Math.abs(padded.pauses.length - unpadded.pauses.length),
        paddedSpeechRangeChangeMs: Math.abs(getSpeechRangeMs(padded) - getSpeechRangeMs(unpadded)),
      },
      details: { gaps, pauses: unpadded.pauses },
    });
  }
  return rows;
};
