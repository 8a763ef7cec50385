import { createFindings, createSpeech, createWords } from "./fixtures";

describe("overall pace", () => {
  test("excludes fillers", () => {
    const words = [...createSpeech(150, 0, 56_000), ...createWords("um ".repeat(10), 56_000)];
    expect(createFindings({ words }).pace?.wordsPerMinute).toBe(140);
  });

  test("is unchanged by 20 s of silence before and after the speech", () => {
    const { pace } = createFindings({
      durationMs: 100_000,
      speechRange: { startMs: 20_000, endMs: 80_000 },
    });
    expect(pace?.wordsPerMinute).toBe(150);
  });

  test.each([
    ["en", 109, "slow"],
    ["en", 110, "comfortable"],
    ["en", 170, "comfortable"],
    ["en", 171, "fast"],
    ["fr", 119, "slow"],
    ["fr", 180, "comfortable"],
    ["fr", 181, "fast"],
  ] as const)("in %s, %i is %s", (language, wordsPerMinute, expectedVerdict) => {
    const { pace } = createFindings({ language, words: createSpeech(wordsPerMinute, 0, 60_000) });
    expect(pace?.verdict).toBe(expectedVerdict);
  });

  test("is null under 10 s of speech, however long the session", () => {
    expect(createFindings({ speechRange: { startMs: 0, endMs: 9999 } }).pace).toBeNull();
  });

  test("is null instead of rounding to 0", () => {
    expect(createFindings({ durationMs: 600_000, words: createWords("hello") }).pace).toBeNull();
  });
});

describe("pace of a partial transcript", () => {
  const { pace } = createFindings({
    words: [...createSpeech(150, 0, 20_000), ...createSpeech(150, 40_000, 60_000)],
    segments: [
      { startMs: 0, endMs: 20_000, status: "done" },
      { startMs: 20_000, endMs: 40_000, status: "failed" },
      { startMs: 40_000, endMs: 60_000, status: "done" },
    ],
  });

  test("comes from the transcribed part", () => {
    expect(pace?.wordsPerMinute).toBe(150);
  });

  test("has one series on each side of the failed segment", () => {
    expect(pace?.series).toHaveLength(2);
  });

  test("does not report the failed segment as a slowdown", () => {
    expect(pace?.outlier).toBeNull();
  });
});

describe("pace over time", () => {
  const createWordsAround = (middleWords: ReturnType<typeof createSpeech>) => [
    ...createSpeech(150, 0, 20_000),
    ...middleWords,
    ...createSpeech(150, 40_000, 60_000),
  ];

  test("locates a rush", () => {
    const words = createWordsAround(createSpeech(210, 20_000, 40_000));
    expect(createFindings({ words }).pace?.outlier).toMatchObject({
      kind: "rush",
      offsetMs: 30_000,
    });
  });

  test("locates a slowdown", () => {
    const words = createWordsAround(createSpeech(90, 20_000, 40_000));
    expect(createFindings({ words }).pace?.outlier).toMatchObject({
      kind: "slowdown",
      offsetMs: 30_000,
    });
  });

  test("attributes a dip to the pause that causes it", () => {
    const { pace } = createFindings({
      words: createWordsAround([]),
      pauses: [{ startMs: 20_000, lengthMs: 20_000 }],
    });
    expect(pace?.outlier?.kind).toBe("pause");
  });

  test("has 48 points for one hour", () => {
    expect(createFindings({ durationMs: 3_600_000 }).pace?.series.flat()).toHaveLength(48);
  });
});
