import type { FrameScores } from "@/src/domain/detection/frame";
import type { Language } from "@/src/domain/language";

/** One language's model with its streaming state. */
export interface LoadedModel {
  /** Scores the next `FRAME_SAMPLE_COUNT` samples. Await each call before making the next. */
  runInference(frame: Float32Array): Promise<FrameScores>;
  resetState(): void;
  unload(): Promise<void>;
}

export interface HesitationModel {
  load(language: Language): Promise<LoadedModel>;
}
