/** Directory of every audio file, relative to the documents directory. It has no subdirectories. */
export const AUDIO_DIRECTORY = "audio";

export interface AudioFile {
  getSizeBytes(): Promise<number>;
  /** Returns fewer than `lengthBytes` bytes at the end of the file. */
  read(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  /** Rejects when the disk is full. */
  write(offsetBytes: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Paths are relative to the documents directory and start with `AUDIO_DIRECTORY`. */
export interface AudioFileStore {
  /** Creates an empty file, replacing any at `path`, and opens it. */
  create(path: string): Promise<AudioFile>;
  /** Rejects when no file is at `path`. */
  open(path: string): Promise<AudioFile>;
  exists(path: string): Promise<boolean>;
  /** Does nothing when no file is at `path`. */
  remove(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  getUsedBytes(): Promise<number>;
  getAvailableBytes(): Promise<number>;
}
