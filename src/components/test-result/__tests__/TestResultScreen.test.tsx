import { screen } from "@testing-library/react-native";

import { insertSampleTest } from "@/dev/samples/insertSampleTest";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

let services;
beforeEach(() => {
  services = createTestServices();
});

const renderResult = async (overrides) => {
  const { id } = await insertSampleTest(services, overrides);
  await renderApp(services, { routes: [{ name: "TestResult", params: { sessionId: id } }] });
  await flushUpdates();
};

describe("scored test", () => {
  it.each([
    [0, "100 out of 100", "A whole minute without a hesitation"],
    [1, "95 out of 100", "1 hesitation, 5 points"],
    [8, "60 out of 100", "8 hesitations, 5 points each"],
    [22, "0 out of 100", "22 hesitations, 5 points each"],
  ])(
    "explains the score of %i hesitations",
    async (hesitationCount, expectedScore, expectedExplanation) => {
      await renderResult({ hesitationCount });

      expect(screen.getByLabelText(expectedScore)).toBeOnTheScreen();
      expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
    },
  );

  it.each([
    [2, "A new best", "Up from 85"],
    [3, "Nice and natural", "Matches your best"],
    [8, "Getting there", "Best so far: 85"],
  ])(
    "compares %i hesitations with an earlier 85",
    async (hesitationCount, expectedTitle, expectedComparison) => {
      await insertSampleTest(services, { hesitationCount: 3 });

      await renderResult({ hesitationCount });

      expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
      expect(screen.getByText(expectedComparison)).toBeOnTheScreen();
    },
  );

  it("does not compare with a test at another sensitivity", async () => {
    await insertSampleTest(services, { hesitationCount: 9, sensitivity: 50 });

    await renderResult({ hesitationCount: 2, sensitivity: 10 });

    expect(screen.getByText("Your best so far")).toBeOnTheScreen();
  });

  it("shares the score alone when the build has no store link", async () => {
    services.system.storeUrl = null;
    await renderResult({ hesitationCount: 2 });

    await pressButton("Share my score");

    expect(services.system.sharedTexts).toEqual([
      "I scored 90/100 on Uhno’s 60-second speaking test. Can you talk for a minute without an “um”?",
    ]);
  });

  it("reports a share sheet that fails to open", async () => {
    services.system.shareText = () => Promise.reject(new Error("No share target."));
    await renderResult({ hesitationCount: 2 });

    await pressButton("Share my score");

    expect(screen.getByText("Sharing didn’t open. Try once more.")).toBeOnTheScreen();
  });

  it("opens the debrief", async () => {
    await renderResult({ hesitationCount: 2 });

    await pressButton("See the debrief");

    expect(screen.getByRole("heading", { name: "Debrief" })).toBeOnTheScreen();
  });

  it("offers another test", async () => {
    await renderResult({ hesitationCount: 2 });

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Start the test" })).toBeEnabled();
  });
});

describe("unscored test", () => {
  it("says how early it stopped", async () => {
    await renderResult({ durationMs: 34_600, endReason: "user" });

    expect(screen.getByRole("heading", { name: "Stopped early" })).toBeOnTheScreen();
    expect(screen.getByLabelText("34 s of 60 s")).toBeOnTheScreen();
  });

  it("says how little speech it had", async () => {
    await renderResult({ speechDurationMs: 7000 });

    expect(screen.getByRole("heading", { name: "Too little speech" })).toBeOnTheScreen();
    expect(screen.getByLabelText("7 s of speech")).toBeOnTheScreen();
  });

  it("names the failure that ended it", async () => {
    await renderResult({ durationMs: 12_000, endReason: "storage-failure" });

    expect(screen.getByText(/^Storage is full or unavailable/)).toBeOnTheScreen();
  });

  it("has nothing to share", async () => {
    await renderResult({ speechRange: null });

    expect(screen.getByText("No score this time")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share my score" })).toBeNull();
  });
});

describe("result opened from its session", () => {
  beforeEach(async () => {
    const params = { sessionId: (await insertSampleTest(services)).id };
    await renderApp(services, {
      routes: [
        { name: "SessionDetail", params },
        { name: "TestResult", params },
      ],
    });
  });

  it("returns to that session instead of opening it twice", async () => {
    await pressButton("Listen to this take");

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("opens another test directly above Home", async () => {
    await pressButton("Try again");
    expect(screen.getByRole("button", { name: "Start the test" })).toBeOnTheScreen();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("deleted test", () => {
  it("says that it was deleted", async () => {
    await renderApp(services, {
      routes: [{ name: "TestResult", params: { sessionId: "deleted" } }],
    });

    expect(screen.getByText("This test was deleted")).toBeOnTheScreen();
  });
});
