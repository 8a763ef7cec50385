import { readAudioFixture } from "@/dev/node/audioFixtures";
import { concatenateSamples, loopSamples } from "@/dev/node/samples";
import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

/** Over a minute of sentences, with an "um" after each of the first three. */
export const createTalkWithThreeHesitations = () => {
  const sentence = readAudioFixture("sentence-en");
  const um = readAudioFixture("um");
  const fluentMinute = loopSamples(sentence, 60 * SAMPLE_RATE_HZ);
  return concatenateSamples([sentence, um, sentence, um, sentence, um, fluentMinute]);
};
