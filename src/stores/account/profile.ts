import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/errors';
import {
  applyProfileChanges,
  profileChangesSchema,
  profileSchema,
  type Profile,
  type ProfileChanges,
} from '@/lib/profile';
import { renewSession } from '@/services/api/auth';
import { fetchProfile, sendProfileChanges } from '@/services/api/profile';
import type { KeyValueStorage } from '@/services/device/storage';
import { readValue, writeValue } from '@/services/storage/storedFormat';
import { createStoredValue } from '@/services/storage/storedValue';
import { createRetryingTask, type RetryingTask } from '@/services/sync/retryingTask';

import type { AccountContext } from './accountContext';
import type { Credentials } from './credentials';

const PROFILE_KEY = 'profile';
/** Rare, because a renewal writes a row of the user's, perhaps just as a queued report is sent. */
const TOKEN_RENEWAL_INTERVAL_MS = millisecondsInWeek;

const profileStateSchema = z.object({
  /** The server's profile with `pendingChanges` applied. */
  profile: profileSchema,
  pendingChanges: profileChangesSchema.nullable(),
  /** The server refused the latest name or community. Cleared by the next edit of them. */
  wasNameRefused: z.boolean().default(false),
  tokenIssuedAt: z.number(),
});

type ProfileState = z.infer<typeof profileStateSchema>;

export interface ProfileStore {
  store: StoreApi<ProfileState>;
  /** Takes effect at once, also offline, and reaches the server when it can. */
  updateProfile(changes: ProfileChanges): Promise<void>;
  /** Sends pending changes, renews the token when that is due, and fetches the profile. */
  syncTask: RetryingTask;
}

export function readProfileState(storage: KeyValueStorage): Promise<ProfileState | undefined> {
  return readValue(storage, PROFILE_KEY, profileStateSchema);
}

/** `pendingChanges` are those that were unsent when the account last signed out. */
export function writeInitialProfile(
  storage: KeyValueStorage,
  serverProfile: Profile,
  pendingChanges: ProfileChanges | null,
): Promise<void> {
  const profile = applyProfileChanges(serverProfile, pendingChanges ?? {});
  const state: ProfileState = {
    profile,
    pendingChanges,
    wasNameRefused: false,
    tokenIssuedAt: Date.now(),
  };
  return writeValue(storage, PROFILE_KEY, state);
}

export async function openProfileStore(
  { client, storage, canSync }: AccountContext,
  credentials: Credentials,
): Promise<ProfileStore> {
  const defaultValue = await readProfileState(storage);
  if (!defaultValue) {
    throw new Error(`Storage key ${PROFILE_KEY} of the signed-in account is missing`);
  }
  const state = createStoredValue({
    storage,
    key: PROFILE_KEY,
    schema: profileStateSchema,
    defaultValue,
  });

  /** A refused name is dropped, because it must never hold back a withdrawn consent. */
  async function sendAcceptableChanges(changes: ProfileChanges): Promise<Profile> {
    try {
      return await sendProfileChanges(client, changes);
    } catch (error) {
      if (!hasErrorCode(error, 'validation_error')) {
        throw error;
      }
      await state.update((current) => ({ ...current, wasNameRefused: true }));
      return sendProfileChanges(client, {
        ...changes,
        displayName: undefined,
        community: undefined,
      });
    }
  }

  async function syncProfile(): Promise<void> {
    const { pendingChanges: sentChanges, tokenIssuedAt } = state.store.getState();
    const serverProfile = await (sentChanges
      ? sendAcceptableChanges(sentChanges)
      : fetchProfile(client));
    await state.update((current) => {
      const pendingChanges = current.pendingChanges === sentChanges ? null : current.pendingChanges;
      return {
        ...current,
        pendingChanges,
        profile: applyProfileChanges(serverProfile, pendingChanges ?? {}),
      };
    });
    if (Date.now() - tokenIssuedAt > TOKEN_RENEWAL_INTERVAL_MS) {
      await credentials.replaceToken((await renewSession(client)).token);
      await state.update((current) => ({ ...current, tokenIssuedAt: Date.now() }));
    }
  }

  const syncTask = createRetryingTask({ run: syncProfile, canRun: canSync });
  return {
    store: state.store,
    syncTask,
    updateProfile: async (changes) => {
      await state.update((current) => ({
        ...current,
        profile: applyProfileChanges(current.profile, changes),
        pendingChanges: { ...current.pendingChanges, ...changes },
        wasNameRefused: current.wasNameRefused && changes.displayName === undefined,
      }));
      void syncTask.requestRun();
    },
  };
}
