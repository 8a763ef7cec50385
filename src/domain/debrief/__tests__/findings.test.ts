import type { TranscriptSegment } from "@/src/domain/session";

import { createFindings, createHesitations, createWords } from "./fixtures";

const createSegments = (...statuses: TranscriptSegment["status"][]) =>
  statuses.map((status, index) => ({
    startMs: index * 30_000,
    endMs: (index + 1) * 30_000,
    status,
  }));

test("a session without speech has no findings", () => {
  expect(createFindings({ speechRange: null })).toBeNull();
});

describe("transcript status", () => {
  test.each([
    ["complete", "We shipped", createSegments("done", "done")],
    ["pending", "We shipped", createSegments("done", "queued")],
    ["partial", "We shipped", createSegments("done", "failed")],
    ["missing", "", createSegments("done", "failed")],
    ["empty", "Um, uh.", createSegments("done", "done")],
  ])("is %s for the words %p", (expectedStatus, text, segments) => {
    const { transcriptCoverage } = createFindings({ words: createWords(text), segments });
    expect(transcriptCoverage.status).toBe(expectedStatus);
  });

  test("a missing transcript gives null for the pace and the phrases", () => {
    const findings = createFindings({ words: [], segments: createSegments("failed") });
    expect(findings).toMatchObject({ pace: null, phraseSummary: null });
  });

  test("a pending transcript gives null for the pace and the phrases", () => {
    const findings = createFindings({ segments: createSegments("done", "queued") });
    expect(findings).toMatchObject({ pace: null, phraseSummary: null });
  });
});

describe("hesitations", () => {
  test("are counted by token, most frequent first", () => {
    const hesitations = [
      ...createHesitations([1000], "um"),
      ...createHesitations([5000, 9000], "uh"),
    ];
    expect(createFindings({ hesitations }).hesitationSummary.tokenCounts).toEqual([
      { token: "uh", count: 2 },
      { token: "um", count: 1 },
    ]);
  });

  test.each([
    [0, "none"],
    [3, "low"],
    [4, "moderate"],
    [7, "high"],
  ])("%i in a minute have the verdict %s", (count, expectedVerdict) => {
    const hesitations = createHesitations(
      Array.from({ length: count }, (_, index) => index * 5000),
    );
    expect(createFindings({ hesitations }).hesitationSummary.verdict).toBe(expectedVerdict);
  });

  test("have no rate under 10 s", () => {
    const { hesitationSummary } = createFindings({
      durationMs: 9999,
      hesitations: createHesitations([1000]),
    });
    expect(hesitationSummary).toMatchObject({ rate: null, verdict: "unrated" });
  });

  test("follow a pause only within 1 s of its end", () => {
    const { hesitationSummary } = createFindings({
      hesitations: createHesitations([9500, 12_100, 13_100]),
      pauses: [{ startMs: 10_000, lengthMs: 2000 }],
    });
    expect(hesitationSummary.hesitationsAfterPause).toEqual(createHesitations([12_100]));
  });
});

describe("longest fluent range", () => {
  test("lies between two hesitations", () => {
    const { hesitationSummary } = createFindings({
      hesitations: createHesitations([10_000, 45_000]),
    });
    expect(hesitationSummary.longestFluentRange).toEqual({ startMs: 10_500, endMs: 45_000 });
  });

  test("excludes the silence around the speech", () => {
    const { hesitationSummary } = createFindings({
      speechRange: { startMs: 20_000, endMs: 35_000 },
    });
    expect(hesitationSummary.longestFluentRange).toEqual({ startMs: 20_000, endMs: 35_000 });
  });

  test("does not span a long pause", () => {
    const { hesitationSummary } = createFindings({
      pauses: [{ startMs: 10_000, lengthMs: 30_000 }],
    });
    expect(hesitationSummary.longestFluentRange).toEqual({ startMs: 40_000, endMs: 60_000 });
  });
});

describe("pauses", () => {
  test("quote the last three words before them, without fillers", () => {
    const { pauseSummary } = createFindings({
      words: createWords("Then I led the um migration."),
      pauses: [{ startMs: 2400, lengthMs: 2000 }],
    });
    expect(pauseSummary.pauses[0].precedingText).toBe("led the migration");
  });

  test("quote nothing when the segment before them failed", () => {
    const { pauseSummary } = createFindings({
      words: createWords("from another segment", 28_800),
      segments: createSegments("done", "failed"),
      pauses: [{ startMs: 32_000, lengthMs: 2000 }],
    });
    expect(pauseSummary.pauses[0].precedingText).toBeNull();
  });

  test("are reported without a transcript", () => {
    const { pauseSummary } = createFindings({
      words: [],
      segments: createSegments("failed"),
      pauses: [
        { startMs: 5000, lengthMs: 1800 },
        { startMs: 20_000, lengthMs: 2600 },
      ],
    });
    expect(pauseSummary.longestPause).toEqual({
      startMs: 20_000,
      lengthMs: 2600,
      precedingText: null,
    });
  });
});

describe("phrase excerpts", () => {
  test.each([
    [
      "stop at sentence ends",
      "en",
      "It grew. We kind of doubled it. Then I left.",
      "We [kind of] doubled it",
    ],
    [
      "mark omitted words",
      "en",
      "a b c d e maybe 1 2 3 4 5 6 7 8 9",
      "…b c d e [maybe] 1 2 3 4 5 6 7 8…",
    ],
    ["continue past a segment cut", "en", "I think. We can win.", "[I think]. We can win"],
    [
      "keep an elision outside the phrase",
      "fr",
      "Sauf qu’à mon avis, non.",
      "Sauf qu’[à mon avis], non",
    ],
  ] as const)("%s", (_title, language, text, expectedText) => {
    const [phrase] = createFindings({ language, words: createWords(text) }).phraseSummary!.phrases;
    expect(`${phrase.excerpt.textBefore}[${phrase.text}]${phrase.excerpt.textAfter}`).toBe(
      expectedText,
    );
  });
});

test("the most frequent phrase counts all of its wordings", () => {
  const words = createWords("Maybe it works. It is kind of slow. We kinda won.");
  const { mostFrequentUses } = createFindings({ words }).phraseSummary!;
  expect(mostFrequentUses.map(({ text }) => text)).toEqual(["kind of", "kinda"]);
});
