import { subDays } from "date-fns/subDays";

import { createFakeAudio } from "@/dev/fakes/fakeHesitationModel";
import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleHistory } from "@/dev/samples/insertSampleHistory";
import type { Route } from "@/src/components/navigation/routes";

import type { ActContext, ArrangeContext, Scenarios } from "./scenario";

const SETTINGS_ROUTES: Route[] = [{ name: "Settings" }];

const arrangeWithHistory = async ({ services, language }: ArrangeContext) => {
  await insertSampleHistory(services, language);
  return SETTINGS_ROUTES;
};

const speakInTrial = async ({ press, emitAudio }: ActContext) => {
  await press("settings-trial");
  await emitAudio(
    createFakeAudio(
      ["speech", 2000],
      ["hesitation", 400],
      ["speech", 2200],
      ["hesitation", 400],
      ["speech", 1000],
    ),
  );
};

export const settingsScenarios: Scenarios = {
  "settings-free": { arrange: async () => SETTINGS_ROUTES },
  "settings-consent-given": {
    async arrange({ services }) {
      await storePreferences(services, {
        aiConsentAt: subDays(services.clock.now(), 3),
        liveCoachEnabled: true,
      });
      return SETTINGS_ROUTES;
    },
  },
  "settings-paid": {
    async arrange(context) {
      await context.services.billing.purchase("yearly");
      return arrangeWithHistory(context);
    },
    act: ({ scrollTo }) => scrollTo("settings-delete-all"),
  },
  "settings-sensitivity-changed": {
    async arrange(context) {
      await storePreferences(context.services, { sensitivity: 70 });
      return arrangeWithHistory(context);
    },
    act: ({ scrollTo }) => scrollTo("settings-sensitivity-note"),
  },
  "settings-storage": {
    arrange: arrangeWithHistory,
    act: ({ scrollTo }) => scrollTo("settings-version"),
  },
  "settings-delete-all": {
    arrange: arrangeWithHistory,
    async act({ scrollTo, press }) {
      await scrollTo("settings-version");
      await press("settings-delete-all");
    },
  },
  "settings-trial-listening": { arrange: async () => SETTINGS_ROUTES, act: speakInTrial },
  "settings-trial-finished": {
    arrange: async () => SETTINGS_ROUTES,
    async act(context) {
      await speakInTrial(context);
      await context.press("trial-stop");
      await context.waitForElement("trial-restart");
    },
  },
  "settings-trial-microphone-denied": {
    async arrange({ services }) {
      services.microphone.permission = "denied";
      return SETTINGS_ROUTES;
    },
    act: ({ press }) => press("settings-trial"),
  },
  "settings-privacy": { arrange: async () => [{ name: "Privacy" }] },
  "settings-licenses": { arrange: async () => [{ name: "Licenses" }] },
  "settings-license-text": {
    arrange: async () => [{ name: "Licenses" }],
    act: ({ press }) => press("license-ONNX Runtime"),
  },
};
