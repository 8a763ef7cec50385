import {
  createRecognitionResult,
  createSpeechModuleStandIn,
  PERMISSION_RESPONSES,
} from "@/src/services/__tests__/libraryStandIns";
import { createNativeTranscriber } from "@/src/services/transcriber/nativeTranscriber";
import {
  createAndroidLocaleResolver,
  createIosLocaleResolver,
} from "@/src/services/transcriber/recognitionLocale";

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createIosResolver = (onDeviceLocales) =>
  createIosLocaleResolver({
    regionCode: "US",
    supportsOnDeviceRecognition: async (locale) => onDeviceLocales.includes(locale),
  });

const createAndroidResolver = (supportedLocales) =>
  createAndroidLocaleResolver({
    regionCode: "US",
    getSupportedLocales: async () => supportedLocales,
  });

const setUpTranscriber = (resolveLocale = createIosResolver(["en-US"])) => {
  const speechModule = createSpeechModuleStandIn();
  const transcriber = createNativeTranscriber({
    getAudioFileUri: (audioPath) => `file:///documents/${audioPath}`,
    resolveLocale,
    speechModule,
  });

  /** `outcome` resolves to the recognized speech or to the error. */
  const startRequest = async (language = "en", controller = new AbortController()) => {
    const outcome = transcriber
      .transcribe("audio/a.wav", language, controller.signal)
      .catch((error) => error);
    await flushPromises();
    return { controller, outcome };
  };
  const emitResult = (transcript, isFinal = true) =>
    speechModule.emit("result", { isFinal, results: [createRecognitionResult(transcript)] });
  const emitErrorAndEnd = (error) => {
    speechModule.emit("error", { error, message: "Native message." });
    speechModule.emit("end");
  };
  return { emitErrorAndEnd, emitResult, speechModule, startRequest, transcriber };
};

describe("recognition is on-device or not at all", () => {
  it("never starts on iOS for a locale without on-device support", async () => {
    const { speechModule, startRequest } = setUpTranscriber(createIosResolver(["en-US"]));

    const { outcome } = await startRequest("fr");

    expect(speechModule.start).not.toHaveBeenCalled();
    expect(await outcome).toMatchObject({ availability: "service-disabled" });
  });

  it("never starts on iOS after a locale has lost its on-device support", async () => {
    const onDeviceLocales = ["en-US"];
    const { speechModule, startRequest, transcriber } = setUpTranscriber(
      createIosResolver(onDeviceLocales),
    );
    expect(await transcriber.getAvailability("en")).toBe("available");

    onDeviceLocales.pop();
    await startRequest("en");

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  it("never starts on Android for a language that is not installed", async () => {
    const { speechModule, startRequest } = setUpTranscriber(
      createAndroidResolver({ locales: ["en-US", "fr-FR"], installedLocales: ["en-US"] }),
    );

    const { outcome } = await startRequest("fr");

    expect(speechModule.start).not.toHaveBeenCalled();
    expect(await outcome).toMatchObject({ availability: "language-not-installed" });
  });

  it("never starts before Android 13", async () => {
    const { speechModule, startRequest } = setUpTranscriber(
      createAndroidResolver({ locales: [], installedLocales: [] }),
    );

    const { outcome } = await startRequest("en");

    expect(speechModule.start).not.toHaveBeenCalled();
    expect(await outcome).toMatchObject({ availability: "unsupported" });
  });

  it("starts on a file, in the checked locale, with on-device recognition required", async () => {
    const { speechModule, startRequest } = setUpTranscriber(createIosResolver(["fr-CA"]));

    await startRequest("fr");

    expect(speechModule.start).toHaveBeenCalledWith({
      lang: "fr-CA",
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      audioSource: { uri: "file:///documents/audio/a.wav", sampleRate: 16_000, audioChannels: 1 },
    });
  });
});

describe("setup", () => {
  it.each([
    ["granted", "available"],
    ["neverAsked", "permission-undetermined"],
    ["blocked", "permission-denied"],
  ])(
    "reports a microphone permission that is %s as %s",
    async (permission, expectedAvailability) => {
      const { speechModule, transcriber } = setUpTranscriber();
      speechModule.getMicrophonePermissionsAsync.mockResolvedValue(
        PERMISSION_RESPONSES[permission],
      );

      expect(await transcriber.getAvailability("en")).toBe(expectedAvailability);
    },
  );

  it("does not start without the permission, so that no dialog interrupts a session", async () => {
    const { speechModule, startRequest } = setUpTranscriber();
    speechModule.getMicrophonePermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.neverAsked);

    await startRequest();

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  it("requests the microphone permission, not the speech recognition permission", async () => {
    const { speechModule, transcriber } = setUpTranscriber();

    await transcriber.requestPermission();

    expect(speechModule.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("downloads the locale that Android offers for the language", async () => {
    const { speechModule, transcriber } = setUpTranscriber(
      createAndroidResolver({ locales: ["fr-FR"], installedLocales: [] }),
    );

    await transcriber.downloadLanguage("fr");

    expect(speechModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: "fr-FR",
    });
  });
});

describe("a request", () => {
  const startRecognizing = async () => {
    const context = setUpTranscriber();
    const request = await context.startRequest();
    context.speechModule.emit("audiostart");
    return { ...context, ...request };
  };

  it("concatenates final results until the end and skips interim ones", async () => {
    const { emitResult, outcome, speechModule } = await startRecognizing();

    emitResult("Hello.");
    emitResult("Well", false);
    emitResult("Welcome.");
    speechModule.emit("end");

    expect((await outcome).text).toBe("Hello. Welcome.");
  });

  it("returns empty text for silence", async () => {
    const { emitErrorAndEnd, outcome } = await startRecognizing();

    emitErrorAndEnd("no-speech");

    expect(await outcome).toEqual({ text: "", words: null });
  });

  it("keeps the words before trailing silence", async () => {
    const { emitErrorAndEnd, emitResult, outcome } = await startRecognizing();

    emitResult("Hello.");
    emitErrorAndEnd("no-speech");

    expect((await outcome).text).toBe("Hello.");
  });

  it("rejects with the code of a failure", async () => {
    const { emitErrorAndEnd, outcome } = await startRecognizing();

    emitErrorAndEnd("busy");

    expect(await outcome).toEqual(
      new Error('Recognition failed with code "busy": Native message.'),
    );
  });

  it.each([
    ["service-not-allowed", "service-disabled"],
    ["not-allowed", "permission-denied"],
    ["language-not-supported", "language-not-installed"],
  ])("rejects the start error %s as %s", async (errorCode, availability) => {
    const { emitErrorAndEnd, startRequest } = setUpTranscriber();
    const { outcome } = await startRequest();

    emitErrorAndEnd(errorCode);

    expect(await outcome).toMatchObject({ availability });
  });

  it("rejects 2 s after an error that no end event follows", async () => {
    const { speechModule, startRequest } = setUpTranscriber();
    const { outcome } = await startRequest();

    speechModule.emit("error", { error: "not-allowed", message: "Native message." });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await outcome).toMatchObject({ availability: "permission-denied" });
  });

  it("ignores the late events of the previous request", async () => {
    const { emitErrorAndEnd, emitResult, speechModule, startRequest } = setUpTranscriber();
    const { outcome } = await startRequest();

    emitResult("Previous.");
    emitErrorAndEnd("aborted");
    await flushPromises();
    speechModule.emit("audiostart");
    emitResult("Current.");
    speechModule.emit("end");

    expect((await outcome).text).toBe("Current.");
  });

  it("aborts the recognizer and rejects when its signal aborts", async () => {
    const { controller, emitErrorAndEnd, outcome, speechModule } = await startRecognizing();
    speechModule.abort.mockImplementation(() => emitErrorAndEnd("aborted"));

    controller.abort();

    expect(await outcome).toEqual(new Error('Recognition of audioPath "audio/a.wav" was aborted.'));
  });

  it("does not start when its signal has already aborted", async () => {
    const { speechModule, startRequest } = setUpTranscriber();
    const controller = new AbortController();
    controller.abort();

    await startRequest("en", controller);

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  it("does not start while an aborted request is still stopping", async () => {
    const { controller, speechModule, startRequest } = await startRecognizing();
    controller.abort();

    await startRequest();

    expect(speechModule.start).toHaveBeenCalledTimes(1);
  });

  it("starts 2 s after an aborted request that never ends", async () => {
    const { controller, speechModule, startRequest } = await startRecognizing();
    controller.abort();

    await startRequest();
    await jest.advanceTimersByTimeAsync(2000);

    expect(speechModule.start).toHaveBeenCalledTimes(2);
  });

  it("removes its listeners when it ends", async () => {
    const { outcome, speechModule } = await startRecognizing();

    speechModule.emit("end");
    await outcome;

    expect(speechModule.countListeners()).toBe(0);
  });
});
