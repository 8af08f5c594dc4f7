/** The rules by which the outbox sends, retries and gives up on a record. */
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { photoSchema } from './photo';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const MAX_RETRY_DELAY_MS = millisecondsInHour;
const MAX_POSTPONEMENT_MS = millisecondsInDay;
const MAX_FAILURE_COUNT = 5;

const refusalSchema = z.object({ code: z.string(), field: z.string().nullable() });

const pendingDeliverySchema = z.object({
  /** `failed` ran out of attempts; `rejected` was refused by the server. */
  state: z.enum(['local', 'failed', 'rejected']),
  failureCount: z.number(),
  /** Epoch milliseconds. */
  nextAttemptAt: z.number(),
  /** Why the record was rejected or, in the `local` state, postponed. */
  refusal: refusalSchema.nullable(),
});

export const outboxRecordSchema = z.object({
  id: z.string(),
  /** Changes with every edit, which is how the outbox detects an edit made in flight. */
  updatedAt: z.string(),
  photos: z.array(photoSchema),
  /** `null` once the server has this version. */
  delivery: pendingDeliverySchema.nullable(),
});

export type Refusal = z.infer<typeof refusalSchema>;
export type PendingDelivery = z.infer<typeof pendingDeliverySchema>;
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;
export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

export const NEW_DELIVERY: PendingDelivery = {
  state: 'local',
  failureCount: 0,
  nextAttemptAt: 0,
  refusal: null,
};

export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export function countFailure(delivery: PendingDelivery, now: number): PendingDelivery {
  const failureCount = delivery.failureCount + 1;
  return {
    state: failureCount >= MAX_FAILURE_COUNT ? 'failed' : 'local',
    failureCount,
    nextAttemptAt: now + getRetryDelayMs(failureCount),
    refusal: null,
  };
}

/** A wait longer than any that the outbox sets means that the phone's clock has since gone back. */
function isWaitOver({ nextAttemptAt, refusal }: PendingDelivery, now: number): boolean {
  const waitMs = nextAttemptAt - now;
  return waitMs <= 0 || waitMs > (refusal ? MAX_POSTPONEMENT_MS : MAX_RETRY_DELAY_MS);
}

/** A reconnect gives a new attempt to everything that the server has not rejected. */
export function isDeliveryDue(
  delivery: PendingDelivery | null,
  now: number,
  isReconnect: boolean,
): boolean {
  if (!delivery || delivery.state === 'rejected') {
    return false;
  }
  return isReconnect || (delivery.state === 'local' && isWaitOver(delivery, now));
}

export function getSyncState({ delivery }: OutboxRecord, isInFlight: boolean): SyncState {
  if (!delivery) {
    return 'synced';
  }
  if (isInFlight) {
    return 'syncing';
  }
  return delivery.state === 'local' ? 'local' : 'failed';
}
