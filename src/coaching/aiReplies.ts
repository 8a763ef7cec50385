import { z } from "zod";

import type { SentencePair } from "@/src/domain/aiAnalysis";
import { AiRequestError } from "@/src/services/ai-coach/aiCoach";

import { normalizeSentence } from "./normalizeSentence";

const MAX_PAIR_COUNT = 20;
const MAX_SENTENCE_LENGTH = 2000;
const MAX_TIP_LENGTH = 120;

const createLineSchema = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " "))
    .trim()
    .min(1)
    .max(maxLength);

const sentenceSchema = createLineSchema(MAX_SENTENCE_LENGTH);

const analysisReplySchema = z.object({
  pairs: z
    .array(z.object({ original: sentenceSchema, improved: sentenceSchema }))
    .max(MAX_PAIR_COUNT),
});

const tipReplySchema = z.object({ tip: createLineSchema(MAX_TIP_LENGTH) });

const parseReply = <Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply => {
  const result = schema.safeParse(reply);
  if (!result.success) throw new AiRequestError("invalid-reply", z.prettifyError(result.error));
  return result.data;
};

/** Returns the pairs that quote whole words of `transcript` and change them, once each. */
export const parseAnalysisReply = (reply: unknown, transcript: string): SentencePair[] => {
  const { pairs } = parseReply(analysisReplySchema, reply);

  const paddedTranscript = ` ${normalizeSentence(transcript)} `;
  const quotedPairs = pairs.filter(({ original }) =>
    paddedTranscript.includes(` ${normalizeSentence(original)} `),
  );
  // An empty result reads as "nothing to improve", which this reply did not say.
  if (pairs.length > 0 && quotedPairs.length === 0) {
    throw new AiRequestError(
      "invalid-reply",
      `None of ${pairs.length} pairs quotes the transcript.`,
    );
  }

  const pairsByOriginal = new Map(
    quotedPairs
      .filter(
        ({ original, improved }) => normalizeSentence(original) !== normalizeSentence(improved),
      )
      .map((pair) => [normalizeSentence(pair.original), pair]),
  );
  return [...pairsByOriginal.values()];
};

export const parseTipReply = (reply: unknown): string => parseReply(tipReplySchema, reply).tip;
