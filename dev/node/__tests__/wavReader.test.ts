import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WaveFile } from "wavefile";

import { readWavSamples, streamWavSamples } from "@/dev/node/wavReader";

const directory = mkdtempSync(path.join(tmpdir(), "wav-reader-"));

afterAll(() => rmSync(directory, { recursive: true }));

const writeFile = (...parts) => {
  const filePath = path.join(directory, "input.wav");
  writeFileSync(filePath, Buffer.concat(parts.map((part) => Buffer.from(part, "latin1"))));
  return filePath;
};

const readValues = (...parts) => [...readWavSamples(writeFile(...parts))];

/** The "fmt " chunk is at bytes 12-36, and the "data" chunk follows. */
const encodeWav = ({
  channelCount = 1,
  sampleRateHz = 16_000,
  bitDepth = "16",
  samples = [0, 16_384, -32_768, 0],
} = {}) => {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRateHz, bitDepth, samples);
  return Buffer.from(wav.toBuffer());
};

describe("accepted WAV variants", () => {
  it.each([
    ["8", [128, 192, 0, 128]],
    ["16", [0, 2 ** 14, -(2 ** 15), 0]],
    ["24", [0, 2 ** 22, -(2 ** 23), 0]],
    ["32", [0, 2 ** 30, -(2 ** 31), 0]],
    ["32f", [0, 0.5, -1, 0]],
    ["64", [0, 0.5, -1, 0]],
  ])("decodes bit depth %s", (bitDepth, samples) => {
    expect(readValues(encodeWav({ bitDepth, samples }))).toEqual([0, 0.5, -1, 0]);
  });

  it("decodes WAVE_FORMAT_EXTENSIBLE", () => {
    const wav = encodeWav();
    const extension = Buffer.from("16001000040000000100000000001000800000aa00389b71", "hex");
    const formatChunk = ["fmt \x28\0\0\0\xfe\xff", wav.subarray(22, 36), extension];

    const values = readValues(wav.subarray(0, 12), ...formatChunk, wav.subarray(36));

    expect(values).toEqual([0, 0.5, -1, 0]);
  });

  it("skips a padded chunk of odd length before the samples", () => {
    const wav = encodeWav();

    const values = readValues(wav.subarray(0, 36), "JUNK\x03\0\0\0abc\0", wav.subarray(36));

    expect(values).toEqual([0, 0.5, -1, 0]);
  });

  it("does not decode a chunk that follows the samples", () => {
    expect(readValues(encodeWav(), "LIST\x04\0\0\0INFO")).toEqual([0, 0.5, -1, 0]);
  });

  it.each([0, 0xffffffff])("reads to the end of a file whose sizes were left at %d", (size) => {
    const wav = encodeWav();
    wav.writeUInt32LE(size, 4);
    wav.writeUInt32LE(size, 40);

    expect(readValues(wav)).toEqual([0, 0.5, -1, 0]);
  });

  it("drops the incomplete last sample of a truncated file", () => {
    expect(readValues(encodeWav().subarray(0, -1))).toEqual([0, 0.5, -1]);
  });

  it("returns no samples for an empty data chunk", () => {
    expect(readValues(encodeWav({ samples: [] }))).toEqual([]);
  });

  it("yields at most one second at a time", () => {
    const filePath = writeFile(encodeWav({ samples: Array(40_000).fill(0) }));

    const lengths = [...streamWavSamples(filePath)].map(({ length }) => length);

    expect(lengths).toEqual([16_000, 16_000, 8000]);
  });
});

describe("rejected files", () => {
  it.each([
    ["44100 Hz, mono, 16-bit PCM", { sampleRateHz: 44_100 }],
    ["16000 Hz, stereo (2 channels), 16-bit PCM", { channelCount: 2 }],
    ["16000 Hz, mono, 8-bit mu-law", { bitDepth: "8m", samples: [0, 0] }],
  ])("names the WAV format %s", (expectedFormat, options) => {
    expect(() => readValues(encodeWav(options))).toThrow(`got ${expectedFormat}`);
  });

  it.each([
    ["FLAC", "fLaC\0\0\0\x22"],
    ["Ogg Opus", `OggS${"\0".repeat(24)}OpusHead`],
    ["MP3", "ID3\x04\0"],
    ["MP4/M4A", "\0\0\0\x1cftypM4A "],
    ["an empty file", ""],
    ["unrecognized data starting with 0x68656c6c", "hello"],
  ])("names %s", (expectedFormat, content) => {
    expect(() => readValues(content)).toThrow(`got ${expectedFormat}`);
  });

  it("rejects a file that ends before its data chunk", () => {
    expect(() => readValues(encodeWav().subarray(0, 36))).toThrow('followed by a "data" chunk');
  });

  it("rejects a file that ends inside its format chunk", () => {
    expect(() => readValues(encodeWav().subarray(0, 30))).toThrow('"fmt " chunk has 10 bytes');
  });
});
