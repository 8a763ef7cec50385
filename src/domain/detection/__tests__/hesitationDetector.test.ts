import { createHesitationDetector } from "@/src/domain/detection/hesitationDetector";

const UM = { umScore: 0.9, uhScore: 0.1 };
const UH = { umScore: 0.1, uhScore: 0.9 };

const setUpDetector = ({ language = "en", sensitivity = 50 } = {}) => {
  const detections = [];
  const endedHesitations = [];
  const detector = createHesitationDetector({
    language,
    sensitivity,
    listener: {
      onDetection: (detection) => detections.push(detection),
      onHesitationEnd: (detection) => endedHesitations.push(detection),
    },
  });
  let endMs = 0;
  const feedFrames = (durationMs, hesitationProbability, tokenScores = UH) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
      endMs += 20;
      detector.processFrame({ hesitationProbability, speechProbability: 1, ...tokenScores }, endMs);
    }
  };
  const getDetectionTimes = () => detections.map(({ detectedAtMs }) => detectedAtMs);
  return { detector, detections, endedHesitations, feedFrames, getDetectionTimes };
};

describe("threshold crossing", () => {
  it("fires at the end of the first frame that reaches the threshold", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(1000, 0.59);
    feedFrames(20, 0.6);

    expect(getDetectionTimes()).toEqual([1020]);
  });

  it.each([
    [0, 0.89, 0],
    [0, 0.9, 1],
    [100, 0.29, 0],
    [100, 0.3, 1],
  ])("at sensitivity %d, probability %d fires %d times", (sensitivity, probability, count) => {
    const { feedFrames, detections } = setUpDetector({ sensitivity });

    feedFrames(200, probability);

    expect(detections).toHaveLength(count);
  });

  it("fires once for a 2-second hesitation", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(2000, 0.9);

    expect(getDetectionTimes()).toEqual([20]);
  });

  it("does not fire again after a dip to the release threshold", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(500, 0.9);
    feedFrames(500, 0.3);
    feedFrames(500, 0.9);

    expect(getDetectionTimes()).toEqual([20]);
  });

  it("fires again after a dip below the release threshold", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(500, 0.9);
    feedFrames(500, 0.29);
    feedFrames(500, 0.9);

    expect(getDetectionTimes()).toEqual([20, 1020]);
  });
});

describe("refractory gap", () => {
  it("drops a second sound that ends within 400 ms of a detection", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(100, 0.9);
    feedFrames(100, 0);
    feedFrames(200, 0.9);
    feedFrames(500, 0);

    expect(getDetectionTimes()).toEqual([20]);
  });

  it("delays a second sound that outlasts the gap to exactly 400 ms", () => {
    const { feedFrames, getDetectionTimes } = setUpDetector();

    feedFrames(100, 0.9);
    feedFrames(100, 0);
    feedFrames(500, 0.9);

    expect(getDetectionTimes()).toEqual([20, 420]);
  });
});

describe("onset estimate", () => {
  it.each([0, 50, 100])("precedes the rise of the probability at sensitivity %d", (sensitivity) => {
    const { feedFrames, detections } = setUpDetector({ sensitivity });

    feedFrames(1000, 0);
    [0.2, 0.4, 0.6, 0.8, 1].forEach((probability) => feedFrames(20, probability));

    expect(detections[0].offsetMs).toBe(880);
  });

  it("is not negative for the first sound of a recording", () => {
    const { feedFrames, detections } = setUpDetector();

    feedFrames(20, 0.9);

    expect(detections[0].offsetMs).toBe(0);
  });

  it("is at most 600 ms before the detection when the probability rose long before", () => {
    const { feedFrames, detections } = setUpDetector();

    feedFrames(2980, 0.2);
    feedFrames(20, 0.9);

    expect(detections[0].offsetMs).toBe(2400);
  });

  it("is not earlier than the previous detection", () => {
    const { feedFrames, detections } = setUpDetector();

    feedFrames(1000, 0);
    feedFrames(20, 0.9);
    feedFrames(500, 0.2);
    feedFrames(20, 0.9);

    expect(detections.map(({ offsetMs }) => offsetMs)).toEqual([880, 1020]);
  });
});

describe("end of a hesitation", () => {
  it("is not reported while the sound continues", () => {
    const { feedFrames, endedHesitations } = setUpDetector();

    feedFrames(1000, 0.9);

    expect(endedHesitations).toEqual([]);
  });

  it("keeps the times of the detection and reports the peak probability", () => {
    const { feedFrames, endedHesitations } = setUpDetector();

    [0.7, 0.95, 0.5, 0].forEach((probability) => feedFrames(100, probability));

    expect(endedHesitations).toEqual([
      { offsetMs: 0, detectedAtMs: 20, token: "uh", confidence: 0.95 },
    ]);
  });

  it('reports "um" for a long vowel that closes only in its last frames', () => {
    const { feedFrames, endedHesitations } = setUpDetector();

    feedFrames(1500, 0.9, UH);
    feedFrames(100, 0.9, UM);
    feedFrames(200, 0, UH);

    expect(endedHesitations[0].token).toBe("um");
  });

  it("does not carry token scores over from the previous hesitation", () => {
    const { feedFrames, endedHesitations } = setUpDetector();

    feedFrames(500, 0.9, UM);
    feedFrames(500, 0);
    feedFrames(20, 0.9, UH);
    feedFrames(20, 0);

    expect(endedHesitations.map(({ token }) => token)).toEqual(["um", "uh"]);
  });

  it('always reports "euh" in French', () => {
    const { feedFrames, endedHesitations } = setUpDetector({ language: "fr" });

    feedFrames(300, 0.9, UM);
    feedFrames(20, 0);

    expect(endedHesitations[0].token).toBe("euh");
  });

  it("counts a sound once when it continues after endHesitation", () => {
    const { detector, feedFrames, endedHesitations } = setUpDetector();

    feedFrames(500, 0.9);
    detector.endHesitation();
    feedFrames(500, 0.9);
    feedFrames(20, 0);

    expect(endedHesitations).toHaveLength(1);
  });
});
