import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { emitAudio, flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { loadPreferences } from "@/src/storage/preferences";

let services;
beforeEach(() => {
  services = createTestServices();
});

const renderSettings = () => renderApp(services, { routes: [{ name: "Settings" }] });

const readStoredPreferences = async () =>
  (await loadPreferences(services.keyValueStore)).getState();

const selectOption = async (name) => {
  fireEvent.press(screen.getByRole("radio", { name }));
  await flushUpdates();
};

describe("detection", () => {
  it("stores the feedback mode", async () => {
    await renderSettings();

    await selectOption("Vibration");

    expect((await readStoredPreferences()).feedback).toBe("vibrate");
  });

  it("plays a sample of each feedback mode that is pressed", async () => {
    await renderSettings();

    await selectOption("Beep");
    await selectOption("Vibration");

    expect(services.feedback.playedModes).toEqual(["beep", "vibrate"]);
  });

  it("stores the language", async () => {
    await renderSettings();

    await selectOption("Français");

    expect((await readStoredPreferences()).language).toBe("fr");
  });

  it.each([
    [0, 0],
    [70.000001, 70],
    [100, 100],
  ])("stores slider value %p as sensitivity %i", async (sliderValue, expectedSensitivity) => {
    await renderSettings();

    fireEvent(screen.getByLabelText("Sensitivity"), "valueChange", sliderValue);
    await flushUpdates();

    expect((await readStoredPreferences()).sensitivity).toBe(expectedSensitivity);
  });

  it("names the last session's sensitivity after a change", async () => {
    await insertSampleSession(services, { sensitivity: 50 });
    await renderSettings();

    fireEvent(screen.getByLabelText("Sensitivity"), "valueChange", 70);
    await flushUpdates();

    expect(screen.getByText(/^Your last take used 50\./)).toBeOnTheScreen();
  });

  it("has no note at the last session's sensitivity", async () => {
    await insertSampleSession(services, { sensitivity: 50 });

    await renderSettings();

    expect(screen.queryByText(/^Your last take used/)).toBeNull();
  });

  it("states the accuracy", async () => {
    await renderSettings();

    expect(screen.getByText(/Most hesitations are caught within about 0.2 s/)).toBeOnTheScreen();
  });
});

describe("sensitivity trial", () => {
  const startTrial = async () => {
    await renderSettings();
    await pressButton("Try it with your voice");
  };

  it("counts and signals each hesitation", async () => {
    await startTrial();

    await emitAudio(
      services,
      createFakeAudio(["hesitation", 400], ["speech", 1000], ["hesitation", 400], ["speech", 200]),
    );

    expect(within(screen.getByTestId("trial-count")).getByText("2")).toBeOnTheScreen();
    expect(services.feedback.playedModes).toEqual(["beep", "beep"]);
  });

  it("counts down from 15 s", async () => {
    await startTrial();

    await emitAudio(services, createFakeAudio(["speech", 4000]));

    expect(screen.getByText("Listening · 11 s left")).toBeOnTheScreen();
  });

  it("ends by itself and offers another trial", async () => {
    await startTrial();

    await emitAudio(services, createFakeAudio(["speech", 15_000]));

    expect(services.microphone.isCapturing()).toBe(false);
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  it("stores no audio and uses no quota", async () => {
    await startTrial();

    await emitAudio(services, createFakeAudio(["speech", 15_000]));

    expect(await services.audioFileStore.listPaths()).toEqual([]);
    expect((await readStoredPreferences()).usageWeek).toBeNull();
  });

  it("closes the microphone with the sheet", async () => {
    await startTrial();

    await pressButton("Done");

    expect(services.microphone.isCapturing()).toBe(false);
  });

  it("explains a refused permission", async () => {
    services.microphone.permission = "undetermined";
    services.microphone.promptAnswer = "denied";

    await startTrial();

    expect(screen.getByText("The microphone is off")).toBeOnTheScreen();
  });

  it("offers to start after a grant in the system's settings", async () => {
    services.microphone.permission = "denied";
    await startTrial();

    services.microphone.permission = "granted";
    act(() => services.system.setForeground(true));
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Start talking" })).toBeEnabled();
  });

  it("explains a microphone that fails to open", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    services.microphone.startCapture = () => Promise.reject(new Error("The input is in use."));

    await startTrial();

    expect(screen.getByText(/Uhno couldn’t listen/)).toBeOnTheScreen();
  });
});

describe("storage", () => {
  const renderWithTwoSessions = async () => {
    await insertSampleSession(services, { durationMs: 30_000 });
    await insertSampleSession(services, { durationMs: 30_000 });
    await renderSettings();
  };

  it("shows the session count and size", async () => {
    await renderWithTwoSessions();

    expect(screen.getByText("2 sessions")).toBeOnTheScreen();
    expect(screen.getByText("1.9 MB")).toBeOnTheScreen();
  });

  it("shows a large size in gigabytes", async () => {
    services.audioFileStore.getUsedBytes = async () => 2_340_000_000;

    await renderSettings();

    expect(screen.getByText("2.3 GB")).toBeOnTheScreen();
  });

  it("disables deletion when there is nothing to delete", async () => {
    await renderSettings();

    expect(screen.getByRole("button", { name: "Delete all sessions" })).toBeDisabled();
  });

  it("deletes every session after confirmation", async () => {
    await renderWithTwoSessions();

    await pressButton("Delete all sessions");
    await pressButton("Delete all");

    expect(screen.getByText("No sessions")).toBeOnTheScreen();
    expect(await services.audioFileStore.listPaths()).toEqual([]);
  });

  it("deletes nothing when the confirmation is cancelled", async () => {
    await renderWithTwoSessions();

    await pressButton("Delete all sessions");
    await pressButton("Cancel");

    expect(await services.audioFileStore.listPaths()).toHaveLength(2);
  });

  it("reports a deletion that fails", async () => {
    await renderWithTwoSessions();
    services.audioFileStore.remove = () => Promise.reject(new Error("EBUSY"));

    await pressButton("Delete all sessions");
    await pressButton("Delete all");

    expect(screen.getByText("Not everything could be deleted. Try again.")).toBeOnTheScreen();
  });
});

describe("about", () => {
  it("requests a store review", async () => {
    await renderSettings();

    await pressButton("Rate the app");

    expect(services.system.reviewRequestCount).toBe(1);
  });

  it("reports a store that fails to open", async () => {
    services.system.requestReview = () => Promise.reject(new Error("No store."));
    await renderSettings();

    await pressButton("Rate the app");

    expect(screen.getByText("The store didn’t open. Try again later.")).toBeOnTheScreen();
  });

  it("shows the version", async () => {
    await renderSettings();

    expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
  });

  it("opens the privacy page", async () => {
    await renderSettings();

    await pressButton("Privacy");

    expect(screen.getByText("Your voice never leaves this phone")).toBeOnTheScreen();
  });

  it.each([
    [/^AMI Meeting Corpus/, /creativecommons.org\/licenses\/by\/4.0/],
    [/^Figtree/, /Copyright 2022 The Figtree Project Authors/],
    [/^ONNX Runtime/, /Copyright \(c\) Microsoft Corporation/],
    [/^react-native,/, /Copyright \(c\) Meta Platforms/],
  ])("shows the license notice of %s", async (rowName, expectedText) => {
    await renderSettings();
    await pressButton("Licenses");

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
