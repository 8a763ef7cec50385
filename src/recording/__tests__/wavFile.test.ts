import fc from "fast-check";
import { WaveFile } from "wavefile";

import { createMemoryAudioFileStore } from "@/dev/fakes/memoryAudioFileStore";
import { createWavWriter, finalizeWavFile } from "@/src/recording/wavFile";
import { encodePcm } from "@/src/recording/wavFormat";

const PATH = "audio/session.wav";

it("clips samples outside [-1, 1] instead of wrapping them", () => {
  const pcm = encodePcm(Float32Array.of(-2, -1, -0.5, 0, 0.5, 1, 2, NaN));

  expect([...pcm]).toEqual([-32_768, -32_768, -16_384, 0, 16_384, 32_767, 32_767, 0]);
});

it("appends nothing after a failed append", async () => {
  const store = createMemoryAudioFileStore();
  store.capacityBytes = 100;
  const writer = await createWavWriter(store, PATH);
  await expect(writer.appendPcm(new Int16Array(1000))).rejects.toThrow("ENOSPC");

  await expect(writer.appendPcm(new Int16Array(1))).rejects.toThrow("ENOSPC");
});

it("recovers every whole sample of a file that was cut at any byte", async () => {
  const pcmArrays = fc.int16Array({ minLength: 200, maxLength: 200 });

  await fc.assert(
    fc.asyncProperty(pcmArrays, fc.integer({ min: 46, max: 444 }), async (pcm, sizeBytes) => {
      const store = createMemoryAudioFileStore();
      await (await createWavWriter(store, PATH)).appendPcm(pcm);
      const survivingBytes = store.getBytes(PATH).slice(0, sizeBytes);
      await (await store.create(PATH)).write(0, survivingBytes);

      const durationMs = await finalizeWavFile(store, PATH);

      const sampleCount = Math.floor((sizeBytes - 44) / 2);
      expect([...new WaveFile(store.getBytes(PATH)).getSamples()]).toEqual([
        ...pcm.subarray(0, sampleCount),
      ]);
      expect(durationMs).toBe(Math.floor(sampleCount / 16));
    }),
    { seed: 20_270_109, numRuns: 200 },
  );
});

it.each([0, 20, 45])("finds no audio in a file cut at byte %i", async (sizeBytes) => {
  const store = createMemoryAudioFileStore();
  await (await store.create(PATH)).write(0, new Uint8Array(sizeBytes));

  expect(await finalizeWavFile(store, PATH)).toBe(0);
});
