export interface NetworkMonitor {
  /** Calls `listener` with the current state and with every change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface RealtimeSocket {
  on<Payload>(eventName: string, listener: (payload: Payload) => void): void;
  disconnect(): void;
}

/** Opens a Socket.IO connection that reconnects with backoff and emits `connect` each time. */
export type SocketConnector = (options: { url: string; token: string }) => RealtimeSocket;
