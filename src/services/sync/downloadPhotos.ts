import type { StoreApi } from 'zustand/vanilla';

import type { OutboxRecord } from '@/lib/delivery';
import { isUnreachable } from '@/lib/errors';
import type { ApiClient } from '@/services/api/client';
import { downloadPhoto } from '@/services/api/media';
import type { PhotoDirectory } from '@/services/device/files';
import type { Collection } from '@/services/storage/collection';

export interface DownloadProgress {
  finishedCount: number;
  totalCount: number;
}

interface DownloadOptions<Item> {
  client: ApiClient;
  collection: Collection<Item>;
  photoDirectory: PhotoDirectory;
  progress: StoreApi<DownloadProgress | null>;
}

/** Downloads each photo that has a key but no file. One that fails does not stop the rest. */
export async function downloadMissingPhotos<Item extends OutboxRecord>({
  client,
  collection,
  photoDirectory,
  progress,
}: DownloadOptions<Item>): Promise<void> {
  const missingPhotos = collection.store
    .getState()
    .filter((record) => record.photos.length > 0)
    .flatMap(({ id, photos }) =>
      photos.flatMap(({ fileName, key }) => (fileName === null && key !== null ? { id, key } : [])),
    );
  let lastError: unknown;
  for (const [index, { id, key }] of missingPhotos.entries()) {
    progress.setState({ finishedCount: index, totalCount: missingPhotos.length }, true);
    const fileName = `${key}.jpg`;
    try {
      await photoDirectory.writeFile(fileName, await downloadPhoto(client, key));
      await collection.update(
        [id],
        (current) =>
          current && {
            ...current,
            photos: current.photos.map((photo) => (photo.key === key ? { fileName, key } : photo)),
          },
      );
    } catch (error) {
      lastError = error;
      if (isUnreachable(error)) {
        break;
      }
    }
  }
  progress.setState(null, true);
  if (lastError) {
    throw lastError;
  }
}
