import { createStore, delMany, entries, keys, set } from "idb-keyval";

import {
  createMemoryAudioFileStore,
  type MemoryAudioFileStore,
} from "@/dev/fakes/memoryAudioFileStore";
import type { AudioFile } from "@/src/services/audio-file-store/audioFileStore";

type WriteKey = [path: string, offsetBytes: number];

/** Keeps files in memory, and logs each write in IndexedDB to replay it after a reload. */
export const loadBrowserAudioFileStore = async (): Promise<MemoryAudioFileStore> => {
  const writeLog = createStore("uhno-audio", "writes");
  const memoryStore = createMemoryAudioFileStore();

  for (const [[path, offsetBytes], bytes] of await entries<WriteKey, Uint8Array>(writeLog)) {
    const file = await ((await memoryStore.exists(path))
      ? memoryStore.open(path)
      : memoryStore.create(path));
    await file.write(offsetBytes, bytes);
  }

  const addWriteLogging = (path: string, file: AudioFile): AudioFile => ({
    ...file,
    async write(offsetBytes, bytes) {
      await set([path, offsetBytes], bytes, writeLog);
      await file.write(offsetBytes, bytes);
    },
  });

  const remove = async (path: string) => {
    const writeKeys = (await keys<WriteKey>(writeLog)).filter(([keyPath]) => keyPath === path);
    await delMany(writeKeys, writeLog);
    await memoryStore.remove(path);
  };

  return {
    ...memoryStore,
    remove,
    open: async (path) => addWriteLogging(path, await memoryStore.open(path)),
    async create(path) {
      await remove(path);
      return addWriteLogging(path, await memoryStore.create(path));
    },
  };
};
