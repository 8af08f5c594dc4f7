import type { OutboxRecord, Refusal } from '@/lib/delivery';
import type { MediaPurpose } from '@/services/api/generated';
import type { Collection } from '@/services/storage/collection';

export type SendResult<Item> =
  /** `record` is what the phone keeps in place of the sent one; `undefined` keeps nothing. */
  | { status: 'accepted'; record: Item | undefined }
  | { status: 'rejected'; refusal: Refusal }
  /** The server will take the record at `retryAt`, in epoch milliseconds. */
  | { status: 'postponed'; refusal: Refusal; retryAt: number }
  | { status: 'failed' };

/** One kind of record that the outbox sends. */
export interface OutboxChannel<Item extends OutboxRecord = OutboxRecord> {
  name: 'entries' | 'reports' | 'projectRecords';
  collection: Collection<Item>;
  photoPurpose: MediaPurpose;
  batchSize: number;
  /**
   * Sends records whose photos all have keys, and resolves to a result for each, in order. An
   * `ApiError` may pass through: a refusal then rejects a record that was sent by itself.
   */
  sendBatch(records: Item[]): Promise<SendResult<Item>[]>;
  /** Brings in the server's records. It runs after each push, and never during one. */
  pull?(): Promise<void>;
}
