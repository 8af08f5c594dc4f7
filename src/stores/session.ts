import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { revokeSession } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import type { SessionResponse } from '@/services/api/generated';
import { createAccountStorage } from '@/services/storage/accountStorage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { createStoredValue } from '@/services/storage/storedValue';

import { deleteAllLocalData, deleteSyncedLocalData } from './account/localData';
import { openAccount, type Account } from './account/openAccount';
import { writeInitialProfile } from './account/profile';
import type { PhoneServices } from './phoneServices';

const storedSessionSchema = z.object({
  userId: z.string().nullable(),
  /** Stays until the wipe has finished, so that a kill cannot leave data behind. */
  pendingWipe: z.object({ userId: z.string(), keepsUnsentWork: z.boolean() }).nullable(),
});

export interface SessionState {
  /** `unreadable` means that storage failed; nothing is written until `restore` succeeds. */
  status: 'loading' | 'unreadable' | 'ready';
  account: Account | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens what the phone has stored. Never rejects. */
  restore(): Promise<void>;
  /** Also renews the expired session of the open account. */
  signIn(response: SessionResponse): Promise<void>;
  /** Keeps unsent work for the account's next sign-in, and wipes the rest. */
  signOut(): Promise<void>;
  /** Wipes everything of an account that the server has deleted. */
  removeDeletedAccount(userId: string): Promise<void>;
}

export function createSession(phone: PhoneServices): Session {
  const { adapters } = phone;
  const store = createStore<SessionState>(() => ({ status: 'loading', account: null }));
  const storedSession = createStoredValue({
    storage: adapters.storage,
    key: 'session',
    schema: storedSessionSchema,
    defaultValue: { userId: null, pendingWipe: null },
  });
  const enqueue = createSerialQueue();

  async function finishPendingWipe(): Promise<void> {
    const { pendingWipe } = storedSession.store.getState();
    if (pendingWipe) {
      await adapters.tokenStore.deleteToken();
      await (pendingWipe.keepsUnsentWork ? deleteSyncedLocalData : deleteAllLocalData)(
        adapters,
        pendingWipe.userId,
      );
      await adapters.files.deleteSharedFiles();
      await storedSession.update((current) => ({ ...current, pendingWipe: null }));
    }
  }

  async function closeAccount(account: Account, keepsUnsentWork: boolean): Promise<void> {
    await storedSession.update(() => ({
      userId: null,
      pendingWipe: { userId: account.id, keepsUnsentWork },
    }));
    store.setState({ account: null });
    await account.close();
    await finishPendingWipe();
  }

  async function signOutAccount(account: Account): Promise<void> {
    const token = await account.credentials.getToken().catch(() => null);
    await closeAccount(account, true);
    if (token !== null) {
      // Without signal the revocation fails; the token has left the phone and expires unused.
      const client = createApiClient({
        apiUrl: adapters.apiUrl,
        httpAdapter: adapters.httpAdapter,
        getToken: async () => token,
        onSettled: phone.connectivity.recordRequestOutcome,
      });
      void revokeSession(client).catch(() => undefined);
    }
  }

  function removeDeletedAccount(userId: string): Promise<void> {
    return enqueue(async () => {
      const { account } = store.getState();
      if (account?.id === userId) {
        await closeAccount(account, false);
      }
    });
  }

  function openUserAccount(userId: string): Promise<Account> {
    return openAccount({
      phone,
      userId,
      onAccountDeleted: () => void removeDeletedAccount(userId).catch(phone.toasts.showError),
    });
  }

  function publishAccount(account: Account | null): void {
    store.setState({ status: 'ready', account });
    void account?.syncEverything();
  }

  return {
    store,
    restore: () =>
      enqueue(async () => {
        if (store.getState().status === 'ready') {
          return;
        }
        try {
          await Promise.all([storedSession.load(), phone.loadStoredData()]);
          await finishPendingWipe();
          const { userId } = storedSession.store.getState();
          publishAccount(userId === null ? null : await openUserAccount(userId));
        } catch {
          store.setState({ status: 'unreadable' });
        }
      }),
    signIn: ({ token, user }) =>
      enqueue(async () => {
        const { account } = store.getState();
        if (account?.id === user.id) {
          await account.credentials.replaceToken(token);
          publishAccount(account);
          return;
        }
        await (account ? signOutAccount(account) : finishPendingWipe());
        await adapters.tokenStore.writeToken(token);
        await writeInitialProfile(createAccountStorage(adapters.storage, user.id), user);
        await storedSession.update(() => ({ userId: user.id, pendingWipe: null }));
        publishAccount(await openUserAccount(user.id));
      }),
    signOut: () =>
      enqueue(async () => {
        const { account } = store.getState();
        if (account) {
          await signOutAccount(account);
        }
      }),
    removeDeletedAccount,
  };
}
