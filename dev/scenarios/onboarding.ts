import { storePreferences } from "@/dev/fakes/fakeServices";

import type { ActContext, ArrangeContext, Scenarios } from "./scenario";

const arrangeFirstLaunch = async ({ services }: ArrangeContext) => {
  services.microphone.permission = "undetermined";
  await storePreferences(services, { hasCompletedOnboarding: false });
};

const openMicrophoneStep = async ({ press }: ActContext) => {
  await press("onboarding-privacy-continue");
  await press("onboarding-language-continue");
};

const answerPermissionPrompt = async (context: ActContext) => {
  await openMicrophoneStep(context);
  await context.press("onboarding-microphone-continue");
  await context.waitForElement("onboarding-skip");
};

export const onboardingScenarios: Scenarios = {
  "onboarding-privacy": { arrange: arrangeFirstLaunch },
  "onboarding-language": {
    arrange: arrangeFirstLaunch,
    act: ({ press }) => press("onboarding-privacy-continue"),
  },
  "onboarding-microphone-asked": { arrange: arrangeFirstLaunch, act: openMicrophoneStep },
  "onboarding-microphone-granted": { arrange: arrangeFirstLaunch, act: answerPermissionPrompt },
  "onboarding-microphone-denied": {
    async arrange(context) {
      await arrangeFirstLaunch(context);
      context.services.microphone.promptAnswer = "denied";
    },
    act: answerPermissionPrompt,
  },
  "onboarding-transcript-download": {
    async arrange(context) {
      await arrangeFirstLaunch(context);
      context.services.transcriber.availability = "language-not-installed";
    },
    act: answerPermissionPrompt,
  },
};
