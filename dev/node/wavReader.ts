import { closeSync, openSync } from "node:fs";

import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

import { concatenateSamples } from "./samples";
import { readBytes, readWavHeader, type WavFormat } from "./wavHeader";

type SampleDecoder = (bytes: Buffer, byteOffset: number) => number;

const SAMPLE_DECODERS: Partial<Record<string, SampleDecoder>> = {
  "8-bit PCM": (bytes, byteOffset) => bytes.readUInt8(byteOffset) / 2 ** 7 - 1,
  "16-bit PCM": (bytes, byteOffset) => bytes.readInt16LE(byteOffset) / 2 ** 15,
  "24-bit PCM": (bytes, byteOffset) => bytes.readIntLE(byteOffset, 3) / 2 ** 23,
  "32-bit PCM": (bytes, byteOffset) => bytes.readInt32LE(byteOffset) / 2 ** 31,
  "32-bit floating-point": (bytes, byteOffset) => bytes.readFloatLE(byteOffset),
  "64-bit floating-point": (bytes, byteOffset) => bytes.readDoubleLE(byteOffset),
};

const selectSampleDecoder = (format: WavFormat): SampleDecoder => {
  const { sampleRateHz, channelCount, bitsPerSample, encoding } = format;
  const sampleFormat = `${bitsPerSample}-bit ${encoding}`;
  const decodeSample = SAMPLE_DECODERS[sampleFormat];
  if (!decodeSample || sampleRateHz !== SAMPLE_RATE_HZ || channelCount !== 1) {
    const channelLayout =
      { 1: "mono", 2: "stereo (2 channels)" }[channelCount] ?? `${channelCount} channels`;
    throw new Error(
      `Unsupported WAV format: expected ${SAMPLE_RATE_HZ} Hz, mono, PCM or floating-point, ` +
        `got ${sampleRateHz} Hz, ${channelLayout}, ${sampleFormat}`,
    );
  }
  return decodeSample;
};

/** Yields a 16 kHz mono WAV file one second at a time, so memory is independent of its length. */
export function* streamWavSamples(filePath: string): Generator<Float32Array> {
  const descriptor = openSync(filePath, "r");
  try {
    const { format, dataStartByte, dataEndByte } = readWavHeader(descriptor);
    const decodeSample = selectSampleDecoder(format);
    const bytesPerSample = format.bitsPerSample / 8;
    const bufferBytes = SAMPLE_RATE_HZ * bytesPerSample;
    for (let position = dataStartByte; position < dataEndByte; position += bufferBytes) {
      const bytes = readBytes(descriptor, position, Math.min(bufferBytes, dataEndByte - position));
      const samples = new Float32Array(Math.floor(bytes.length / bytesPerSample));
      for (let index = 0; index < samples.length; index += 1) {
        samples[index] = decodeSample(bytes, index * bytesPerSample);
      }
      yield samples;
    }
  } finally {
    closeSync(descriptor);
  }
}

export const readWavSamples = (filePath: string): Float32Array =>
  concatenateSamples([...streamWavSamples(filePath)]);
