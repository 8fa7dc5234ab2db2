import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import type { NetworkState } from "expo-network";

import type { NetworkMonitor } from "./types";

/** Ignores `isConnected`, which Android sets to false for a transport that it does not recognize. */
function isOnline(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      listener(isOnline(state));
    });
    // Android emits no event to a new listener.
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateStale) listener(isOnline(state));
    });

    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
