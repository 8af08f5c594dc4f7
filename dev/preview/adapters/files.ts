import { delMany, entries, set } from 'idb-keyval';

import type { FileStore, PhotoDirectory, SharedFile } from '@/services/device/files';

import { downloadFile } from '../../standIns/files';
import { httpAdapter } from './network';
import { photoDatabase } from './storage';

async function openPhotoDirectory(userId: string): Promise<PhotoDirectory> {
  const photos = new Map<string, { blob: Blob; uri: string }>();

  function registerPhoto(fileName: string, blob: Blob): void {
    photos.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writePhoto(fileName: string, blob: Blob): Promise<void> {
    await set([userId, fileName], blob, photoDatabase);
    registerPhoto(fileName, blob);
  }

  for (const [[ownerId, fileName], blob] of await entries<[string, string], Blob>(photoDatabase)) {
    if (ownerId === userId) registerPhoto(fileName, blob);
  }

  return {
    async importFile(sourceUri, fileName) {
      await writePhoto(fileName, await (await fetch(sourceUri)).blob());
      URL.revokeObjectURL(sourceUri);
    },
    writeFile: (fileName, content) =>
      writePhoto(fileName, new Blob([content], { type: 'image/jpeg' })),
    hasFile: (fileName) => photos.has(fileName),
    getUri: (fileName) => photos.get(fileName)?.uri ?? '',
    getUploadPart(fileName) {
      const photo = photos.get(fileName);
      if (!photo) throw new Error(`No photo with fileName ${fileName}`);
      return photo.blob;
    },
    listFileNames: async () => [...photos.keys()],
    async deleteFiles(fileNames) {
      await delMany(
        fileNames.map((fileName) => [userId, fileName]),
        photoDatabase,
      );
      fileNames.forEach((fileName) => photos.delete(fileName));
    },
  };
}

const sharedUrls: string[] = [];

function saveAsDownload({ fileName, mimeType }: SharedFile, content: BlobPart): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  sharedUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const files: FileStore = {
  openPhotoDirectory,
  shareText: async (file, text) => saveAsDownload(file, text),
  shareDownload: async (file, url, headers) =>
    saveAsDownload(file, await downloadFile(httpAdapter, url, headers)),
  deleteSharedFiles: async () => sharedUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
