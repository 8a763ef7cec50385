import type { LoadedModel } from "@/src/services/hesitation-model/hesitationModel";
import type { Services } from "@/src/services/services";
import type { PreferenceStore } from "@/src/storage/preferences";
import type { Checkpoint, NewSession } from "@/src/storage/recordingRepository";

import { createAudioPipeline, type Progress } from "./audioPipeline";
import { logFailure } from "./logFailure";
import type { QuotaTracker } from "./quotaTracker";
import type { LiveEndReason } from "./recorderState";
import { findReachedLimit } from "./sessionLimits";
import { openSessionWriter, type SessionWriterDependencies } from "./sessionWriter";

export type ActiveSessionDependencies = SessionWriterDependencies & {
  services: Pick<Services, "clock" | "feedback">;
  preferences: PreferenceStore;
  quotaTracker: QuotaTracker;
};

type Options = {
  settings: Pick<NewSession, "title" | "language" | "sensitivity" | "isTest">;
  model: LoadedModel;
  onProgress(progress: Progress): void;
  /** The session cannot continue. May be called again, with another reason, until it is finished. */
  onEnd(endReason: LiveEndReason): void;
};

export type ActiveSession = Awaited<ReturnType<typeof openActiveSession>>;

/** Connects one session's audio pipeline to the feedback, storage and quota. */
export const openActiveSession = async (
  dependencies: ActiveSessionDependencies,
  { settings, model, onProgress, onEnd }: Options,
) => {
  const { services, preferences, quotaTracker } = dependencies;
  const { language, sensitivity, isTest } = settings;
  const createdAt = services.clock.now();
  const writer = await openSessionWriter(dependencies, { ...settings, createdAt });
  let chargedMs = 0;

  const handleStorageFailure = (error: unknown) => {
    logFailure(error);
    onEnd("storage-failure");
  };

  const handleCheckpoint = (pcm: Int16Array, checkpoint: Checkpoint) => {
    const elapsedMs = checkpoint.durationMs;
    if (!isTest && elapsedMs > chargedMs) {
      quotaTracker.addListenedMs(elapsedMs - chargedMs).catch(handleStorageFailure);
      chargedMs = elapsedMs;
    }
    // Not awaited: a slow disk must not delay the analysis of the next buffer.
    writer.saveCheckpoint(pcm, checkpoint).catch(handleStorageFailure);

    const remainingQuotaMs = quotaTracker.getRemainingMs();
    const reachedLimit = findReachedLimit({ elapsedMs, isTest, remainingQuotaMs });
    if (reachedLimit) {
      pipeline.closeInput();
      onEnd(reachedLimit);
    }
  };

  const pipeline = createAudioPipeline({
    runInference: model.runInference,
    language,
    sensitivity,
    onDetection: () => services.feedback.play(preferences.getState().feedback),
    onProgress,
    onCheckpoint: handleCheckpoint,
    onModelFailure: (error) => {
      logFailure(error);
      onEnd("model-failure");
    },
  });

  return {
    id: writer.sessionId,
    addSamples: pipeline.addSamples,
    flush: pipeline.flush,
    finish: writer.finish,
    discard: writer.discard,
  };
};
