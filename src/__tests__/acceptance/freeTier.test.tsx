import { act, fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fakeServices";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { loadPreferences } from "@/src/storage/preferences";

let services: FakeServices;

beforeEach(() => {
  services = createTestServices();
});

describe("acceptance check 5: weekly reset", () => {
  const NEXT_MONDAY = new Date(2027, 0, 11);

  beforeEach(async () => {
    await renderApp(services, {
      preferences: { usageWeek: { weekStart: "2027-01-04", listenedMs: 600_000 } },
    });
    await screen.findByText("No time left");
  });

  it("shows 10 minutes as soon as the app returns to the foreground on Monday", async () => {
    await act(async () => {
      services.clock.setNow(NEXT_MONDAY);
      services.system.setForeground(true);
    });

    expect(screen.getByText("10 min left")).toBeOnTheScreen();
  });

  it("shows 10 minutes when Home stays open over Sunday midnight", async () => {
    services.clock.setNow(NEXT_MONDAY);

    expect(await screen.findByText("10 min left")).toBeOnTheScreen();
  });
});

describe("acceptance check 8: analysis limit", () => {
  beforeEach(async () => {
    const { id } = await insertSampleSession(services, { durationMs: 30_000 });
    await renderApp(services, {
      routes: [{ name: "Debrief", params: { sessionId: id } }],
      preferences: { aiAnalysesUsed: 3, aiConsentAt: services.clock.now() },
    });
    await pressButton("Analyze with AI");
  });

  it("opens the Paywall instead of sending a fourth analysis", () => {
    expect(screen.getByRole("heading", { name: "Practice without limits" })).toBeOnTheScreen();
    expect(services.aiCoach.requests).toEqual([]);
  });

  it("returns to the debrief after a purchase, where the analysis then runs", async () => {
    await pressButton("Continue · $29.99 a year");

    await pressButton("Analyze with AI");

    expect(await screen.findByText("You said")).toBeOnTheScreen();
  });
});

describe("acceptance check 12: lifetime restore", () => {
  const PAYWALL_ROUTE = { name: "Paywall", params: { reason: "upgrade" } } as const;

  it.each([
    ["the Paywall", PAYWALL_ROUTE, "Restore"],
    ["Settings", { name: "Settings" }, "Restore purchases"],
  ] as const)("restores the paid tier without expiry from %s", async (_, route, buttonName) => {
    await renderApp(services, { routes: [PAYWALL_ROUTE] });
    fireEvent.press(await screen.findByRole("radio", { name: /^Lifetime/ }));
    await pressButton("Continue · $69.99 once");
    screen.unmount();
    await services.billing.deleteReceipt();
    const reinstalledServices = { ...createTestServices(), billing: services.billing };
    await renderApp(reinstalledServices, { routes: [route] });
    expect(screen.queryByText("Uhno Pro · Lifetime")).toBeNull();

    await pressButton(buttonName);

    const { entitlement } = (await loadPreferences(reinstalledServices.keyValueStore)).getState();
    expect(entitlement).toEqual({ isPro: true, kind: "lifetime", expiresAt: null });
    expect(screen.getByText("Purchase restored")).toBeOnTheScreen();
  });
});
