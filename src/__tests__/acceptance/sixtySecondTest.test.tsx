import { screen } from "@testing-library/react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { emitAudio, flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { loadPreferences } from "@/src/storage/preferences";

const MINUTE_WITH_TWO_HESITATIONS = createFakeAudio(
  ["speech", 15_000],
  ["hesitation", 500],
  ["speech", 25_000],
  ["hesitation", 500],
  ["speech", 19_000],
);

/** Runs the test from Home, as a free user who has used `listenedMs` this week. */
const runTest = async ({ listenedMs = 0, samples = MINUTE_WITH_TWO_HESITATIONS } = {}) => {
  const services = createTestServices();
  await renderApp(services, {
    preferences: { usageWeek: { weekStart: "2027-01-04", listenedMs } },
  });
  await pressButton(/^60-second test/);
  await pressButton("Start the test");
  await flushUpdates();
  await emitAudio(services, samples);
  await screen.findByRole("button", { name: "Try again" });
  return services;
};

describe("acceptance check 6: test excluded from quota", () => {
  it("leaves the quota usage unchanged", async () => {
    const services = await runTest({ listenedMs: 180_000 });

    const { usageWeek } = (await loadPreferences(services.keyValueStore)).getState();
    expect(usageWeek).toEqual({ weekStart: "2027-01-04", listenedMs: 180_000 });
  });

  it("shows the score", async () => {
    await runTest();

    expect(screen.getByLabelText("90 out of 100")).toBeOnTheScreen();
  });

  it("shares the score text and the store link", async () => {
    const services = await runTest();

    await pressButton("Share my score");

    expect(services.system.sharedTexts).toEqual([
      "I scored 90/100 on Uhno’s 60-second speaking test. Can you talk for a minute without an “um”?\nhttps://store.example/uhno",
    ]);
  });

  it("runs to the end when the quota is spent", async () => {
    await runTest({ listenedMs: 600_000 });

    expect(screen.getByLabelText("90 out of 100")).toBeOnTheScreen();
  });

  it("gives a silent minute no score", async () => {
    await runTest({ samples: createFakeAudio(["silence", 60_000]) });

    expect(screen.getByRole("heading", { name: "Too little speech" })).toBeOnTheScreen();
  });
});
