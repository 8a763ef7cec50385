import { fstatSync, readSync } from "node:fs";

export type WavFormat = {
  /** "PCM", "floating-point", or the name of a compressed encoding. */
  encoding: string;
  channelCount: number;
  sampleRateHz: number;
  bitsPerSample: number;
};

export type WavHeader = { format: WavFormat; dataStartByte: number; dataEndByte: number };

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_CHUNK_BYTES = 16;
const EXTENSIBLE_FORMAT_CHUNK_BYTES = 40;
const WAVE_FORMAT_EXTENSIBLE = 0xfffe;
const SIGNATURE_BYTES = 64;

const ENCODING_NAMES: Record<number, string> = {
  0x01: "PCM",
  0x02: "Microsoft ADPCM",
  0x03: "floating-point",
  0x06: "A-law",
  0x07: "mu-law",
  0x11: "IMA ADPCM",
  0x31: "GSM",
  0x55: "MP3",
};

/** Patterns over the first `SIGNATURE_BYTES` as Latin-1 text. The first match wins. */
const CONTAINER_SIGNATURES: [name: string, pattern: RegExp][] = [
  ["WAV", /^RIFF.{4}WAVE/s],
  ["big-endian WAV (RIFX)", /^RIFX/],
  ["RF64", /^RF64/],
  ["Ogg Opus", /^OggS.*OpusHead/s],
  ["Ogg Vorbis", /^OggS.*vorbis/s],
  ["Ogg", /^OggS/],
  ["FLAC", /^fLaC/],
  ["AAC", /^\xff[\xf1\xf9]/],
  ["MP3", /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
  ["MP4/M4A", /^.{4}ftyp/s],
  ["AIFF", /^FORM.{4}AIF/s],
  ["CAF", /^caff/],
  ["AMR", /^#!AMR/],
  ["WebM/Matroska", /^\x1aE\xdf\xa3/],
  ["an empty file", /^$/],
];

/** Returns fewer than `byteCount` bytes at the end of the file. */
export const readBytes = (descriptor: number, position: number, byteCount: number): Buffer => {
  const buffer = Buffer.alloc(byteCount);
  return buffer.subarray(0, readSync(descriptor, buffer, 0, byteCount, position));
};

const identifyContainer = (signature: Buffer): string =>
  CONTAINER_SIGNATURES.find(([, pattern]) => pattern.test(signature.toString("latin1")))?.[0] ??
  `unrecognized data starting with 0x${signature.toString("hex", 0, 4)}`;

const parseFormatChunk = (chunk: Buffer): WavFormat => {
  if (chunk.length < MIN_FORMAT_CHUNK_BYTES) {
    throw new Error(
      `Invalid WAV file: the "fmt " chunk has ${chunk.length} bytes, expected at least ${MIN_FORMAT_CHUNK_BYTES}`,
    );
  }
  // An extensible chunk holds the format tag in the first two bytes of its SubFormat GUID.
  const isExtensible =
    chunk.readUInt16LE(0) === WAVE_FORMAT_EXTENSIBLE &&
    chunk.length === EXTENSIBLE_FORMAT_CHUNK_BYTES;
  const formatTag = chunk.readUInt16LE(isExtensible ? 24 : 0);
  return {
    encoding: ENCODING_NAMES[formatTag] ?? `format tag 0x${formatTag.toString(16)}`,
    channelCount: chunk.readUInt16LE(2),
    sampleRateHz: chunk.readUInt32LE(4),
    bitsPerSample: chunk.readUInt16LE(14),
  };
};

/** Locates the samples of an open WAV file. Throws an error that names any other container. */
export const readWavHeader = (descriptor: number): WavHeader => {
  const signature = readBytes(descriptor, 0, SIGNATURE_BYTES);
  const container = identifyContainer(signature);
  if (container !== "WAV") {
    throw new Error(`Unsupported format: expected a 16 kHz mono WAV file, got ${container}`);
  }

  const fileBytes = fstatSync(descriptor).size;
  const riffEndByte = CHUNK_HEADER_BYTES + signature.readUInt32LE(4);
  let format: WavFormat | null = null;
  let position = RIFF_HEADER_BYTES;
  while (position + CHUNK_HEADER_BYTES <= fileBytes) {
    const chunkHeader = readBytes(descriptor, position, CHUNK_HEADER_BYTES);
    const chunkId = chunkHeader.toString("latin1", 0, 4);
    const chunkBytes = chunkHeader.readUInt32LE(4);
    position += CHUNK_HEADER_BYTES;

    if (chunkId === "fmt ") {
      const byteCount = Math.min(chunkBytes, EXTENSIBLE_FORMAT_CHUNK_BYTES);
      format = parseFormatChunk(readBytes(descriptor, position, byteCount));
    } else if (chunkId === "data" && format) {
      // A writer that was piped or killed leaves the sizes at zero or past the end of the file.
      const isSizeUnset = chunkBytes === 0 && riffEndByte <= position;
      const dataEndByte = isSizeUnset ? fileBytes : Math.min(position + chunkBytes, fileBytes);
      return { format, dataStartByte: position, dataEndByte };
    }
    // Chunks are padded to an even length.
    position += chunkBytes + (chunkBytes % 2);
  }
  throw new Error('Invalid WAV file: expected a "fmt " chunk followed by a "data" chunk');
};
