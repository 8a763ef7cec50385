import type { SessionDetail } from "@/src/domain/session";
import { computeTestScore, TEST_DURATION_MS } from "@/src/domain/testScore";

import { createSampleSession } from "./createSampleSession";
import { insertSampleSession, type SampleServices } from "./insertSampleSession";

/** Stores a 60-second test whose score follows from `overrides`. */
export const insertSampleTest = (
  services: SampleServices,
  overrides: Partial<SessionDetail>,
): Promise<SessionDetail> => {
  const session = createSampleSession({
    createdAt: services.clock.now(),
    isTest: true,
    durationMs: TEST_DURATION_MS,
    endReason: "test-complete",
    ...overrides,
  });
  return insertSampleSession(services, { ...session, testScore: computeTestScore(session) });
};
