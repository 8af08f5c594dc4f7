import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDeliveryDue, NEW_DELIVERY, type OutboxRecord } from '@/lib/delivery';
import type { ApiClient } from '@/services/api/client';
import type { PhotoDirectory } from '@/services/device/files';

import type { OutboxChannel } from './channel';
import { pushRecords, type PushContext } from './pushRecords';
import { createRetryingTask, type RetryingTask } from './retryingTask';

export interface Outbox {
  channels: readonly OutboxChannel[];
  inFlightIds: StoreApi<ReadonlySet<string>>;
  /** Sends what is due and pulls. Resolves when that has ended, and never rejects. */
  syncDueRecords(): Promise<void>;
  /** The same for a reconnect or a user's request: also sends what is backing off or "failed". */
  syncAllRecords(): Promise<void>;
  /** The manual retry of one record, also of a rejected one. */
  retryRecord(id: string): Promise<void>;
  stop(): void;
}

interface OutboxOptions {
  channels: readonly OutboxChannel[];
  client: ApiClient;
  photoDirectory: PhotoDirectory;
  canSync: () => boolean;
}

/** Overdue records are left out: what stopped their run has scheduled its own retry. */
function getNextAttemptTime(records: readonly OutboxRecord[], runStartTime: number): number {
  return records.reduce(
    (earliestTime, { delivery }) =>
      delivery?.state === 'local' && delivery.nextAttemptAt > runStartTime
        ? Math.min(earliestTime, delivery.nextAttemptAt)
        : earliestTime,
    Infinity,
  );
}

/** Channels run independently, so the photos of one never delay another. */
export function createOutbox({ channels, client, photoDirectory, canSync }: OutboxOptions): Outbox {
  const inFlightIds = createStore<ReadonlySet<string>>(() => new Set());
  const channelsToSendInFull = new Set<OutboxChannel>();

  const trackInFlight: PushContext['trackInFlight'] = async (ids, operation) => {
    inFlightIds.setState((current) => new Set([...current, ...ids]), true);
    try {
      return await operation();
    } finally {
      const finishedIds = new Set(ids);
      inFlightIds.setState(
        (current) => new Set([...current].filter((id) => !finishedIds.has(id))),
        true,
      );
    }
  };

  function createChannelTask(channel: OutboxChannel): RetryingTask {
    const { store } = channel.collection;
    return createRetryingTask({
      canRun: canSync,
      getNextRunTime: (runStartTime) => getNextAttemptTime(store.getState(), runStartTime),
      run: async () => {
        const isReconnect = channelsToSendInFull.has(channel);
        const now = Date.now();
        const dueRecords = store
          .getState()
          .filter(({ delivery }) => isDeliveryDue(delivery, now, isReconnect));
        await pushRecords({ channel, client, photoDirectory, trackInFlight }, dueRecords);
        // Cleared only now: a reconnect to a network that reaches nothing uses up no attempt.
        if (isReconnect) {
          channelsToSendInFull.delete(channel);
        }
        await channel.pull?.();
      },
    });
  }

  const tasks = channels.map(createChannelTask);

  async function syncDueRecords(): Promise<void> {
    await Promise.all(tasks.map((task) => task.requestRun()));
  }

  return {
    channels,
    inFlightIds,
    syncDueRecords,
    syncAllRecords: () => {
      channels.forEach((channel) => channelsToSendInFull.add(channel));
      return syncDueRecords();
    },
    retryRecord: async (id) => {
      for (const { collection } of channels) {
        await collection.update([id], (current) =>
          current?.delivery ? { ...current, delivery: NEW_DELIVERY } : current,
        );
      }
      await syncDueRecords();
    },
    stop: () => tasks.forEach((task) => task.stop()),
  };
}
