import { screen } from "@testing-library/react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { emitAudio, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { loadPreferences } from "@/src/storage/preferences";

describe("acceptance check 4: quota reached", () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await renderApp(services, {
      preferences: { usageWeek: { weekStart: "2027-01-04", listenedMs: 599_000 } },
    });
    await pressButton("Start");
    await emitAudio(services, createFakeAudio(["speech", 5000]));
  });

  it("stops at 600 s and says why", async () => {
    const preferences = await loadPreferences(services.keyValueStore);

    expect(preferences.getState().usageWeek.listenedMs).toBe(600_000);
    expect(services.microphone.isCapturing()).toBe(false);
    expect(screen.getByText("Your free minutes ran out")).toBeOnTheScreen();
  });

  it("saves the session", async () => {
    await pressButton("See how it went");

    expect(await screen.findByTestId("end-reason-quota")).toBeOnTheScreen();
  });

  it("offers the Paywall on the next tap", async () => {
    await pressButton("Close");

    await pressButton("Start");

    expect(screen.getByTestId("paywall-screen")).toBeOnTheScreen();
  });
});
