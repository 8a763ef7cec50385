import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import type { FakeServices } from "@/dev/fakes/fakeServices";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { emitAudio, flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import * as findings from "@/src/domain/debrief/findings";
import type { SessionDetail } from "@/src/domain/session";

const CONSENT = { aiConsentAt: new Date(2027, 0, 4) };
const DEBRIEF_ROUTE = { name: "Debrief", params: { sessionId: "sample" } } as const;

let services: FakeServices;

beforeEach(() => {
  services = createTestServices();
});

describe("AI analysis", () => {
  const openDebrief = async (overrides: Partial<SessionDetail> = {}) => {
    await insertSampleSession(services, { id: "sample", durationMs: 30_000, ...overrides });
    await renderApp(services, { routes: [DEBRIEF_ROUTE], preferences: CONSENT });
  };

  it("says how many free analyses are left", async () => {
    await openDebrief();

    expect(await screen.findByText(/3 free analyses left/)).toBeOnTheScreen();
  });

  it("strikes through the words that the improvement removes", async () => {
    await openDebrief();

    await pressButton("Analyze with AI");

    const result = within(await screen.findByTestId("analysis-result"));
    expect(result.getByText("I think")).toHaveStyle({ textDecorationLine: "line-through" });
  });

  it("plays the original sentence", async () => {
    await openDebrief();
    await pressButton("Analyze with AI");

    await pressButton(/^Play.*When our checkout had to be rebuilt.*merchants/);

    expect(
      await screen.findByRole("button", { name: /^Stop.*When our checkout/ }),
    ).toBeOnTheScreen();
  });

  it("shows the stored result after a relaunch", async () => {
    await openDebrief();
    await pressButton("Analyze with AI");
    screen.unmount();

    await renderApp(services, { routes: [DEBRIEF_ROUTE] });

    expect(await screen.findByText("You said")).toBeOnTheScreen();
  });

  it("sends one request for a double tap", async () => {
    await openDebrief();
    const button = await screen.findByRole("button", { name: "Analyze with AI" });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText("You said");

    expect(services.aiCoach.requests).toHaveLength(1);
  });

  it("says when there is nothing to improve", async () => {
    services.aiCoach.setBehavior("nothing-to-improve");
    await openDebrief();

    await pressButton("Analyze with AI");

    expect(await screen.findByText("Nothing to improve")).toBeOnTheScreen();
  });

  it("says when only the first part was analyzed", async () => {
    await openDebrief({ transcript: "We shipped it. ".repeat(600) });

    await pressButton("Analyze with AI");

    expect(await screen.findByText(/only the first part was analyzed/)).toBeOnTheScreen();
  });

  it("succeeds on Retry after a failure", async () => {
    services.aiCoach.setBehavior("refuse");
    await openDebrief();
    await pressButton("Analyze with AI");
    services.aiCoach.setBehavior("succeed");

    await pressButton("Retry");

    expect(await screen.findByText("You said")).toBeOnTheScreen();
  });

  it("disables the button when the phone goes offline", async () => {
    await openDebrief();

    await act(async () => services.networkMonitor.setOnline(false));

    expect(await screen.findByRole("button", { name: "Needs internet" })).toBeDisabled();
  });

  it("says that a session without a transcript needs one", async () => {
    await openDebrief({ transcript: null });

    expect(await screen.findByText(/The AI works from the transcript/)).toBeOnTheScreen();
  });

  it("is not offered for a transcript of fillers alone", async () => {
    await openDebrief({ words: [{ text: "Um.", startMs: 2000, endMs: 2500 }] });

    expect(await screen.findByText(/there is nothing to rewrite/)).toBeOnTheScreen();
  });

  it("says beforehand that the transcript is partial", async () => {
    await openDebrief({
      segments: [
        { startMs: 0, endMs: 12_000, status: "done" },
        { startMs: 12_000, endMs: 30_000, status: "failed" },
      ],
    });

    expect(await screen.findByText(/the AI would read only part/)).toBeOnTheScreen();
  });

  it("tells a screen reader when the result arrives", async () => {
    let resolveRequest: (reply: unknown) => void;
    services.aiCoach.requestAnalysis = () => new Promise((resolve) => (resolveRequest = resolve));
    await openDebrief();
    await pressButton("Analyze with AI");
    await screen.findByText("Reading your transcript…");
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => resolveRequest({ pairs: [] }));
    await screen.findByText("Nothing to improve");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "The analysis is ready",
    );
  });

  it("does not recompute the debrief", async () => {
    await openDebrief();
    const analyzeSession = jest.spyOn(findings, "analyzeSession");

    await pressButton("Analyze with AI");
    await screen.findByText("You said");

    expect(analyzeSession).not.toHaveBeenCalled();
  });

  it("is unavailable in a build without an AI URL", async () => {
    services.aiCoach.setBehavior("unconfigured");

    await openDebrief();

    expect(await screen.findByText(/AI analysis isn’t available/)).toBeOnTheScreen();
  });
});

describe("live coach", () => {
  const TIP = "Say the result first, then how you got there.";

  const recordLastFreeSession = async () => {
    await renderApp(services, {
      preferences: { ...CONSENT, liveCoachEnabled: true, liveCoachTalksUsed: 2 },
    });
    await pressButton("Start");
    await emitAudio(services, createFakeAudio(["speech", 7000], ["silence", 2000]));
    await flushUpdates();
  };

  it("shows its tip during the session", async () => {
    await recordLastFreeSession();

    expect(await screen.findByText(TIP)).toBeOnTheScreen();
  });

  it("lists its tip in the debrief", async () => {
    await recordLastFreeSession();

    await pressButton("Stop");

    expect(within(await screen.findByTestId("coach-tips-card")).getByText(TIP)).toBeOnTheScreen();
  });

  it("shows as on in Settings at the free limit, since a purchase resumes it", async () => {
    await renderApp(services, {
      routes: [{ name: "Settings" }],
      preferences: { ...CONSENT, liveCoachEnabled: true, liveCoachTalksUsed: 3 },
    });

    expect(screen.getByRole("switch", { name: "Live coach" })).toBeChecked();
  });

  it("opens the Paywall from Settings once the free sessions are used", async () => {
    await renderApp(services, {
      routes: [{ name: "Settings" }],
      preferences: { liveCoachTalksUsed: 3 },
    });

    fireEvent(screen.getByRole("switch", { name: "Live coach" }), "valueChange", true);
    await flushUpdates();

    expect(
      screen.getByText("You’ve used your 3 free talks with the live coach."),
    ).toBeOnTheScreen();
  });
});
