/** Conversions between the phone's diary records and the server's entries. */
import { getPhoneUtcOffsetMinutes, type DiaryRecord } from '@/lib/entry';
import { listPhotoKeys } from '@/lib/photo';
import type {
  EntryInput,
  EntryResult,
  EntryTombstone,
  StoredEntry,
} from '@/services/api/generated';

import type { SendResult } from './channel';

export function convertToEntryInput(record: DiaryRecord): EntryInput {
  const { photos, delivery: _delivery, ...fields } = record;
  return record.deleted ? fields : { ...fields, photoKeys: listPhotoKeys(photos) };
}

/** Keeps the photo files that `localRecord` has. A tombstone leaves no record. */
export function convertToDiaryRecord(
  serverEntry: StoredEntry | EntryTombstone,
  localRecord: DiaryRecord | undefined,
): DiaryRecord | undefined {
  if (serverEntry.deleted) {
    return undefined;
  }
  const { photoKeys, utcOffsetMinutes, ...fields } = serverEntry;
  return {
    ...fields,
    utcOffsetMinutes: utcOffsetMinutes ?? getPhoneUtcOffsetMinutes(new Date(fields.observedAt)),
    photos: photoKeys.map(
      (key) => localRecord?.photos.find((photo) => photo.key === key) ?? { fileName: null, key },
    ),
    delivery: null,
  };
}

export function convertToSendResult(
  sent: DiaryRecord,
  result: EntryResult | undefined,
): SendResult<DiaryRecord> {
  if (result?.status === 'applied' && result.updatedAt) {
    return {
      status: 'accepted',
      record: sent.deleted ? undefined : { ...sent, updatedAt: result.updatedAt, delivery: null },
    };
  }
  if (result?.status === 'stale' && result.entry) {
    return { status: 'accepted', record: convertToDiaryRecord(result.entry, sent) };
  }
  if (result?.status === 'rejected' && result.error) {
    return {
      status: 'rejected',
      refusal: { code: result.error.code, field: result.error.field ?? null },
    };
  }
  return { status: 'failed' };
}
