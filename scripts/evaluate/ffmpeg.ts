import { execFileSync } from "node:child_process";

import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

import type { Clip } from "./corpus";

const readFfmpegSamples = (inputArguments: string[], durationMs: number): Float32Array => {
  const outputArguments = ["-t", `${durationMs}ms`, "-ar", `${SAMPLE_RATE_HZ}`, "-ac", "1"];
  const bytes = execFileSync(
    "ffmpeg",
    ["-v", "error", ...inputArguments, ...outputArguments, "-f", "f32le", "pipe:"],
    { maxBuffer: Infinity },
  );
  // The copy gives the samples an ArrayBuffer of their own, aligned to four bytes.
  return new Float32Array(new Uint8Array(bytes).buffer);
};

export const decodeClip = ({ audioPath, durationMs }: Clip): Float32Array =>
  readFfmpegSamples(["-i", audioPath], durationMs);

/**
 * Returns seeded pink noise, which resembles a fan. The high-pass filter keeps inaudible
 * frequencies from counting toward the noise level.
 */
export const synthesizeSteadyNoise = (durationMs: number): Float32Array =>
  readFfmpegSamples(
    ["-f", "lavfi", "-i", `anoisesrc=color=pink:seed=1:sample_rate=${SAMPLE_RATE_HZ},highpass=50`],
    durationMs,
  );
