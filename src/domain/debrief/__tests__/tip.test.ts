import fc from "fast-check";

import type { Findings } from "@/src/domain/debrief/findings";
import { selectTip, type Tip } from "@/src/domain/debrief/tip";
import type { Hesitation, Pause, Word } from "@/src/domain/session";

import { createFindings, createHesitations, createSpeech, createWords } from "./fixtures";

const BAND = { min: 110, max: 170 };
const PAUSES = [18_000, 33_000, 48_000].map((startMs) => ({ startMs, lengthMs: 2000 }));
const SPREAD_HESITATIONS = createHesitations([5000, 17_000, 29_000, 41_000, 53_000]);

describe("each tip carries its evidence", () => {
  test.each<[Tip, Parameters<typeof createFindings>[0]]>([
    [{ kind: "speak-longer", speechMs: 6000 }, { durationMs: 6000 }],
    [
      { kind: "slow-down", wordsPerMinute: 200, band: BAND },
      { words: createSpeech(200, 0, 60_000) },
    ],
    [{ kind: "speed-up", wordsPerMinute: 90, band: BAND }, { words: createSpeech(90, 0, 60_000) }],
    [
      { kind: "hold-pause", token: "um", count: 3, totalCount: 4 },
      { pauses: PAUSES, hesitations: createHesitations([5000, 20_000, 35_000, 50_000]) },
    ],
    [
      { kind: "rehearse-opening", count: 3, totalCount: 4, openingMs: 15_000 },
      { hesitations: createHesitations([1000, 4000, 9000, 50_000]) },
    ],
    [{ kind: "pause-instead", token: "um", rate: 5 }, { hesitations: SPREAD_HESITATIONS }],
    [
      { kind: "plan-points", token: "um", rate: 5 },
      { hesitations: SPREAD_HESITATIONS, words: createSpeech(90, 0, 60_000) },
    ],
    [
      { kind: "drop-phrase", phraseId: "iThink", text: "I think", count: 2 },
      {
        words: [
          ...createWords("I think it works and I think it scales"),
          ...createSpeech(150, 4000, 60_000),
        ],
      },
    ],
    [
      { kind: "shorten-pause", pause: { startMs: 9000, lengthMs: 6000 } },
      { pauses: [{ startMs: 9000, lengthMs: 6000 }] },
    ],
    [{ kind: "add-pauses", speechMs: 60_000 }, {}],
    [{ kind: "raise-difficulty", hesitationCount: 0, speechMs: 60_000 }, { pauses: PAUSES }],
  ])("%j", (expectedTip, session) => {
    expect(selectTip(createFindings(session))).toMatchObject(expectedTip);
  });
});

describe("no tip contradicts a finding", () => {
  const passageArbitrary = fc.record({
    lengthMs: fc.integer({ min: 2000, max: 25_000 }),
    paceOffset: fc.integer({ min: -30, max: 30 }),
    hesitationCount: fc.constantFrom(0, 0, 1, 1, 3),
    hasCautiousPhrase: fc.constantFrom(false, false, false, false, false, true),
    precedingPauseMs: fc.constantFrom(0, 0, 0, 1600, 2500, 2500, 8000),
  });

  const findingsArbitrary = fc
    .record({
      basePace: fc.integer({ min: 80, max: 210 }),
      passages: fc.array(passageArbitrary, { minLength: 1, maxLength: 8 }),
    })
    .map(({ basePace, passages }) => {
      const words: Word[] = [];
      const hesitations: Hesitation[] = [];
      const pauses: Pause[] = [];
      let endMs = 0;
      for (const passage of passages) {
        if (endMs > 0 && passage.precedingPauseMs > 0) {
          pauses.push({ startMs: endMs, lengthMs: passage.precedingPauseMs });
          endMs += passage.precedingPauseMs;
        }
        const startMs = endMs;
        endMs += passage.lengthMs;
        const [firstWord, ...otherWords] = createSpeech(
          basePace + passage.paceOffset,
          startMs,
          endMs,
        );
        words.push(
          passage.hasCautiousPhrase ? { ...firstWord, text: "maybe" } : firstWord,
          ...otherWords,
        );
        hesitations.push(
          ...createHesitations(
            [startMs, startMs + 1100, startMs + 1700].slice(0, passage.hesitationCount),
          ),
        );
      }
      return createFindings({ durationMs: endMs, words, hesitations, pauses });
    });

  const sampledFindings = fc.sample(findingsArbitrary, { seed: 3, numRuns: 600 });

  const isRushing = ({ pace }: Findings) =>
    pace?.verdict === "fast" || pace?.outlier?.kind === "rush";
  const hasManyHesitations = ({ hesitationSummary }: Findings) =>
    ["moderate", "high"].includes(hesitationSummary.verdict);

  test.each<[string, (findings: Findings) => boolean, Tip["kind"][]]>([
    ["a rushing speaker", isRushing, ["speed-up", "shorten-pause", "raise-difficulty"]],
    [
      "a slow speaker",
      ({ pace }) => pace?.verdict === "slow",
      ["slow-down", "hold-pause", "pause-instead", "add-pauses", "raise-difficulty"],
    ],
    [
      "a comfortable pace",
      ({ pace }) => pace?.verdict === "comfortable",
      ["slow-down", "speed-up"],
    ],
    [
      "a long pause",
      ({ pauseSummary }) => pauseSummary.verdict === "long",
      ["hold-pause", "pause-instead", "add-pauses", "raise-difficulty"],
    ],
    [
      "natural pauses",
      ({ pauseSummary }) => pauseSummary.verdict === "natural",
      ["shorten-pause", "add-pauses"],
    ],
    [
      "few hesitations",
      (findings) => !hasManyHesitations(findings),
      ["pause-instead", "plan-points"],
    ],
    ["many hesitations", hasManyHesitations, ["raise-difficulty", "speed-up"]],
  ])("with %s", (_title, hasFinding, forbiddenKinds) => {
    const tipKinds = sampledFindings.filter(hasFinding).map((findings) => selectTip(findings).kind);
    expect(tipKinds.length).toBeGreaterThan(50);
    expect(tipKinds.filter((kind) => forbiddenKinds.includes(kind))).toEqual([]);
  });
});
