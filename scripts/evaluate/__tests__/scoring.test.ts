import {
  computeDetectionMetrics,
  computeRecallByLength,
} from "@/scripts/evaluate/detectionMetrics";
import { matchDetections } from "@/scripts/evaluate/matching";

const createFiller = (startMs, endMs, isClear = true) => ({ startMs, endMs, token: "um", isClear });

const matchClip = ({ events = [], ignoredIntervals = [], detectionTimes }) =>
  matchDetections(
    { durationMs: 30_000, events, ignoredIntervals },
    detectionTimes.map((detectedAtMs) => ({ detectedAtMs, offsetMs: 0, token: "um" })),
  );

const scoreClip = (clip) => computeDetectionMetrics([matchClip(clip)]);

describe("matching", () => {
  it.each([
    [899, { recall: 0, falseCount: 1 }],
    [900, { recall: 1, falseCount: 0 }],
    [1700, { recall: 1, falseCount: 0 }],
    [1701, { recall: 0, falseCount: 1 }],
  ])("scores a detection at %d ms against a filler at 1000-1500 ms as %j", (timeMs, expected) => {
    const metrics = scoreClip({ events: [createFiller(1000, 1500)], detectionTimes: [timeMs] });

    expect(metrics).toMatchObject(expected);
  });

  it("counts a second detection of one filler as false", () => {
    const metrics = scoreClip({ events: [createFiller(1000, 2000)], detectionTimes: [1200, 1800] });

    expect(metrics).toMatchObject({ recall: 1, falseCount: 1 });
  });

  it("gives a detection near two fillers to the first unmatched one", () => {
    const events = [createFiller(1000, 1500), createFiller(1550, 2000)];

    const { fillers } = matchClip({ events, detectionTimes: [1600] });

    expect(fillers).toMatchObject([{ detection: { detectedAtMs: 1600 } }, { detection: null }]);
  });

  it("does not count a detection near an ignored interval as false", () => {
    const metrics = scoreClip({ ignoredIntervals: [[1000, 1500]], detectionTimes: [900, 1700] });

    expect(metrics.falseCount).toBe(0);
  });

  it.each([
    ["an unclear filler", createFiller(1000, 1500, false)],
    ["a filler under 200 ms", createFiller(1000, 1199)],
  ])("counts the detection of %s only in the recall over all fillers", (_, filler) => {
    const metrics = scoreClip({ events: [filler], detectionTimes: [1200] });

    expect(metrics).toMatchObject({ targetCount: 0, falseCount: 0, allFillerRecall: 1 });
  });
});

describe("metrics", () => {
  it("pools counts across clips", () => {
    const metrics = computeDetectionMetrics([
      matchClip({
        events: [createFiller(1000, 1200), createFiller(3000, 3500), createFiller(5000, 5500)],
        detectionTimes: [1180, 3200, 5400],
      }),
      matchClip({
        events: [createFiller(1000, 1500), createFiller(3000, 3500), createFiller(5000, 5500)],
        detectionTimes: [9000],
      }),
    ]);

    expect(metrics).toMatchObject({
      precision: 0.75,
      recall: 0.5,
      f1: 0.6,
      falsePerMinute: 1,
      medianLatencyMs: 200,
    });
  });

  it("reports only false detections for a set without targets", () => {
    expect(scoreClip({ detectionTimes: [1000] })).toMatchObject({
      falsePerMinute: 2,
      precision: null,
      recall: null,
      f1: null,
    });
  });

  it("reports an F1 of 0 when nothing is detected", () => {
    expect(scoreClip({ events: [createFiller(1000, 1500)], detectionTimes: [] }).f1).toBe(0);
  });

  it("groups recall by filler length", () => {
    const events = [createFiller(1000, 1299), createFiller(3000, 3300), createFiller(5000, 5499)];

    expect(computeRecallByLength([matchClip({ events, detectionTimes: [3200] })])).toEqual([
      { name: "200-299ms", fillerCount: 1, recall: 0 },
      { name: "300-499ms", fillerCount: 2, recall: 0.5 },
    ]);
  });
});
