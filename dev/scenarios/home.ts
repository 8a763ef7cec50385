import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleHistory } from "@/dev/samples/insertSampleHistory";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { addUsage } from "@/src/domain/quota";

import type { ArrangeContext, Scenarios } from "./scenario";

const arrangeReturningUser = async ({ services, language }: ArrangeContext, listenedMs: number) => {
  await insertSampleHistory(services, language);
  await storePreferences(services, { usageWeek: addUsage(null, listenedMs, services.clock.now()) });
};

export const homeScenarios: Scenarios = {
  "home-first-use": {},
  "home-minutes-left": { arrange: (context) => arrangeReturningUser(context, 180_000) },
  "home-under-a-minute": { arrange: (context) => arrangeReturningUser(context, 560_000) },
  "home-none-left": { arrange: (context) => arrangeReturningUser(context, 600_000) },
  "home-paid": {
    async arrange(context) {
      await arrangeReturningUser(context, 600_000);
      await context.services.billing.purchase("lifetime");
    },
  },
  "home-microphone-denied": {
    async arrange({ services }) {
      services.microphone.permission = "denied";
    },
  },
  "home-recovered": {
    async arrange(context) {
      const { services, language } = context;
      await arrangeReturningUser(context, 300_000);
      await insertSampleSession(services, { language, durationMs: 97_000, endReason: "recovered" });
    },
  },
};
