import AsyncStorage from "@react-native-async-storage/async-storage";
import { AudioModule, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { HesitationModelModule } from "@/modules/hesitation-model";

import { createHttpAiCoach } from "./ai-coach/httpAiCoach";
import {
  createNativeAudioFileStore,
  getAudioFileUri,
} from "./audio-file-store/nativeAudioFileStore";
import { createNativeAudioPlayer } from "./audio-player/nativeAudioPlayer";
import { createAudioSession } from "./audio-session/audioSession";
import { createUnavailableBilling } from "./billing/unavailableBilling";
import { systemClock } from "./clock/clock";
import type { Database } from "./database/database";
import { createSqliteDatabase, DATABASE_DIRECTORY } from "./database/sqliteDatabase";
import { createNativeFeedback } from "./feedback/nativeFeedback";
import { getBundledModelFile } from "./hesitation-model/bundledModels";
import { createNativeHesitationModel } from "./hesitation-model/nativeHesitationModel";
import { createNativeMicrophone } from "./microphone/nativeMicrophone";
import { createNativeNetworkMonitor } from "./network-monitor/nativeNetworkMonitor";
import { createPrivateDirectory } from "./private-directory/privateDirectory";
import type { Services } from "./services";
import { createNativeSystem } from "./system/nativeSystem";
import { createNativeTranscriber } from "./transcriber/nativeTranscriber";
import {
  createAndroidLocaleResolver,
  createIosLocaleResolver,
  type LocaleResolver,
} from "./transcriber/recognitionLocale";

const createPrivateDatabase = (database: Database): Database => ({
  open: async () => {
    createPrivateDirectory(DATABASE_DIRECTORY);
    return database.open();
  },
});

const createLocaleResolver = (): LocaleResolver => {
  const [{ regionCode }] = getLocales();
  return Platform.OS === "ios"
    ? createIosLocaleResolver({
        regionCode,
        supportsOnDeviceRecognition: (locale) =>
          HesitationModelModule.supportsOnDeviceRecognition(locale),
      })
    : createAndroidLocaleResolver({
        regionCode,
        getSupportedLocales: () => ExpoSpeechRecognitionModule.getSupportedLocales({}),
      });
};

export const createNativeServices = (): Services => {
  const audioSession = createAudioSession({ setAudioMode: setAudioModeAsync });

  return {
    aiCoach: createHttpAiCoach({
      url: process.env.EXPO_PUBLIC_AI_URL || null,
      model: process.env.EXPO_PUBLIC_AI_MODEL,
      fetch,
    }),
    audioFileStore: createNativeAudioFileStore({ createPrivateDirectory }),
    audioPlayer: createNativeAudioPlayer({
      audioSession,
      createPlayer: createAudioPlayer,
      getAudioFileUri,
    }),
    billing: createUnavailableBilling(),
    clock: systemClock,
    database: createPrivateDatabase(createSqliteDatabase()),
    feedback: createNativeFeedback({
      audioSession,
      createPlayer: createAudioPlayer,
      // The longest pattern: Android's impacts are too faint for a phone on a table.
      startVibration: () => notificationAsync(NotificationFeedbackType.Error),
    }),
    hesitationModel: createNativeHesitationModel({
      clock: systemClock,
      createSession: () => new HesitationModelModule.InferenceSession(),
      getModelFile: getBundledModelFile,
      logMessage: console.info,
    }),
    keyValueStore: AsyncStorage,
    microphone: createNativeMicrophone({ audioModule: AudioModule, audioSession }),
    networkMonitor: createNativeNetworkMonitor(),
    system: createNativeSystem(),
    transcriber: createNativeTranscriber({
      getAudioFileUri,
      resolveLocale: createLocaleResolver(),
      speechModule: ExpoSpeechRecognitionModule,
    }),
  };
};
