import { createSampleSession } from "@/dev/samples/createSampleSession";
import { insertSampleSession } from "@/dev/samples/insertSampleSession";
import { dragHorizontally } from "@/dev/scenario-runner/dragHorizontally";
import { waitMs } from "@/dev/scenario-runner/scenarioActions";
import type { SessionDetail } from "@/src/domain/session";

import type { ActContext, ArrangeContext, Scenario, Scenarios } from "./scenario";

const ONE_HOUR = { durationMs: 3_600_000 };
const SCROLL_DURATION_MS = 1500;

type Options = {
  overrides?: Partial<SessionDetail>;
  afterInsert?(context: ArrangeContext, session: SessionDetail): Promise<void>;
  act?(context: ActContext): Promise<unknown>;
};

const createScenario = ({ overrides, afterInsert, act }: Options): Scenario => ({
  async arrange(context) {
    const session = await insertSampleSession(context.services, {
      language: context.language,
      ...overrides,
    });
    await afterInsert?.(context, session);
    return [{ name: "SessionDetail", params: { sessionId: session.id } }];
  },
  async act(context) {
    const hasWords = overrides?.transcript !== null && overrides?.speechRange !== null;
    await context.waitForElement(hasWords ? "transcript-paragraph" : "session-player");
    await act?.(context);
  },
});

/** Keeps the words of the first six segments, and marks the others as failed. */
const createPartialTranscript = (): Partial<SessionDetail> => {
  const { language, words, segments, speechRange, peaks } = createSampleSession();
  return {
    language,
    speechRange,
    peaks,
    words: words.filter(({ startMs }) => startMs < segments[5].endMs),
    segments: segments.map((segment, index) =>
      index <= 5 ? segment : { ...segment, status: "failed" },
    ),
  };
};

const pressNext = async ({ press }: ActContext, pressCount: number) => {
  for (let index = 0; index < pressCount; index++) {
    await press("next-hesitation");
  }
};

const seekLateInSession = async (context: ActContext) => {
  await context.waitForElement("transcript-paragraph");
  await dragHorizontally(await context.waitForElement("session-overview"), 0.1, 0.71);
  await pressNext(context, 1);
};

const showTranscript = ({ scrollTo }: ActContext) => scrollTo("transcript");

export const sessionDetailScenarios: Scenarios = {
  "session-detail-stopped": createScenario({}),
  "session-detail-playing": createScenario({ act: (context) => pressNext(context, 2) }),
  "session-detail-first-hesitation": createScenario({ act: (context) => pressNext(context, 1) }),
  "session-detail-last-hesitation": createScenario({ act: (context) => pressNext(context, 7) }),
  "session-detail-no-hesitations": createScenario({ overrides: { hesitations: [] } }),
  "session-detail-no-speech": createScenario({
    overrides: { speechRange: null, durationMs: 31_000 },
  }),
  "session-detail-test": createScenario({
    overrides: { isTest: true, durationMs: 60_000, hesitationCount: 4, testScore: 80 },
  }),
  "session-detail-playback-failure": createScenario({
    async act({ services, press }) {
      services.audioPlayer.load = () => Promise.reject(new Error("Cannot decode the file."));
      await press("toggle-playback");
    },
  }),
  "session-detail-one-hour": createScenario({ overrides: ONE_HOUR, act: seekLateInSession }),
  "session-detail-one-hour-transcript": createScenario({
    overrides: ONE_HOUR,
    async act(context) {
      await seekLateInSession(context);
      await context.press("transcript-go-to-position");
      await context.waitForElement("compact-player");
      await waitMs(SCROLL_DURATION_MS);
    },
  }),
  "session-detail-rename": createScenario({ act: ({ press }) => press("rename-session") }),
  "session-detail-rename-error": createScenario({
    async act({ press, typeText }) {
      await press("rename-session");
      await typeText(
        "rename-input",
        "Tell me about yourself, the long version with every single project",
      );
    },
  }),
  "session-detail-confirm-deletion": createScenario({
    act: ({ press }) => press("delete-session"),
  }),
  "session-detail-audio-missing": createScenario({
    afterInsert: ({ services }, { audioPath }) => services.audioFileStore.remove(audioPath),
    act: ({ waitForElement }) => waitForElement("audio-missing"),
  }),
  "session-detail-transcript-missing": createScenario({
    overrides: { transcript: null },
    act: showTranscript,
  }),
  "session-detail-transcript-unavailable": createScenario({
    overrides: { transcript: null },
    async afterInsert({ services }) {
      services.transcriber.availability = "permission-denied";
    },
    act: showTranscript,
  }),
  "session-detail-transcript-partial": createScenario({
    overrides: createPartialTranscript(),
    act: showTranscript,
  }),
  "session-detail-transcript-pending": createScenario({
    overrides: createPartialTranscript(),
    async act(context) {
      context.services.transcriber.replies = ["hang"];
      await context.press("transcribe-now");
      await context.scrollTo("transcript-pending");
    },
  }),
};
