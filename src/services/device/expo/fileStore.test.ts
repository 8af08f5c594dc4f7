import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileStore } from './fileStore';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { fileName: 'diary.csv', mimeType: 'text/csv' };

beforeEach(() => jest.clearAllMocks());

test('an imported photo moves from the cache to the documents directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('photo');
  const photos = await fileStore.openPhotoDirectory('importer');
  await photos.importFile(source.uri, 'a.jpg');
  expect(photos.getUri('a.jpg').startsWith(Paths.document.uri)).toBe(true);
  expect([photos.hasFile('a.jpg'), source.exists]).toEqual([true, false]);
});

test('each account has its own photos', async () => {
  const firstPhotos = await fileStore.openPhotoDirectory('first');
  const secondPhotos = await fileStore.openPhotoDirectory('second');
  await firstPhotos.writeFile('a.jpg', new Uint8Array([1]));
  expect(await firstPhotos.listFileNames()).toEqual(['a.jpg']);
  expect(await secondPhotos.listFileNames()).toEqual([]);
});

test('deleting skips a missing photo', async () => {
  const photos = await fileStore.openPhotoDirectory('deleter');
  await photos.writeFile('a.jpg', new Uint8Array([1]));
  await photos.deleteFiles(['missing.jpg', 'a.jpg']);
  expect(photos.hasFile('a.jpg')).toBe(false);
});

test('an upload part has a type, which Android requires', async () => {
  const photos = await fileStore.openPhotoDirectory('uploader');
  expect(photos.getUploadPart('a.jpg')).toEqual({
    uri: photos.getUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('shared text stays on disk until shared files are deleted', async () => {
  await fileStore.shareText(csvFile, 'a,b');
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe('a,b');
  await fileStore.deleteSharedFiles();
  expect(file.exists).toBe(false);
});

test('a failed download rejects without opening the share sheet', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 403'));
  await expect(fileStore.shareDownload(csvFile, 'https://api.example', {})).rejects.toThrow('403');
  expect(shareAsync).not.toHaveBeenCalled();
});
