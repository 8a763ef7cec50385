import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";

export type TranscriberAvailability =
  | "available"
  /** On both platforms, recognition needs the microphone permission, even for a file. */
  | "permission-undetermined"
  | "permission-denied"
  /** Android: `downloadLanguage` installs it. */
  | "language-not-installed"
  /** iOS: Dictation is off or lacks the language. Sometimes known only after a request has failed. */
  | "service-disabled"
  /** The phone has no on-device recognition for the language. */
  | "unsupported";

export type RecognizedSpeech = {
  /** Empty when the audio has no speech. */
  text: string;
  /** Timed from the start of the file; null when the recognizer reports no word times. */
  words: Word[] | null;
};

export class TranscriberUnavailableError extends Error {
  constructor(readonly availability: Exclude<TranscriberAvailability, "available">) {
    super(`On-device recognition cannot start: availability is "${availability}".`);
  }
}

/** On-device speech recognition. No implementation may send audio to a server. */
export interface Transcriber {
  getAvailability(language: Language): Promise<TranscriberAvailability>;
  requestPermission(): Promise<void>;
  downloadLanguage(language: Language): Promise<void>;
  /**
   * Transcribes a closed WAV file of the `AudioFileStore`, one request at a time. Rejects with
   * `TranscriberUnavailableError` when on-device recognition is unavailable, and when `signal` aborts.
   */
  transcribe(audioPath: string, language: Language, signal: AbortSignal): Promise<RecognizedSpeech>;
}
