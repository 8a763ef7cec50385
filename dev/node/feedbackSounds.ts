import { readFileSync } from "node:fs";
import path from "node:path";
import { WaveFile } from "wavefile";

import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

import { createSilence } from "./samples";

const BEEP_PATH = path.resolve(__dirname, "../../assets/sounds/beep.wav");

const VIBRATION_DURATION_MS = 400;
const VIBRATION_FREQUENCY_HZ = 170;
const VIBRATION_HARMONIC_AMPLITUDES = [0.1, 0.05, 0.033, 0.025, 0.02];

/** Returns the app's beep at 16 kHz and at the level of its file, which is far above speech. */
export const readBeepSound = (): Float32Array => {
  const wav = new WaveFile(readFileSync(BEEP_PATH));
  wav.toBitDepth("32f");
  wav.toSampleRate(SAMPLE_RATE_HZ);
  return Float32Array.from(wav.getSamples());
};

/** Approximates a phone that vibrates on a table: the motor's frequency and its harmonics. */
export const synthesizeVibrationSound = (): Float32Array =>
  createSilence(VIBRATION_DURATION_MS).map((_, sampleIndex) => {
    const phase = (2 * Math.PI * VIBRATION_FREQUENCY_HZ * sampleIndex) / SAMPLE_RATE_HZ;
    return VIBRATION_HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
  });
