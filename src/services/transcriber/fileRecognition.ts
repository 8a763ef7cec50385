import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionResult,
} from "expo-speech-recognition";

import { SAMPLE_RATE_HZ } from "@/src/domain/detection/frame";

export type Recognizer = Pick<
  typeof ExpoSpeechRecognitionModule,
  "abort" | "addListener" | "start"
>;

type RecognitionRequest = { fileUri: string; locale: string; signal: AbortSignal };

export type RecognitionOutcome = {
  /** The best alternative of each final result, in order. */
  results: ExpoSpeechRecognitionResult[];
  error: ExpoSpeechRecognitionErrorEvent | null;
};

/** iOS emits no "end" when its recognizer cannot be created, and a hung recognizer may emit none. */
const END_EVENT_TIMEOUT_MS = 2000;

/** Silence is not a failure, and the caller knows from its signal that it has aborted. */
const IGNORED_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  "aborted",
  "no-speech",
  "speech-timeout",
];

/** Runs one request, and resolves once the recognizer is free for the next. */
export const recognizeFile = async (
  recognizer: Recognizer,
  { fileUri, locale, signal }: RecognitionRequest,
): Promise<RecognitionOutcome> => {
  const outcome: RecognitionOutcome = { results: [], error: null };
  // Events carry no request ID. Until "audiostart", a result or "end" belongs to the last request.
  let hasStarted = false;
  let endTimeout: ReturnType<typeof setTimeout> | undefined;
  let finishRequest: () => void;
  const completion = new Promise<void>((resolve) => {
    finishRequest = resolve;
  });

  const startEndTimeout = () => {
    endTimeout ??= setTimeout(finishRequest, END_EVENT_TIMEOUT_MS);
  };
  const abortRequest = () => {
    startEndTimeout();
    recognizer.abort();
  };

  const subscriptions = [
    recognizer.addListener("audiostart", () => {
      hasStarted = true;
    }),
    recognizer.addListener("result", ({ isFinal, results: [bestResult] }) => {
      if (hasStarted && isFinal && bestResult) {
        outcome.results.push(bestResult);
      }
    }),
    recognizer.addListener("error", (event) => {
      if (!IGNORED_ERROR_CODES.includes(event.error)) {
        outcome.error ??= event;
        startEndTimeout();
      }
    }),
    recognizer.addListener("end", () => {
      if (hasStarted || outcome.error) {
        finishRequest();
      }
    }),
  ];
  signal.addEventListener("abort", abortRequest);

  try {
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      // Without a file, the recognizer would take over the microphone and the audio session.
      audioSource: { uri: fileUri, sampleRate: SAMPLE_RATE_HZ, audioChannels: 1 },
    });
    await completion;
    return outcome;
  } finally {
    clearTimeout(endTimeout);
    signal.removeEventListener("abort", abortRequest);
    subscriptions.forEach((subscription) => subscription.remove());
  }
};
