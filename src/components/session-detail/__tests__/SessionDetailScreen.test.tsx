import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { injectStorageFaults } from "@/dev/testing/storageFaults";
import { createTestServices } from "@/dev/testing/testServices";

// FlashList sets state in an animation frame, which real timers would run outside `act`.
jest.useFakeTimers();

const SESSION = {
  id: "pitch",
  title: "Pitch",
  durationMs: 100_000,
  hesitations: [
    { offsetMs: 10_000, token: "um", confidence: 0.9 },
    { offsetMs: 16_000, token: "uh", confidence: 0.9 },
  ],
  pauses: [{ startMs: 13_000, lengthMs: 2800 }],
  words: [
    { text: "I", startMs: 5000, endMs: 5400 },
    { text: "think", startMs: 5400, endMs: 6000 },
    { text: "sales", startMs: 12_000, endMs: 13_000 },
    { text: "doubled.", startMs: 19_000, endMs: 20_000 },
  ],
};

const DETAIL_ROUTE = { name: "SessionDetail", params: { sessionId: "pitch" } };
const DEBRIEF_ROUTE = { name: "Debrief", params: { sessionId: "pitch" } };

const createServices = async (overrides = {}) => {
  const services = createTestServices();
  await insertSampleSession(services, { ...SESSION, ...overrides });
  return services;
};

const renderDetail = async (services, routes = [DETAIL_ROUTE]) => {
  await renderApp(services, { routes });
  await flushUpdates(); // The words load after the player has rendered.
  return services;
};

const openSession = async (overrides) => renderDetail(await createServices(overrides));

const pressText = async (text) => {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
};

/** Gives the area a width of 100, so that each `x` is a percentage of it. */
const fireSeekGesture = async (testID, gesture, xs, y = 60) => {
  fireEvent(screen.getByTestId(testID), "layout", { nativeEvent: { layout: { width: 100 } } });
  await flushUpdates();
  const events = xs.map((x) => ({ state: State.ACTIVE, x, y }));
  act(() => fireGestureHandler(getByGestureTestId(`${testID}-${gesture}`), events));
  await flushUpdates();
};

const getWaveform = () => screen.getByRole("adjustable", { name: /^Waveform/ });

describe("the player", () => {
  it("draws without opening the audio file", async () => {
    const services = await createServices();
    const openFile = jest.spyOn(services.audioFileStore, "open");

    await renderDetail(services);

    expect(getWaveform()).toBeVisible();
    expect(openFile).not.toHaveBeenCalled();
    expect(services.audioPlayer.playback).toBeNull();
  });

  it("gives screen readers the number of markers", async () => {
    await openSession();

    expect(getWaveform()).toHaveAccessibleName("Waveform with 2 hesitations marked");
  });

  it("disables previous until the first hesitation is reached", async () => {
    await openSession();

    await pressButton("Next hesitation");

    expect(screen.getByRole("button", { name: "Previous hesitation" })).toBeDisabled();
  });

  it("disables next at the last hesitation", async () => {
    await openSession();

    await pressText("uh");

    expect(screen.getByRole("button", { name: "Next hesitation" })).toBeDisabled();
  });

  it("plays from 3 s before the previous hesitation", async () => {
    const { audioPlayer } = await openSession();
    await pressText("uh");

    await pressButton("Previous hesitation");

    expect(audioPlayer.playback).toMatchObject({ positionMs: 7000, isPlaying: true });
  });

  it("says when there are no hesitations", async () => {
    await openSession({ hesitations: [] });

    expect(screen.getByText("No hesitations in this take")).toBeVisible();
  });

  it("seeks to a tap on the waveform", async () => {
    await openSession();

    await fireSeekGesture("session-waveform", "tap", [25]);

    expect(getWaveform()).toHaveAccessibilityValue({ text: "0:25 of 1:40" });
  });

  it("plays from 3 s before the hesitation whose marker is tapped", async () => {
    const { audioPlayer } = await openSession();

    await fireSeekGesture("session-waveform", "tap", [18], 5);

    expect(audioPlayer.playback).toMatchObject({ positionMs: 13_000, isPlaying: true });
  });

  it("keeps playing from the end of a drag", async () => {
    const { audioPlayer } = await openSession();
    await pressButton("Play");

    await fireSeekGesture("session-waveform", "pan", [10, 20, 40, 60]);

    expect(audioPlayer.playback).toMatchObject({ positionMs: 60_000, isPlaying: true });
  });

  it("seeks on a screen reader's adjustment", async () => {
    await openSession();

    fireEvent(getWaveform(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(getWaveform()).toHaveAccessibilityValue({ text: "0:05 of 1:40" });
  });

  it("shows the two minutes around a tap on the overview of a one-hour session", async () => {
    await openSession({ durationMs: 3_600_000 });

    await fireSeekGesture("session-overview", "tap", [75]);

    expect(screen.getByText("Showing 44:00–46:00")).toBeVisible();
  });

  it("starts again after playing to the end", async () => {
    const { audioPlayer } = await openSession();
    await pressButton("Play");
    act(() => audioPlayer.playback.advanceTo(100_000));
    act(() => audioPlayer.playback.pause());

    await pressButton("Play");

    expect(audioPlayer.playback).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  it("is released when another screen opens", async () => {
    const { audioPlayer } = await openSession();
    await pressButton("Play");

    await pressButton(/^Debrief/);

    expect(audioPlayer.playback.isReleased).toBe(true);
  });

  it("reports audio that cannot be played", async () => {
    const { audioPlayer } = await openSession();
    jest.spyOn(audioPlayer, "load").mockRejectedValue(new Error("Cannot decode the file."));

    await pressButton("Play");

    expect(screen.getByText(/The audio couldn’t be played/)).toBeVisible();
  });

  it("leaves the transcript readable when the audio file is missing", async () => {
    const services = await createServices();
    await services.audioFileStore.remove("audio/pitch.wav");

    await renderDetail(services);

    expect(screen.getByText("The audio is missing")).toBeVisible();
    expect(screen.getByText("doubled.")).toBeVisible();
  });
});

describe("the transcript", () => {
  it("has hesitations, pauses and cautious phrases in line", async () => {
    await openSession();

    expect(
      screen.getByLabelText(
        "I think (cautious phrase) (hesitation: um) sales (pause of 2.8 s) (hesitation: uh) doubled.",
      ),
    ).toBeVisible();
  });

  it("plays from a tapped word", async () => {
    const { audioPlayer } = await openSession();

    await pressText("sales");

    expect(audioPlayer.playback).toMatchObject({ positionMs: 12_000, isPlaying: true });
  });

  it("plays a paragraph from its first word on a VoiceOver double tap", async () => {
    const { audioPlayer } = await openSession();

    fireEvent(screen.getByTestId("transcript-paragraph"), "accessibilityTap");
    await flushUpdates();

    expect(audioPlayer.playback).toMatchObject({ positionMs: 5000, isPlaying: true });
  });

  it("keeps the controls in reach once the player has scrolled away", async () => {
    await openSession();
    fireEvent(screen.getByTestId("session-player"), "layout", {
      nativeEvent: { layout: { y: 70, height: 280 } },
    });

    fireEvent.scroll(screen.getByTestId("session-detail-list"), {
      nativeEvent: { contentOffset: { y: 400 } },
    });
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Show 0:00 in the transcript" })).toBeVisible();
  });

  it("fills in after Transcribe now", async () => {
    const { transcriber } = await openSession({ words: [] });
    transcriber.replies = ["Welcome everyone."];

    await pressButton("Transcribe now");

    expect(await screen.findByText("Welcome")).toBeVisible();
  });

  it("leaves the player usable when its stored words are corrupt", async () => {
    const services = await createServices();
    await (
      await services.database.open()
    ).execAsync("UPDATE transcript_segments SET words_json = '['");

    await renderDetail(services);

    expect(screen.getByText("The transcript didn’t load.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Play" })).toBeEnabled();
  });
});

describe("the debrief link", () => {
  it("gives the pace, pauses and cautious phrases", async () => {
    await openSession();

    expect(screen.getByText("16 wpm · 1 pause · 1 cautious phrase")).toBeVisible();
  });

  it("gives only the pauses without a transcript", async () => {
    await openSession({ words: [] });

    expect(screen.getByRole("button", { name: "Debrief, 1 pause" })).toBeVisible();
  });

  it("returns to the Debrief below instead of stacking another", async () => {
    await renderDetail(await createServices(), [DEBRIEF_ROUTE, DETAIL_ROUTE]);

    await pressButton(/^Debrief/);

    expect(
      screen.queryByTestId("session-detail-screen", { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("the test result link", () => {
  it("opens a past test's result, where its score can be shared", async () => {
    await openSession({ isTest: true, testScore: 90 });

    await pressButton(/^Test score: 90/);

    expect(screen.getByRole("button", { name: /^Share/ })).toBeVisible();
  });
});

describe("renaming", () => {
  const typeTitle = async (title) => {
    await pressButton("Rename");
    fireEvent.changeText(screen.getByLabelText("Name"), title);
  };

  it("keeps emoji, quotes and accents across a relaunch", async () => {
    const services = await openSession();
    await typeTitle(`  L'été "déjà" 🎤  `);
    await pressButton("Save");

    screen.unmount();
    await renderDetail(services);

    expect(screen.getByText(`L'été "déjà" 🎤`, { normalizer: (text) => text })).toBeVisible();
  });

  it.each([
    ["   ", "Give this session a name."],
    ["a".repeat(61), "Keep it to 60 characters."],
  ])("answers %j with %j", async (title, expectedError) => {
    await openSession();
    await typeTitle(title);

    await pressButton("Save");

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it("keeps the typed title when saving fails", async () => {
    const faults = injectStorageFaults(await createServices());
    await renderDetail(faults.services);
    await typeTitle("Seed round");
    faults.scheduleFault("fail-once");

    await pressButton("Save");

    expect(screen.getByText(/The name wasn’t saved/)).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Seed round");
  });

  it("keeps the typed title after a tap outside the sheet", async () => {
    await openSession();
    await typeTitle("Seed round");

    await pressButton("Close");
    await pressButton("Rename");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Seed round");
  });
});

describe("deletion", () => {
  it("also closes the Debrief that opened the session", async () => {
    await renderDetail(await createServices(), [DEBRIEF_ROUTE, DETAIL_ROUTE]);

    await pressButton("Delete");
    await pressButton("Delete session");

    expect(screen.getByRole("button", { name: /^Sessions/ })).toBeVisible();
  });
});
