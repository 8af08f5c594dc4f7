import { z } from 'zod';

import type { PhotoPicker, PhotoSource } from '@/services/device/files';
import type { KeyValueStorage } from '@/services/device/storage';
import { readValue, writeValue } from '@/services/storage/storedFormat';

const PICKING_FIELD_KEY = 'pickingPhotoField';

/**
 * Android may kill the app during a pick, and hands the photos to the next start. Storage names the
 * field that asked, so that a diary photo never appears in a post, a report or another account.
 */
export interface PhotoPicks {
  pickPhotos(fieldId: string, source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** The photos of an interrupted pick, once, and only if `fieldId` started it. */
  recoverPhotos(fieldId: string): Promise<string[]>;
}

export function createPhotoPicks(storage: KeyValueStorage, photoPicker: PhotoPicker): PhotoPicks {
  /** A failure must not cost the photos, and the next pick overwrites the value. */
  function clearPickingField(): Promise<void> {
    return writeValue(storage, PICKING_FIELD_KEY, undefined).catch(() => undefined);
  }

  return {
    pickPhotos: async (fieldId, source, limit) => {
      await writeValue(storage, PICKING_FIELD_KEY, fieldId);
      return photoPicker.pickPhotos(source, limit).finally(clearPickingField);
    },
    recoverPhotos: async (fieldId) =>
      (await readValue(storage, PICKING_FIELD_KEY, z.string())) === fieldId
        ? photoPicker.recoverPendingPhotos().finally(clearPickingField)
        : [],
  };
}
