import { writeFileSync } from "node:fs";

import { createNodeHesitationModel } from "@/dev/node/nodeHesitationModel";
import { LANGUAGES, type Language } from "@/src/domain/language";
import { MS_PER_MINUTE } from "@/src/domain/rate";

import { reportFailure } from "./cli/command";
import { findBoundViolations } from "./evaluate/bounds";
import { listSetNames, readClips, truncateClip } from "./evaluate/corpus";
import { evaluateDetection } from "./evaluate/evaluateDetection";
import { evaluatePauses } from "./evaluate/evaluatePauses";
import { parseOptions, USAGE, type EvaluateOptions } from "./evaluate/options";
import { formatReport, type ReportRow } from "./evaluate/report";

const selectSetNames = ({ corpus, sets, robustness, pauses }: EvaluateOptions): string[] => {
  const availableNames = listSetNames(corpus);
  const selectedNames = [...new Set([...(sets ?? availableNames), ...robustness, ...pauses])];
  const unknownName = selectedNames.find((name) => !availableNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `No set "${unknownName}" in ${corpus}, which has: ${availableNames.join(", ")}`,
    );
  }
  return selectedNames;
};

const evaluateSet = async (
  setName: string,
  language: Language,
  options: EvaluateOptions,
): Promise<ReportRow[]> => {
  const isLanguageForced = options.language !== undefined;
  const clips = readClips(options.corpus, setName, options.split)
    .filter((clip) => isLanguageForced || clip.language === null || clip.language === language)
    .map((clip) => truncateClip(clip, options["clip-minutes"] * MS_PER_MINUTE));
  if (clips.length === 0) {
    return [];
  }

  const name = `${setName}/${language}`;
  console.error(`Scoring ${name}: ${clips.length} clips`);
  const model = await createNodeHesitationModel(options.models).load(language);
  const analysisOptions = { model, language, sensitivity: options.sensitivity };
  const rows = await evaluateDetection(name, clips, {
    ...analysisOptions,
    conditions: options.robustness.includes(setName) ? options.conditions : [],
    includeSweep: options.sweep,
  });
  if (options.pauses.includes(setName)) {
    rows.push(...(await evaluatePauses(name, clips, analysisOptions)));
  }
  await model.unload();
  return rows;
};

const runCommand = async () => {
  const options = parseOptions();
  if (!options) {
    console.log(USAGE);
    return;
  }

  const rows: ReportRow[] = [];
  for (const setName of selectSetNames(options)) {
    for (const language of options.language ? [options.language] : LANGUAGES) {
      rows.push(...(await evaluateSet(setName, language, options)));
    }
  }
  const { corpus, split, sensitivity } = options;
  if (rows.length === 0) {
    throw new Error(`No selected set in ${corpus} has clips in the ${split} split`);
  }

  console.log(`# ${split} split, sensitivity ${sensitivity}\n\n${formatReport(rows)}`);
  if (options.json) {
    writeFileSync(options.json, `${JSON.stringify({ split, sensitivity, rows }, null, 2)}\n`);
  }
  const violations = findBoundViolations(rows, [...options.min, ...options.max]);
  if (violations.length > 0) {
    throw new Error(violations.join("\n"));
  }
};

runCommand().catch(reportFailure);
