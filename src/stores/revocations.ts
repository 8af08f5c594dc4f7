import { ApiError } from '@/lib/errors';
import { revokeSession } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { createRetryingTask } from '@/services/sync/retryingTask';

import type { PhoneServices } from './phoneServices';

/** Keeps the value under the 2 KB that secure storage guarantees. Older tokens expire unused. */
const MAX_TOKEN_COUNT = 5;
const TOKEN_SEPARATOR = ' ';

/**
 * Revokes the tokens of signed-out accounts, at once or when signal returns. They wait in a
 * secure storage item that no account reads, and are sent with no other request.
 */
interface Revocations {
  /** Moves the session's token, if there is one, out of `tokenStore` and into the queue. */
  queueSessionToken(): Promise<void>;
  /** Never rejects. A failure is retried with the outbox's backoff. */
  revokeQueuedTokens(): Promise<void>;
  stop(): void;
}

export function createRevocations({ adapters, connectivity }: PhoneServices): Revocations {
  const { apiUrl, httpAdapter, tokenStore, revocationTokenStore } = adapters;
  const enqueue = createSerialQueue();

  async function readTokens(): Promise<string[]> {
    return (await revocationTokenStore.readToken())?.split(TOKEN_SEPARATOR) ?? [];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return enqueue(async () => {
      const tokens = getNextTokens(await readTokens()).slice(-MAX_TOKEN_COUNT);
      await (tokens.length > 0
        ? revocationTokenStore.writeToken(tokens.join(TOKEN_SEPARATOR))
        : revocationTokenStore.deleteToken());
    });
  }

  async function revokeToken(token: string): Promise<void> {
    const client = createApiClient({
      apiUrl,
      httpAdapter,
      getToken: async () => token,
      onSettled: connectivity.recordRequestOutcome,
    });
    try {
      await revokeSession(client);
    } catch (error) {
      const isAlreadyInvalid = error instanceof ApiError && error.kind === 'unauthorized';
      if (!isAlreadyInvalid) {
        throw error;
      }
    }
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  const task = createRetryingTask({
    run: async () => {
      for (const token of await readTokens()) {
        await revokeToken(token);
      }
    },
    canRun: () => connectivity.store.getState().isConnected,
  });
  const unsubscribe = connectivity.store.subscribe((state, previous) => {
    if (state.isConnected && !previous.isConnected) {
      void task.requestRun();
    }
  });

  return {
    queueSessionToken: async () => {
      const token = await tokenStore.readToken();
      if (token !== null) {
        await updateTokens((tokens) => [...tokens, token]);
      }
      await tokenStore.deleteToken();
      void task.requestRun();
    },
    revokeQueuedTokens: task.requestRun,
    stop: () => {
      unsubscribe();
      task.stop();
    },
  };
}
