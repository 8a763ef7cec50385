import { joinWords } from "@/src/domain/debrief/words";
import type { Language } from "@/src/domain/language";
import type { Word } from "@/src/domain/session";
import type { Services } from "@/src/services/services";
import { createCoachTipRepository } from "@/src/storage/coachTipRepository";
import type { PreferenceStore } from "@/src/storage/preferences";
import type { SqlClient } from "@/src/storage/sqlClient";

import { canStartLiveCoach } from "./aiAccess";
import { createAiClient } from "./aiClient";

const TRANSCRIPT_WINDOW_MS = 30_000;
const MIN_REQUEST_INTERVAL_MS = 20_000;

/** Fewer words give the AI nothing to advise on, and the tip would still use up a free session. */
const MIN_WORD_COUNT = 8;

export type LiveCoach = {
  /** Adds newly transcribed words and requests a tip if one is due. Never rejects. */
  addWords(words: Word[]): Promise<void>;
};

type Dependencies = {
  services: Pick<Services, "aiCoach" | "clock" | "networkMonitor">;
  sql: SqlClient;
  preferences: PreferenceStore;
  sessionId: string;
  language: Language;
  /** The session's recorded time, or null when no tip can be shown, as after a pause or its end. */
  getTipOffsetMs: () => number | null;
  showTip: (text: string) => void;
};

/** Coaches one session. Intervals are in recorded time, which never runs faster than wall time. */
export const createLiveCoach = ({
  services: { aiCoach, clock, networkMonitor },
  sql,
  preferences,
  sessionId,
  language,
  getTipOffsetMs,
  showTip,
}: Dependencies): LiveCoach => {
  const aiClient = createAiClient({ aiCoach, preferences });
  const repository = createCoachTipRepository({ sql });
  let recentWords: Word[] = [];
  let lastRequestOffsetMs = -Infinity;
  let isSessionCounted = false;

  // A counted session keeps its tips even if it was the last free one.
  const isAllowed = () =>
    isSessionCounted
      ? preferences.getState().liveCoachEnabled
      : canStartLiveCoach(preferences.getState(), clock.now());

  const countSession = async () => {
    if (isSessionCounted) return;
    isSessionCounted = true;
    const { liveCoachTalksUsed } = preferences.getState();
    await preferences.setPreference("liveCoachTalksUsed", liveCoachTalksUsed + 1);
  };

  const deliverTip = async (text: string) => {
    const offsetMs = getTipOffsetMs();
    if (offsetMs === null) return;

    showTip(text);
    await Promise.all([countSession(), repository.insertTip(sessionId, { offsetMs, text })]);
  };

  const requestTipIfDue = async () => {
    const isOnline = await networkMonitor.isOnline();
    const offsetMs = getTipOffsetMs();
    if (offsetMs === null) return;

    recentWords = recentWords.filter(({ startMs }) => startMs >= offsetMs - TRANSCRIPT_WINDOW_MS);
    const isDue =
      offsetMs - lastRequestOffsetMs >= MIN_REQUEST_INTERVAL_MS &&
      recentWords.length >= MIN_WORD_COUNT;
    if (!isDue || !isOnline || !isAllowed()) return;

    lastRequestOffsetMs = offsetMs;
    await deliverTip(await aiClient.requestTip(joinWords(recentWords), language));
  };

  return {
    addWords: (words) => {
      recentWords.push(...words);
      // A failed tip is dropped silently: nothing may distract the speaker.
      return requestTipIfDue().catch(() => undefined);
    },
  };
};
