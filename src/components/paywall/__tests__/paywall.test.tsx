import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import type { FakeServices } from "@/dev/fakes/fakeServices";
import { flushUpdates, pressButton, renderApp } from "@/dev/testing/renderApp";
import { createTestServices } from "@/dev/testing/testServices";
import { type Entitlement, FREE_ENTITLEMENT } from "@/src/domain/entitlement";
import { createUnavailableBilling } from "@/src/services/billing/unavailableBilling";

const PAYWALL_ROUTE = { name: "Paywall", params: { reason: "upgrade" } } as const;

let services: FakeServices;

const openPaywall = () => renderApp(services, { routes: [PAYWALL_ROUTE] });

const openHome = (listenedMs: number) =>
  renderApp(services, { preferences: { usageWeek: { weekStart: "2027-01-04", listenedMs } } });

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe("quota indicator", () => {
  it.each([
    [170_000, "7 min left this week"],
    [555_000, "45 s left this week"],
    [600_000, "No time left this week"],
  ])("after %i ms reads %j", async (listenedMs, expectedText) => {
    await openHome(listenedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("is hidden on the Home that a purchase returns to", async () => {
    await openPaywall();

    await pressButton(/^Continue/);

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.queryByText(/this week/)).toBeNull();
  });
});

describe("Paywall", () => {
  it("says when the free minutes return", async () => {
    await openHome(600_000);

    await pressButton("Start");

    expect(screen.getByTestId("paywall-screen")).toHaveTextContent(
      /free minutes return on Monday, Jan\s11/,
    );
  });

  it("derives prices and savings from the store's products", async () => {
    services.billing.getProducts = async () => [
      { id: "a", kind: "monthly", price: 10, currencyCode: "EUR" },
      { id: "b", kind: "yearly", price: 90, currencyCode: "EUR" },
    ];

    await openPaywall();

    expect(await screen.findByText("€7.50 a month · save 25%")).toBeOnTheScreen();
  });

  it("states the price, renewal and cancellation of the selected product", async () => {
    await openPaywall();

    fireEvent.press(await screen.findByRole("radio", { name: /^Monthly/ }));

    expect(screen.getByRole("button", { name: "Continue · $4.99 a month" })).toBeOnTheScreen();
    expect(
      screen.getByText("Renews each month until you cancel in your store account."),
    ).toBeOnTheScreen();
  });

  it.each([
    [/^Continue/, "cancel", "Purchase cancelled. You weren’t charged."],
    [/^Continue/, "fail", "The purchase didn’t go through"],
    [/^Continue/, "unreachable", "Store unavailable"],
    ["Restore", "succeed", "Nothing to restore"],
    ["Restore", "fail", "Your purchases couldn’t be restored"],
    ["Restore", "unreachable", "Store unavailable"],
  ] as const)(
    "after %s with store behavior %j says %j",
    async (buttonName, behavior, expectedText) => {
      await openPaywall();
      services.billing.setBehavior(behavior);

      await pressButton(buttonName);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("returns to the previous screen after a restore", async () => {
    await services.billing.purchase("yearly");
    await services.billing.deleteReceipt();
    await openPaywall();

    await pressButton("Restore");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("reports a restore without a sheet, which iOS cannot dismiss with its screen", async () => {
    await services.billing.purchase("yearly");
    await services.billing.deleteReceipt();
    await openPaywall();

    await pressButton("Restore");

    expect(screen.getByRole("heading", { name: "Purchase restored" })).toBeOnTheScreen();
    expect(screen.queryByTestId("store-outcome")).toBeNull();
  });

  it("keeps Continue outside the scrolling content on a small phone", async () => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
    await openPaywall();
    await screen.findByRole("button", { name: /^Continue/ });

    const content = within(screen.getByTestId("paywall-screen")).UNSAFE_getByType(ScrollView);

    expect(within(content).queryByRole("button", { name: /^Continue/ })).toBeNull();
  });

  it("starts one purchase for a double tap", async () => {
    await openPaywall();
    const purchase = jest.spyOn(services.billing, "purchase");
    const button = await screen.findByRole("button", { name: /^Continue/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it("reports the store as unavailable in a build without a store adapter", async () => {
    await renderApp(
      { ...services, billing: createUnavailableBilling() },
      { routes: [PAYWALL_ROUTE] },
    );

    expect(await screen.findByText("Store unavailable")).toBeOnTheScreen();
  });

  it("loads the products on Retry", async () => {
    services.billing.setBehavior("unreachable");
    await openPaywall();
    services.billing.setBehavior("succeed");

    await pressButton("Retry");

    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });

  it("shows a subscriber the renewal date and sells nothing", async () => {
    await services.billing.purchase("monthly");

    await openPaywall();

    expect(await screen.findByText(/^Paid until Feb 7/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("opens the terms", async () => {
    await openPaywall();

    fireEvent.press(screen.getByRole("link", { name: "Terms" }));

    expect(await screen.findByText("Cancel in your store account")).toBeOnTheScreen();
  });
});

describe("cached entitlement", () => {
  const EXPIRY_DATE = new Date(2027, 0, 9);
  const SUBSCRIPTION: Entitlement = { isPro: true, kind: "monthly", expiresAt: EXPIRY_DATE };

  const openSettingsWithoutStore = async () => {
    services.billing.setBehavior("unreachable");
    await renderApp(services, {
      routes: [{ name: "Settings" }],
      preferences: { entitlement: SUBSCRIPTION },
    });
  };

  it("stays in force while the store is unreachable", async () => {
    await openSettingsWithoutStore();

    expect(screen.getByText("Uhno Pro · Monthly")).toBeOnTheScreen();
  });

  it("expires while the app stays open", async () => {
    await openSettingsWithoutStore();

    services.clock.setNow(EXPIRY_DATE);

    expect(await screen.findByText("Free plan")).toBeOnTheScreen();
  });

  it("picks up a renewal when it expires", async () => {
    await openSettingsWithoutStore();
    services.billing.currentEntitlement = async () => ({
      ...SUBSCRIPTION,
      expiresAt: new Date(2027, 1, 9),
    });

    services.clock.setNow(EXPIRY_DATE);

    expect(await screen.findByText(/^Paid until Feb 9/)).toBeOnTheScreen();
  });

  it("picks up a refund on a return to the foreground", async () => {
    await openSettingsWithoutStore();
    services.billing.currentEntitlement = async () => FREE_ENTITLEMENT;

    await act(async () => services.system.setForeground(true));

    expect(await screen.findByText("Free plan")).toBeOnTheScreen();
  });

  it("keeps a purchase when an older refresh replies after it", async () => {
    let resolveRefresh: (entitlement: Entitlement) => void;
    services.billing.currentEntitlement = () =>
      new Promise((resolve) => (resolveRefresh = resolve));
    await renderApp(services, { routes: [{ name: "Settings" }, PAYWALL_ROUTE] });
    await pressButton(/^Continue/);

    await act(async () => resolveRefresh(FREE_ENTITLEMENT));

    expect(screen.getByText("Uhno Pro · Yearly")).toBeOnTheScreen();
  });
});
