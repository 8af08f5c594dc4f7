import type { OutboxRecord, PendingDelivery } from '@/lib/delivery';
import type { OutboxChannel } from '@/services/sync/channel';

export interface UnsentRecord {
  channelName: OutboxChannel['name'];
  record: OutboxRecord;
  delivery: PendingDelivery;
}

interface UnsentRecordsView {
  subscribe(listener: () => void): () => void;
  /** The same array is returned until a channel's records change. */
  listRecords(): readonly UnsentRecord[];
}

/** What the server does not have yet, across all `channels`. */
export function createUnsentRecordsView(channels: readonly OutboxChannel[]): UnsentRecordsView {
  const stores = channels.map((channel) => channel.collection.store);
  let sources: (readonly OutboxRecord[])[] = [];
  let unsentRecords: UnsentRecord[] = [];

  return {
    subscribe: (listener) => {
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    listRecords: () => {
      if (stores.some((store, index) => store.getState() !== sources[index])) {
        sources = stores.map((store) => store.getState());
        unsentRecords = channels.flatMap(({ name: channelName, collection }) =>
          collection.store
            .getState()
            .flatMap((record) =>
              record.delivery ? { channelName, record, delivery: record.delivery } : [],
            ),
        );
      }
      return unsentRecords;
    },
  };
}
