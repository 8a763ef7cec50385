import { EventEmitter } from "node:events";

// Stand-ins for expo-audio and expo-speech-recognition, written from their Swift and Kotlin sources.

const createNativeEmitter = () => {
  const emitter = new EventEmitter();
  return {
    addListener: (name, listener) => {
      emitter.on(`native:${name}`, listener);
      return { remove: () => emitter.off(`native:${name}`, listener) };
    },
    removeAllListeners: (name) => emitter.removeAllListeners(`native:${name}`),
    emit: (name, event = null) => emitter.emit(`native:${name}`, event),
    countListeners: () => emitter.eventNames().length,
  };
};

export const PERMISSION_RESPONSES = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  neverAsked: { status: "undetermined", granted: false, canAskAgain: true },
  refusedOnce: { status: "denied", granted: false, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

export const createStreamStandIn = () => ({
  ...createNativeEmitter(),
  start: jest.fn(async () => {}),
  stop: jest.fn(),
  release: jest.fn(),
});

export const createPlayerStandIn = ({ isLoaded = true } = {}) => {
  const emitter = createNativeEmitter();
  const calls = [];
  return {
    ...emitter,
    calls,
    isLoaded,
    duration: 60,
    play: () => calls.push("play"),
    pause: () => calls.push("pause"),
    seekTo: async (...parameters) => calls.push(`seekTo(${parameters.join(", ")})`),
    remove: () => calls.push("remove"),
    release: () => calls.push("release"),
    emitStatus: (status) =>
      emitter.emit("playbackStatusUpdate", {
        currentTime: 0,
        didJustFinish: false,
        error: null,
        isLoaded: true,
        timeControlStatus: "paused",
        ...status,
      }),
  };
};

export const createSpeechModuleStandIn = () => ({
  ...createNativeEmitter(),
  start: jest.fn(),
  abort: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: "download_success" })),
  getMicrophonePermissionsAsync: jest.fn(async () => PERMISSION_RESPONSES.granted),
  requestMicrophonePermissionsAsync: jest.fn(async () => PERMISSION_RESPONSES.granted),
  // Answers for the phone's default locale, whichever locale is requested.
  supportsOnDeviceRecognition: () => true,
});

/** `segments` are [text, startMs, endMs] tuples. */
export const createRecognitionResult = (transcript, ...segments) => ({
  transcript,
  confidence: 0.9,
  segments: segments.map(([segment, startTimeMillis, endTimeMillis]) => ({
    segment,
    startTimeMillis,
    endTimeMillis,
    confidence: 0.9,
  })),
});
