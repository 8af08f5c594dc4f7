import { z } from 'zod';

export const MAX_PHOTO_COUNT = 4;

export const photoSchema = z.object({
  /** The file in the account's photo directory; `null` until it is downloaded. */
  fileName: z.string().nullable(),
  /** The server's key; `null` until the photo is uploaded. */
  key: z.string().nullable(),
});

export type Photo = z.infer<typeof photoSchema>;

export function listPhotoKeys(photos: readonly Photo[]): string[] {
  return photos.flatMap((photo) => photo.key ?? []);
}
