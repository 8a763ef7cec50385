import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Word } from "@/src/domain/session";
import type { Services } from "@/src/services/services";
import {
  TranscriberUnavailableError,
  type TranscriberAvailability,
} from "@/src/services/transcriber/transcriber";
import type { SqlClient } from "@/src/storage/sqlClient";
import { createTranscriptRepository, type SegmentKey } from "@/src/storage/transcriptRepository";

import { logFailure } from "./logFailure";
import { createPendingSegments } from "./pendingSegments";
import { recognizeSegment } from "./recognizeSegment";

export type WordsEvent = { sessionId: string; words: Word[]; endMs: number };

export type TranscriptionState = { lastUnavailability: TranscriberAvailability | null };

type Dependencies = {
  services: Pick<Services, "audioFileStore" | "system" | "transcriber">;
  sql: SqlClient;
  onSessionChange: (sessionId: string) => void;
};

export type TranscriptionQueue = ReturnType<typeof createTranscriptionQueue>;

/**
 * Transcribes stored segments one at a time, because a new request cancels the running one. The
 * queue holds keys only: each segment's audio is read from the session's file when its turn comes.
 * It waits while the app is in the background, where the system suspends or refuses requests.
 */
export const createTranscriptionQueue = ({ services, sql, onSessionChange }: Dependencies) => {
  const repository = createTranscriptRepository(sql);
  const store = createStore<TranscriptionState>(() => ({ lastUnavailability: null }));
  const pendingSegments = createPendingSegments();
  const runSerially = pLimit(1);
  const wordsListeners = new Set<(event: WordsEvent) => void>();
  let isForeground = true;
  let isRequestInterrupted = false;

  /** Returns null when the segment failed or its session has been deleted. */
  const transcribeSegment = async (key: SegmentKey): Promise<WordsEvent | null> => {
    try {
      const segment = await repository.findSegment(key);
      if (!segment) {
        return null;
      }
      const words = await recognizeSegment(services, segment);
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
    isRequestInterrupted = false;
    const event = await transcribeSegment(key);
    if (event === null && isRequestInterrupted) {
      // The segment stays pending, so it is requested again.
      return;
    }
    pendingSegments.removeFirstKey(key.sessionId);
    const isLast = !pendingSegments.hasSession(key.sessionId);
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

  const processPendingSegments = async () => {
    let key = pendingSegments.peekNextKey();
    while (key && isForeground) {
      await processSegment(key);
      key = pendingSegments.peekNextKey();
    }
  };

  services.system.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground;
    if (isForeground) {
      void runSerially(processPendingSegments);
    } else {
      isRequestInterrupted = true;
    }
  });

  /** Queues a segment whose row and audio are stored. */
  const enqueueSegment = (key: SegmentKey) => {
    pendingSegments.addKey(key);
    void runSerially(processPendingSegments);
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
  };
};
