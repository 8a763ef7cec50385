import {
  createStreamStandIn,
  PERMISSION_RESPONSES,
} from "@/src/services/__tests__/libraryStandIns";
import { createAudioSession } from "@/src/services/audio-session/audioSession";
import { createNativeMicrophone } from "@/src/services/microphone/nativeMicrophone";

const setUpMicrophone = ({ permission = "granted" } = {}) => {
  const stream = createStreamStandIn();
  const audioModule = {
    AudioStream: jest.fn(createStreamStandIn).mockImplementationOnce(() => stream),
    getRecordingPermissionsAsync: jest.fn(async () => PERMISSION_RESPONSES[permission]),
    requestRecordingPermissionsAsync: jest.fn(async () => PERMISSION_RESPONSES[permission]),
  };
  const setAudioMode = jest.fn(async () => {});
  const audioSession = createAudioSession({ setAudioMode });
  return {
    audioModule,
    audioSession,
    setAudioMode,
    stream,
    microphone: createNativeMicrophone({ audioModule, audioSession }),
    listener: { onSamples: jest.fn(), onError: jest.fn() },
    emitBuffer: (samples, format = {}) =>
      stream.emit("audioStreamBuffer", {
        data: Float32Array.from(samples).buffer,
        sampleRate: 16_000,
        channels: 1,
        ...format,
      }),
  };
};

describe("the permission", () => {
  it.each([
    ["granted", "granted"],
    ["neverAsked", "undetermined"],
    ["refusedOnce", "undetermined"],
    ["blocked", "denied"],
  ])("reports a permission that is %s at launch as %s", async (permission, expectedStatus) => {
    const { microphone } = setUpMicrophone({ permission });

    expect(await microphone.getPermission()).toBe(expectedStatus);
  });

  it("stays denied after a refusal although Android could ask again", async () => {
    const { microphone } = setUpMicrophone({ permission: "refusedOnce" });

    await microphone.requestPermission();

    expect(await microphone.getPermission()).toBe("denied");
  });

  it("notices a grant in the system settings after a refusal", async () => {
    const { audioModule, microphone } = setUpMicrophone({ permission: "refusedOnce" });
    await microphone.requestPermission();

    audioModule.getRecordingPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);

    expect(await microphone.getPermission()).toBe("granted");
  });

  it("is not requested from the system when it is already granted", async () => {
    const { audioModule, microphone } = setUpMicrophone({ permission: "granted" });

    expect(await microphone.requestPermission()).toBe("granted");
    expect(audioModule.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("a capture", () => {
  it("requests 16 kHz mono float32", async () => {
    const { audioModule, listener, microphone } = setUpMicrophone();

    await microphone.startCapture(listener);

    expect(audioModule.AudioStream).toHaveBeenCalledWith({
      sampleRate: 16_000,
      channels: 1,
      encoding: "float32",
    });
  });

  it("passes 16 kHz samples on unchanged", async () => {
    const { emitBuffer, listener, microphone } = setUpMicrophone();
    await microphone.startCapture(listener);

    emitBuffer([0.5, -0.25]);

    expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.25));
  });

  it("resamples a stream that fell back to 48 kHz", async () => {
    const { emitBuffer, listener, microphone } = setUpMicrophone();
    await microphone.startCapture(listener);

    emitBuffer([0.25, 0.5, 0.75, -1, -1, -1], { sampleRate: 48_000 });

    expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -1));
  });

  it("fails once, without samples, on a stream that fell back to stereo", async () => {
    const { emitBuffer, listener, microphone } = setUpMicrophone();
    await microphone.startCapture(listener);

    emitBuffer([0.5, 0.5], { channels: 2 });
    emitBuffer([0.5, 0.5], { channels: 2 });

    expect(listener.onError.mock.calls).toEqual([
      [new Error("The microphone delivered 2 channels instead of 1.")],
    ]);
    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it("drops a buffer that arrives after stop", async () => {
    const { emitBuffer, listener, microphone } = setUpMicrophone();
    const capture = await microphone.startCapture(listener);

    capture.stop();
    emitBuffer([0.5]);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it("stops and releases its stream once when it is stopped twice", async () => {
    const { listener, microphone, stream } = setUpMicrophone();
    const capture = await microphone.startCapture(listener);

    capture.stop();
    capture.stop();

    expect(stream.stop).toHaveBeenCalledTimes(1);
    expect(stream.release).toHaveBeenCalledTimes(1);
  });

  it("is rejected while another is running", async () => {
    const { listener, microphone } = setUpMicrophone();
    await microphone.startCapture(listener);

    await expect(microphone.startCapture(listener)).rejects.toThrow("The microphone is in use.");
  });

  it("can start after one that failed to start", async () => {
    const { listener, microphone, stream } = setUpMicrophone();
    stream.start.mockRejectedValue(new Error("A call is holding the microphone."));
    await expect(microphone.startCapture(listener)).rejects.toThrow("A call");

    await expect(microphone.startCapture(listener)).resolves.toHaveProperty("stop");
  });
});

describe("the audio session", () => {
  it("is not switched to playback during a capture", async () => {
    const { audioSession, listener, microphone, setAudioMode } = setUpMicrophone();
    await microphone.startCapture(listener);

    await audioSession.preparePlayback("mixWithOthers");

    expect(setAudioMode).not.toHaveBeenCalled();
  });

  it("is not switched to playback while a capture is starting", async () => {
    const { audioSession, listener, microphone, setAudioMode, stream } = setUpMicrophone();
    stream.start.mockReturnValue(new Promise(() => {}));
    void microphone.startCapture(listener);

    await audioSession.preparePlayback("mixWithOthers");

    expect(setAudioMode).not.toHaveBeenCalled();
  });

  it("is switched to playback after a capture", async () => {
    const { audioSession, listener, microphone, setAudioMode } = setUpMicrophone();
    const capture = await microphone.startCapture(listener);
    capture.stop();

    await audioSession.preparePlayback("doNotMix");

    expect(setAudioMode).toHaveBeenCalledTimes(1);
  });
});
