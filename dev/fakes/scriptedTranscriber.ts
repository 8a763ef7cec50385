import type { Language } from "@/src/domain/language";
import {
  TranscriberUnavailableError,
  type RecognizedSpeech,
  type Transcriber,
  type TranscriberAvailability,
} from "@/src/services/transcriber/transcriber";

/** Each line has about as many words as one segment of speech. */
const DEFAULT_SCRIPTS: Record<Language, string[]> = {
  en: [
    "I have spent six years in product, mostly on payments. I think I was the right person for it.",
    "Nobody else had talked to the merchants, so I led the migration and we kind of doubled sign-ups.",
    "We wrote down what we learned, and maybe that is the part I am proudest of today.",
  ],
  fr: [
    "J’ai passé six ans dans le produit, surtout dans le paiement. Je pense que j’étais la bonne personne.",
    "Personne n’avait parlé aux commerçants, alors j’ai piloté la migration et on a plus ou moins doublé les inscriptions.",
    "Nous avons noté ce que nous avons appris, et c’est peut-être ce dont je suis le plus fier.",
  ],
};

/** A string is a result without word times, and "hang" settles only when the request aborts. */
export type ScriptedReply = RecognizedSpeech | Error | "hang" | (string & {});

export type ScriptedTranscriber = Transcriber & {
  availability: TranscriberAvailability;
  /** Consumed one for each request. When it is empty, the default script repeats. */
  replies: ScriptedReply[];
  requestCount: number;
};

export const createScriptedTranscriber = (): ScriptedTranscriber => {
  const transcriber: ScriptedTranscriber = {
    availability: "available",
    replies: [],
    requestCount: 0,
    getAvailability: async () => transcriber.availability,
    async requestPermission() {
      if (transcriber.availability === "permission-undetermined") {
        transcriber.availability = "available";
      }
    },
    async downloadLanguage() {
      transcriber.availability = "available";
    },
    async transcribe(_audioPath, language, signal) {
      if (transcriber.availability !== "available") {
        throw new TranscriberUnavailableError(transcriber.availability);
      }
      const script = DEFAULT_SCRIPTS[language];
      const reply = transcriber.replies.shift() ?? script[transcriber.requestCount % script.length];
      transcriber.requestCount++;
      if (reply instanceof Error) {
        throw reply;
      }
      if (reply === "hang") {
        return new Promise((_resolve, reject) => {
          signal.addEventListener("abort", () => reject(new Error("Transcription was aborted.")));
        });
      }
      return typeof reply === "string" ? { text: reply, words: null } : reply;
    },
  };
  return transcriber;
};
