import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/errors';
import type { TokenStore } from '@/services/device/storage';

export interface Credentials {
  /** `isExpired` pauses sync and asks for a new code; the diary stays open. */
  store: StoreApi<{ token: string | null; isExpired: boolean }>;
  getToken(): Promise<string>;
  replaceToken(token: string): Promise<void>;
  markExpired(): void;
  /** From now on `getToken` rejects, so that no request goes out with the next account's token. */
  close(): void;
}

export function createCredentials(tokenStore: TokenStore): Credentials {
  const store = createStore(() => ({ token: null as string | null, isExpired: false }));
  let isClosed = false;

  function markExpired(): void {
    store.setState({ isExpired: true });
  }

  return {
    store,
    getToken: async () => {
      // A failed read rejects here and is repeated by the next request; it is not a sign-out.
      const token = store.getState().token ?? (await tokenStore.readToken());
      if (isClosed || token === null) {
        markExpired();
        throw new ApiError('unauthorized', 'invalid_token', 'The account has no token');
      }
      store.setState({ token });
      return token;
    },
    replaceToken: async (token) => {
      if (!isClosed) {
        await tokenStore.writeToken(token);
        store.setState({ token, isExpired: false });
      }
    },
    markExpired,
    close: () => {
      isClosed = true;
    },
  };
}
