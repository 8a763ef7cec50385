import { screen } from "@testing-library/react-native";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

// FlashList sets state in an animation frame, which real timers would run outside `act`.
jest.useFakeTimers();

describe("acceptance check 9: waveform navigation", () => {
  it("plays from 3 s before the second hesitation after two taps on next", async () => {
    const services = createTestServices();
    const hesitations = [8000, 22_000, 40_000, 65_000].map((offsetMs) => ({
      offsetMs,
      token: "um",
      confidence: 0.9,
    }));
    await insertSampleSession(services, { title: "Pitch", hesitations });
    await renderApp(services);
    await pressButton(/^Sessions/);
    await pressButton(/^Pitch/);

    await pressButton("Next hesitation");
    await pressButton("Next hesitation");

    expect(services.audioPlayer.playback).toMatchObject({ positionMs: 19_000, isPlaying: true });
    expect(screen.getByText("Hesitation 2 of 4 · “um” at 0:22")).toBeVisible();
  });
});

describe("acceptance check 10: deletion", () => {
  const deleteLatestOfThreeSessions = async () => {
    const services = createTestServices();
    for (const [id, hesitationCount] of Object.entries({ first: 8, second: 6, third: 2 })) {
      await insertSampleSession(services, { id, title: id, hesitationCount, durationMs: 60_000 });
    }
    await renderApp(services, { routes: [{ name: "Sessions" }] });
    await pressButton(/^third/);
    await pressButton("Delete");
    await pressButton("Delete session");
    return services;
  };

  it("removes the row", async () => {
    await deleteLatestOfThreeSessions();

    expect(screen.getByRole("button", { name: /^second/ })).toBeVisible();
    expect(screen.queryByText("third")).toBeNull();
  });

  it("removes the audio file", async () => {
    const { audioFileStore } = await deleteLatestOfThreeSessions();

    expect(await audioFileStore.listPaths()).toEqual(["audio/first.wav", "audio/second.wav"]);
  });

  it("removes the markers", async () => {
    const { database } = await deleteLatestOfThreeSessions();

    const connection = await database.open();
    expect(
      await connection.getAllAsync("SELECT DISTINCT session_id FROM hesitations ORDER BY 1", []),
    ).toEqual([{ session_id: "first" }, { session_id: "second" }]);
  });

  it("updates the trend chart", async () => {
    await deleteLatestOfThreeSessions();

    expect(
      screen.getByRole("img", { name: /over 2 takes: 8.0 at first, 6.0 in the latest/ }),
    ).toBeVisible();
  });
});
