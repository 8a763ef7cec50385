import { parseArgs } from "node:util";
import { z } from "zod";

import { analyzeAudio } from "@/dev/node/analyzeAudio";
import { createNodeHesitationModel } from "@/dev/node/nodeHesitationModel";
import { streamWavSamples } from "@/dev/node/wavReader";
import { LANGUAGES } from "@/src/domain/language";

import {
  reportFailure,
  resolveArgumentPath,
  sensitivityOptionSchema,
  validateOptions,
} from "./cli/command";

const USAGE = `Usage: npm run -s detect -- --language en|fr [--sensitivity N] FILE...

Streams 16 kHz mono WAV files through the app's detector and prints one JSON line per file.
A file that cannot be read is reported on stderr and makes the exit status 1.

  --language en|fr   Model to use
  --sensitivity N    0 to 100 (default: 50)`;

const optionsSchema = z.object({
  language: z.enum(LANGUAGES),
  sensitivity: sensitivityOptionSchema,
});

const runCommand = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: "string" },
      sensitivity: { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const options = validateOptions(optionsSchema, values);
  if (filePaths.length === 0) {
    throw new Error(`Expected at least one FILE.\n${USAGE}`);
  }

  const model = await createNodeHesitationModel().load(options.language);
  for (const path of filePaths) {
    try {
      const buffers = streamWavSamples(resolveArgumentPath(path));
      const { durationMs, hesitations, pauses } = await analyzeAudio(buffers, {
        model,
        ...options,
      });
      console.log(JSON.stringify({ path, durationMs, hesitations, pauses }));
    } catch (error) {
      reportFailure(error, path);
    }
  }
  await model.unload();
};

runCommand().catch(reportFailure);
