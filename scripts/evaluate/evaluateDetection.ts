import type { AnalysisOptions } from "@/dev/node/analyzeAudio";
import { sumValues } from "@/scripts/cli/statistics";
import { computeThreshold, MIN_SENSITIVITY } from "@/src/domain/detection/sensitivity";
import type { Language } from "@/src/domain/language";

import { analyzeUnderCondition, type ConditionName } from "./conditions";
import type { Clip } from "./corpus";
import { computeDetectionMetrics, computeRecallByLength, listErrors } from "./detectionMetrics";
import { decodeClip } from "./ffmpeg";
import { replayDetector, runInferencePass, type InferencePass } from "./inferencePass";
import { matchDetections, type ClipMatches } from "./matching";
import type { ReportRow } from "./report";

const SWEEP_SENSITIVITIES = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

type Options = AnalysisOptions & { conditions: ConditionName[]; includeSweep: boolean };

const scoreAtSensitivity = (passes: InferencePass[], language: Language, sensitivity: number) =>
  computeDetectionMetrics(
    passes.map(({ clip, frameScores }) =>
      matchDetections(clip, replayDetector(frameScores, language, sensitivity)),
    ),
  );

const buildLengthRows = (name: string, matches: ClipMatches[]): ReportRow[] =>
  computeRecallByLength(matches).map(({ name: bucketName, ...metrics }) => ({
    section: "length",
    name: `${name}/${bucketName}`,
    metrics,
  }));

const buildSweepRows = (name: string, passes: InferencePass[], language: Language): ReportRow[] =>
  SWEEP_SENSITIVITIES.map((sensitivity) => {
    const metrics = scoreAtSensitivity(passes, language, sensitivity);
    const { falsePerMinute, precision, recall, f1, medianLatencyMs } = metrics;
    const threshold = computeThreshold(sensitivity);
    return {
      section: "sweep",
      name: `${name}/sensitivity-${sensitivity}`,
      metrics: { sensitivity, threshold, falsePerMinute, precision, recall, f1, medianLatencyMs },
    };
  });

const buildHumRows = (name: string, passes: InferencePass[], language: Language): ReportRow[] => {
  const humPasses = passes.filter(({ clip }) => clip.category === "hum");
  if (humPasses.length === 0) {
    return [];
  }
  const { falseCount } = scoreAtSensitivity(humPasses, language, MIN_SENSITIVITY);
  return [
    { section: "hums", name: `${name}/hums`, metrics: { clipCount: humPasses.length, falseCount } },
  ];
};

const buildSpeedRow = (name: string, passes: InferencePass[]): ReportRow => {
  const audioMs = sumValues(passes.map(({ clip }) => clip.durationMs));
  const realTimeFactor = Math.floor(audioMs / sumValues(passes.map(({ cpuTimeMs }) => cpuTimeMs)));
  return { section: "speed", name: `${name}/speed`, metrics: { realTimeFactor } };
};

const scoreUnderCondition = async (clips: Clip[], condition: ConditionName, options: Options) => {
  const matches: ClipMatches[] = [];
  for (const clip of clips) {
    const { hesitations } = await analyzeUnderCondition(condition, decodeClip(clip), options);
    matches.push(matchDetections(clip, hesitations));
  }
  return computeDetectionMetrics(matches);
};

/** Scores one model on the clips of one set. Every row's name starts with `name`. */
export const evaluateDetection = async (
  name: string,
  clips: Clip[],
  options: Options,
): Promise<ReportRow[]> => {
  const passes: InferencePass[] = [];
  for (const clip of clips) {
    passes.push(await runInferencePass(clip, options));
  }
  const matches = passes.map(({ clip, detections }) => matchDetections(clip, detections));
  const baseline = computeDetectionMetrics(matches);

  const robustnessRows: ReportRow[] = [];
  for (const condition of options.conditions) {
    const metrics = await scoreUnderCondition(clips, condition, options);
    const { falsePerMinute, precision, recall, f1, tokenAccuracy } = metrics;
    const f1Loss = baseline.f1 === null || f1 === null ? null : baseline.f1 - f1;
    robustnessRows.push({
      section: "robustness",
      name: `${name}/${condition}`,
      metrics: { falsePerMinute, precision, recall, f1, f1Loss, tokenAccuracy },
    });
  }

  return [
    { section: "detection", name, metrics: baseline, details: listErrors(matches) },
    ...buildLengthRows(name, matches),
    ...buildHumRows(name, passes, options.language),
    ...robustnessRows,
    ...(options.includeSweep ? buildSweepRows(name, passes, options.language) : []),
    buildSpeedRow(name, passes),
  ];
};
