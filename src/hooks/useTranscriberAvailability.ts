import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { Language } from "@/src/domain/language";
import type { TranscriberAvailability } from "@/src/services/transcriber/transcriber";

import { useDependencies } from "./useDependencies";
import { useOnForeground } from "./useOnForeground";

/** Android can install a language in the background, and sends no event when it is done. */
const INSTALLATION_POLL_INTERVAL_MS = 5000;

/** Tracks whether `language` can be transcribed, with the requests that make it available. */
export const useTranscriberAvailability = (language: Language) => {
  const { services, transcriptionQueue } = useDependencies();
  const { transcriber } = services;
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: ["transcriber-availability"] });

  const permissionRequest = useMutation({
    mutationFn: () => transcriber.requestPermission(),
    onSettled: refresh,
  });
  const download = useMutation({
    // A new key resets the mutation, so that its status never describes another language.
    mutationKey: ["transcriber-download", language],
    mutationFn: () => transcriber.downloadLanguage(language),
    onSettled: refresh,
  });
  const { data: reportedAvailability } = useQuery({
    queryKey: ["transcriber-availability", language],
    queryFn: () => transcriber.getAvailability(language),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      download.isSuccess && state.data === "language-not-installed"
        ? INSTALLATION_POLL_INTERVAL_MS
        : false,
  });

  // Only a failed request shows that the service is disabled. That result is stale once the user
  // has left the app, possibly to enable the service.
  const isServiceDisabled = useStore(
    transcriptionQueue.store,
    (state) => state.lastUnavailability === "service-disabled",
  );
  useOnForeground(() => {
    transcriptionQueue.store.setState({ lastUnavailability: null });
    void refresh();
  });

  /** Undefined while loading. */
  const availability: TranscriberAvailability | undefined =
    reportedAvailability === "available" && isServiceDisabled
      ? "service-disabled"
      : reportedAvailability;

  return { availability, permissionRequest, download };
};
