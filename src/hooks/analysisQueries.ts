import { useMutation, useQuery } from "@tanstack/react-query";

import { useDependencies } from "./useDependencies";

export const useAnalysis = (sessionId: string) => {
  const { analysisRunner } = useDependencies();
  return useQuery({
    queryKey: ["session", sessionId, "analysis"],
    queryFn: () => analysisRunner.getAnalysis(sessionId),
  });
};

export const useRunAnalysis = () =>
  useMutation({ mutationFn: useDependencies().analysisRunner.runAnalysis });
