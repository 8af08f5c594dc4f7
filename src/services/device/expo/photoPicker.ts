import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../files';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encoding converts HEIC and drops EXIF, GPS included. */
async function convertToJpeg(uri: string): Promise<string> {
  // Measured after decoding, because the picker's size can be 0 or ignore the EXIF rotation.
  let image = await renderImage(uri);
  try {
    const { width, height } = image;
    // `resize` would also enlarge a small image.
    if (Math.max(width, height) > MAX_EDGE_PX) {
      const original = image;
      const size = width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX };
      image = await renderImage(original, size);
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

/** One at a time, because a decoded 50-megapixel photo takes 200 MB. */
async function convertAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) uris.push(await convertToJpeg(asset.uri));
  return uris;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, limit) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'denied';
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
          });
    // Android's fallback picker ignores selectionLimit.
    return convertAssets(assets?.slice(0, limit) ?? []);
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result.assets ?? []) : [];
  },
};
