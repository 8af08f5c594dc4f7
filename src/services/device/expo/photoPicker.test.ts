import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Test URIs are "WIDTHxHEIGHT", and saving appends the format. */
function createContext(source) {
  let [width, height] =
    typeof source === 'string' ? source.split('x').map(Number) : [source.width, source.height];
  const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
      return this;
    },
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
}

beforeEach(() => ImageManipulator.manipulate.mockImplementation(createContext));

test.each([
  ['3200x2400', '1600x1200.jpeg'],
  ['2400x3200', '1200x1600.jpeg'],
  ['800x600', '800x600.jpeg'],
])('a %s photo becomes %s', async (uri, expected) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });
  expect(await photoPicker.pickPhotos('library', 3)).toEqual([expected]);
});

test('photos beyond the limit are dropped', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: '1x1' }, { uri: '2x2' }],
  });
  expect(await photoPicker.pickPhotos('library', 1)).toEqual(['1x1.jpeg']);
});

test('cancelling gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhotos('library', 1)).toEqual([]);
});

test('a refused camera permission gives denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.pickPhotos('camera', 1)).toBe('denied');
});

test.each([
  [{ assets: [{ uri: '1x1' }] }, ['1x1.jpeg']],
  [{ code: 'ERR', message: 'Failed' }, []],
  [null, []],
])('the pending result %j recovers %j', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await photoPicker.recoverPendingPhotos()).toEqual(expected);
});
