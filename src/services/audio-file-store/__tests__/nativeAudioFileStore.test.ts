import { Directory, Paths } from "expo-file-system";

import { createNativeAudioFileStore } from "@/src/services/audio-file-store/nativeAudioFileStore";

// jest-expo backs expo-file-system with the library's own in-memory implementation.
const createPrivateDirectory = (name) => {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
};

const store = createNativeAudioFileStore({ createPrivateDirectory });

const writeFile = async (path, bytes) => {
  const file = await store.create(path);
  await file.write(0, Uint8Array.from(bytes));
  await file.close();
};

beforeEach(() => createPrivateDirectory("audio").delete());

describe("createNativeAudioFileStore", () => {
  it("overwrites bytes at an offset and keeps the rest", async () => {
    await writeFile("audio/a.wav", [1, 2, 3, 4]);
    const file = await store.open("audio/a.wav");

    await file.write(1, Uint8Array.of(9));

    expect([...(await file.read(0, 4))]).toEqual([1, 9, 3, 4]);
  });

  it("returns fewer bytes than requested at the end of a file", async () => {
    await writeFile("audio/a.wav", [1, 2, 3, 4]);
    const file = await store.open("audio/a.wav");

    expect([...(await file.read(3, 10))]).toEqual([4]);
  });

  it("replaces an existing file with an empty one", async () => {
    await writeFile("audio/a.wav", [1, 2]);

    const file = await store.create("audio/a.wav");

    expect(await file.getSizeBytes()).toBe(0);
  });

  it("rejects opening a missing file and does not create it", async () => {
    await expect(store.open("audio/a.wav")).rejects.toThrow(
      'No audio file exists at path "audio/a.wav".',
    );
    expect(await store.exists("audio/a.wav")).toBe(false);
  });

  it("rejects a write to a closed file", async () => {
    const file = await store.create("audio/a.wav");
    await file.close();

    await expect(file.write(0, Uint8Array.of(1))).rejects.toThrow('Audio file "a.wav" is closed.');
  });

  it("removes one file and lists the others by relative path", async () => {
    await writeFile("audio/a.wav", [1]);
    await writeFile("audio/b.wav", [1]);

    await store.remove("audio/a.wav");

    expect(await store.listPaths()).toEqual(["audio/b.wav"]);
  });

  it("ignores the removal of a missing file", async () => {
    await expect(store.remove("audio/a.wav")).resolves.toBeUndefined();
  });

  it("lists no paths on a fresh install", async () => {
    expect(await store.listPaths()).toEqual([]);
  });

  it("sums the sizes of all files", async () => {
    await writeFile("audio/a.wav", [1, 2]);
    await writeFile("audio/b.wav", [1, 2, 3]);

    expect(await store.getUsedBytes()).toBe(5);
  });
});
