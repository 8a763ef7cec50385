import type { TimeRange } from "@/src/domain/session";
import type { AudioFile, AudioFileStore } from "@/src/services/audio-file-store/audioFileStore";

import { BYTES_PER_MS, BYTES_PER_SAMPLE, encodeWavHeader, WAV_HEADER_BYTES } from "./wavFormat";

export type WavWriter = {
  /** Appends in call order. After one failure every call rejects, so the file never has a gap. */
  appendPcm(pcm: Int16Array): Promise<void>;
  /** Idempotent. The header has no length until `finalizeWavFile` has run. */
  close(): Promise<void>;
};

const closeAfter = <Result>(file: AudioFile, task: () => Promise<Result>): Promise<Result> =>
  task().finally(() => file.close());

export const createWavWriter = async (store: AudioFileStore, path: string): Promise<WavWriter> => {
  await writeWavFile(store, path, new Uint8Array());
  const file = await store.open(path);
  let sizeBytes = WAV_HEADER_BYTES;
  let lastAppend = Promise.resolve();
  let isOpen = true;

  return {
    appendPcm: (pcm) => {
      lastAppend = lastAppend.then(async () => {
        // Typed arrays are little-endian on every supported CPU, as WAV requires.
        await file.write(sizeBytes, new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength));
        sizeBytes += pcm.byteLength;
      });
      return lastAppend;
    },
    close: async () => {
      if (isOpen) {
        isOpen = false;
        await file.close();
      }
    },
  };
};

export const writeWavFile = async (store: AudioFileStore, path: string, data: Uint8Array) => {
  const file = await store.create(path);
  await closeAfter(file, async () => {
    await file.write(0, encodeWavHeader(data.length));
    if (data.length > 0) {
      await file.write(WAV_HEADER_BYTES, data);
    }
  });
};

/** Returns the PCM bytes of `range`. The file may still be open for writing. */
export const readWavRange = async (
  store: AudioFileStore,
  path: string,
  { startMs, endMs }: TimeRange,
): Promise<Uint8Array> => {
  const file = await store.open(path);
  return closeAfter(file, () =>
    file.read(WAV_HEADER_BYTES + startMs * BYTES_PER_MS, (endMs - startMs) * BYTES_PER_MS),
  );
};

/**
 * Rewrites the header from the file's size, which makes a file valid wherever writing stopped.
 * Returns the duration in whole milliseconds.
 */
export const finalizeWavFile = async (store: AudioFileStore, path: string): Promise<number> => {
  const file = await store.open(path);
  return closeAfter(file, async () => {
    const storedBytes = Math.max(0, (await file.getSizeBytes()) - WAV_HEADER_BYTES);
    const dataBytes = storedBytes - (storedBytes % BYTES_PER_SAMPLE);
    if (dataBytes > 0) {
      await file.write(0, encodeWavHeader(dataBytes));
    }
    return Math.floor(dataBytes / BYTES_PER_MS);
  });
};
