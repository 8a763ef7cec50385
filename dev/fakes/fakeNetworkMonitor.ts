import type { NetworkMonitor } from "@/src/services/network-monitor/networkMonitor";

import { createListeners } from "./listeners";

export type FakeNetworkMonitor = NetworkMonitor & { setOnline(isOnline: boolean): void };

export const createFakeNetworkMonitor = (): FakeNetworkMonitor => {
  const listeners = createListeners<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: listeners.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.emit(isOnline);
    },
  };
};
