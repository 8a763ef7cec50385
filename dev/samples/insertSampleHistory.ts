import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";

import type { Language } from "@/src/domain/language";
import type { SessionDetail } from "@/src/domain/session";

import { insertSampleSession, type SampleServices } from "./insertSampleSession";

type HistoryEntry = { daysAgo: number; titles?: Record<Language, string> } & Partial<SessionDetail>;

const TEST = {
  titles: { en: "60-second test", fr: "Test de 60 secondes" },
  isTest: true,
  durationMs: 60_000,
  endReason: "test-complete",
} as const;

/** Oldest first. The rate falls from 8.6 to 2.9 a minute. */
const HISTORY: HistoryEntry[] = [
  {
    daysAgo: 12,
    titles: { en: "First try", fr: "Premier essai" },
    durationMs: 84_000,
    hesitationCount: 12,
  },
  {
    daysAgo: 11,
    titles: { en: "Strengths and weaknesses", fr: "Qualités et défauts" },
    durationMs: 97_000,
    hesitationCount: 12,
  },
  { daysAgo: 9, ...TEST, hesitationCount: 8, testScore: 60 },
  {
    daysAgo: 8,
    titles: { en: "Wedding toast", fr: "Discours de mariage" },
    durationMs: 108_000,
    hesitationCount: 11,
  },
  {
    daysAgo: 6,
    titles: { en: "A project that failed", fr: "Un projet raté" },
    durationMs: 74_000,
    hesitationCount: 8,
  },
  {
    daysAgo: 4,
    titles: { en: "Why this company", fr: "Pourquoi ce poste" },
    durationMs: 126_000,
    hesitationCount: 11,
  },
  {
    daysAgo: 3,
    titles: { en: "Chapter one, aloud", fr: "Lecture du chapitre 1" },
    durationMs: 96_000,
    hesitationCount: 7,
  },
  {
    daysAgo: 2,
    titles: { en: "Seed pitch, opening", fr: "Pitch, introduction" },
    durationMs: 232_000,
    hesitationCount: 19,
  },
  { daysAgo: 1, ...TEST, hesitationCount: 4, testScore: 80 },
  { daysAgo: 0 },
];

/** Stores ten sessions from the last 12 days, and returns them oldest first. */
export const insertSampleHistory = async (
  services: SampleServices,
  language: Language = "en",
): Promise<SessionDetail[]> => {
  const sessions: SessionDetail[] = [];
  for (const { daysAgo, titles, ...overrides } of HISTORY) {
    const createdAt = subMinutes(subDays(services.clock.now(), daysAgo), (daysAgo * 47) % 150);
    const titleOverride = titles && { title: titles[language] };
    sessions.push(
      await insertSampleSession(services, { language, createdAt, ...titleOverride, ...overrides }),
    );
  }
  return sessions;
};
