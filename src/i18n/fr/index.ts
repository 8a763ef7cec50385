import { coaching } from "./coaching";
import { common } from "./common";
import { debrief } from "./debrief";
import { home } from "./home";
import { liveSession } from "./liveSession";
import { onboarding } from "./onboarding";
import { paywall } from "./paywall";
import { sessionDetail } from "./sessionDetail";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { test } from "./test";
import { transcription } from "./transcription";

export const fr = {
  coaching,
  common,
  debrief,
  home,
  liveSession,
  onboarding,
  paywall,
  sessionDetail,
  sessions,
  settings,
  test,
  transcription,
};
