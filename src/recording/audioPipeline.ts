import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";

import {
  createAudioAnalyzer,
  type AudioAnalyzerOptions,
} from "@/src/domain/detection/audioAnalyzer";
import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";
import type { Checkpoint } from "@/src/storage/recordingRepository";

import { createLevelHistory, type Level } from "./levelHistory";
import { computePeak, PEAK_SAMPLE_COUNT } from "./peaks";
import { createSegmenter } from "./segmenter";
import { encodePcm } from "./wavFormat";

/** With one buffer and one write in flight, a kill loses less than a second. */
export const CHECKPOINT_INTERVAL_MS = 500;

const CHECKPOINT_SAMPLE_COUNT = CHECKPOINT_INTERVAL_MS * SAMPLES_PER_MS;

export type Progress = {
  elapsedMs: number;
  hesitationCount: number;
  levels: readonly Level[];
  isTooQuiet: boolean;
};

type Options = Omit<AudioAnalyzerOptions, "listener"> & {
  /** Called at the threshold crossing, before anything else happens for that hesitation. */
  onDetection(): void;
  /** Called after each detection and each `PEAK_INTERVAL_MS` of audio. */
  onProgress(progress: Progress): void;
  /** Called at each multiple of `CHECKPOINT_INTERVAL_MS` and by `flush`, with the new audio. */
  onCheckpoint(pcm: Int16Array, checkpoint: Checkpoint): void;
  /** Inference failed. Audio is still passed on, without analysis. */
  onModelFailure(error: unknown): void;
};

export type AudioPipeline = {
  addSamples(samples: Float32Array): void;
  /** Processes queued samples, closes the open hesitation and segment, and emits a checkpoint. */
  flush(): Promise<void>;
  /** Drops every sample after the current position, queued ones included. */
  closeInput(): void;
};

type NewRecords = Omit<Checkpoint, "durationMs" | "speechDurationMs" | "speechRange">;

const createNewRecords = (peakStartIndex: number): NewRecords => ({
  hesitations: [],
  pauses: [],
  segments: [],
  peakStartIndex,
  peaks: [],
});

/**
 * Turns captured samples into detections, progress and checkpoints, without any I/O. Everything
 * happens at fixed sample counts, so no result depends on how the samples are split into buffers.
 */
export const createAudioPipeline = (options: Options): AudioPipeline => {
  const runSerially = pLimit(1);
  const levelHistory = createLevelHistory();
  /** The current checkpoint interval; sample `n` is at `n % CHECKPOINT_SAMPLE_COUNT`. */
  const intervalPcm = new Int16Array(CHECKPOINT_SAMPLE_COUNT);
  let newRecords = createNewRecords(0);
  let sampleCount = 0;
  let checkpointedSampleCount = 0;
  let hesitationCount = 0;
  let openHesitationId = "";
  let isInputOpen = true;

  const getElapsedMs = () => Math.floor(sampleCount / SAMPLES_PER_MS);

  const emitProgress = () =>
    options.onProgress({
      elapsedMs: getElapsedMs(),
      hesitationCount,
      levels: levelHistory.getLevels(),
      isTooQuiet: levelHistory.isTooQuiet(),
    });

  const segmenter = createSegmenter((segment) => newRecords.segments.push(segment));

  const analyzer = createAudioAnalyzer({
    runInference: options.runInference,
    language: options.language,
    sensitivity: options.sensitivity,
    listener: {
      onDetection: (hesitation) => {
        options.onDetection();
        hesitationCount++;
        openHesitationId = createUuid();
        newRecords.hesitations.push({ ...hesitation, id: openHesitationId });
        levelHistory.startHesitation(hesitation.offsetMs);
        emitProgress();
      },
      onHesitationEnd: (hesitation) => {
        newRecords.hesitations.push({ ...hesitation, id: openHesitationId });
        levelHistory.endHesitation();
      },
      onPause: (pause) => newRecords.pauses.push(pause),
      onFrame: (frame) => {
        segmenter.addFrame(frame);
        if (frame.isSpeech) {
          levelHistory.markSpeech();
        }
      },
    },
  });

  /** Returns a view of the last `count` samples, which must lie in one checkpoint interval. */
  const getRecentPcm = (count: number) => {
    const startIndex = (sampleCount - count) % CHECKPOINT_SAMPLE_COUNT;
    return intervalPcm.subarray(startIndex, startIndex + count);
  };

  const emitCheckpoint = () => {
    const pcm = getRecentPcm(sampleCount - checkpointedSampleCount).slice();
    const records = newRecords;
    newRecords = createNewRecords(records.peakStartIndex + records.peaks.length);
    checkpointedSampleCount = sampleCount;
    options.onCheckpoint(pcm, {
      ...records,
      ...analyzer.getSpeechSummary(),
      durationMs: getElapsedMs(),
    });
  };

  /** `chunk` must not cross a multiple of `PEAK_SAMPLE_COUNT`. */
  const processChunk = async (chunk: Float32Array) => {
    await analyzer.processSamples(chunk).catch(options.onModelFailure);
    intervalPcm.set(encodePcm(chunk), sampleCount % CHECKPOINT_SAMPLE_COUNT);
    sampleCount += chunk.length;
    if (sampleCount % PEAK_SAMPLE_COUNT === 0) {
      const peak = computePeak(getRecentPcm(PEAK_SAMPLE_COUNT));
      newRecords.peaks.push(peak);
      levelHistory.addPeak(peak, getElapsedMs());
      emitProgress();
    }
    if (sampleCount % CHECKPOINT_SAMPLE_COUNT === 0) {
      emitCheckpoint();
    }
  };

  const processBuffer = async (samples: Float32Array) => {
    let startIndex = 0;
    while (isInputOpen && startIndex < samples.length) {
      const endIndex = startIndex + PEAK_SAMPLE_COUNT - (sampleCount % PEAK_SAMPLE_COUNT);
      await processChunk(samples.subarray(startIndex, endIndex));
      startIndex = endIndex;
    }
  };

  return {
    addSamples: (samples) => void runSerially(processBuffer, samples),
    flush: () =>
      runSerially(async () => {
        await analyzer.flush();
        segmenter.flush();
        levelHistory.resetQuietTime();
        emitProgress();
        emitCheckpoint();
      }),
    closeInput: () => {
      isInputOpen = false;
    },
  };
};
