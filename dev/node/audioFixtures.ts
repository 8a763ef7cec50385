import path from "node:path";

import type { SPEECH_FIXTURES } from "@/dev/fixtures/audio/speechFixtures";
import { SAMPLES_PER_MS } from "@/src/domain/detection/frame";

import { getDurationMs, loopSamples, mixInto } from "./samples";
import { readWavSamples } from "./wavReader";

export type AudioFixtureName = keyof typeof SPEECH_FIXTURES;

const FIXTURE_DIRECTORY = path.resolve(__dirname, "../fixtures/audio");

/** Fixture durations are multiples of this, which keeps offsets round when they are joined. */
const DURATION_STEP_MS = 100;

const readFixtureFile = (name: string) =>
  readWavSamples(path.join(FIXTURE_DIRECTORY, `${name}.wav`));

/** Returns the background of every fixture: pink noise at about -60 dBFS. */
export const createRoomNoise = (durationMs: number): Float32Array =>
  loopSamples(readFixtureFile("room-noise"), durationMs * SAMPLES_PER_MS);

/** Returns a synthesized sound over room noise, starting at `leadMs` and followed by `tailMs`. */
export const readAudioFixture = (
  name: AudioFixtureName,
  { leadMs = 500, tailMs = 500 } = {},
): Float32Array => {
  const sound = readFixtureFile(name);
  const soundMs = Math.ceil(getDurationMs(sound) / DURATION_STEP_MS) * DURATION_STEP_MS;
  const samples = createRoomNoise(leadMs + soundMs + tailMs);
  mixInto(samples, sound, leadMs);
  return samples;
};
