import { z } from 'zod';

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
});

export type PullState = z.infer<typeof pullStateSchema>;

interface EntryChannelOptions {
  client: ApiClient;
  collection: Collection<DiaryRecord>;
  pullState: StoredValue<PullState>;
  onPulled: () => void;
}

export function createEntryChannel({
  client,
  collection,
  pullState,
  onPulled,
}: EntryChannelOptions): OutboxChannel<DiaryRecord> {
  /** Resolves to whether more pages follow. The cursor moves only after the page is stored. */
  async function pullPage(): Promise<boolean> {
    const { entries, cursor, hasMore } = await fetchEntryPage(
      client,
      pullState.store.getState().cursor,
    );
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    await collection.update(entriesById.keys(), (current, id) => {
      const serverEntry = entriesById.get(id);
      // An unsent version stays: its push decides, and a `stale` result brings in the server's.
      return !serverEntry || current?.delivery
        ? current
        : convertToDiaryRecord(serverEntry, current);
    });
    await pullState.update((current) => {
      const isRestored = current.isRestored || !hasMore;
      return cursor === current.cursor && isRestored === current.isRestored
        ? current
        : { cursor, isRestored };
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
