import { QueryClient } from "@tanstack/react-query";
import type { TFunction } from "i18next";

import { createAnalysisRunner } from "@/src/coaching/analysisRunner";
import { invalidateAnalysisQuery } from "@/src/hooks/analysisQueries";
import { invalidateSessionQueries } from "@/src/hooks/sessionQueries";
import { createFormatters } from "@/src/i18n/formatters";
import { createQuotaTracker } from "@/src/recording/quotaTracker";
import { createRecorder } from "@/src/recording/recorder";
import { recoverUnfinishedSessions } from "@/src/recording/recovery";
import { createTranscriptionQueue } from "@/src/recording/transcriptionQueue";
import type { Services } from "@/src/services/services";
import { loadPreferences } from "@/src/storage/preferences";
import { createSessionRepository } from "@/src/storage/sessionRepository";
import { openSqlClient } from "@/src/storage/sqlClient";

/** Stored data is local and changes only through the app, which invalidates its queries. */
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

/** On a full disk the app must still open, so that the user can delete sessions. */
const logRepairFailure = (error: unknown) =>
  console.warn("A storage repair failed and runs again at the next launch.", error);

/** Opens storage, repairs what a killed process left unfinished, and builds the app's singletons. */
export const createAppDependencies = async (services: Services, t: TFunction<"common">) => {
  const { audioFileStore, clock } = services;
  const [sql, preferences] = await Promise.all([
    openSqlClient(services.database),
    loadPreferences(services.keyValueStore),
  ]);

  const queryClient = createQueryClient();
  const onSessionChange = (sessionId: string) =>
    void invalidateSessionQueries(queryClient, sessionId);
  const sessionRepository = createSessionRepository({ sql, audioFileStore });
  const quotaTracker = createQuotaTracker({ preferences, clock });
  const transcriptionQueue = createTranscriptionQueue({ services, sql, onSessionChange });
  const recorder = createRecorder({
    services,
    sql,
    preferences,
    quotaTracker,
    transcriptionQueue,
    onSessionChange,
  });
  const analysisRunner = createAnalysisRunner({
    services,
    sql,
    preferences,
    onAnalysisChange: (sessionId) => void invalidateAnalysisQuery(queryClient, sessionId),
  });
  const formatters = createFormatters({
    language: services.system.getInterfaceLanguage(),
    clock,
    t,
  });

  // Deletions come first, since they free the space that the other repairs need.
  await sessionRepository.completePendingDeletions().catch(logRepairFailure);
  await recoverUnfinishedSessions({ services, sql }).catch(logRepairFailure);
  await analysisRunner.failPendingAnalyses().catch(logRepairFailure);

  return {
    services,
    sql,
    preferences,
    queryClient,
    formatters,
    sessionRepository,
    quotaTracker,
    transcriptionQueue,
    recorder,
    analysisRunner,
  };
};

export type AppDependencies = Awaited<ReturnType<typeof createAppDependencies>>;
