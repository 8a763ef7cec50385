import type { AudioFile, AudioFileStore } from "@/src/services/audio-file-store/audioFileStore";

type StoredFile = { buffer: Uint8Array<ArrayBuffer>; sizeBytes: number };

export type MemoryAudioFileStore = AudioFileStore & {
  /** Size of the simulated disk. A write that would exceed it rejects. */
  capacityBytes: number;
  getBytes(path: string): Uint8Array<ArrayBuffer>;
};

export const createMemoryAudioFileStore = (): MemoryAudioFileStore => {
  const files = new Map<string, StoredFile>();

  const sumUsedBytes = () => [...files.values()].reduce((sum, file) => sum + file.sizeBytes, 0);

  const getFile = (path: string): StoredFile => {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at "${path}".`);
    }
    return file;
  };

  const openFile = (file: StoredFile): AudioFile => ({
    getSizeBytes: async () => file.sizeBytes,
    read: async (offsetBytes, lengthBytes) =>
      file.buffer.slice(offsetBytes, Math.min(offsetBytes + lengthBytes, file.sizeBytes)),
    async write(offsetBytes, bytes) {
      const addedBytes = Math.max(0, offsetBytes + bytes.length - file.sizeBytes);
      if (addedBytes > 0 && sumUsedBytes() + addedBytes > store.capacityBytes) {
        throw new Error(
          `ENOSPC: ${addedBytes} more bytes exceed capacityBytes ${store.capacityBytes}.`,
        );
      }
      file.sizeBytes += addedBytes;
      if (file.sizeBytes > file.buffer.length) {
        const largerBuffer = new Uint8Array(Math.max(file.sizeBytes, file.buffer.length * 2));
        largerBuffer.set(file.buffer);
        file.buffer = largerBuffer;
      }
      file.buffer.set(bytes, offsetBytes);
    },
    close: async () => {},
  });

  const store: MemoryAudioFileStore = {
    capacityBytes: 16_000_000_000,
    getBytes: (path) => getFile(path).buffer.slice(0, getFile(path).sizeBytes),
    async create(path) {
      files.set(path, { buffer: new Uint8Array(0), sizeBytes: 0 });
      return openFile(getFile(path));
    },
    open: async (path) => openFile(getFile(path)),
    exists: async (path) => files.has(path),
    remove: async (path) => void files.delete(path),
    listPaths: async () => [...files.keys()],
    getUsedBytes: async () => sumUsedBytes(),
    getAvailableBytes: async () => Math.max(0, store.capacityBytes - sumUsedBytes()),
  };
  return store;
};
