import fc from "fast-check";

import { analyzeAudio, analyzeAudioWithFeedback } from "@/dev/node/analyzeAudio";
import { createRoomNoise, readAudioFixture } from "@/dev/node/audioFixtures";
import { readBeepSound, synthesizeVibrationSound } from "@/dev/node/feedbackSounds";
import { createNodeHesitationModel } from "@/dev/node/nodeHesitationModel";
import {
  applyGain,
  concatenateSamples,
  createSilence,
  getDurationMs,
  iterateBuffers,
  mixInto,
} from "@/dev/node/samples";

const FEEDBACK_SOUNDS = { beep: readBeepSound(), vibration: synthesizeVibrationSound() };

describe.each([
  {
    language: "en",
    shortFillers: [
      "um",
      "um-low",
      "um-high",
      "uh",
      "uh-low",
      "uh-high",
      "er",
      "er-high",
      "er-british",
    ],
    longFillers: ["um-long", "um-long-high", "uh-long"],
    otherSpeech: ["sentence-en"],
    tokens: ["um", "uh"],
  },
  {
    language: "fr",
    shortFillers: ["euh", "euh-low", "euh-high"],
    longFillers: ["euh-long", "euh-long-high"],
    otherSpeech: ["sentence-fr", "deux", "peu", "le", "que"],
    tokens: ["euh"],
  },
])("the $language model", ({ language, shortFillers, longFillers, otherSpeech, tokens }) => {
  const [typicalFiller] = shortFillers;
  const sentence = readAudioFixture(`sentence-${language}`, { leadMs: 0, tailMs: 0 });
  let options;

  beforeAll(async () => {
    options = {
      model: await createNodeHesitationModel().load(language),
      language,
      sensitivity: 50,
    };
  });

  afterAll(() => options.model.unload());

  describe("hesitations", () => {
    it.each([...shortFillers, ...longFillers])("detects an isolated %s once", async (name) => {
      const { hesitations } = await analyzeAudio(
        [readAudioFixture(name, { leadMs: 3000 })],
        options,
      );

      expect(hesitations).toHaveLength(1);
    });

    it.each(shortFillers)("detects %s once when it starts at the first sample", async (name) => {
      const { hesitations } = await analyzeAudio([readAudioFixture(name, { leadMs: 0 })], options);

      expect(hesitations).toHaveLength(1);
    });

    it.each(tokens)("detects and names each of three deliberate %s", async (token) => {
      const filler = readAudioFixture(token);

      const { hesitations } = await analyzeAudio([filler, filler, filler], options);

      expect(hesitations).toMatchObject([{ token }, { token }, { token }]);
    });

    it("estimates the onset of a filler between two sentences within 150 ms", async () => {
      const filler = readAudioFixture(typicalFiller, { leadMs: 200, tailMs: 200 });
      const onsetMs = getDurationMs(sentence) + 200;

      const { hesitations } = await analyzeAudio([sentence, filler, sentence], options);

      expect(hesitations).toHaveLength(1);
      expect(Math.abs(hesitations[0].offsetMs - onsetMs)).toBeLessThanOrEqual(150);
    });

    describe.each(Object.keys(FEEDBACK_SOUNDS))("with the %s in the microphone", (feedback) => {
      it.each([typicalFiller, ...longFillers])("detects %s once", async (name) => {
        const { hesitations } = await analyzeAudioWithFeedback(
          readAudioFixture(name),
          FEEDBACK_SOUNDS[feedback],
          options,
        );

        expect(hesitations).toHaveLength(1);
      });
    });

    it.each(otherSpeech)("detects nothing in %s", async (name) => {
      const { hesitations } = await analyzeAudio([readAudioFixture(name)], options);

      expect(hesitations).toEqual([]);
    });

    it("detects nothing in a faint hum at sensitivity 0", async () => {
      const hum = readAudioFixture("hum");

      const { hesitations } = await analyzeAudio([hum], { ...options, sensitivity: 0 });

      expect(hesitations).toEqual([]);
    });
  });

  describe("speech and pauses", () => {
    const createRecordingWithPause = () =>
      concatenateSamples([sentence, createRoomNoise(2500), sentence]);

    const expectOnePauseOf2500Ms = ({ pauses }) => {
      expect(pauses).toHaveLength(1);
      expect(Math.abs(pauses[0].lengthMs - 2500)).toBeLessThanOrEqual(200);
    };

    it.each([
      ["digital silence", createSilence(3000)],
      ["room noise", createRoomNoise(3000)],
      ["loud steady noise", applyGain(createRoomNoise(3000), 50)],
    ])("finds no speech and no hesitation in %s", async (_, samples) => {
      expect(await analyzeAudio([samples], options)).toMatchObject({
        hesitations: [],
        speechRange: null,
      });
    });

    it("measures a pause between two sentences", async () => {
      expectOnePauseOf2500Ms(await analyzeAudio([createRecordingWithPause()], options));
    });

    it("measures a pause in steady noise at 15 dB SNR", async () => {
      const samples = createRecordingWithPause();
      mixInto(samples, applyGain(createRoomNoise(getDurationMs(samples)), 8));

      expectOnePauseOf2500Ms(await analyzeAudio([samples], options));
    });

    it.each(Object.keys(FEEDBACK_SOUNDS))("does not split a pause at a %s", async (feedback) => {
      const samples = createRecordingWithPause();
      mixInto(samples, FEEDBACK_SOUNDS[feedback], getDurationMs(sentence) + 1000);

      expectOnePauseOf2500Ms(await analyzeAudio([samples], options));
    });
  });

  it("gives the same results for any buffer length", async () => {
    const samples = readAudioFixture(typicalFiller);
    const expected = await analyzeAudio([samples], options);

    const property = fc.asyncProperty(fc.integer({ min: 1, max: 5000 }), async (bufferLength) => {
      expect(await analyzeAudio(iterateBuffers(samples, bufferLength), options)).toEqual(expected);
    });

    await fc.assert(property, { seed: 1, numRuns: 8, examples: [[320], [1600]] });
  });
});
