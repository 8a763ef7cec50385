import { createSampleSession } from "@/dev/samples/createSampleSession";
import { analyzeSession } from "@/src/domain/debrief/findings";
import { summarizeSession } from "@/src/domain/sessionSummary";

const summarizeSegments = (wordsCount, ...statuses) =>
  summarizeSession({
    speechRange: { startMs: 0, endMs: statuses.length * 12_000 },
    segments: statuses.map((status, index) => ({
      startMs: index * 12_000,
      endMs: (index + 1) * 12_000,
      status,
    })),
    wordsCount,
    pauseCount: 2,
    cautiousPhraseCount: 0,
  });

describe("summarizeSession", () => {
  it("gives the same pace as the debrief", () => {
    const session = createSampleSession();

    expect(summarizeSession(session).wordsPerMinute).toBe(
      analyzeSession(session).pace.wordsPerMinute,
    );
  });

  it("computes the pace of a partial transcript from the transcribed part", () => {
    expect(summarizeSegments(30, "done", "failed").wordsPerMinute).toBe(150);
  });

  it("gives only the pause count without a transcript", () => {
    expect(summarizeSegments(0, "failed")).toMatchObject({
      wordsPerMinute: null,
      pauseCount: 2,
      cautiousPhraseCount: null,
    });
  });

  it("does not report zero cautious phrases from a partial transcript", () => {
    expect(summarizeSegments(30, "done", "failed").cautiousPhraseCount).toBeNull();
  });

  it("gives no pace while a segment is queued", () => {
    expect(summarizeSegments(30, "done", "queued").wordsPerMinute).toBeNull();
  });
});
