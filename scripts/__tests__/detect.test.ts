import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WaveFile } from "wavefile";

import { readAudioFixture } from "@/dev/node/audioFixtures";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const directory = mkdtempSync(path.join(tmpdir(), "detect-"));

const writeWavFile = (fileName, sampleRateHz, samples) => {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, "32f", samples);
  writeFileSync(path.join(directory, fileName), wav.toBuffer());
};

/** Runs the command from `directory`, so file arguments are relative to the caller. */
const runDetect = (...commandArguments) => {
  const { status, stdout, stderr } = spawnSync(
    "npm",
    ["--prefix", PROJECT_DIRECTORY, "run", "-s", "detect", "--", ...commandArguments],
    { cwd: directory, encoding: "utf8" },
  );
  const lines = stdout.split("\n").filter((line) => line !== "");
  return { status, stderr, results: lines.map((line) => JSON.parse(line)) };
};

beforeAll(() => {
  writeWavFile("um.wav", 16_000, readAudioFixture("um"));
  writeWavFile("sentence.wav", 16_000, readAudioFixture("sentence-en"));
  writeWavFile("cd.wav", 44_100, [0, 0]);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe("npm run detect", () => {
  it("prints one JSON line per file", () => {
    const { status, results } = runDetect("--language", "en", "um.wav", "sentence.wav");

    expect(status).toBe(0);
    expect(results).toEqual([
      {
        path: "um.wav",
        durationMs: 1500,
        hesitations: [
          {
            offsetMs: expect.any(Number),
            detectedAtMs: expect.any(Number),
            token: "um",
            confidence: expect.any(Number),
          },
        ],
        pauses: [],
      },
      { path: "sentence.wav", durationMs: 3300, hesitations: [], pauses: [] },
    ]);
  });

  it("names an unsupported format, continues with the next file and exits with status 1", () => {
    expect(runDetect("--language", "en", "cd.wav", "um.wav")).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/cd\.wav: Unsupported WAV format: .* got 44100 Hz/),
      results: [{ path: "um.wav" }],
    });
  });

  it("names each invalid option and its value", () => {
    expect(runDetect("--language", "de", "--sensitivity", "101", "um.wav")).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/--language: .* got "de"\n--sensitivity: .* got 101/),
      results: [],
    });
  });
});
