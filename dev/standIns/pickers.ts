import type { DocumentPicker, PhotoPicker } from '@/services/device/files';

import type { FileContent } from './files';

/** An 8 × 8 px JPEG, which the real server accepts too. */
const SAMPLE_PHOTO_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export const SAMPLE_PHOTO: FileContent = new Uint8Array(Buffer.from(SAMPLE_PHOTO_BASE64, 'base64'));

export interface PhotoPickerStandIn extends PhotoPicker {
  /** What the user selects in every pick. An empty list cancels. */
  selection: FileContent[];
  isCameraDenied: boolean;
  /** Photos of a pick that the system interrupted. Recovery returns them once. */
  pendingPhotos: FileContent[];
  /** Writes a photo to the cache directory and returns its URI. */
  createTemporaryPhoto(content?: FileContent): string;
}

export interface DocumentPickerStandIn extends DocumentPicker {
  /** What the user selects in every pick. `null` cancels. */
  selection: { name: string; text: string } | null;
}

export function createPhotoPickerStandIn(
  temporaryFiles: Map<string, FileContent>,
): PhotoPickerStandIn {
  let photoCount = 0;

  const picker: PhotoPickerStandIn = {
    selection: [SAMPLE_PHOTO],
    isCameraDenied: false,
    pendingPhotos: [],
    createTemporaryPhoto(content = SAMPLE_PHOTO) {
      photoCount += 1;
      const uri = `file:///cache/photo-${photoCount}.jpg`;
      temporaryFiles.set(uri, content);
      return uri;
    },
    async pickPhotos(source, limit) {
      if (source === 'camera' && picker.isCameraDenied) return 'denied';
      return picker.selection
        .slice(0, source === 'camera' ? 1 : limit)
        .map(picker.createTemporaryPhoto);
    },
    recoverPendingPhotos: async () =>
      picker.pendingPhotos.splice(0).map(picker.createTemporaryPhoto),
  };
  return picker;
}

export function createDocumentPickerStandIn(): DocumentPickerStandIn {
  const picker: DocumentPickerStandIn = {
    selection: null,
    async pickDocument() {
      if (!picker.selection) return null;
      const file = new File([picker.selection.text], picker.selection.name);
      return { name: file.name, sizeBytes: file.size, uploadPart: file };
    },
  };
  return picker;
}
