import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, PhotoDirectory, SharedFile } from '../files';

function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function getSharedFile({ fileName }: SharedFile): File {
  return new File(createDirectory(getSharedDirectory()), fileName);
}

function writeNewFile(file: File, content: string | Uint8Array): void {
  file.create({ overwrite: true });
  file.write(content);
}

async function openPhotoDirectory(userId: string): Promise<PhotoDirectory> {
  const directory = createDirectory(new Directory(Paths.document, 'photos', userId));
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    importFile: (sourceUri, fileName) =>
      new File(sourceUri).move(getFile(fileName), { overwrite: true }),

    async writeFile(fileName, content) {
      // Moved in when complete, so that a crash cannot leave half a photo.
      const temporaryFile = new File(Paths.cache, `${fileName}.partial`);
      writeNewFile(temporaryFile, content);
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    },

    hasFile: (fileName) => getFile(fileName).exists,
    getUri: (fileName) => getFile(fileName).uri,
    getUploadPart: (name) => ({ uri: getFile(name).uri, name, type: 'image/jpeg' }),
    listFileNames: async () => directory.list().map((entry) => entry.name),

    async deleteFiles(fileNames) {
      for (const file of fileNames.map(getFile)) {
        if (file.exists) file.delete();
      }
    },
  };
}

export const fileStore: FileStore = {
  openPhotoDirectory,

  async shareText(sharedFile, text) {
    const file = getSharedFile(sharedFile);
    writeNewFile(file, text);
    await shareAsync(file.uri, { mimeType: sharedFile.mimeType });
  },

  async shareDownload(sharedFile, url, headers) {
    const options = { headers, idempotent: true };
    const file = await File.downloadFileAsync(url, getSharedFile(sharedFile), options);
    await shareAsync(file.uri, { mimeType: sharedFile.mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
