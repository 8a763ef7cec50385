import { act, fireEvent, screen } from "@testing-library/react-native";

import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { insertSampleTest } from "@/dev/samples/insertSampleTest";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";

const SPENT_WEEK = { weekStart: "2027-01-04", listenedMs: 600_000 };

let services;
beforeEach(() => {
  services = createTestServices();
});

const selectLanguage = async (name) => {
  fireEvent.press(screen.getByRole("radio", { name }));
  await flushUpdates();
};

describe("greeting", () => {
  it("suggests a filler of the practice language on first use", async () => {
    await renderApp(services);

    await selectLanguage("Français");

    expect(screen.getByText(/try saying “euh”/)).toBeOnTheScreen();
  });

  it("invites a returning user to talk", async () => {
    await insertSampleSession(services, { durationMs: 12_000 });

    await renderApp(services);

    expect(screen.getByText("Put me on the table and start talking.")).toBeOnTheScreen();
  });

  it("points to the free test when no minutes are left", async () => {
    await renderApp(services, { preferences: { usageWeek: SPENT_WEEK } });

    expect(screen.getByText("Out of minutes? The test is still free.")).toBeOnTheScreen();
  });

  it("does not mention minutes to a paid user", async () => {
    await services.billing.purchase("lifetime");

    await renderApp(services, { preferences: { usageWeek: SPENT_WEEK } });

    expect(screen.queryByText(/minutes|this week/)).toBeNull();
  });
});

describe("microphone permission", () => {
  it("prompts on Start when undetermined, and listens after a grant", async () => {
    services.microphone.permission = "undetermined";
    await renderApp(services);

    await pressButton("Start");
    await flushUpdates();

    expect(services.microphone.isCapturing()).toBe(true);
  });

  it("stays on Home and explains when the prompt is refused", async () => {
    services.microphone.permission = "undetermined";
    services.microphone.promptAnswer = "denied";
    await renderApp(services);

    await pressButton("Start");

    expect(screen.getByText("The microphone is off")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  it("opens the system's settings when denied", async () => {
    services.microphone.permission = "denied";
    await renderApp(services);

    await pressButton("Open Settings");

    expect(services.system.openSettingsCount).toBe(1);
  });

  it("enables Start after a grant in the system's settings", async () => {
    services.microphone.permission = "denied";
    await renderApp(services);

    services.microphone.permission = "granted";
    act(() => services.system.setForeground(true));
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  it("notices a denial that happened on another screen", async () => {
    await renderApp(services, { routes: [{ name: "Privacy" }] });

    services.microphone.permission = "denied";
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });
});

describe("test card", () => {
  it("shows the best score", async () => {
    await insertSampleTest(services, { hesitationCount: 3 });
    await insertSampleTest(services, { hesitationCount: 6 });

    await renderApp(services);

    expect(screen.getByText("Always free · best score 85")).toBeOnTheScreen();
  });

  it("shows no score from another language", async () => {
    await insertSampleTest(services, { hesitationCount: 3 });
    await renderApp(services);

    await selectLanguage("Français");

    expect(screen.getByText("Always free · get your score")).toBeOnTheScreen();
  });
});

describe("recovered session", () => {
  const RECOVERY_TITLE = "I saved your last take";

  const insertRecoveredSession = (overrides = {}) =>
    insertSampleSession(services, {
      title: "Cut short",
      durationMs: 12_000,
      endReason: "recovered",
      ...overrides,
    });

  it("is announced with its duration", async () => {
    await insertRecoveredSession();

    await renderApp(services);

    expect(screen.getByRole("alert")).toHaveTextContent(/I saved your last take.*0:12/);
  });

  it("is not announced after its debrief was opened", async () => {
    await insertRecoveredSession();
    await renderApp(services);

    await pressButton("See the debrief");
    screen.unmount();
    await renderApp(services);

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });

  it("is not announced after it was opened from Sessions", async () => {
    await insertRecoveredSession();
    await renderApp(services, { routes: [{ name: "Sessions" }] });

    await pressButton(/^Cut short/);
    screen.unmount();
    await renderApp(services);

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });

  it("is announced again at the next launch if it was ignored", async () => {
    await insertRecoveredSession();
    await renderApp(services);

    screen.unmount();
    await renderApp(services);

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  it("can be dismissed", async () => {
    await insertRecoveredSession();
    await renderApp(services);

    await pressButton("Dismiss");

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });

  it("is announced although an earlier one was dismissed", async () => {
    await insertRecoveredSession({ createdAt: new Date(2027, 0, 6) });
    await renderApp(services);
    await pressButton("Dismiss");
    screen.unmount();

    await insertRecoveredSession({ createdAt: new Date(2027, 0, 7) });
    await renderApp(services);

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });
});
