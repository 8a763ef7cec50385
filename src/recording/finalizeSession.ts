import { PEAK_INTERVAL_MS, type EndReason } from "@/src/domain/session";
import { computeTestScore } from "@/src/domain/testScore";
import type { Services } from "@/src/services/services";
import {
  createRecordingRepository,
  type UnfinishedSession,
} from "@/src/storage/recordingRepository";
import type { SqlClient } from "@/src/storage/sqlClient";
import type { SpeechSegment } from "@/src/storage/transcriptRepository";

import { computePeaks } from "./peaks";
import { MAX_SEGMENT_MS } from "./segmenter";
import { finalizeWavFile, readWavRange } from "./wavFile";
import { decodePcm } from "./wavFormat";

export type StorageDependencies = { services: Pick<Services, "audioFileStore">; sql: SqlClient };

/** Returns the segment that was open at the last checkpoint, if it had speech. */
const findTailSegment = (session: UnfinishedSession, endMs: number): SpeechSegment | null => {
  const startMs = Math.max(session.lastSegmentEndMs, session.durationMs - MAX_SEGMENT_MS);
  const { speechStartMs, speechEndMs } = session;
  if (speechStartMs === null || speechEndMs === null || speechEndMs <= startMs) {
    return null;
  }
  const speechRange = { startMs: Math.max(startMs, speechStartMs), endMs: speechEndMs };
  return { startMs, endMs, speechRanges: [speechRange] };
};

/**
 * Finishes a session from its stored file and rows alone, so a normal stop and a recovery after a
 * kill take the same path, and a failed attempt can be repeated. A session without audio is
 * removed. Returns whether the session was kept.
 */
export const finalizeSession = async (
  { services: { audioFileStore }, sql }: StorageDependencies,
  sessionId: string,
  endReason: EndReason,
): Promise<boolean> => {
  const repository = createRecordingRepository(sql);
  const session = await repository.findUnfinishedSession(sessionId);
  if (!session) {
    return false;
  }
  const { audioPath } = session;
  const hasFile = await audioFileStore.exists(audioPath);
  const durationMs = hasFile ? await finalizeWavFile(audioFileStore, audioPath) : 0;
  if (durationMs === 0) {
    await audioFileStore.remove(audioPath);
    await repository.deleteSession(sessionId);
    return false;
  }

  const wholeIntervalCount = Math.floor(durationMs / PEAK_INTERVAL_MS);
  const storedPeaks = (await repository.readPeaks(sessionId)).slice(0, wholeIntervalCount);
  const tailRange = { startMs: storedPeaks.length * PEAK_INTERVAL_MS, endMs: durationMs };
  const tailPcm = decodePcm(await readWavRange(audioFileStore, audioPath, tailRange));

  const mayLackLastCheckpoint = endReason === "recovered" || endReason === "storage-failure";

  await repository.finishSession(sessionId, {
    durationMs,
    endReason,
    testScore: session.isTest ? computeTestScore({ ...session, durationMs }) : null,
    peaks: Uint8Array.from([...storedPeaks, ...computePeaks(tailPcm)]),
    tailSegment: mayLackLastCheckpoint ? findTailSegment(session, durationMs) : null,
  });
  return true;
};
