import fc from "fast-check";

import { concatenateSamples, createSilence } from "@/dev/node/samples";
import { createAudioAnalyzer } from "@/src/domain/detection/audioAnalyzer";

const createSpeech = (durationMs) => createSilence(durationMs).fill(0.125);
const createHesitation = (durationMs) => createSilence(durationMs).fill(0.75);

/** A model stub that reads the hesitation probability from the last sample of the frame. */
const inferFromLastSample = async (frame) => ({
  hesitationProbability: frame[319],
  speechProbability: frame[319] > 0 ? 1 : 0,
  umScore: 1,
  uhScore: 0,
});

const setUpAnalyzer = (runInference = inferFromLastSample) => {
  const events = { detections: [], hesitations: [], pauses: [], frames: [] };
  const analyzer = createAudioAnalyzer({
    runInference,
    language: "en",
    sensitivity: 50,
    listener: {
      onDetection: (detection) => events.detections.push(detection),
      onHesitationEnd: (detection) => events.hesitations.push(detection),
      onPause: (pause) => events.pauses.push(pause),
      onFrame: (frame) => events.frames.push(frame),
    },
  });
  return { analyzer, events };
};

/** Queues all buffers without waiting between them, as microphone callbacks do. */
const analyzeBuffers = async (buffers, runInference = inferFromLastSample) => {
  const { analyzer, events } = setUpAnalyzer(runInference);
  await Promise.all([...buffers.map(analyzer.processSamples), analyzer.flush()]);
  return { ...events, ...analyzer.getSpeechSummary() };
};

const RECORDING = concatenateSamples([
  createSilence(200),
  createSpeech(800),
  createHesitation(400),
  createSilence(2000),
  createSpeech(600),
  createSilence(200),
]);

describe("createAudioAnalyzer", () => {
  it("reports hesitations, pauses and speech at their sample offsets", async () => {
    expect(await analyzeBuffers([RECORDING])).toMatchObject({
      hesitations: [{ detectedAtMs: 1020, token: "um", confidence: 0.75 }],
      pauses: [{ startMs: 1440, lengthMs: 1920 }],
      speechRange: { startMs: 200, endMs: 4000 },
      speechDurationMs: 1800,
    });
  });

  it("gives the same results for any split of the samples into buffers", async () => {
    const expected = await analyzeBuffers([RECORDING]);
    const splitIndexes = fc.array(fc.nat(RECORDING.length), { maxLength: 200, size: "max" });

    const property = fc.asyncProperty(splitIndexes, async (indexes) => {
      const startIndexes = [0, ...indexes].sort((first, second) => first - second);
      const buffers = startIndexes.map((startIndex, index) =>
        RECORDING.subarray(startIndex, startIndexes[index + 1]),
      );

      expect(await analyzeBuffers(buffers)).toEqual(expected);
    });

    await fc.assert(property, { seed: 1 });
  });

  it("reports a detection before it runs the rest of the buffer", async () => {
    const callOrder = [];
    const analyzer = createAudioAnalyzer({
      runInference: (frame) => {
        callOrder.push("inference");
        return inferFromLastSample(frame);
      },
      language: "en",
      sensitivity: 50,
      listener: { onDetection: () => callOrder.push("detection") },
    });

    await analyzer.processSamples(createHesitation(60));

    expect(callOrder).toEqual(["inference", "detection", "inference", "inference"]);
  });

  it("starts an inference only after the previous one has finished", async () => {
    const callOrder = [];
    const runInference = async (frame) => {
      callOrder.push("start");
      const scores = await inferFromLastSample(frame);
      callOrder.push("end");
      return scores;
    };

    await analyzeBuffers([createSilence(20), createSilence(20)], runInference);

    expect(callOrder).toEqual(["start", "end", "start", "end"]);
  });

  it("ends an open hesitation on flush", async () => {
    const { hesitations } = await analyzeBuffers([createSilence(1000), createHesitation(200)]);

    expect(hesitations).toMatchObject([{ detectedAtMs: 1020 }]);
  });

  it("keeps a partial frame across a flush, so later offsets do not drift", async () => {
    const { analyzer, events } = setUpAnalyzer();

    await analyzer.processSamples(createSilence(510));
    await analyzer.flush();
    await analyzer.processSamples(createSilence(490));
    await analyzer.processSamples(createHesitation(200));

    expect(events.detections).toMatchObject([{ detectedAtMs: 1020 }]);
  });
});

describe("after an inference error", () => {
  const setUpFailedAnalyzer = async () => {
    const runInference = jest.fn(inferFromLastSample);
    const { analyzer, events } = setUpAnalyzer(runInference);
    await analyzer.processSamples(createHesitation(100));
    runInference.mockRejectedValueOnce(new Error("Inference failed"));
    await expect(analyzer.processSamples(createSilence(100))).rejects.toThrow("Inference failed");
    return { analyzer, events };
  };

  it("rejects later buffers with the same error", async () => {
    const { analyzer } = await setUpFailedAnalyzer();

    await expect(analyzer.processSamples(createSilence(100))).rejects.toThrow("Inference failed");
  });

  it("still ends the open hesitation on flush", async () => {
    const { analyzer, events } = await setUpFailedAnalyzer();

    await analyzer.flush();

    expect(events.hesitations).toMatchObject([{ detectedAtMs: 20 }]);
  });
});
