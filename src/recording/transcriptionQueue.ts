import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";
import { AUDIO_DIRECTORY } from "@/src/services/audio-file-store/audioFileStore";
import type { Services } from "@/src/services/services";
import {
  TranscriberUnavailableError,
  type RecognizedSpeech,
  type TranscriberAvailability,
} from "@/src/services/transcriber/transcriber";
import type { SqlClient } from "@/src/storage/sqlClient";
import {
  createTranscriptRepository,
  type SegmentKey,
  type StoredSegment,
} from "@/src/storage/transcriptRepository";

import { logFailure } from "./logFailure";
import { readWavRange, writeWavFile } from "./wavFile";
import { alignWords } from "./wordTiming";

/** Allows for a recognizer that loads its model and then reads a 12 s segment in real time. */
export const SEGMENT_TIMEOUT_MS = 30_000;

export type WordsEvent = { sessionId: string; words: Word[]; endMs: number };

export type TranscriptionState = { lastUnavailability: TranscriberAvailability | null };

type Dependencies = {
  services: Pick<Services, "audioFileStore" | "transcriber">;
  sql: SqlClient;
  onSessionChange: (sessionId: string) => void;
};

export type TranscriptionQueue = ReturnType<typeof createTranscriptionQueue>;

/**
 * Transcribes stored segments one at a time, because a new request cancels the running one. The
 * queue holds keys only: each segment's audio is read from the session's file when its turn comes.
 */
export const createTranscriptionQueue = ({ services, sql, onSessionChange }: Dependencies) => {
  const { audioFileStore, transcriber } = services;
  const repository = createTranscriptRepository(sql);
  const store = createStore<TranscriptionState>(() => ({ lastUnavailability: null }));
  const runSerially = pLimit(1);
  const wordsListeners = new Set<(event: WordsEvent) => void>();
  const lastKeyBySessionId = new Map<string, SegmentKey>();

  const transcribeWithTimeout = (path: string, language: Language) =>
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

  const recognizeWords = async (sessionId: string, segment: StoredSegment): Promise<Word[]> => {
    const availability = await transcriber.getAvailability(segment.language);
    // Only a new request shows whether a disabled service has been enabled since.
    if (availability !== "available" && availability !== "service-disabled") {
      throw new TranscriberUnavailableError(availability);
    }
    const segmentPath = `${AUDIO_DIRECTORY}/${sessionId}-segment-${segment.startMs}.wav`;
    try {
      const data = await readWavRange(audioFileStore, segment.audioPath, segment);
      await writeWavFile(audioFileStore, segmentPath, data);
      return alignWords(await transcribeWithTimeout(segmentPath, segment.language), segment);
    } finally {
      await audioFileStore.remove(segmentPath);
    }
  };

  /** Returns null when the segment failed or its session has been deleted. */
  const transcribeSegment = async (key: SegmentKey): Promise<WordsEvent | null> => {
    try {
      const segment = await repository.findSegment(key);
      if (!segment) {
        return null;
      }
      const words = await recognizeWords(key.sessionId, segment);
      store.setState({ lastUnavailability: null });
      return { sessionId: key.sessionId, words, endMs: segment.endMs };
    } catch (error) {
      if (error instanceof TranscriberUnavailableError) {
        store.setState({ lastUnavailability: error.availability });
      } else {
        logFailure(error);
      }
      return null;
    }
  };

  const processSegment = async (key: SegmentKey) => {
    const event = await transcribeSegment(key);
    const isLast = lastKeyBySessionId.get(key.sessionId) === key;
    if (isLast) {
      lastKeyBySessionId.delete(key.sessionId);
    }
    try {
      await repository.saveSegmentResult(key, { words: event?.words ?? null, isLast });
    } catch (error) {
      logFailure(error);
      // If the failure cannot be stored either, the next launch stores it.
      await Promise.allSettled([repository.saveSegmentResult(key, { words: null, isLast })]);
    }
    if (event) {
      wordsListeners.forEach((listener) => listener(event));
    }
    if (isLast) {
      onSessionChange(key.sessionId);
    }
  };

  /** Queues a segment whose row and audio are stored. */
  const enqueueSegment = (key: SegmentKey) => {
    lastKeyBySessionId.set(key.sessionId, key);
    void runSerially(processSegment, key);
  };

  return {
    store,
    enqueueSegment,

    /** Queues every failed segment of a stored session again. Resolves once they are queued. */
    transcribeSession: async (sessionId: string): Promise<void> => {
      (await repository.requeueFailedSegments(sessionId)).forEach(enqueueSegment);
      onSessionChange(sessionId);
    },

    /** Reports the words of each transcribed segment. Returns the function that unsubscribes. */
    subscribeToWords: (listener: (event: WordsEvent) => void) => {
      wordsListeners.add(listener);
      return () => {
        wordsListeners.delete(listener);
      };
    },

    /** Resolves when every segment queued so far has been processed. */
    waitUntilIdle: (): Promise<void> => runSerially(() => undefined),
  };
};
