import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDependencies } from "./useDependencies";
import { useOnForeground } from "./useOnForeground";

const QUERY_KEY = ["is-online"];

/** True until the first reading arrives, so that no offline state flashes on a connected phone. */
export const useIsOnline = (): boolean => {
  const { networkMonitor } = useDependencies().services;
  const queryClient = useQueryClient();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => networkMonitor.isOnline(),
  });

  useEffect(
    () => networkMonitor.subscribe((isOnline) => queryClient.setQueryData(QUERY_KEY, isOnline)),
    [networkMonitor, queryClient],
  );
  // A suspended app receives no network events.
  useOnForeground(refetch);

  return data ?? true;
};
