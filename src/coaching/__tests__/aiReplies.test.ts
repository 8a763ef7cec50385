import { parseAnalysisReply, parseTipReply } from "@/src/coaching/aiReplies";

const TRANSCRIPT = "I think I led the team. We kind of doubled sign-ups.";
const PAIR = { original: "I think I led the team.", improved: "I led the team." };
const INVENTED_PAIR = { original: "I was the chief executive.", improved: "I ran the company." };
const INVALID_REPLY = expect.objectContaining({ reason: "invalid-reply" });

describe("parseAnalysisReply", () => {
  it("drops a pair whose original is not in the transcript", () => {
    expect(parseAnalysisReply({ pairs: [INVENTED_PAIR, PAIR] }, TRANSCRIPT)).toEqual([PAIR]);
  });

  it("drops a pair whose original starts inside a word", () => {
    const pair = { original: "ink I led the team", improved: "I led" };

    expect(parseAnalysisReply({ pairs: [pair, PAIR] }, TRANSCRIPT)).toEqual([PAIR]);
  });

  it.each([
    ["letter case", "J’AI PEUT-ÊTRE dirigé l’équipe"],
    ["apostrophes and hyphens", "J'ai peut\u2011être dirigé l\u02BCéquipe"],
    ["Unicode form", "J’ai peut-être dirigé l’équipe".normalize("NFD")],
    ["punctuation", "« J’ai, peut-être, dirigé l’équipe ! »"],
  ])("keeps an original that differs from the transcript in %s", (_, original) => {
    const pairs = [{ original, improved: "J’ai dirigé l’équipe." }];

    expect(parseAnalysisReply({ pairs }, "J’ai peut-être dirigé l’équipe.")).toEqual(pairs);
  });

  it("drops a pair that changes no word", () => {
    const pair = { original: "I think I led the team.", improved: "I think, I led the team!" };

    expect(parseAnalysisReply({ pairs: [pair] }, TRANSCRIPT)).toEqual([]);
  });

  it("keeps a repeated original once", () => {
    expect(parseAnalysisReply({ pairs: [PAIR, PAIR] }, TRANSCRIPT)).toEqual([PAIR]);
  });

  it("accepts a reply with nothing to improve", () => {
    expect(parseAnalysisReply({ pairs: [] }, TRANSCRIPT)).toEqual([]);
  });

  it.each([
    ["only invented pairs", { pairs: [INVENTED_PAIR] }],
    ["no pairs field", { sentences: [] }],
    ["an empty improvement", { pairs: [{ ...PAIR, improved: " " }] }],
    ["an oversized improvement", { pairs: [{ ...PAIR, improved: "a".repeat(2001) }] }],
    ["more than 20 pairs", { pairs: Array(21).fill(PAIR) }],
  ])("rejects a reply with %s", (_, reply) => {
    expect(() => parseAnalysisReply(reply, TRANSCRIPT)).toThrow(INVALID_REPLY);
  });
});

describe("parseTipReply", () => {
  it("joins a tip into one line", () => {
    expect(parseTipReply({ tip: " Give one\nnumber. " })).toBe("Give one number.");
  });

  it.each([
    ["empty", { tip: "" }],
    ["over 120 characters", { tip: "a".repeat(121) }],
    ["not text", { tip: 3 }],
  ])("rejects a tip that is %s", (_, reply) => {
    expect(() => parseTipReply(reply)).toThrow(INVALID_REPLY);
  });
});
