import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isUnreachable } from '@/lib/errors';
import { requestAccountDeletion } from '@/services/api/account';
import type { SessionResponse } from '@/services/api/generated';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { SESSION_KEY, storedSessionSchema } from '@/services/storage/storedSession';
import { createStoredValue } from '@/services/storage/storedValue';

import { deleteAllLocalData, deleteSyncedLocalData, prepareLocalData } from './account/localData';
import { openAccount, type Account } from './account/openAccount';
import { createCodeRequestStore, type CodeRequestStore } from './codeRequest';
import type { PhoneServices } from './phoneServices';
import { createRevocations } from './revocations';

export interface SessionState {
  /** `unreadable` means that storage failed; nothing is written until `restore` succeeds. */
  status: 'loading' | 'unreadable' | 'ready';
  account: Account | null;
  /** The account that was open has been deleted, here or on another phone. */
  wasAccountDeleted: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  codeRequest: CodeRequestStore;
  /** Opens what the phone has stored. Never rejects. */
  restore(): Promise<void>;
  /** Also renews the expired session of the open account. */
  signIn(response: SessionResponse): Promise<void>;
  /** Keeps unsent work for the account's next sign-in, and wipes the rest. */
  signOut(): Promise<void>;
  /** Asks the server to delete the open account, then wipes all that the phone has of it. */
  deleteAccount(): Promise<void>;
  /** Stops timers and subscriptions, and leaves what is stored. */
  stop(): Promise<void>;
}

export function createSession(phone: PhoneServices): Session {
  const { adapters } = phone;
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    account: null,
    wasAccountDeleted: false,
  }));
  const storedSession = createStoredValue({
    storage: adapters.storage,
    key: SESSION_KEY,
    schema: storedSessionSchema,
    defaultValue: { userId: null, pendingWipes: [] },
  });
  const codeRequest = createCodeRequestStore(phone);
  const revocations = createRevocations(phone);
  const enqueue = createSerialQueue();

  /** A wipe that fails stays pending for the next start, and locks nobody out meanwhile. */
  async function runPendingWipes(): Promise<void> {
    for (const wipe of storedSession.store.getState().pendingWipes) {
      const deleteLocalData = wipe.keepsUnsentWork ? deleteSyncedLocalData : deleteAllLocalData;
      // Deletion has already revoked every token of the account.
      const removeToken = wipe.keepsUnsentWork
        ? revocations.queueSessionToken
        : adapters.tokenStore.deleteToken;
      const isSignedOut = storedSession.store.getState().userId === null;
      const results = await Promise.allSettled([
        isSignedOut && removeToken(),
        deleteLocalData(adapters, wipe.userId),
        adapters.files.deleteSharedFiles(),
      ]);
      if (results.every(({ status }) => status === 'fulfilled')) {
        await storedSession.update((current) => ({
          ...current,
          pendingWipes: current.pendingWipes.filter((other) => other !== wipe),
        }));
      }
    }
  }

  async function closeAccount(account: Account, reason: 'signedOut' | 'deleted'): Promise<void> {
    const wipe = { userId: account.id, keepsUnsentWork: reason === 'signedOut' };
    await storedSession.update(({ pendingWipes }) => ({
      userId: null,
      pendingWipes: [...pendingWipes, wipe],
    }));
    store.setState({ account: null, wasAccountDeleted: reason === 'deleted' });
    await account.close();
    await runPendingWipes();
    await codeRequest.clear();
  }

  function removeDeletedAccount(userId: string): Promise<void> {
    return enqueue(async () => {
      const { account } = store.getState();
      if (account?.id === userId) {
        await closeAccount(account, 'deleted');
      }
    });
  }

  async function openStoredAccount(): Promise<void> {
    const { userId } = storedSession.store.getState();
    const account =
      userId === null
        ? null
        : await openAccount({
            phone,
            userId,
            onAccountDeleted: () => void removeDeletedAccount(userId).catch(phone.toasts.showError),
          });
    store.setState({ status: 'ready', account, wasAccountDeleted: false });
    void account?.syncEverything();
  }

  function markUnreadable(): void {
    store.setState({ status: 'unreadable' });
  }

  async function signIn({ token, user }: SessionResponse): Promise<void> {
    const { account } = store.getState();
    if (account?.id === user.id) {
      await account.credentials.replaceToken(token);
      void account.syncEverything();
      return;
    }
    if (account) {
      await closeAccount(account, 'signedOut');
    }
    await prepareLocalData(adapters, user);
    await adapters.tokenStore.writeToken(token);
    await storedSession.update(({ pendingWipes }) => ({
      userId: user.id,
      pendingWipes: pendingWipes.filter((wipe) => wipe.userId !== user.id),
    }));
    // The code is spent and the session is stored, so a failed read is retried by `restore`.
    await openStoredAccount().catch(markUnreadable);
  }

  async function deleteAccount(account: Account): Promise<void> {
    try {
      await requestAccountDeletion(account.client);
    } catch (error) {
      if (isUnreachable(error)) {
        // Perhaps only the reply was lost. This task retries until the server says which.
        void account.profile.syncTask.requestRun();
      }
      if (!hasErrorCode(error, 'account_deleted')) {
        throw error;
      }
    }
    await removeDeletedAccount(account.id);
  }

  return {
    store,
    codeRequest,
    restore: () =>
      enqueue(async () => {
        if (store.getState().status !== 'ready') {
          await Promise.all([storedSession.load(), codeRequest.load(), phone.loadStoredData()]);
          await runPendingWipes();
          void revocations.revokeQueuedTokens();
          await openStoredAccount();
        }
      }).catch(markUnreadable),
    signIn: (response) =>
      enqueue(async () => {
        await signIn(response);
        await codeRequest.clear();
      }),
    signOut: () =>
      enqueue(async () => {
        const { account } = store.getState();
        if (account) {
          await closeAccount(account, 'signedOut');
        }
      }),
    deleteAccount: async () => {
      const { account } = store.getState();
      if (account) {
        await deleteAccount(account);
      }
    },
    stop: async () => {
      revocations.stop();
      await store.getState().account?.close();
    },
  };
}
