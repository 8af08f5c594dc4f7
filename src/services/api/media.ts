import type { UploadPart } from '@/services/device/files';

import { TRANSFER_TIMEOUT_MS, type ApiClient } from './client';
import { getMedia, uploadMedia, type MediaPurpose } from './generated';
import { castToBlob, serializeMultipart } from './multipart';

/** Resolves to the photo's key. */
export async function uploadPhoto(
  client: ApiClient,
  part: UploadPart,
  purpose: MediaPurpose,
): Promise<string> {
  const { data } = await uploadMedia({
    client,
    body: { file: castToBlob(part), purpose },
    bodySerializer: serializeMultipart,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data.key;
}

export async function downloadPhoto(
  client: ApiClient,
  key: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await getMedia({
    client,
    path: { key },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data as unknown as ArrayBuffer);
}

export function getPhotoUrl(client: ApiClient, key: string): string {
  return `${client.getConfig().baseURL}/media/${key}`;
}
