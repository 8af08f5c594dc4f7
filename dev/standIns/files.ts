import axios from 'axios';
import type { AxiosAdapter } from 'axios';

import type { FileStore, PhotoDirectory, SharedFile } from '@/services/device/files';

export type FileContent = Uint8Array<ArrayBuffer>;

export interface FileStoreStandIn extends FileStore {
  /** Files by URI in the cache directory, where pickers write. `clear()` is a system purge. */
  readonly temporaryFiles: Map<string, FileContent>;
  readonly sharedFiles: (SharedFile & { content: string | FileContent })[];
  /** `true` rejects every write of a photo. */
  isDiskFull: boolean;
  getPhotos(userId: string): Map<string, FileContent>;
  /** Changes every photo's URI, as an iOS app update does. */
  moveContainer(): void;
}

export function createFileStoreStandIn(httpAdapter: AxiosAdapter): FileStoreStandIn {
  const photosByUserId = new Map<string, Map<string, FileContent>>();
  let containerNumber = 1;

  function createPhotoDirectory(userId: string): PhotoDirectory {
    const photos = files.getPhotos(userId);

    async function writeFile(fileName: string, content: FileContent): Promise<void> {
      if (files.isDiskFull) throw new Error(`No space left on device for ${fileName}`);
      photos.set(fileName, content);
    }

    return {
      writeFile,
      async importFile(sourceUri, fileName) {
        const content = files.temporaryFiles.get(sourceUri);
        if (!content) throw new Error(`No file at sourceUri ${sourceUri}`);
        await writeFile(fileName, content);
        files.temporaryFiles.delete(sourceUri);
      },
      hasFile: (fileName) => photos.has(fileName),
      getUri: (fileName) => `file:///container-${containerNumber}/${userId}/${fileName}`,
      getUploadPart(fileName) {
        const content = photos.get(fileName);
        if (!content) throw new Error(`No photo with fileName ${fileName}`);
        return new File([content], fileName, { type: 'image/jpeg' });
      },
      listFileNames: async () => [...photos.keys()],
      deleteFiles: async (fileNames) => fileNames.forEach((fileName) => photos.delete(fileName)),
    };
  }

  const files: FileStoreStandIn = {
    temporaryFiles: new Map(),
    sharedFiles: [],
    isDiskFull: false,
    getPhotos(userId) {
      const photos = photosByUserId.get(userId) ?? new Map<string, FileContent>();
      photosByUserId.set(userId, photos);
      return photos;
    },
    moveContainer() {
      containerNumber += 1;
    },
    openPhotoDirectory: async (userId) => createPhotoDirectory(userId),
    async shareText(file, text) {
      files.sharedFiles.push({ ...file, content: text });
    },
    async shareDownload(file, url, headers) {
      const content = await downloadFile(httpAdapter, url, headers);
      files.sharedFiles.push({ ...file, content });
    },
    async deleteSharedFiles() {
      files.sharedFiles.length = 0;
    },
  };
  return files;
}

export async function downloadFile(
  adapter: AxiosAdapter,
  url: string,
  headers: Record<string, string>,
): Promise<FileContent> {
  const { data } = await axios.get<ArrayBuffer>(url, {
    adapter,
    headers,
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
