import { setImmediate as flushPromises } from "node:timers/promises";

import { createPlayerStandIn } from "@/src/services/__tests__/libraryStandIns";
import { createAudioSession } from "@/src/services/audio-session/audioSession";
import { createNativeFeedback } from "@/src/services/feedback/nativeFeedback";

const prepareFeedback = async () => {
  const player = createPlayerStandIn();
  const createPlayer = jest.fn(() => player);
  const setAudioMode = jest.fn(async () => {});
  const startVibration = jest.fn(async () => {});
  const audioSession = createAudioSession({ setAudioMode });
  const feedback = createNativeFeedback({ audioSession, createPlayer, startVibration });
  await feedback.prepare();
  return { createPlayer, feedback, player, setAudioMode, startVibration };
};

describe("createNativeFeedback", () => {
  it("loads the beep into a player that leaves the audio session active", async () => {
    const { createPlayer } = await prepareFeedback();

    expect(createPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  });

  it("loads the beep once when it is prepared twice", async () => {
    const { createPlayer, feedback } = await prepareFeedback();

    await feedback.prepare();

    expect(createPlayer).toHaveBeenCalledTimes(1);
  });

  it("makes the beep audible despite the silent switch, without taking audio focus", async () => {
    const { setAudioMode } = await prepareFeedback();

    expect(setAudioMode).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
    });
  });

  it("starts the beep synchronously", async () => {
    const { feedback, player, startVibration } = await prepareFeedback();

    feedback.play("beep");

    expect(player.calls).toEqual(["play"]);
    expect(startVibration).not.toHaveBeenCalled();
  });

  it("vibrates without a beep in vibration mode", async () => {
    const { feedback, player, startVibration } = await prepareFeedback();

    feedback.play("vibrate");

    expect(startVibration).toHaveBeenCalledTimes(1);
    expect(player.calls).toEqual([]);
  });

  it("rewinds a finished beep so that the next one also starts synchronously", async () => {
    const { feedback, player } = await prepareFeedback();
    feedback.play("beep");
    player.emitStatus({ didJustFinish: true });
    await flushPromises();

    feedback.play("beep");

    expect(player.calls).toEqual(["play", "pause", "seekTo(0, 0, 0)", "play"]);
  });

  it("rewinds before a beep when the previous one never finished", async () => {
    const { feedback, player } = await prepareFeedback();
    feedback.play("beep");

    feedback.play("beep");
    await flushPromises();

    expect(player.calls).toEqual(["play", "pause", "seekTo(0, 0, 0)", "play"]);
  });

  it("logs a player's error instead of throwing it into detection", async () => {
    const { feedback, player } = await prepareFeedback();
    const logWarning = jest.spyOn(console, "warn").mockImplementation(() => {});
    player.play = () => {
      throw new Error("Session activation failed");
    };

    feedback.play("beep");
    await flushPromises();

    expect(logWarning).toHaveBeenCalledWith(new Error("Session activation failed"));
  });
});
