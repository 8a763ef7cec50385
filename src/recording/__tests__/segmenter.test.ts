import fc from "fast-check";

import { createSegmenter, sumDurationsMs } from "@/src/recording/segmenter";

const findSegments = (parts) => {
  const segments = [];
  const segmenter = createSegmenter((segment) => segments.push(segment));
  let endMs = 0;
  for (const [kind, durationMs] of parts) {
    for (let frameIndex = 0; frameIndex < durationMs / 20; frameIndex++) {
      endMs += 20;
      segmenter.addFrame({ endMs, isSpeech: kind === "speech" });
    }
  }
  segmenter.flush();
  return segments;
};

const findBounds = (...parts) => findSegments(parts).map(({ startMs, endMs }) => [startMs, endMs]);

it("starts a segment 300 ms before its speech", () => {
  expect(findBounds(["silence", 20_000], ["speech", 2000])).toEqual([[19_700, 22_000]]);
});

it("cuts in the first silence after 6 s", () => {
  expect(
    findBounds(
      ["speech", 3000],
      ["silence", 1000],
      ["speech", 3000],
      ["silence", 400],
      ["speech", 1000],
    ),
  ).toEqual([
    [0, 7300],
    [7300, 8400],
  ]);
});

it("cuts in the longest short gap when no silence comes within 12 s", () => {
  expect(
    findBounds(
      ["speech", 7000],
      ["silence", 200],
      ["speech", 2000],
      ["silence", 100],
      ["speech", 4700],
    ),
  ).toEqual([
    [0, 7100],
    [7100, 14_000],
  ]);
});

it("cuts continuous speech at 12 s", () => {
  expect(findBounds(["speech", 15_000])).toEqual([
    [0, 12_000],
    [12_000, 15_000],
  ]);
});

it("makes no segment for a click", () => {
  expect(findBounds(["silence", 1000], ["speech", 60], ["silence", 10_000])).toEqual([]);
});

describe("for any speech pattern", () => {
  const durationMs = (minFrames) =>
    fc.integer({ min: minFrames, max: 700 }).map((frameCount) => frameCount * 20);
  const patterns = fc.array(fc.tuple(durationMs(0), durationMs(6))).map((pairs) =>
    pairs.flatMap(([silenceMs, speechMs]) => [
      ["silence", silenceMs],
      ["speech", speechMs],
    ]),
  );
  const assertProperty = (check) =>
    fc.assert(fc.property(patterns, check), { seed: 20_270_109, numRuns: 300 });

  it("every segment but the last lasts 6 to 12 s and ends before the next", () => {
    assertProperty((parts) => {
      const segments = findSegments(parts);
      segments.slice(0, -1).forEach(({ startMs, endMs }, index) => {
        expect(endMs - startMs).toBeGreaterThanOrEqual(6000);
        expect(endMs - startMs).toBeLessThanOrEqual(12_000);
        expect(endMs).toBeLessThanOrEqual(segments[index + 1].startMs);
      });
    });
  });

  it("the segments hold all the speech", () => {
    assertProperty((parts) => {
      const speechMs = parts.reduce(
        (sum, [kind, partMs]) => sum + (kind === "speech" ? partMs : 0),
        0,
      );
      const speechRanges = findSegments(parts).flatMap((segment) => segment.speechRanges);
      expect(sumDurationsMs(speechRanges)).toBe(speechMs);
    });
  });
});
