import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "./networkMonitor";

const hasInternetAccess = (state: NetworkState) => state.isInternetReachable === true;

export const createNativeNetworkMonitor = (): NetworkMonitor => ({
  isOnline: async () => hasInternetAccess(await getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(hasInternetAccess(state)));
    return () => subscription.remove();
  },
});
