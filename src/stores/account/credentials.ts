import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/errors';
import type { TokenStore } from '@/services/device/storage';
import { createSerialQueue } from '@/services/storage/serialQueue';

interface CredentialsState {
  token: string | null;
  /** Pauses sync and asks for a new code; the diary stays open. */
  isExpired: boolean;
}

export interface Credentials {
  store: StoreApi<CredentialsState>;
  getToken(): Promise<string>;
  replaceToken(token: string): Promise<void>;
  markExpired(): void;
  /**
   * From now on `getToken` rejects, so that no request goes out with the next account's token.
   * Resolves when a started write has ended, so that a renewal cannot outlast a sign-out.
   */
  close(): Promise<void>;
}

export function createCredentials(tokenStore: TokenStore): Credentials {
  const store = createStore<CredentialsState>(() => ({ token: null, isExpired: false }));
  const enqueue = createSerialQueue();
  let isClosed = false;

  function markExpired(): void {
    store.setState({ isExpired: true });
  }

  /** A failed read rejects and is repeated by the next request; it is not a sign-out. */
  function loadToken(): Promise<string | null> {
    return enqueue(async () => {
      const token = isClosed ? null : await tokenStore.readToken();
      store.setState({ token });
      return token;
    });
  }

  return {
    store,
    getToken: async () => {
      const token = store.getState().token ?? (await loadToken());
      if (isClosed || token === null) {
        markExpired();
        throw new ApiError('unauthorized', 'invalid_token', 'The account has no token');
      }
      return token;
    },
    replaceToken: (token) =>
      enqueue(async () => {
        if (!isClosed) {
          await tokenStore.writeToken(token);
          store.setState({ token, isExpired: false });
        }
      }),
    markExpired,
    close: () => {
      isClosed = true;
      return enqueue(() => Promise.resolve());
    },
  };
}
