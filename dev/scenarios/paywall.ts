import type { FakeBillingBehavior } from "@/dev/fakes/fakeBilling";
import { storePreferences } from "@/dev/fakes/fakeServices";
import type { PaywallReason, Route } from "@/src/components/navigation/routes";
import { addUsage, WEEKLY_QUOTA_MS } from "@/src/domain/quota";

import type { Scenario, Scenarios } from "./scenario";

const createRoutes = (reason: PaywallReason = "upgrade"): Route[] => [
  { name: "Paywall", params: { reason } },
];

const createScenario = (behavior: FakeBillingBehavior, pressedTestID?: string): Scenario => ({
  async arrange({ services }) {
    services.billing.setBehavior(behavior);
    return createRoutes();
  },
  async act({ press }) {
    if (pressedTestID !== undefined) await press(pressedTestID);
  },
});

export const paywallScenarios: Scenarios = {
  "paywall-loading": createScenario("hang"),
  "paywall-products": createScenario("succeed"),
  "paywall-quota-reached": {
    async arrange({ services }) {
      await storePreferences(services, {
        usageWeek: addUsage(null, WEEKLY_QUOTA_MS, services.clock.now()),
      });
      return createRoutes("quota");
    },
  },
  "paywall-lifetime-selected": {
    arrange: async () => createRoutes("analysis"),
    act: ({ press }) => press("product-lifetime"),
  },
  "paywall-purchasing": {
    arrange: async () => createRoutes(),
    async act({ services, waitForElement, press }) {
      await waitForElement("paywall-continue");
      services.billing.setBehavior("hang");
      await press("paywall-continue");
    },
  },
  "paywall-cancelled": createScenario("cancel", "paywall-continue"),
  "paywall-failed": createScenario("fail", "paywall-continue"),
  "paywall-store-unavailable": createScenario("unreachable"),
  "paywall-restored": {
    async arrange({ services }) {
      await services.billing.purchase("lifetime");
      await services.billing.deleteReceipt();
      return createRoutes();
    },
    act: ({ press }) => press("paywall-restore"),
  },
  "paywall-nothing-to-restore": createScenario("succeed", "paywall-restore"),
  "paywall-already-paid": {
    async arrange({ services }) {
      await services.billing.purchase("yearly");
      return createRoutes();
    },
  },
  "paywall-terms": createScenario("succeed", "paywall-terms"),
};
