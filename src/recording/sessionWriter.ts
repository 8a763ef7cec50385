import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";

import type { EndReason } from "@/src/domain/session";
import { AUDIO_DIRECTORY } from "@/src/services/audio-file-store/audioFileStore";
import {
  createRecordingRepository,
  type Checkpoint,
  type NewSession,
} from "@/src/storage/recordingRepository";

import { finalizeSession, type StorageDependencies } from "./finalizeSession";
import type { TranscriptionQueue } from "./transcriptionQueue";
import { createWavWriter } from "./wavFile";

/** Recording stops with this much space left, so that the database can still commit. */
export const RESERVED_BYTES = 8_000_000;

/** `RESERVED_BYTES` and about one minute of audio. */
const MIN_START_BYTES = RESERVED_BYTES + 2_000_000;

const SPACE_CHECK_INTERVAL_MS = 5000;

export type SessionWriterDependencies = StorageDependencies & {
  transcriptionQueue: Pick<TranscriptionQueue, "enqueueSegment">;
};

export type SessionWriter = {
  sessionId: string;
  /** Stores `pcm`, then the rows that describe it. Rejects when storage fails or runs low. */
  saveCheckpoint(pcm: Int16Array, checkpoint: Checkpoint): Promise<void>;
  /** Returns whether the session had audio and was kept. Can be repeated after a rejection. */
  finish(endReason: EndReason): Promise<boolean>;
  discard(): Promise<void>;
};

/** Creates a session's row and file. The row comes first, so that no file is ever without one. */
export const openSessionWriter = async (
  dependencies: SessionWriterDependencies,
  session: Omit<NewSession, "id" | "audioPath">,
): Promise<SessionWriter> => {
  const { services, sql, transcriptionQueue } = dependencies;
  const { audioFileStore } = services;
  const repository = createRecordingRepository(sql);
  const sessionId = createUuid();
  const audioPath = `${AUDIO_DIRECTORY}/${sessionId}.wav`;

  const assertAvailableBytes = async (requiredBytes: number) => {
    const availableBytes = await audioFileStore.getAvailableBytes();
    if (availableBytes < requiredBytes) {
      throw new Error(`Recording needs ${requiredBytes} free bytes; ${availableBytes} are free.`);
    }
  };

  const removeSession = async () => {
    await audioFileStore.remove(audioPath);
    await repository.deleteSession(sessionId);
  };

  await assertAvailableBytes(MIN_START_BYTES);
  await repository.insertSession({ ...session, id: sessionId, audioPath });
  const wavWriter = await createWavWriter(audioFileStore, audioPath).catch(async (error) => {
    await removeSession();
    throw error;
  });

  // A checkpoint stays here until its transaction commits, so `finish` repeats one that failed.
  const unsavedCheckpoints: Checkpoint[] = [];
  const runSerially = pLimit(1);
  let lastSave = Promise.resolve();

  const saveRows = () =>
    runSerially(async () => {
      while (unsavedCheckpoints.length > 0) {
        const [checkpoint] = unsavedCheckpoints;
        await repository.saveCheckpoint(sessionId, checkpoint);
        unsavedCheckpoints.shift();
        for (const { startMs } of checkpoint.segments) {
          transcriptionQueue.enqueueSegment({ sessionId, startMs });
        }
      }
    });

  const saveCheckpoint = async (pcm: Int16Array, checkpoint: Checkpoint) => {
    await wavWriter.appendPcm(pcm);
    unsavedCheckpoints.push(checkpoint);
    await saveRows();
    if (checkpoint.durationMs % SPACE_CHECK_INTERVAL_MS === 0) {
      await assertAvailableBytes(RESERVED_BYTES);
    }
  };

  const closeFile = async () => {
    await Promise.allSettled([lastSave]);
    await wavWriter.close();
  };

  return {
    sessionId,
    saveCheckpoint: (pcm, checkpoint) => {
      lastSave = saveCheckpoint(pcm, checkpoint);
      return lastSave;
    },
    finish: async (endReason) => {
      await closeFile();
      await saveRows();
      return finalizeSession(dependencies, sessionId, endReason);
    },
    discard: async () => {
      await closeFile();
      await removeSession();
    },
  };
};
