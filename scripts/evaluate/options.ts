import { parseArgs } from "node:util";
import { z } from "zod";

import {
  resolveArgumentPath,
  sensitivityOptionSchema,
  validateOptions,
} from "@/scripts/cli/command";
import { LANGUAGES } from "@/src/domain/language";

import { parseBound } from "./bounds";
import { CONDITION_NAMES } from "./conditions";
import { SPLITS } from "./corpus";

export const USAGE = `Usage: npm run evaluate -- --corpus DIRECTORY [OPTION...]

Scores the app's streaming detector on each set (a subdirectory with a manifest.jsonl). Needs ffmpeg.

  --split NAME            train, validation or test (default: test)
  --sets A,B              Sets to score (default: all that have clips in the split)
  --language en|fr        Use this model for every clip (default: the clip's language, and both
                          models for clips without one)
  --sensitivity N         0 to 100 (default: 50)
  --models DIRECTORY      Directory of en.onnx and fr.onnx (default: assets/models)
  --clip-minutes N        Score only the first N minutes of each clip
  --sweep                 Also score sensitivities 0, 10, ... 100, from the same inference pass
  --robustness A,B        Also score these sets under each of --conditions
  --conditions A,B        attenuated (by 20 dB), noise (15 dB SNR), beep, vibration (default: all)
  --pauses A,B            Also score pauses on these sets' clips, joined with gaps of known length
  --json FILE             Write every row, with each false detection and missed target
  --min ROW:METRIC=N      Exit with status 1 if the metric is below N; repeatable
  --max ROW:METRIC=N      Exit with status 1 if the metric is above N; repeatable

Every figure:
  npm run evaluate -- --corpus DIRECTORY --sweep --robustness ami-headset --pauses librispeech
A floor:
  npm run evaluate -- --corpus DIRECTORY --sets ami-headset --min ami-headset/en:f1=0.78`;

const pathSchema = z.string().min(1).transform(resolveArgumentPath);
const listSchema = z.string().transform((list) => list.split(","));

const optionsSchema = z.object({
  corpus: pathSchema,
  split: z.enum(SPLITS).default("test"),
  sets: listSchema.optional(),
  language: z.enum(LANGUAGES).optional(),
  sensitivity: sensitivityOptionSchema,
  models: pathSchema.optional(),
  "clip-minutes": z.coerce.number().positive().default(Infinity),
  sweep: z.boolean().default(false),
  robustness: listSchema.default([]),
  conditions: listSchema.pipe(z.array(z.enum(CONDITION_NAMES))).default([...CONDITION_NAMES]),
  pauses: listSchema.default([]),
  json: pathSchema.optional(),
  min: z.array(z.string().transform((argument) => parseBound("min", argument))).default([]),
  max: z.array(z.string().transform((argument) => parseBound("max", argument))).default([]),
});

export type EvaluateOptions = z.infer<typeof optionsSchema>;

/** Returns null for --help. */
export const parseOptions = (): EvaluateOptions | null => {
  const { values } = parseArgs({
    options: {
      corpus: { type: "string" },
      split: { type: "string" },
      sets: { type: "string" },
      language: { type: "string" },
      sensitivity: { type: "string" },
      models: { type: "string" },
      "clip-minutes": { type: "string" },
      sweep: { type: "boolean" },
      robustness: { type: "string" },
      conditions: { type: "string" },
      pauses: { type: "string" },
      json: { type: "string" },
      min: { type: "string", multiple: true },
      max: { type: "string", multiple: true },
      help: { type: "boolean", short: "h" },
    },
  });
  return values.help ? null : validateOptions(optionsSchema, values);
};
