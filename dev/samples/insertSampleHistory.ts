import { subDays, subMinutes } from "date-fns";

import type { SessionDetail } from "@/src/domain/session";

import { insertSampleSession, type SampleServices } from "./insertSampleSession";

const TEST = {
  title: "60-second test",
  isTest: true,
  durationMs: 60_000,
  endReason: "test-complete",
} as const;

/** Oldest first. The rate falls from 8.6 to 2.9 a minute. */
const HISTORY: ({ daysAgo: number } & Partial<SessionDetail>)[] = [
  { daysAgo: 12, title: "First try", durationMs: 84_000, hesitationCount: 12 },
  { daysAgo: 11, title: "Strengths and weaknesses", durationMs: 97_000, hesitationCount: 12 },
  { daysAgo: 9, ...TEST, hesitationCount: 8, testScore: 60 },
  { daysAgo: 8, title: "Wedding toast", durationMs: 108_000, hesitationCount: 11 },
  { daysAgo: 6, title: "A project that failed", durationMs: 74_000, hesitationCount: 8 },
  { daysAgo: 4, title: "Why this company", durationMs: 126_000, hesitationCount: 11 },
  { daysAgo: 3, title: "Chapter one, aloud", durationMs: 96_000, hesitationCount: 7 },
  { daysAgo: 2, title: "Seed pitch, opening", durationMs: 232_000, hesitationCount: 19 },
  { daysAgo: 1, ...TEST, hesitationCount: 4, testScore: 80 },
  { daysAgo: 0 },
];

/** Stores ten English sessions from the last 12 days, and returns them oldest first. */
export const insertSampleHistory = async (services: SampleServices): Promise<SessionDetail[]> => {
  const sessions: SessionDetail[] = [];
  for (const { daysAgo, ...overrides } of HISTORY) {
    const createdAt = subMinutes(subDays(services.clock.now(), daysAgo), (daysAgo * 47) % 150);
    sessions.push(await insertSampleSession(services, { createdAt, ...overrides }));
  }
  return sessions;
};
