import { createLevelHistory } from "@/src/recording/levelHistory";
import { computePeak } from "@/src/recording/peaks";

describe("computePeak", () => {
  it.each([
    ["digital silence", 0, 0],
    ["-40 dBFS", 328, 85],
    ["-20 dBFS", 3277, 170],
    ["negative full scale", -32_768, 255],
  ])("maps %s on a decibel scale", (_name, sample, expectedPeak) => {
    expect(computePeak(Int16Array.of(0, sample, 0))).toBe(expectedPeak);
  });
});

describe("the level history", () => {
  const addPeaks = (history, { count, peak = 150, isSpeech = true }) => {
    for (let index = 1; index <= count; index++) {
      if (isSpeech) {
        history.markSpeech();
      }
      history.addPeak(peak, index * 100);
    }
  };

  it("does not grow with the session", () => {
    const history = createLevelHistory();

    addPeaks(history, { count: 1000 });

    expect(history.getLevels()).toHaveLength(46);
  });

  it("marks every level that a hesitation overlaps", () => {
    const history = createLevelHistory();
    addPeaks(history, { count: 2 });

    history.startHesitation(150);
    history.endHesitation();
    history.addPeak(150, 300);
    history.addPeak(150, 400);

    expect(history.getLevels().map((level) => level.isHesitation)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it.each([
    ["6 s of faint speech", { count: 60, peak: 30 }, true],
    ["6 s of loud noise without speech", { count: 60, isSpeech: false }, true],
    ["a 5 s pause", { count: 50, peak: 0, isSpeech: false }, false],
    ["ordinary speech", { count: 100 }, false],
  ])("after %s (%j) has isTooQuiet %s", (_name, audio, expected) => {
    const history = createLevelHistory();

    addPeaks(history, audio);

    expect(history.isTooQuiet()).toBe(expected);
  });
});
