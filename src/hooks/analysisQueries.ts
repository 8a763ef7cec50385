import { type QueryClient, useMutation, useQuery } from "@tanstack/react-query";

import { useDependencies } from "./useDependencies";

const getQueryKey = (sessionId: string) => ["session", sessionId, "analysis"];

/** Leaves the session's other queries alone, since a reload recomputes the whole debrief. */
export const invalidateAnalysisQuery = (queryClient: QueryClient, sessionId: string) =>
  queryClient.invalidateQueries({ queryKey: getQueryKey(sessionId) });

export const useAnalysis = (sessionId: string) => {
  const { analysisRunner } = useDependencies();
  return useQuery({
    queryKey: getQueryKey(sessionId),
    queryFn: () => analysisRunner.getAnalysis(sessionId),
  });
};

export const useRunAnalysis = () =>
  useMutation({ mutationFn: useDependencies().analysisRunner.runAnalysis });
