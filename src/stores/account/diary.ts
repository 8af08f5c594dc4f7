import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEW_DELIVERY } from '@/lib/delivery';
import {
  diaryRecordSchema,
  getDiarySortKey,
  getNextUpdatedAt,
  type DiaryRecord,
  type Entry,
  type EntryContent,
} from '@/lib/entry';
import { getSpeciesKey } from '@/lib/species';
import { RECORDS_PREFIX } from '@/services/storage/accountStorage';
import { openCollection, type Collection } from '@/services/storage/collection';
import { openStoredValue } from '@/services/storage/storedValue';
import type { OutboxChannel } from '@/services/sync/channel';
import { downloadMissingPhotos, type DownloadProgress } from '@/services/sync/downloadPhotos';
import { createEntryChannel, pullStateSchema, type PullState } from '@/services/sync/entryChannel';
import { createRetryingTask, type RetryingTask } from '@/services/sync/retryingTask';

import type { AccountContext } from './accountContext';

export interface Diary {
  collection: Collection<DiaryRecord>;
  channel: OutboxChannel<DiaryRecord>;
  pullState: StoreApi<PullState>;
  photoProgress: StoreApi<DownloadProgress | null>;
  photoTask: RetryingTask;
  /** The entry last created on this phone, until the Diary has shown it. */
  unseenEntryId: StoreApi<string | null>;
  /** Newest first. The same array is returned until the diary changes. */
  listEntries(): readonly Entry[];
  /** Creates or replaces the entry with `content.id`, and resolves once it is in storage. */
  saveEntry(content: EntryContent): Promise<void>;
  /** Resolves to the function that undoes the deletion. */
  deleteEntry(id: string): Promise<() => Promise<void>>;
  /** Gives `speciesId` to every entry whose free text has `speciesKey`. */
  matchSpecies(speciesKey: string, speciesId: number): Promise<void>;
}

function createVersion(content: EntryContent, previous: DiaryRecord | undefined): Entry {
  // A photo may have been uploaded or downloaded while the entry was open in the form.
  const photos = content.photos.map(
    (photo) =>
      previous?.photos.find(({ fileName, key }) =>
        photo.fileName === null ? key === photo.key : fileName === photo.fileName,
      ) ?? photo,
  );
  return {
    ...content,
    photos,
    deleted: false,
    updatedAt: getNextUpdatedAt(previous?.updatedAt, Date.now()),
    delivery: NEW_DELIVERY,
  };
}

export async function openDiary({
  client,
  storage,
  photoDirectory,
  requestSync,
  canSync,
}: AccountContext): Promise<Diary> {
  const collection = await openCollection({
    storage,
    name: `${RECORDS_PREFIX}entries`,
    schema: diaryRecordSchema,
    getSortKey: getDiarySortKey,
  });
  const pullState = await openStoredValue<PullState>({
    storage,
    key: 'entryPullState',
    schema: pullStateSchema,
    defaultValue: { cursor: null, isRestored: false, remainingCount: 0 },
  });
  const photoProgress = createStore<DownloadProgress | null>(() => null);
  const photoTask = createRetryingTask({
    run: () =>
      downloadMissingPhotos({ client, collection, photoDirectory, progress: photoProgress }),
    canRun: canSync,
  });
  const unseenEntryId = createStore<string | null>(() => null);
  const entriesByRecords = new WeakMap<readonly DiaryRecord[], readonly Entry[]>();

  function listEntries(): readonly Entry[] {
    const records = collection.store.getState();
    const entries = entriesByRecords.get(records) ?? records.filter((record) => !record.deleted);
    entriesByRecords.set(records, entries);
    return entries;
  }

  const updateAndSync: Collection<DiaryRecord>['update'] = async (ids, getNextRecord) => {
    await collection.update(ids, getNextRecord);
    void requestSync();
  };

  return {
    collection,
    channel: createEntryChannel({ client, collection, pullState, onPulled: photoTask.requestRun }),
    pullState: pullState.store,
    photoProgress,
    photoTask,
    unseenEntryId,
    listEntries,
    saveEntry: async (content) => {
      const isNew = !collection.getRecord(content.id);
      // Parsing guarantees that what is written can be read at the next start.
      await updateAndSync([content.id], (current) =>
        diaryRecordSchema.parse(createVersion(content, current)),
      );
      if (isNew) {
        unseenEntryId.setState(content.id, true);
      }
    },
    deleteEntry: async (id) => {
      let entry: DiaryRecord | undefined;
      let tombstone: DiaryRecord | undefined;
      await updateAndSync([id], (current) => {
        entry = current;
        tombstone = {
          id,
          deleted: true,
          photos: [],
          updatedAt: getNextUpdatedAt(current?.updatedAt, Date.now()),
          delivery: NEW_DELIVERY,
        };
        return tombstone;
      });
      return () =>
        updateAndSync([id], (current) => {
          // Another phone's newer edit may have brought the entry back already.
          const isDeleted = !current || current.deleted;
          return isDeleted && entry && !entry.deleted
            ? createVersion(entry, current ?? tombstone)
            : current;
        });
    },
    matchSpecies: (speciesKey, speciesId) => {
      const ids = listEntries()
        .filter((entry) => getSpeciesKey(entry) === speciesKey)
        .map((entry) => entry.id);
      return updateAndSync(ids, (current) =>
        current && !current.deleted
          ? createVersion({ ...current, speciesId, speciesText: null }, current)
          : current,
      );
    },
  };
}
