import type { NetworkMonitor, SocketConnector } from '@/services/device/network';

import { createListeners } from './listeners';

export interface SocketStandIn {
  connect: SocketConnector;
  /** Sends a server event to every open socket. A phone that is offline misses it. */
  emit(eventName: string, payload?: unknown): void;
  getOpenCount(): number;
}

export function createSocketStandIn(network: NetworkMonitor): SocketStandIn {
  const serverEvents = createListeners<{ eventName: string; payload: unknown }>();

  return {
    emit: (eventName, payload) => serverEvents.emit({ eventName, payload }),
    getOpenCount: serverEvents.getCount,
    connect() {
      const events = createListeners<{ eventName: string; payload?: unknown }>();
      let isConnected = false;
      const closeEvents = serverEvents.add((event) => isConnected && events.emit(event));
      const closeNetwork = network.subscribe((nextIsConnected) => {
        isConnected = nextIsConnected;
        // The handshake is asynchronous, so listeners added after `connect` returns get the event.
        void Promise.resolve().then(() =>
          events.emit({ eventName: nextIsConnected ? 'connect' : 'disconnect' }),
        );
      });
      return {
        on<Payload>(eventName: string, listener: (payload: Payload) => void) {
          events.add(
            (event) => event.eventName === eventName && listener(event.payload as Payload),
          );
        },
        disconnect() {
          closeEvents();
          closeNetwork();
        },
      };
    },
  };
}
