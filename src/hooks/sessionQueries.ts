import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";

import type { Session } from "@/src/domain/session";
import { computeTrend, TREND_SESSION_LIMIT } from "@/src/domain/trend";

import { useDependencies } from "./useDependencies";
import { usePreference } from "./usePreference";

// Keys start with ["session", sessionId] for one session, and with ["sessions"] for anything
// that depends on several.

const SESSION_PAGE_SIZE = 30;

export const invalidateSessionQueries = async (
  queryClient: QueryClient,
  sessionId: string,
): Promise<void> => {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ["session", sessionId] }),
    queryClient.invalidateQueries({ queryKey: ["sessions"] }),
  ]);
};

export const useSessionOverview = (sessionId: string) => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["session", sessionId, "overview"],
    queryFn: () => sessionRepository.getSessionOverview(sessionId),
  });
};

export const useWordsAndPauses = (sessionId: string) => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["session", sessionId, "words-and-pauses"],
    queryFn: () => sessionRepository.getWordsAndPauses(sessionId),
  });
};

export const useSessionDetail = (sessionId: string) => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["session", sessionId, "detail"],
    queryFn: () => sessionRepository.getSessionDetail(sessionId),
  });
};

const joinPages = ({ pages }: InfiniteData<Session[]>) => pages.flat();

/** The sessions loaded so far, newest first. `fetchNextPage` loads more. */
export const useSessionList = () => {
  const { sessionRepository } = useDependencies();
  return useInfiniteQuery({
    queryKey: ["sessions", "pages"],
    queryFn: ({ pageParam: offset }) =>
      sessionRepository.listSessions({ offset, limit: SESSION_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === SESSION_PAGE_SIZE ? lastOffset + SESSION_PAGE_SIZE : null,
    select: joinPages,
  });
};

export const useLatestSession = () => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["sessions", "latest"],
    queryFn: async () =>
      (await sessionRepository.listSessions({ offset: 0, limit: 1 })).at(0) ?? null,
  });
};

/** The trend in the practice language; null until a session in it has a rate. */
export const useTrend = () => {
  const { sessionRepository } = useDependencies();
  const [language] = usePreference("language");
  return useQuery({
    queryKey: ["sessions", "trend", language],
    queryFn: () => sessionRepository.listTrendSessions(language, TREND_SESSION_LIMIT),
    select: computeTrend,
  });
};

export const useSessionComparison = ({ id, language, sensitivity }: Session) => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["sessions", "comparison", id, language, sensitivity],
    queryFn: () => sessionRepository.getSessionComparison({ id, language, sensitivity }),
  });
};

/** The best test score with the current language and sensitivity. */
export const useBestTestScore = () => {
  const { sessionRepository } = useDependencies();
  const [language] = usePreference("language");
  const [sensitivity] = usePreference("sensitivity");
  return useQuery({
    queryKey: ["sessions", "best-test-score", language, sensitivity],
    queryFn: () => sessionRepository.getBestTestScore({ language, sensitivity }),
  });
};

export const useStorageUsage = () => {
  const { sessionRepository } = useDependencies();
  return useQuery({
    queryKey: ["sessions", "storage-usage"],
    queryFn: () => sessionRepository.getStorageUsage(),
  });
};

export const useRenameSession = (sessionId: string) => {
  const { sessionRepository } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (title: string) => sessionRepository.renameSession(sessionId, title),
    onSuccess: () => invalidateSessionQueries(queryClient, sessionId),
  });
};

// A deletion can fail after its rows are gone, so both deletions also invalidate on failure.

export const useDeleteSession = () => {
  const { sessionRepository } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (session: Session) => sessionRepository.deleteSession(session),
    onSettled: (_result, _error, session) => invalidateSessionQueries(queryClient, session.id),
  });
};

export const useDeleteAllSessions = () => {
  const { sessionRepository } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sessionRepository.deleteAllSessions(),
    onSettled: () =>
      Promise.all([
        queryClient.resetQueries({ queryKey: ["session"] }),
        queryClient.invalidateQueries({ queryKey: ["sessions"] }),
      ]),
  });
};
