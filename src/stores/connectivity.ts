import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnreachable } from '@/lib/errors';
import type { Adapters } from '@/services/device/adapters';

export interface ConnectivityState {
  /** What the system says about its network. */
  isConnected: boolean;
  /** Whether the latest request got any answer. */
  isServerReachable: boolean;
  isForeground: boolean;
}

export interface Connectivity {
  store: StoreApi<ConnectivityState>;
  recordRequestOutcome(error: unknown): void;
  stop(): void;
}

export function createConnectivity({
  network,
  system,
}: Pick<Adapters, 'network' | 'system'>): Connectivity {
  const store = createStore<ConnectivityState>(() => ({
    isConnected: true,
    isServerReachable: true,
    isForeground: true,
  }));
  const unsubscribers = [
    network.subscribe((isConnected) => store.setState({ isConnected })),
    system.subscribeToAppState((isForeground) => store.setState({ isForeground })),
  ];
  return {
    store,
    recordRequestOutcome: (error) => store.setState({ isServerReachable: !isUnreachable(error) }),
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
