import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from "@/src/domain/detection/frame";

// Every audio file of the app is 16 kHz mono 16-bit PCM with the canonical 44-byte header.

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = SAMPLES_PER_MS * BYTES_PER_SAMPLE;
export const PCM_FULL_SCALE = 32_768;

const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

export const encodeWavHeader = (dataBytes: number): Uint8Array => {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeAscii = (offset: number, text: string) =>
    header.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, "RIFF");
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  writeAscii(8, "WAVE");
  writeAscii(12, "fmt ");
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(36, "data");
  view.setUint32(40, dataBytes, true);
  return header;
};

/** Converts `samples` to 16-bit integers, clipping values outside [-1, 1]. */
export const encodePcm = (samples: Float32Array): Int16Array => {
  const sampleCount = samples.length;
  const pcm = new Int16Array(sampleCount);
  // No Math calls: on Hermes each one costs as much as the rest of the loop.
  for (let index = 0; index < sampleCount; index++) {
    const value = samples[index] * PCM_FULL_SCALE;
    if (value >= PCM_FULL_SCALE) {
      pcm[index] = PCM_FULL_SCALE - 1;
    } else {
      pcm[index] = value < -PCM_FULL_SCALE ? -PCM_FULL_SCALE : value;
    }
  }
  return pcm;
};

/** Reads little-endian 16-bit samples from `bytes`, ignoring a trailing odd byte. */
export const decodePcm = (bytes: Uint8Array): Int16Array =>
  new Int16Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / BYTES_PER_SAMPLE));
