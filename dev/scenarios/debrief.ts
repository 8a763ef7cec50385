import { createSampleSession } from "@/dev/samples/createSampleSession";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import type { SessionDetail } from "@/src/domain/session";
import type { TranscriberAvailability } from "@/src/services/transcriber/transcriber";

import type { ArrangeContext, Scenario, Scenarios } from "./scenario";

const COACH_TIPS = {
  en: ["Good start. Now give one number.", "Name the result before the method."],
  fr: ["Bon début. Donnez maintenant un chiffre.", "Annoncez le résultat avant la méthode."],
};

type Options = {
  getOverrides?: (context: ArrangeContext) => Partial<SessionDetail>;
  /** Of an earlier session; null stores none. */
  previousHesitationCount?: number | null;
  availability?: TranscriberAvailability;
  /** The element whose presence shows that the session has loaded. */
  readyTestID?: string;
  act?: Scenario["act"];
};

const createScenario = ({
  getOverrides,
  previousHesitationCount = 10,
  availability = "available",
  readyTestID = "debrief-headline",
  act,
}: Options = {}): Scenario => ({
  async arrange(context) {
    const { services, language } = context;
    services.transcriber.availability = availability;
    if (previousHesitationCount !== null) {
      await insertSampleSession(services, { language, hesitationCount: previousHesitationCount });
    }
    const session = await insertSampleSession(services, { language, ...getOverrides?.(context) });
    return [{ name: "Debrief", params: { sessionId: session.id } }];
  },
  async act(context) {
    await context.waitForElement(readyTestID);
    await act?.(context);
  },
});

const createUntranscribedScenario = (
  availability: TranscriberAvailability,
  act?: Scenario["act"],
) => createScenario({ getOverrides: () => ({ transcript: null }), availability, act });

const getPartialTranscript = ({ language }: ArrangeContext): Partial<SessionDetail> => {
  const { segments } = createSampleSession({ language });
  return {
    segments: segments.map((segment, index) =>
      index >= 5 && index < 8 ? { ...segment, status: "failed" } : segment,
    ),
  };
};

export const debriefScenarios: Scenarios = {
  "debrief-full": createScenario(),
  "debrief-pace": createScenario({ act: ({ scrollTo }) => scrollTo("pace-card") }),
  "debrief-phrases": createScenario({
    async act({ press, scrollTo }) {
      await press("expand-phrases");
      await scrollTo("phrases-card");
    },
  }),
  "debrief-playing": createScenario({
    async act({ press, scrollTo }) {
      await press("play-hesitations");
      await scrollTo("hesitations-card");
    },
  }),
  "debrief-coach-tips": createScenario({
    getOverrides: ({ language }) => ({
      coachTips: COACH_TIPS[language].map((text, index) => ({
        text,
        offsetMs: (index + 1) * 41_000,
      })),
    }),
    act: ({ scrollTo }) => scrollTo("coach-tips-card"),
  }),
  "debrief-end": createScenario({ act: ({ scrollTo }) => scrollTo("open-session-detail") }),
  "debrief-first-session": createScenario({ previousHesitationCount: null }),
  "debrief-no-hesitations": createScenario({ getOverrides: () => ({ hesitationCount: 0 }) }),
  "debrief-many-hesitations": createScenario({ getOverrides: () => ({ hesitationCount: 22 }) }),
  "debrief-short": createScenario({
    getOverrides: () => ({ durationMs: 7000, hesitationCount: 1 }),
  }),
  "debrief-mostly-silent": createScenario({ getOverrides: () => ({ speechDurationMs: 30_000 }) }),
  "debrief-one-hour": createScenario({ getOverrides: () => ({ durationMs: 3_600_000 }) }),
  "debrief-no-speech": createScenario({
    getOverrides: () => ({ durationMs: 20_000, speechRange: null }),
    readyTestID: "debrief-no-speech",
  }),
  "debrief-ended-by-quota": createScenario({ getOverrides: () => ({ endReason: "quota" }) }),
  "debrief-transcript-finishing": createUntranscribedScenario(
    "available",
    async ({ services, press, waitForElement }) => {
      services.transcriber.replies.push("hang");
      await press("transcribe-now");
      await waitForElement("pace-tile-busy");
    },
  ),
  "debrief-transcript-partial": createScenario({ getOverrides: getPartialTranscript }),
  "debrief-transcript-missing": createUntranscribedScenario("available"),
  "debrief-transcript-permission": createUntranscribedScenario("permission-undetermined"),
  "debrief-transcript-denied": createUntranscribedScenario("permission-denied"),
  "debrief-transcript-download": createUntranscribedScenario("language-not-installed"),
  "debrief-transcript-downloading": createUntranscribedScenario(
    "language-not-installed",
    async ({ services, press }) => {
      services.transcriber.downloadLanguage = async () => {};
      await press("transcription-setup-action");
    },
  ),
  "debrief-transcript-dictation-off": createUntranscribedScenario("service-disabled"),
  "debrief-transcript-unsupported": createUntranscribedScenario("unsupported"),
};
