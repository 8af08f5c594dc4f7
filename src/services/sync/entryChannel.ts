import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { DiaryRecord } from '@/lib/entry';
import type { ApiClient } from '@/services/api/client';
import { fetchEntryPage, MAX_PUSH_SIZE, sendEntries } from '@/services/api/entries';
import type { Collection } from '@/services/storage/collection';
import type { StoredValue } from '@/services/storage/storedValue';

import type { OutboxChannel } from './channel';
import { convertToDiaryRecord, convertToEntryInput, convertToSendResult } from './entryConversion';

export const pullStateSchema = z.object({
  cursor: z.string().nullable(),
  /** Whether this phone has pulled to the end once. */
  isRestored: z.boolean(),
  /** How many of the server's entries and tombstones follow `cursor`. */
  remainingCount: z.number().default(0),
});

export type PullState = z.infer<typeof pullStateSchema>;

interface EntryChannelOptions {
  client: ApiClient;
  collection: Collection<DiaryRecord>;
  pullState: StoredValue<PullState>;
  onPulled: () => void;
}

function isSameRecord(first: DiaryRecord, second: DiaryRecord): boolean {
  return (
    shallow({ ...first, photos: null }, { ...second, photos: null }) &&
    shallow(first.photos, second.photos)
  );
}

export function createEntryChannel({
  client,
  collection,
  pullState,
  onPulled,
}: EntryChannelOptions): OutboxChannel<DiaryRecord> {
  /** Resolves to whether more pages follow. The cursor moves only after the page is stored. */
  async function pullPage(): Promise<boolean> {
    const { entries, cursor, hasMore, remainingCount } = await fetchEntryPage(
      client,
      pullState.store.getState().cursor,
    );
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    await collection.update(entriesById.keys(), (current, id) => {
      const serverEntry = entriesById.get(id);
      // An unsent version stays: its push decides, and a `stale` result brings in the server's.
      if (!serverEntry || current?.delivery) {
        return current;
      }
      const next = convertToDiaryRecord(serverEntry, current);
      // Every push comes back in the next pull, which then needs no write and no render.
      return current && next && isSameRecord(current, next) ? current : next;
    });
    await pullState.update((current) => {
      const isRestored = current.isRestored || !hasMore;
      return cursor === current.cursor && isRestored === current.isRestored
        ? current
        : { cursor, isRestored, remainingCount };
    });
    return hasMore;
  }

  return {
    name: 'entries',
    collection,
    photoPurpose: 'entry',
    batchSize: MAX_PUSH_SIZE,
    sendBatch: async (records) => {
      const results = await sendEntries(client, records.map(convertToEntryInput));
      return records.map((record, index) => convertToSendResult(record, results[index]));
    },
    pull: async () => {
      let hasMore = true;
      while (hasMore) {
        hasMore = await pullPage();
      }
      onPulled();
    },
  };
}
