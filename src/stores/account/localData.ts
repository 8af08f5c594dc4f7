/** Removes an account's data from the phone. Every function is safe to repeat after a kill. */
import { outboxRecordSchema } from '@/lib/delivery';
import type { Photo } from '@/lib/photo';
import type { Adapters } from '@/services/device/adapters';
import type { PhotoDirectory } from '@/services/device/files';
import {
  createAccountStorage,
  DRAFTS_KEY,
  RECORDS_PREFIX,
} from '@/services/storage/accountStorage';
import { openCollection } from '@/services/storage/collection';

import { openDrafts } from './drafts';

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
  await storage.multiRemove(await storage.getAllKeys());
  await deleteUnusedPhotoFiles(await adapters.files.openPhotoDirectory(userId), []);
}

/** Keeps unsent records and drafts, with their photos, for the account's next sign-in. */
export async function deleteSyncedLocalData(adapters: Adapters, userId: string): Promise<void> {
  const storage = createAccountStorage(adapters.storage, userId);
  const keys = await storage.getAllKeys();
  // The pull cursor goes before the records, or the next sign-in would not restore them.
  await storage.multiRemove(
    keys.filter((key) => !key.startsWith(RECORDS_PREFIX) && key !== DRAFTS_KEY),
  );

  const keptPhotos = (await openDrafts(storage)).listPhotos();
  const bucketKeys = keys.filter((key) => key.startsWith(RECORDS_PREFIX));
  for (const name of new Set(bucketKeys.map((key) => key.slice(0, key.lastIndexOf('/'))))) {
    const collection = await openCollection({
      storage,
      name,
      schema: outboxRecordSchema.loose(),
      getSortKey: () => '',
    });
    const syncedIds = collection.store
      .getState()
      .flatMap(({ id, delivery }) => (delivery ? [] : id));
    await collection.update(syncedIds, () => undefined);
    keptPhotos.push(...collection.store.getState().flatMap((record) => record.photos));
  }
  await deleteUnusedPhotoFiles(await adapters.files.openPhotoDirectory(userId), keptPhotos);
}
