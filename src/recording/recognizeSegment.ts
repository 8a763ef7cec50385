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

const transcribeWithTimeout = (transcriber: Transcriber, path: string, language: Language) =>
  new Promise<RecognizedSpeech>((resolve, reject) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      reject(new Error(`Recognition of ${path} timed out after ${SEGMENT_TIMEOUT_MS} ms.`));
      controller.abort();
    }, SEGMENT_TIMEOUT_MS);
    transcriber
      .transcribe(path, language, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });

/** Returns the words of `segment`. The recognizer needs a closed file, so it gets a temporary copy. */
export const recognizeSegment = async (
  { audioFileStore, transcriber }: Pick<Services, "audioFileStore" | "transcriber">,
  sessionId: string,
  segment: StoredSegment,
): Promise<Word[]> => {
  const availability = await transcriber.getAvailability(segment.language);
  // Only a new request shows whether a disabled service has been enabled since.
  if (availability !== "available" && availability !== "service-disabled") {
    throw new TranscriberUnavailableError(availability);
  }
  const segmentPath = `${AUDIO_DIRECTORY}/${sessionId}-segment-${segment.startMs}.wav`;
  try {
    const data = await readWavRange(audioFileStore, segment.audioPath, segment);
    await writeWavFile(audioFileStore, segmentPath, data);
    const speech = await transcribeWithTimeout(transcriber, segmentPath, segment.language);
    return alignWords(speech, segment);
  } finally {
    await audioFileStore.remove(segmentPath);
  }
};
