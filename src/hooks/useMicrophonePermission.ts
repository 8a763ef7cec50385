import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDependencies } from "./useDependencies";
import { useOnForeground } from "./useOnForeground";

const QUERY_KEY = ["microphone-permission"];

/** Tracks the permission, also when it changes in the system's settings. Undefined while loading. */
export const useMicrophonePermission = () => {
  const { microphone } = useDependencies().services;
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => microphone.getPermission(),
    staleTime: 0,
  });
  useOnForeground(refetch);

  const requestPermission = async () => {
    const nextPermission = await microphone.requestPermission();
    queryClient.setQueryData(QUERY_KEY, nextPermission);
    return nextPermission;
  };

  return { permission, requestPermission, refreshPermission: refetch };
};
