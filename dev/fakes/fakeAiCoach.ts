import type { SentencePair } from "@/src/domain/aiAnalysis";
import type { Language } from "@/src/domain/language";
import { type AiCoach, type AiRequest, AiRequestError } from "@/src/services/ai-coach/aiCoach";

export const FAKE_AI_COACH_BEHAVIORS = [
  "succeed",
  "nothing-to-improve",
  "delay",
  "timeout",
  "refuse",
  "unreachable",
  "unconfigured",
] as const;

export type FakeAiCoachBehavior = (typeof FAKE_AI_COACH_BEHAVIORS)[number];

type ReceivedRequest = AiRequest & { kind: "analysis" | "tip" };

export type FakeAiCoach = AiCoach & {
  /** Everything that would have left the phone, oldest first. */
  readonly requests: ReceivedRequest[];
  setBehavior(behavior: FakeAiCoachBehavior): void;
};

export const FAKE_AI_DELAY_MS = 5000;

const SAMPLE_TIPS: Record<Language, string[]> = {
  en: [
    "Say the result first, then how you got there.",
    "Give one number to back that up.",
    "End this point, then take a breath.",
  ],
  fr: [
    "Annoncez le résultat, puis expliquez comment vous l’avez obtenu.",
    "Donnez un chiffre pour appuyer cette idée.",
    "Terminez ce point, puis respirez.",
  ],
};

const SAMPLE_REWRITES: Record<Language, [pattern: RegExp, replacement: string][]> = {
  en: [
    [/\b(?:I think|I guess|kind of|sort of|maybe|probably|basically|just|um|uh),? /gi, ""],
    [/was the right person to take it on/, "took the lead"],
  ],
  fr: [
    [/\b(?:je (?:pense|crois) que|peut-être|plus ou moins|en fait|en quelque sorte|euh),? /gi, ""],
    [/j’étais la bonne personne/, "j’ai pris la tête du projet"],
  ],
};

const rewriteSentence = (sentence: string, language: Language) =>
  SAMPLE_REWRITES[language]
    .reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), sentence)
    .replace(/^./, (letter) => letter.toUpperCase());

/** Rewrites the transcript's own sentences, since the app drops a pair that it cannot find there. */
const createSamplePairs = ({ transcript, language }: AiRequest): SentencePair[] =>
  (transcript.match(/[^.!?]+[.!?]?/g) ?? [])
    .map((sentence) => sentence.trim())
    .map((original) => ({ original, improved: rewriteSentence(original, language) }))
    .filter(({ original, improved }) => original !== improved)
    .slice(0, 3);

/** It ignores `signal`, like the slowest possible adapter: the app must not wait for it. */
export const createFakeAiCoach = (): FakeAiCoach => {
  const requests: ReceivedRequest[] = [];
  let behavior: FakeAiCoachBehavior = "succeed";
  let tipCount = 0;

  const receiveRequest = async (request: ReceivedRequest) => {
    requests.push(request);
    if (behavior === "delay") await new Promise((resolve) => setTimeout(resolve, FAKE_AI_DELAY_MS));
    if (behavior === "timeout") await new Promise(() => undefined);
    if (behavior === "refuse") throw new AiRequestError("refused", "Fake AI refused the request.");
    if (behavior === "unreachable") throw new AiRequestError(behavior, "Fake AI is unreachable.");
  };

  return {
    requests,

    get isConfigured() {
      return behavior !== "unconfigured";
    },

    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
    },

    requestAnalysis: async (request) => {
      await receiveRequest({ ...request, kind: "analysis" });
      return { pairs: behavior === "nothing-to-improve" ? [] : createSamplePairs(request) };
    },

    requestTip: async (request) => {
      await receiveRequest({ ...request, kind: "tip" });
      const tips = SAMPLE_TIPS[request.language];
      return { tip: tips[tipCount++ % tips.length] };
    },
  };
};
