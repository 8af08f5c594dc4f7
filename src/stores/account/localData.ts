/** Moves an account's data on and off the phone. Every function is safe to repeat after a kill. */
import { z } from 'zod';

import { outboxRecordSchema, type OutboxRecord } from '@/lib/delivery';
import type { Photo } from '@/lib/photo';
import { profileChangesSchema, type Profile } from '@/lib/profile';
import type { Adapters } from '@/services/device/adapters';
import type { PhotoDirectory } from '@/services/device/files';
import type { KeyValueStorage } from '@/services/device/storage';
import {
  createAccountStorage,
  DRAFTS_KEY,
  listAccountIds,
  RECORDS_PREFIX,
} from '@/services/storage/accountStorage';
import { openCollection } from '@/services/storage/collection';
import { readValue, writeValue } from '@/services/storage/storedFormat';

import { openDrafts } from './drafts';
import { readProfileState, writeInitialProfile } from './profile';

/** Exists only while a signed-out account has unsent work on the phone. */
const SIGNED_OUT_PROFILE_KEY = 'signedOutProfile';

const signedOutProfileSchema = z.object({
  email: z.string(),
  pendingChanges: profileChangesSchema.nullable(),
});

function readSignedOutProfile(
  storage: KeyValueStorage,
): Promise<z.infer<typeof signedOutProfileSchema> | undefined> {
  return readValue(storage, SIGNED_OUT_PROFILE_KEY, signedOutProfileSchema);
}

export async function deleteUnusedPhotoFiles(
  photoDirectory: PhotoDirectory,
  usedPhotos: readonly Photo[],
): Promise<void> {
  const usedFileNames = new Set(usedPhotos.map((photo) => photo.fileName));
  const fileNames = await photoDirectory.listFileNames();
  await photoDirectory.deleteFiles(fileNames.filter((fileName) => !usedFileNames.has(fileName)));
}

export async function deleteAllLocalData(adapters: Adapters, userId: string): Promise<void> {
  const storage = createAccountStorage(adapters.storage, userId);
  await deleteUnusedPhotoFiles(await adapters.files.openPhotoDirectory(userId), []);
  await storage.multiRemove(await storage.getAllKeys());
}

/** Resolves to the records that remain, from every outbox collection. */
async function deleteSyncedRecords(storage: KeyValueStorage): Promise<OutboxRecord[]> {
  const bucketKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(RECORDS_PREFIX));
  let unsentRecords: OutboxRecord[] = [];
  for (const name of new Set(bucketKeys.map((key) => key.slice(0, key.lastIndexOf('/'))))) {
    const { store, update } = await openCollection({
      storage,
      name,
      schema: outboxRecordSchema.loose(),
      getSortKey: (record) => record.id,
    });
    const syncedIds = store.getState().flatMap(({ id, delivery }) => (delivery ? [] : id));
    await update(syncedIds, () => undefined);
    unsentRecords = unsentRecords.concat(store.getState());
  }
  return unsentRecords;
}

/** Keeps unsent records, drafts, their photos and profile changes for the next sign-in. */
export async function deleteSyncedLocalData(adapters: Adapters, userId: string): Promise<void> {
  const storage = createAccountStorage(adapters.storage, userId);
  const profileState = await readProfileState(storage);
  if (profileState) {
    const { profile, pendingChanges } = profileState;
    await writeValue(storage, SIGNED_OUT_PROFILE_KEY, { email: profile.email, pendingChanges });
  }
  // The pull cursor goes before the records, or the next sign-in would not restore them.
  await storage.multiRemove(
    (await storage.getAllKeys()).filter(
      (key) =>
        !key.startsWith(RECORDS_PREFIX) && key !== DRAFTS_KEY && key !== SIGNED_OUT_PROFILE_KEY,
    ),
  );

  const unsentRecords = await deleteSyncedRecords(storage);
  await deleteUnusedPhotoFiles(await adapters.files.openPhotoDirectory(userId), [
    ...(await openDrafts(storage)).listPhotos(),
    ...unsentRecords.flatMap((record) => record.photos),
  ]);

  const drafts = await readValue(storage, DRAFTS_KEY, z.record(z.string(), z.unknown()));
  const hasUnsentWork =
    unsentRecords.length > 0 ||
    Object.keys(drafts ?? {}).length > 0 ||
    Boolean((await readSignedOutProfile(storage))?.pendingChanges);
  if (!hasUnsentWork) {
    await deleteAllLocalData(adapters, userId);
  }
}

/** An email gets a new account only after its previous one was deleted, wherever that happened. */
async function deleteReplacedAccounts(adapters: Adapters, user: Profile): Promise<void> {
  for (const userId of await listAccountIds(adapters.storage)) {
    // Another account's unreadable value must not keep `user` from signing in.
    const owner = await readSignedOutProfile(createAccountStorage(adapters.storage, userId)).catch(
      () => undefined,
    );
    if (userId !== user.id && owner?.email === user.email) {
      await deleteAllLocalData(adapters, userId);
    }
  }
}

/** Writes what `openAccount` needs, and takes over what `user` left at sign-out. */
export async function prepareLocalData(adapters: Adapters, user: Profile): Promise<void> {
  await deleteReplacedAccounts(adapters, user);
  const storage = createAccountStorage(adapters.storage, user.id);
  // After an interrupted wipe or sign-in, the changes are still in the full profile.
  const previous = (await readProfileState(storage)) ?? (await readSignedOutProfile(storage));
  await writeInitialProfile(storage, user, previous?.pendingChanges ?? null);
  await storage.multiRemove([SIGNED_OUT_PROFILE_KEY]);
}
