/** How the outcome of a request changes a record in the outbox. */
import { countFailure, type OutboxRecord } from '@/lib/delivery';
import { ApiError } from '@/lib/errors';

import type { SendResult } from './channel';

/** Rethrows an error that says nothing about the records: no signal, no session, no storage. */
export function convertErrorToResult(error: unknown, recordCount: number): SendResult<never> {
  if (
    !(error instanceof ApiError) ||
    error.kind === 'unreachable' ||
    error.kind === 'unauthorized'
  ) {
    throw error;
  }
  return error.kind === 'refused' && recordCount === 1
    ? { status: 'rejected', refusal: { code: error.code, field: null } }
    : { status: 'failed' };
}

export function applySendResult(
  current: OutboxRecord | undefined,
  sent: OutboxRecord,
  result: SendResult<OutboxRecord>,
): OutboxRecord | undefined {
  // A record that was edited in flight is a new version, which the result does not describe.
  if (!current?.delivery || current.updatedAt !== sent.updatedAt) {
    return current;
  }
  const { delivery } = current;
  switch (result.status) {
    case 'accepted':
      return result.record;
    case 'rejected':
      return { ...current, delivery: { ...delivery, state: 'rejected', refusal: result.refusal } };
    case 'postponed':
      return {
        ...current,
        delivery: {
          state: 'local',
          failureCount: 0,
          nextAttemptAt: result.retryAt,
          refusal: result.refusal,
        },
      };
    case 'failed':
      return { ...current, delivery: countFailure(delivery, Date.now()) };
  }
}

/** Whether the server lacks a photo that the phone can upload again. */
export function canUploadAgain(record: OutboxRecord, result: SendResult<OutboxRecord>): boolean {
  return (
    result.status === 'rejected' &&
    result.refusal.code === 'photo_missing' &&
    record.photos.some((photo) => photo.fileName !== null)
  );
}

export function clearPhotoKeys(record: OutboxRecord): OutboxRecord {
  return {
    ...record,
    photos: record.photos.map((photo) =>
      photo.fileName === null ? photo : { ...photo, key: null },
    ),
  };
}
