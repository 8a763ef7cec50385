import type { AiCoach } from "./ai-coach/aiCoach";
import type { AudioFileStore } from "./audio-file-store/audioFileStore";
import type { AudioPlayer } from "./audio-player/audioPlayer";
import type { Billing } from "./billing/billing";
import type { Clock } from "./clock/clock";
import type { Database } from "./database/database";
import type { Feedback } from "./feedback/feedback";
import type { HesitationModel } from "./hesitation-model/hesitationModel";
import type { KeyValueStore } from "./key-value-store/keyValueStore";
import type { Microphone } from "./microphone/microphone";
import type { NetworkMonitor } from "./network-monitor/networkMonitor";
import type { System } from "./system/system";
import type { Transcriber } from "./transcriber/transcriber";

/** Every device capability that the app uses. An entry point builds it and passes it to `App`. */
export type Services = {
  aiCoach: AiCoach;
  audioFileStore: AudioFileStore;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  database: Database;
  feedback: Feedback;
  hesitationModel: HesitationModel;
  keyValueStore: KeyValueStore;
  microphone: Microphone;
  networkMonitor: NetworkMonitor;
  system: System;
  transcriber: Transcriber;
};
