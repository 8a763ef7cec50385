import { createPlaybackController } from "@/src/hooks/playbackController";

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

const createController = () => {
  const playback = {
    seekTo: jest.fn(async () => undefined),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
  const load = jest.fn(async () => playback);
  const controller = createPlaybackController({ audioPlayer: { load }, audioPath: "audio/a.wav" });
  const emitStatus = (positionMs, isPlaying = true) =>
    load.mock.lastCall[1]({ positionMs, isPlaying });
  return { controller, playback, load, emitStatus };
};

const RANGES = [
  { startMs: 1000, endMs: 2000 },
  { startMs: 8000, endMs: 9000 },
];

describe("createPlaybackController", () => {
  it("loads no audio for a seek while paused", () => {
    const { controller, load } = createController();

    controller.seekTo(5000);

    expect(controller.store.getState().positionMs).toBe(5000);
    expect(load).not.toHaveBeenCalled();
  });

  it("plays only the last of two requests made while loading", async () => {
    const { controller, playback, load } = createController();

    controller.playFrom(1000);
    controller.playFrom(7000);
    await flushPromises();

    expect(load).toHaveBeenCalledTimes(1);
    expect(playback.seekTo.mock.calls).toEqual([[7000]]);
  });

  it("does not play when paused while loading", async () => {
    const { controller, playback } = createController();

    controller.playFrom(1000);
    controller.pause();
    await flushPromises();

    expect(playback.play).not.toHaveBeenCalled();
  });

  it("releases a player that finishes loading after release", async () => {
    const { controller, playback } = createController();

    controller.playFrom(1000);
    controller.release();
    await flushPromises();

    expect(playback.release).toHaveBeenCalledTimes(1);
    expect(playback.play).not.toHaveBeenCalled();
  });

  it("seeks to the next range when one ends", async () => {
    const { controller, playback, emitStatus } = createController();
    controller.playRanges(RANGES, "pauses");
    await flushPromises();

    emitStatus(1000);
    emitStatus(2050);
    await flushPromises();

    expect(playback.seekTo.mock.calls).toEqual([[1000], [8000]]);
    expect(controller.store.getState().activeKey).toBe("pauses");
  });

  it("pauses after the last range", async () => {
    const { controller, playback, emitStatus } = createController();
    controller.playRanges([RANGES[0]], "pauses");
    await flushPromises();

    emitStatus(1000);
    emitStatus(2050);

    expect(playback.pause).toHaveBeenCalledTimes(1);
    expect(controller.store.getState()).toMatchObject({ isPlaying: false, activeKey: null });
  });

  it("ignores the old position that arrives during a seek", async () => {
    const { controller, emitStatus } = createController();
    controller.playFrom(50_000);
    await flushPromises();

    controller.playRanges(RANGES, "pauses");
    emitStatus(50_100);

    expect(controller.store.getState().positionMs).toBe(1000);
  });

  it("ignores the old position that arrives after a seek has finished", async () => {
    const { controller, emitStatus } = createController();
    controller.playFrom(50_000);
    await flushPromises();
    controller.playRanges([RANGES[0]], "pauses");
    await flushPromises();

    emitStatus(50_100);

    expect(controller.store.getState()).toMatchObject({ isPlaying: true, positionMs: 1000 });
  });

  it("stays playing while the player buffers", async () => {
    const { controller, emitStatus } = createController();
    controller.playFrom(1000);
    await flushPromises();

    emitStatus(1000, false);

    expect(controller.store.getState().isPlaying).toBe(true);
  });

  it("stops when the player stops by itself", async () => {
    const { controller, emitStatus } = createController();
    controller.playFrom(1000);
    await flushPromises();

    emitStatus(1100);
    emitStatus(1200, false);

    expect(controller.store.getState()).toMatchObject({ isPlaying: false, positionMs: 1200 });
  });

  it("reports a file that fails to load", async () => {
    const { controller, load } = createController();
    load.mockRejectedValueOnce(new Error("Cannot decode audio/a.wav."));

    controller.playFrom(0);
    await flushPromises();

    expect(controller.store.getState()).toMatchObject({ isPlaying: false, hasFailed: true });
  });

  it("loads again after a failure", async () => {
    const { controller, playback, load } = createController();
    load.mockRejectedValueOnce(new Error("Cannot decode audio/a.wav."));
    controller.playFrom(0);
    await flushPromises();

    controller.playFrom(0);
    await flushPromises();

    expect(playback.play).toHaveBeenCalledTimes(1);
    expect(controller.store.getState().hasFailed).toBe(false);
  });
});
