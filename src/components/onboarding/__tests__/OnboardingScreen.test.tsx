import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { loadPreferences } from "@/src/storage/preferences";

let services;
beforeEach(() => {
  services = createTestServices();
  services.microphone.permission = "undetermined";
});

const renderFirstLaunch = () =>
  renderApp(services, { preferences: { hasCompletedOnboarding: false } });

const readStoredPreferences = async () =>
  (await loadPreferences(services.keyValueStore)).getState();

const openMicrophoneStep = async () => {
  await renderFirstLaunch();
  await pressButton("Continue");
  await pressButton("Continue");
};

const answerPermissionPrompt = async (answer) => {
  services.microphone.promptAnswer = answer;
  await openMicrophoneStep();
  await pressButton("Continue");
};

describe("privacy step", () => {
  it("opens on first launch and says that audio stays on the phone", async () => {
    await renderFirstLaunch();

    expect(screen.getByText("Your audio stays on this phone")).toBeOnTheScreen();
    expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen();
  });
});

describe("language step", () => {
  it.each([
    ["en", "Continue", "English"],
    ["fr", "Continuer", "Français"],
  ])("preselects the phone's language %s", async (language, continueLabel, expectedName) => {
    services.system.interfaceLanguage = language;
    await renderFirstLaunch();

    await pressButton(continueLabel);

    expect(screen.getByRole("radio", { name: expectedName })).toBeChecked();
  });

  it("stores the preselected language when it is not pressed", async () => {
    services.system.interfaceLanguage = "fr";
    await renderFirstLaunch();

    await pressButton("Continuer");
    await pressButton("Continuer");

    expect((await readStoredPreferences()).language).toBe("fr");
  });

  it("stores the chosen language", async () => {
    await renderFirstLaunch();
    await pressButton("Continue");

    fireEvent.press(screen.getByRole("radio", { name: "Français" }));
    await pressButton("Continue");

    expect((await readStoredPreferences()).language).toBe("fr");
  });
});

describe("microphone step", () => {
  it("gives the reason before it prompts", async () => {
    await openMicrophoneStep();

    expect(screen.getByText(/It’s how I hear a hesitation/)).toBeOnTheScreen();
    expect(services.microphone.permission).toBe("undetermined");
  });

  it("goes back to the language step", async () => {
    await openMicrophoneStep();

    await pressButton("Back");

    expect(screen.getByText("Which language will you practice?")).toBeOnTheScreen();
  });

  it("leads to the test after a grant", async () => {
    await answerPermissionPrompt("granted");

    await pressButton("Take the 60-second test");

    expect(screen.getByRole("button", { name: "Start the test" })).toBeEnabled();
  });

  it("returns from the test to Home, not to onboarding", async () => {
    await answerPermissionPrompt("granted");
    await pressButton("Take the 60-second test");

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  it("stores its completion when the test is skipped", async () => {
    await answerPermissionPrompt("granted");

    await pressButton("Maybe later");

    expect((await readStoredPreferences()).hasCompletedOnboarding).toBe(true);
  });

  it("offers the offline transcript download", async () => {
    services.transcriber.availability = "language-not-installed";
    await answerPermissionPrompt("granted");

    await pressButton(/Download/);

    expect(services.transcriber.availability).toBe("available");
  });

  it("says to turn the volume up on a phone without transcripts too", async () => {
    services.transcriber.availability = "unsupported";

    await answerPermissionPrompt("granted");

    expect(screen.getByText("Turn the volume up")).toBeOnTheScreen();
  });

  it("opens the system's settings after a denial", async () => {
    await answerPermissionPrompt("denied");

    await pressButton("Open Settings");

    expect(services.system.openSettingsCount).toBe(1);
  });

  it("continues to Home after a denial", async () => {
    await answerPermissionPrompt("denied");

    await pressButton("Look around first");

    expect(screen.getByRole("button", { name: /^Sessions/ })).toBeOnTheScreen();
  });

  it("continues to Home after a prompt that was closed without an answer", async () => {
    await answerPermissionPrompt("undetermined");

    await pressButton("Look around first");

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  it("notices a permission granted in the system's settings", async () => {
    await answerPermissionPrompt("denied");

    services.microphone.permission = "granted";
    act(() => services.system.setForeground(true));
    await flushUpdates();

    expect(screen.getByText("Microphone allowed")).toBeOnTheScreen();
  });
});
