import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";
import { AUDIO_DIRECTORY } from "@/src/services/audio-file-store/audioFileStore";
import type { Services } from "@/src/services/services";
import {
  TranscriberUnavailableError,
  type RecognizedSpeech,
  type Transcriber,
} from "@/src/services/transcriber/transcriber";
import type { StoredSegment } from "@/src/storage/transcriptRepository";

import { readWavRange, writeWavFile } from "./wavFile";
import { alignWords } from "./wordTiming";

/** Allows for a recognizer that loads its model and then reads a 12 s segment in real time. */
export const SEGMENT_TIMEOUT_MS = 30_000;

/** The recognizer needs a closed file, so each segment is copied here in turn. */
export const SEGMENT_AUDIO_PATH = `${AUDIO_DIRECTORY}/segment.wav`;

const transcribeWithTimeout = (transcriber: Transcriber, language: Language) =>
  new Promise<RecognizedSpeech>((resolve, reject) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      reject(new Error(`Recognition of a segment timed out after ${SEGMENT_TIMEOUT_MS} ms.`));
      controller.abort();
    }, SEGMENT_TIMEOUT_MS);
    transcriber
      .transcribe(SEGMENT_AUDIO_PATH, language, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });

/** Returns the words of `segment`. Calls must not overlap. */
export const recognizeSegment = async (
  { audioFileStore, transcriber }: Pick<Services, "audioFileStore" | "transcriber">,
  segment: StoredSegment,
): Promise<Word[]> => {
  const availability = await transcriber.getAvailability(segment.language);
  // Only a new request shows whether a disabled service has been enabled since.
  if (availability !== "available" && availability !== "service-disabled") {
    throw new TranscriberUnavailableError(availability);
  }
  try {
    const data = await readWavRange(audioFileStore, segment.audioPath, segment);
    await writeWavFile(audioFileStore, SEGMENT_AUDIO_PATH, data);
    return alignWords(await transcribeWithTimeout(transcriber, segment.language), segment);
  } finally {
    await audioFileStore.remove(SEGMENT_AUDIO_PATH);
  }
};
