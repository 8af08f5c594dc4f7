import { io } from 'socket.io-client';

import type { SocketConnector } from './network';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const TOKEN_ERROR_CODES = ['invalid_token', 'account_deleted'];

export const connectSocket: SocketConnector = ({ url, token }) => {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: INITIAL_DELAY_MS,
    reconnectionDelayMax: MAX_DELAY_MS,
  });
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries after transport failures only, not after a refusal or a server-side close.
  function scheduleReconnect(): void {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(() => socket.connect(), delayMs * (0.5 + Math.random() / 2));
  }

  socket.on('connect', () => {
    retryCount = 0;
  });
  socket.on('connect_error', (error) => {
    if (!socket.active && !TOKEN_ERROR_CODES.includes(error.message)) scheduleReconnect();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect();
  });

  return {
    on(eventName, listener) {
      socket.on(eventName, listener);
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
};
