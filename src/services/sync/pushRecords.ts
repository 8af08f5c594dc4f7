import type { OutboxRecord } from '@/lib/delivery';
import type { ApiClient } from '@/services/api/client';
import { uploadPhoto } from '@/services/api/media';
import type { PhotoDirectory } from '@/services/device/files';

import type { OutboxChannel, SendResult } from './channel';
import {
  applySendResult,
  canUploadAgain,
  clearPhotoKeys,
  convertErrorToResult,
} from './sendResults';

export interface PushContext {
  channel: OutboxChannel;
  client: ApiClient;
  photoDirectory: PhotoDirectory;
  /** Shows `ids` as "syncing" while `operation` runs. */
  trackInFlight: <Result>(ids: string[], operation: () => Promise<Result>) => Promise<Result>;
}

function hasAllPhotoKeys(record: OutboxRecord): boolean {
  return record.photos.every((photo) => photo.key !== null);
}

/** Stores each key as it arrives, so that a retry skips that photo. Resolves to any failure. */
async function uploadPhotos(
  { channel, client, photoDirectory }: PushContext,
  record: OutboxRecord,
): Promise<SendResult<never> | null> {
  for (const { fileName, key: existingKey } of record.photos) {
    // The user may have removed the photo or its record during the previous upload.
    const isRemoved = !channel.collection
      .getRecord(record.id)
      ?.photos.some((photo) => photo.fileName === fileName);
    if (existingKey !== null || fileName === null || isRemoved) {
      continue;
    }
    if (!photoDirectory.hasFile(fileName)) {
      return { status: 'rejected', refusal: { code: 'photo_missing', field: null } };
    }
    let key: string;
    try {
      key = await uploadPhoto(client, photoDirectory.getUploadPart(fileName), channel.photoPurpose);
    } catch (error) {
      return convertErrorToResult(error, 1);
    }
    await channel.collection.update(
      [record.id],
      (current) =>
        current && {
          ...current,
          photos: current.photos.map((photo) =>
            photo.fileName === fileName ? { fileName, key } : photo,
          ),
        },
    );
  }
  return null;
}

/** Resolves to the IDs of the records whose photo keys were cleared for another upload. */
async function sendBatch(
  { channel }: PushContext,
  batch: OutboxRecord[],
  canRepeatUploads: boolean,
): Promise<string[]> {
  const results = await channel.sendBatch(batch).catch((error: unknown) => {
    const result = convertErrorToResult(error, batch.length);
    return batch.map(() => result);
  });
  const sendsById = new Map(
    batch.map((sent, index) => [sent.id, { sent, result: results[index] }]),
  );
  const clearedIds: string[] = [];
  await channel.collection.update(sendsById.keys(), (current, id) => {
    const send = sendsById.get(id);
    if (!current || !send) {
      return current;
    }
    const { sent, result = { status: 'failed' } } = send;
    if (canRepeatUploads && canUploadAgain(current, result)) {
      clearedIds.push(id);
      return clearPhotoKeys(current);
    }
    return applySendResult(current, sent, result);
  });
  return clearedIds;
}

async function sendReadyRecords(
  context: PushContext,
  ids: string[],
  canRepeatUploads: boolean,
): Promise<string[]> {
  const { collection, batchSize } = context.channel;
  const clearedIds: string[] = [];
  for (let start = 0; start < ids.length; start += batchSize) {
    // Read the records now: they may have been edited since `ids` was listed.
    const batch = ids
      .slice(start, start + batchSize)
      .flatMap((id) => collection.getRecord(id) ?? [])
      .filter((record) => record.delivery && hasAllPhotoKeys(record));
    if (batch.length > 0) {
      const batchIds = batch.map((record) => record.id);
      clearedIds.push(
        ...(await context.trackInFlight(batchIds, () =>
          sendBatch(context, batch, canRepeatUploads),
        )),
      );
    }
  }
  return clearedIds;
}

async function uploadAndSendRecords(
  context: PushContext,
  ids: string[],
  canRepeatUploads: boolean,
): Promise<string[]> {
  const { collection } = context.channel;
  for (const id of ids) {
    const record = collection.getRecord(id);
    const failure =
      record && (await context.trackInFlight([id], () => uploadPhotos(context, record)));
    if (failure) {
      await collection.update([id], (current) => applySendResult(current, record, failure));
    }
  }
  return sendReadyRecords(context, ids, canRepeatUploads);
}

/** Records that need no upload go first, so that a photo on a weak signal cannot delay them. */
export async function pushRecords(context: PushContext, records: OutboxRecord[]): Promise<void> {
  const readyIds = records.filter(hasAllPhotoKeys).map((record) => record.id);
  const waitingIds = records
    .filter((record) => !hasAllPhotoKeys(record))
    .map((record) => record.id);
  const clearedIds = [
    ...(await sendReadyRecords(context, readyIds, true)),
    ...(await uploadAndSendRecords(context, waitingIds, true)),
  ];
  await uploadAndSendRecords(context, clearedIds, false);
}
