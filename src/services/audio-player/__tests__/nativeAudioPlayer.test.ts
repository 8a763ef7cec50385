import { setImmediate as flushPromises } from "node:timers/promises";

import { createPlayerStandIn } from "@/src/services/__tests__/libraryStandIns";
import { createNativeAudioPlayer } from "@/src/services/audio-player/nativeAudioPlayer";
import { createAudioSession } from "@/src/services/audio-session/audioSession";

const startLoading = ({ isLoaded = true } = {}) => {
  const player = createPlayerStandIn({ isLoaded });
  const createPlayer = jest.fn(() => player);
  const setAudioMode = jest.fn(async () => {});
  const onStatus = jest.fn();
  const loading = createNativeAudioPlayer({
    audioSession: createAudioSession({ setAudioMode }),
    createPlayer,
    getAudioFileUri: (audioPath) => `file:///documents/${audioPath}`,
  }).load("audio/a.wav", onStatus);
  return { createPlayer, loading, onStatus, player, setAudioMode };
};

const loadPlayback = async () => {
  const context = startLoading();
  return { ...context, playback: await context.loading };
};

describe("loading", () => {
  it("opens the file in a player that leaves the audio session active", async () => {
    const { createPlayer } = await loadPlayback();

    expect(createPlayer).toHaveBeenCalledWith(
      { uri: "file:///documents/audio/a.wav" },
      { updateInterval: 100, keepAudioSessionActive: true },
    );
  });

  it("ignores the silent switch and pauses other apps", async () => {
    const { setAudioMode } = await loadPlayback();

    expect(setAudioMode).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
  });

  it("resolves only when the player has loaded the file", async () => {
    const { loading, player } = startLoading({ isLoaded: false });
    const onLoaded = jest.fn();
    void loading.then(onLoaded);
    await flushPromises();
    expect(onLoaded).not.toHaveBeenCalled();

    player.emitStatus({ isLoaded: true });
    await flushPromises();

    expect(onLoaded).toHaveBeenCalledTimes(1);
  });

  it("rejects and frees the player when the file is unreadable", async () => {
    const { loading, player } = startLoading({ isLoaded: false });
    await flushPromises();

    player.emitStatus({ isLoaded: false, error: "Source error" });

    await expect(loading).rejects.toThrow('Cannot load audioPath "audio/a.wav": Source error');
    expect(player.calls).toEqual(["remove", "release"]);
  });
});

describe("a playback", () => {
  it("seeks in seconds with zero tolerance", async () => {
    const { playback, player } = await loadPlayback();

    await playback.seekTo(4250);

    expect(player.calls).toEqual(["seekTo(4.25, 0, 0)"]);
  });

  it("seeks no further than 100 ms before the end", async () => {
    const { playback, player } = await loadPlayback();

    await playback.seekTo(60_000);

    expect(player.calls).toEqual(["seekTo(59.9, 0, 0)"]);
  });

  it("seeks to the requested position while the duration is unknown", async () => {
    const { playback, player } = await loadPlayback();
    player.duration = 0;

    await playback.seekTo(4250);

    expect(player.calls).toEqual(["seekTo(4.25, 0, 0)"]);
  });

  it.each([
    ["playing", true],
    ["waitingToPlayAtSpecifiedRate", true],
    ["paused", false],
  ])("reports timeControlStatus %s as isPlaying %s", async (timeControlStatus, isPlaying) => {
    const { onStatus, playback, player } = await loadPlayback();
    playback.play();

    player.emitStatus({ currentTime: 1.5, timeControlStatus });

    expect(onStatus).toHaveBeenCalledWith({ positionMs: 1500, isPlaying });
  });

  it("pauses a player that expo-audio resumes after it was paused", async () => {
    const { onStatus, playback, player } = await loadPlayback();
    playback.play();
    playback.pause();

    player.emitStatus({ currentTime: 1.5, timeControlStatus: "playing" });

    expect(player.calls).toEqual(["play", "pause", "pause"]);
    expect(onStatus).toHaveBeenCalledWith({ positionMs: 1500, isPlaying: false });
  });

  it("pauses at the end of the file", async () => {
    const { onStatus, playback, player } = await loadPlayback();
    playback.play();

    player.emitStatus({ currentTime: 60, timeControlStatus: "playing", didJustFinish: true });

    expect(player.calls).toEqual(["play", "pause"]);
    expect(onStatus).toHaveBeenCalledWith({ positionMs: 60_000, isPlaying: false });
  });

  it("reports no status after release", async () => {
    const { onStatus, playback, player } = await loadPlayback();

    playback.release();
    player.emitStatus({ didJustFinish: true });

    expect(onStatus).not.toHaveBeenCalled();
    expect(player.calls).toEqual(["remove", "release"]);
  });
});
