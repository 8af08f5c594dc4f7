import { getAdapter, type AxiosAdapter } from 'axios';

import { connectSocket as connectRealSocket } from '@/services/device/connectSocket';
import type { RealtimeSocket, SocketConnector } from '@/services/device/network';

import { decrementFault, matchesFault, sendWithFault } from '../../standIns/faults';
import { createNetworkStandIn } from '../../standIns/network';
import { observePreviewState, updatePreviewState, usePreviewState } from '../state';

const browserAdapter = getAdapter('xhr');

export const network = createNetworkStandIn();

/** Down while the phone is offline, and while every request fails. */
const socketLink = createNetworkStandIn();

observePreviewState(({ isOffline, fault }) => {
  network.setConnected(!isOffline);
  socketLink.setConnected(
    !isOffline && !(fault && !fault.route && fault.requestCount === undefined),
  );
});

export const httpAdapter: AxiosAdapter = network.wrapHttpAdapter((config) => {
  const { fault } = usePreviewState.getState();
  if (!fault || !matchesFault(fault, config)) return browserAdapter(config);
  updatePreviewState({ fault: decrementFault(fault) });
  return sendWithFault(browserAdapter, config, fault.kind);
});

export const connectSocket: SocketConnector = (options) => {
  const registrations: ((socket: RealtimeSocket) => void)[] = [];
  let socket: RealtimeSocket | null = null;

  const unsubscribe = socketLink.subscribe((isConnected) => {
    socket?.disconnect();
    socket = isConnected ? connectRealSocket(options) : null;
    for (const register of registrations) if (socket) register(socket);
  });

  return {
    on(eventName, listener) {
      registrations.push((nextSocket) => nextSocket.on(eventName, listener));
      socket?.on(eventName, listener);
    },
    disconnect() {
      unsubscribe();
      socket?.disconnect();
    },
  };
};
