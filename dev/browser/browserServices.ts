import AsyncStorage from "@react-native-async-storage/async-storage";

import { createHostedFakes } from "@/dev/controls/hostedFakes";
import { createScriptedTranscriber } from "@/dev/fakes/scriptedTranscriber";
import { systemClock } from "@/src/services/clock/clock";
import { createSqliteDatabase } from "@/src/services/database/sqliteDatabase";
import { createNativeNetworkMonitor } from "@/src/services/network-monitor/nativeNetworkMonitor";
import type { Services } from "@/src/services/services";
import { createNativeSystem } from "@/src/services/system/nativeSystem";

import { loadBrowserAudioFileStore } from "./browserAudioFileStore";
import { createBrowserAudioPlayer } from "./browserAudioPlayer";
import { createBrowserFeedback } from "./browserFeedback";
import { createBrowserHesitationModel } from "./browserHesitationModel";
import { createBrowserMicrophone } from "./browserMicrophone";

export const createBrowserServices = async () => {
  const audioFileStore = await loadBrowserAudioFileStore();
  return {
    ...createHostedFakes(),
    audioFileStore,
    audioPlayer: createBrowserAudioPlayer(audioFileStore),
    clock: systemClock,
    database: createSqliteDatabase(),
    feedback: createBrowserFeedback(),
    hesitationModel: createBrowserHesitationModel(),
    keyValueStore: AsyncStorage,
    microphone: createBrowserMicrophone(),
    networkMonitor: createNativeNetworkMonitor(),
    system: createNativeSystem(),
    // The browser's recognizer sends audio to a server, so the preview never starts it.
    transcriber: createScriptedTranscriber(),
  } satisfies Services;
};
