import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { AccessibilityInfo, BackHandler, Dimensions } from "react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { emitAudio, flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { App } from "@/src/App";
import { useCounterSize } from "@/src/components/live-session/useCounterSize";

let services;
let backHandlers;

const renderLiveSession = (params = {}, preferences = {}) =>
  renderApp(services, {
    routes: [{ name: "LiveSession", params: { isTest: false, ...params } }],
    preferences,
  });

const emitParts = (...parts) => emitAudio(services, createFakeAudio(...parts));

const readSessionRows = async () =>
  (await services.database.open()).getAllAsync("SELECT * FROM sessions", []);

const pressAndroidBackButton = async () => {
  act(() => backHandlers.forEach((handler) => handler()));
  await flushUpdates();
};

beforeEach(() => {
  // Stopped timers also stop the watchdog, which would pause a session during a slow step.
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  services = createTestServices();
  backHandlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

afterEach(() => jest.useRealTimers());

it("asks the speaker to wait while the model loads", async () => {
  services.hesitationModel.load = () => new Promise(() => {});

  await renderLiveSession();

  expect(screen.getByText("One moment…")).toBeOnTheScreen();
});

describe("a screen reader", () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  it("gets no announcement while the microphone is open", async () => {
    await renderLiveSession();

    await emitParts(["hesitation", 200], ["silence", 6500]);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it("is told of an interruption", async () => {
    await renderLiveSession();

    await act(() => jest.advanceTimersByTimeAsync(1200));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Listening was interrupted. Everything you said is kept.",
    );
  });
});

describe("the counter", () => {
  const defaultWindow = Dimensions.get("window");
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it.each([
    { height: 844, fontScale: 1, cardCount: 1, size: "large" },
    { height: 667, fontScale: 0.82, cardCount: 0, size: "medium" },
    { height: 844, fontScale: 2, cardCount: 1, size: "medium" },
    { height: 568, fontScale: 1, cardCount: 2, size: "small" },
  ])(
    "is $size at height $height and font scale $fontScale with $cardCount cards",
    ({ height, fontScale, cardCount, size }) => {
      Dimensions.set({ window: { ...defaultWindow, height, fontScale } });

      const { result } = renderHook(() =>
        useCounterSize({ hasNotice: false, rowCount: cardCount }),
      );

      expect(result.current).toBe(size);
    },
  );
});

describe("while listening", () => {
  it("shows the language, elapsed time, count and rate", async () => {
    await renderLiveSession();

    await emitParts(["speech", 5000], ["hesitation", 400], ["speech", 6600]);

    expect(screen.getByText("Listening · English")).toBeOnTheScreen();
    expect(screen.getByLabelText("0:12 recorded")).toBeOnTheScreen();
    expect(screen.getByTestId("live-count")).toHaveTextContent("1");
    expect(screen.getByText("5.0 per minute")).toBeOnTheScreen();
  });

  it("hides the rate for the first 10 s", async () => {
    await renderLiveSession();

    await emitParts(["hesitation", 400], ["speech", 9500]);

    expect(screen.getByTestId("live-rate")).toHaveTextContent("Rate shows after 10 s");
  });

  it("makes the mascot wince at a hesitation", async () => {
    await renderLiveSession();

    await emitParts(["hesitation", 200]);

    expect(screen.getByTestId("mascot-wince", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("says when it is too quiet, until it hears speech", async () => {
    await renderLiveSession();
    await emitParts(["silence", 6000]);
    expect(screen.getByText(/^Too quiet/)).toBeOnTheScreen();

    await emitParts(["speech", 500]);

    expect(screen.queryByText(/^Too quiet/)).toBeNull();
  });

  it("counts down the last minute of free time", async () => {
    await renderLiveSession({}, { usageWeek: { weekStart: "2027-01-04", listenedMs: 555_000 } });

    await emitParts(["speech", 3000]);

    expect(screen.getByText("0:42 of free listening left")).toBeOnTheScreen();
  });

  it("switches from the beep to a vibration", async () => {
    await renderLiveSession();

    await pressButton("Beep");
    await emitParts(["hesitation", 200]);

    expect(services.feedback.playedModes).toEqual(["vibrate"]);
  });

  it("commits once for a second of 20 ms buffers", async () => {
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App
          services={services}
          initialRoutes={[{ name: "LiveSession", params: { isTest: false } }]}
        />
      </Profiler>,
    );
    await screen.findByText("Listening · English");
    await emitParts(["speech", 11_000]);
    onRender.mockClear();

    for (let bufferIndex = 0; bufferIndex < 50; bufferIndex++) {
      await emitParts(["speech", 20]);
    }

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it("resumes after an interruption with the count kept", async () => {
    await renderLiveSession();
    await emitParts(["hesitation", 200], ["speech", 800]);
    services.system.setForeground(false);
    await flushUpdates();
    expect(screen.getByText("Listening was interrupted")).toBeOnTheScreen();

    services.system.setForeground(true);
    await pressButton("Resume");
    await emitParts(["hesitation", 200]);

    expect(screen.getByTestId("live-count")).toHaveTextContent("2");
  });
});

describe("Stop", () => {
  it("saves one session and opens its debrief, however often it is tapped", async () => {
    await renderLiveSession();
    await emitParts(["speech", 2000]);
    const stopButton = screen.getByRole("button", { name: "Stop" });

    fireEvent.press(stopButton);
    fireEvent.press(stopButton);
    fireEvent.press(stopButton);
    await flushUpdates();

    expect(await screen.findByTestId("debrief-screen")).toBeOnTheScreen();
    expect(await readSessionRows()).toMatchObject([
      { title: "Morning practice", duration_ms: 2000 },
    ]);
  });

  it("returns to Home when nothing was recorded", async () => {
    await renderLiveSession();

    await pressButton("Stop");

    expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
    expect(await readSessionRows()).toEqual([]);
  });

  it("during the model's loading does not disturb a session started right after", async () => {
    const model = await services.hesitationModel.load("en");
    let resolveLoad;
    jest
      .spyOn(services.hesitationModel, "load")
      .mockReturnValueOnce(new Promise((resolve) => (resolveLoad = resolve)));
    await renderLiveSession();
    await pressButton("Stop");
    fireEvent.press(screen.getByTestId("home-start"));

    resolveLoad(model);
    await flushUpdates();

    expect(screen.getByText("Listening · English")).toBeOnTheScreen();
  });
});

it("starts one session for rapid taps on the record button", async () => {
  const load = jest.spyOn(services.hesitationModel, "load");
  await renderApp(services);
  const recordButton = screen.getByTestId("home-start");

  fireEvent.press(recordButton);
  fireEvent.press(recordButton);
  await flushUpdates();

  expect(load).toHaveBeenCalledTimes(1);
});

describe("Android's back button", () => {
  beforeEach(async () => {
    await renderLiveSession();
    await emitParts(["speech", 2000]);
    await pressAndroidBackButton();
  });

  it("pauses and asks first", () => {
    expect(screen.getByText("End this take?")).toBeOnTheScreen();
    expect(services.microphone.isCapturing()).toBe(false);
  });

  it("can resume the session", async () => {
    await pressButton("Keep going");

    expect(screen.getByText("Listening · English")).toBeOnTheScreen();
  });

  it("asks again the next time", async () => {
    await pressButton("Keep going");

    await pressAndroidBackButton();

    expect(screen.getByText("End this take?")).toBeOnTheScreen();
  });

  it("can save the session", async () => {
    await pressButton("Stop and save");

    expect(await screen.findByTestId("debrief-screen")).toBeOnTheScreen();
  });

  it("can discard the session", async () => {
    await pressButton("Discard this take");

    expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
    expect(await readSessionRows()).toEqual([]);
  });
});

it("asks the same question when a paused session is left from its header", async () => {
  await renderLiveSession();
  await pressButton("Pause");

  await pressButton("Leave");

  expect(screen.getByText("End this take?")).toBeOnTheScreen();
});

describe("the 60-second test", () => {
  it("shows its topic and counts down", async () => {
    await renderLiveSession({ isTest: true, topic: "Describe your first job." });

    await emitParts(["speech", 2500]);

    expect(screen.getByText("Describe your first job.")).toBeOnTheScreen();
    expect(screen.getByLabelText("0:58 left")).toBeOnTheScreen();
  });

  it("opens its result after 60 s", async () => {
    await renderLiveSession({ isTest: true });

    await emitParts(["speech", 61_000]);

    expect(await screen.findByTestId("test-result-screen")).toBeOnTheScreen();
  });

  it.each([
    ["Describe your first job.", "Describe your first job."],
    ["x".repeat(61), "60-second test"],
  ])("with the topic %s has the title %s", async (topic, title) => {
    await renderLiveSession({ isTest: true, topic });

    expect(await readSessionRows()).toMatchObject([{ title }]);
  });
});

describe("failures", () => {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation();
  });

  it("offers Settings when the microphone is denied", async () => {
    services.microphone.permission = "denied";
    await renderLiveSession();

    await pressButton("Open Settings");

    expect(screen.getByText("Uhno needs the microphone")).toBeOnTheScreen();
    expect(services.system.openSettingsCount).toBe(1);
  });

  it("can try again after the model failed to load", async () => {
    jest.spyOn(services.hesitationModel, "load").mockRejectedValueOnce(new Error("Bad model."));
    await renderLiveSession();
    expect(screen.getByText("The detector didn’t load")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(screen.getByText("Listening · English")).toBeOnTheScreen();
  });

  it("says that the disk filled up, and leads to the saved session", async () => {
    await renderLiveSession();
    await emitParts(["speech", 2000]);
    services.audioFileStore.capacityBytes = 0;
    await emitParts(["speech", 500]);
    expect(screen.getByText("Storage is full or unavailable")).toBeOnTheScreen();

    await pressButton("See how it went");

    expect(await screen.findByTestId("debrief-screen")).toBeOnTheScreen();
  });

  it("shows a failed save and can repeat it", async () => {
    await renderLiveSession();
    await emitParts(["speech", 2000]);
    jest.spyOn(services.audioFileStore, "exists").mockRejectedValueOnce(new Error("EIO"));
    await pressButton("Stop");
    expect(screen.getByText("This take isn’t saved yet")).toBeOnTheScreen();

    await pressButton("Save again");

    expect(await screen.findByTestId("debrief-screen")).toBeOnTheScreen();
  });

  it("saves the session when the screen is unmounted, as by a render error", async () => {
    await renderLiveSession();
    await emitParts(["speech", 1700]);

    screen.unmount();
    await flushUpdates();

    expect(await readSessionRows()).toMatchObject([{ duration_ms: 1700, end_reason: "user" }]);
  });
});
