import type { AxiosAdapter } from 'axios';

import type { NetworkMonitor } from '@/services/device/network';

import { sendWithFault } from './faults';
import { createListeners } from './listeners';

export interface NetworkStandIn extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
  /** Returns an adapter whose requests fail while the phone is offline. */
  wrapHttpAdapter(httpAdapter: AxiosAdapter): AxiosAdapter;
}

export function createNetworkStandIn(): NetworkStandIn {
  const listeners = createListeners<boolean>();
  let isConnected = true;

  return {
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      if (nextIsConnected === isConnected) return;
      isConnected = nextIsConnected;
      listeners.emit(isConnected);
    },
    subscribe(listener) {
      listener(isConnected);
      return listeners.add(listener);
    },
    wrapHttpAdapter: (httpAdapter) => (config) =>
      sendWithFault(httpAdapter, config, isConnected ? null : 'unreachable'),
  };
}
