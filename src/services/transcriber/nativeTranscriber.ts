import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
} from "expo-speech-recognition";
import pLimit from "p-limit";

import type { Language } from "@/src/domain/language";
import { getPermissionStatus } from "@/src/services/microphone/permissionStatus";

import { recognizeFile, type Recognizer } from "./fileRecognition";
import type { LocaleResolver, LocaleSupport } from "./recognitionLocale";
import { mergeRecognitionResults } from "./recognitionResults";
import { TranscriberUnavailableError, type Transcriber } from "./transcriber";

type Dependencies = {
  getAudioFileUri: (audioPath: string) => string;
  resolveLocale: LocaleResolver;
  speechModule: Recognizer &
    Pick<
      typeof ExpoSpeechRecognitionModule,
      | "androidTriggerOfflineModelDownload"
      | "getMicrophonePermissionsAsync"
      | "requestMicrophonePermissionsAsync"
    >;
};

type Readiness = LocaleSupport | { status: "permission-denied" | "permission-undetermined" };

const AVAILABILITY_BY_ERROR_CODE: Partial<
  Record<ExpoSpeechRecognitionErrorCode, TranscriberUnavailableError["availability"]>
> = {
  "language-not-supported": "language-not-installed",
  "not-allowed": "permission-denied",
  "service-not-allowed": "service-disabled",
};

const convertError = ({ error, message }: ExpoSpeechRecognitionErrorEvent): Error => {
  const availability = AVAILABILITY_BY_ERROR_CODE[error];
  return availability
    ? new TranscriberUnavailableError(availability)
    : new Error(`Recognition failed with code "${error}": ${message}`);
};

const throwIfAborted = (signal: AbortSignal, audioPath: string) => {
  if (signal.aborted) {
    throw new Error(`Recognition of audioPath "${audioPath}" was aborted.`);
  }
};

export const createNativeTranscriber = (dependencies: Dependencies): Transcriber => {
  const { getAudioFileUri, resolveLocale, speechModule } = dependencies;
  // A caller that aborts starts its next request at once, before the recognizer has stopped.
  const runSerially = pLimit(1);

  const getReadiness = async (language: Language): Promise<Readiness> => {
    const support = await resolveLocale(language);
    if (support.status !== "available") {
      return support;
    }
    // iOS's speech permission is for server recognition, and its prompt says that Apple gets audio.
    const permission = getPermissionStatus(await speechModule.getMicrophonePermissionsAsync());
    return permission === "granted" ? support : { status: `permission-${permission}` };
  };

  const transcribeFile: Transcriber["transcribe"] = async (audioPath, language, signal) => {
    const readiness = await getReadiness(language);
    if (readiness.status !== "available") {
      throw new TranscriberUnavailableError(readiness.status);
    }
    throwIfAborted(signal, audioPath);
    const request = { fileUri: getAudioFileUri(audioPath), locale: readiness.locale, signal };
    const { results, error } = await recognizeFile(speechModule, request);
    throwIfAborted(signal, audioPath);
    if (error) {
      throw convertError(error);
    }
    return mergeRecognitionResults(results);
  };

  return {
    getAvailability: async (language) => (await getReadiness(language)).status,
    requestPermission: async () => {
      await speechModule.requestMicrophonePermissionsAsync();
    },
    downloadLanguage: async (language) => {
      const { locale } = await resolveLocale(language);
      if (locale === null) {
        throw new TranscriberUnavailableError("unsupported");
      }
      await speechModule.androidTriggerOfflineModelDownload({ locale });
    },
    transcribe: (...parameters) => runSerially(transcribeFile, ...parameters),
  };
};
