import { File, FileMode, Paths, type Directory } from "expo-file-system";

import { AUDIO_DIRECTORY, type AudioFile, type AudioFileStore } from "./audioFileStore";

type Dependencies = { createPrivateDirectory: (name: string) => Directory };

// iOS moves the documents directory when the app is updated, so paths are resolved at each use.
const resolveFile = (path: string) => new File(Paths.document, path);

export const getAudioFileUri = (path: string): string => resolveFile(path).uri;

const openAudioFile = (file: File): AudioFile => {
  const handle = file.open(FileMode.ReadWrite);
  let isClosed = false;

  const seekTo = (offsetBytes: number) => {
    // On iOS, seeking a closed handle raises an Objective-C exception that ends the app.
    if (isClosed) {
      throw new Error(`Audio file "${file.name}" is closed.`);
    }
    handle.offset = offsetBytes;
  };

  return {
    getSizeBytes: async () => file.size,
    read: async (offsetBytes, lengthBytes) => {
      seekTo(offsetBytes);
      return handle.readBytes(lengthBytes);
    },
    write: async (offsetBytes, bytes) => {
      seekTo(offsetBytes);
      handle.writeBytes(bytes);
    },
    close: async () => {
      if (!isClosed) {
        isClosed = true;
        handle.close();
      }
    },
  };
};

export const createNativeAudioFileStore = ({
  createPrivateDirectory,
}: Dependencies): AudioFileStore => ({
  create: async (path) => {
    createPrivateDirectory(AUDIO_DIRECTORY);
    const file = resolveFile(path);
    file.create({ overwrite: true });
    return openAudioFile(file);
  },
  open: async (path) => {
    const file = resolveFile(path);
    // Android would create the missing file.
    if (!file.exists) {
      throw new Error(`No audio file exists at path "${path}".`);
    }
    return openAudioFile(file);
  },
  exists: async (path) => resolveFile(path).exists,
  remove: async (path) => {
    const file = resolveFile(path);
    if (file.exists) {
      file.delete();
    }
  },
  listPaths: async () =>
    createPrivateDirectory(AUDIO_DIRECTORY)
      .list()
      .map((entry) => `${AUDIO_DIRECTORY}/${entry.name}`),
  getUsedBytes: async () => createPrivateDirectory(AUDIO_DIRECTORY).size ?? 0,
  getAvailableBytes: async () => Paths.availableDiskSpace,
});
