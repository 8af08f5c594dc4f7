import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's own reachability check would keep requesting a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that requests are still tried.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
