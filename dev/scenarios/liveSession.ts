import { createFakeAudio, type FakeAudioPart } from "@/dev/fakes/fakeHesitationModel";
import { storePreferences, type FakeServices } from "@/dev/fakes/fakeServices";
import type { Route } from "@/src/components/navigation/routes";
import type { Language } from "@/src/domain/language";

import type { ActContext, Scenario, Scenarios } from "./scenario";

const LIVE_ROUTES: Route[] = [{ name: "LiveSession", params: { isTest: false } }];

const TOPICS = {
  en: "Tell me about a time you changed your mind at work.",
  fr: "Racontez une fois où vous avez changé d’avis au travail.",
};

const getTestRoutes = (language: Language): Route[] => [
  { name: "LiveSession", params: { isTest: true, topic: TOPICS[language] } },
];

/** 48 s with three hesitations, two of them recent enough to be on the level meter. */
const TALK: FakeAudioPart[] = [
  ["speech", 20_000],
  ["hesitation", 300],
  ["speech", 24_200],
  ["hesitation", 100],
  ["speech", 1100],
  ["silence", 400],
  ["speech", 1600],
  ["hesitation", 100],
  ["speech", 200],
];

const rejectCall = () => Promise.reject(new Error("Injected failure."));

const storeUsage = (services: FakeServices, listenedMs: number) =>
  storePreferences(services, { usageWeek: { weekStart: "2027-01-04", listenedMs } });

const enableLiveCoach = (services: FakeServices) =>
  storePreferences(services, { liveCoachEnabled: true, aiConsentAt: services.clock.now() });

/** Repeats `parts` until the capture stops, because a session without buffers pauses itself. */
const loopAudio = ({ microphone }: FakeServices, ...parts: FakeAudioPart[]) => {
  const interval = setInterval(() => {
    microphone.emitSamples(createFakeAudio(...parts));
    if (!microphone.isCapturing()) {
      clearInterval(interval);
    }
  }, 400);
};

const emitTalk = async ({ services, emitAudio, waitForElement }: ActContext) => {
  await emitAudio(createFakeAudio(...TALK));
  loopAudio(services, ["silence", 1]);
  await waitForElement("mascot-idle");
};

const emitTalkUntilTip = async (context: ActContext) => {
  await emitTalk(context);
  await context.waitForElement("live-coach-tip");
};

type Steps = { beforeLaunch?: (services: FakeServices) => unknown; act: Scenario["act"] };

const createScenario = ({ beforeLaunch, act }: Steps): Scenario => ({
  async arrange({ services }) {
    await beforeLaunch?.(services);
    return LIVE_ROUTES;
  },
  act,
});

const createStartFailure = (beforeLaunch: Steps["beforeLaunch"]) =>
  createScenario({
    beforeLaunch,
    act: async ({ waitForElement }) => void (await waitForElement("live-notice")),
  });

/** A session in which `triggerNotice` follows the talk. */
const createNoticeScenario = (triggerNotice: (context: ActContext) => unknown) =>
  createScenario({
    async act(context) {
      await emitTalk(context);
      await triggerNotice(context);
      await context.waitForElement("live-notice");
    },
  });

export const liveSessionScenarios: Scenarios = {
  "live-loading": createScenario({
    beforeLaunch: ({ hesitationModel }) => {
      hesitationModel.load = () => new Promise(() => {});
    },
    act: async ({ waitForElement }) => void (await waitForElement("live-status-starting")),
  }),
  "live-first-seconds": createScenario({
    async act({ services, emitAudio }) {
      await emitAudio(createFakeAudio(["silence", 600], ["speech", 2600]));
      loopAudio(services, ["silence", 1]);
    },
  }),
  "live-listening": createScenario({ act: emitTalk }),
  "live-wince": createScenario({
    async act(context) {
      await emitTalk(context);
      loopAudio(context.services, ["speech", 2400], ["hesitation", 100]);
      await context.waitForElement("mascot-wince");
    },
  }),
  "live-coach-line": createScenario({ beforeLaunch: enableLiveCoach, act: emitTalkUntilTip }),
  "live-too-quiet": createScenario({
    beforeLaunch: (services) => storePreferences(services, { feedback: "vibrate" }),
    async act(context) {
      await emitTalk(context);
      await context.emitAudio(createFakeAudio(["silence", 7000]));
    },
  }),
  "live-low-quota": createScenario({
    beforeLaunch: (services) => storeUsage(services, 510_000),
    act: emitTalk,
  }),
  "live-test": {
    arrange: async ({ language }) => getTestRoutes(language),
    act: emitTalk,
  },
  "live-test-with-coach": {
    async arrange({ services, language }) {
      await enableLiveCoach(services);
      return getTestRoutes(language);
    },
    act: emitTalkUntilTip,
  },
  "live-paused": createNoticeScenario(({ press }) => press("live-pause")),
  "live-interrupted": createNoticeScenario(({ services }) => services.system.setForeground(false)),
  "live-resume-denied": createNoticeScenario(async ({ services, press }) => {
    await press("live-pause");
    services.microphone.permission = "denied";
    await press("live-notice-action");
  }),
  "live-leaving": createNoticeScenario(async ({ press }) => {
    await press("live-pause");
    await press("live-leave");
  }),
  "live-quota-reached": createScenario({
    beforeLaunch: (services) => storeUsage(services, 552_000),
    async act({ emitAudio, waitForElement }) {
      await emitAudio(createFakeAudio(...TALK));
      await waitForElement("mascot-paused");
    },
  }),
  "live-microphone-lost": createNoticeScenario(({ services }) =>
    services.microphone.emitError(new Error("Injected failure.")),
  ),
  "live-storage-full": createNoticeScenario(({ services, emitAudio }) => {
    services.audioFileStore.capacityBytes = 0;
    return emitAudio(createFakeAudio(["speech", 500]));
  }),
  "live-save-failure": createNoticeScenario(({ services, press }) => {
    services.audioFileStore.open = rejectCall;
    return press("live-stop");
  }),
  "live-start-microphone-denied": createStartFailure(({ microphone }) => {
    microphone.permission = "denied";
  }),
  "live-start-microphone-busy": createStartFailure(({ microphone }) => {
    microphone.startCapture = rejectCall;
  }),
  "live-start-model-failure": createStartFailure(({ hesitationModel }) => {
    hesitationModel.load = rejectCall;
  }),
  "live-start-storage-failure": createStartFailure(({ audioFileStore }) => {
    audioFileStore.capacityBytes = 0;
  }),
};
