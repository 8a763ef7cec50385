import { createRecordingRepository } from "@/src/storage/recordingRepository";
import { createTranscriptRepository } from "@/src/storage/transcriptRepository";

import { finalizeSession, type StorageDependencies } from "./finalizeSession";
import { logFailure } from "./logFailure";
import { SEGMENT_AUDIO_PATH } from "./recognizeSegment";

/**
 * Completes what a killed app left behind. Call it at launch, before any session starts. A repair
 * that fails, as on a full disk, does not stop the launch and is repeated at the next one.
 */
export const recoverUnfinishedSessions = async (dependencies: StorageDependencies) => {
  const recordingRepository = createRecordingRepository(dependencies.sql);
  const transcriptRepository = createTranscriptRepository(dependencies.sql);

  const unfinishedIds = await recordingRepository.listUnfinishedSessionIds();
  await Promise.allSettled(
    unfinishedIds.map((sessionId) => finalizeSession(dependencies, sessionId, "recovered")),
  );

  const unsettledIds = await transcriptRepository.listSessionIdsWithQueuedSegments();
  await Promise.allSettled(unsettledIds.map(transcriptRepository.settleTranscript));

  await dependencies.services.audioFileStore.remove(SEGMENT_AUDIO_PATH).catch(logFailure);
};
