import type { DocumentPicker, PhotoPicker } from '@/services/device/files';

import { usePreviewState } from '../state';

const MAX_EDGE_PX = 1600;

function selectFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function resizePhoto(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, limit) {
    if (source === 'camera' && usePreviewState.getState().isCameraDenied) return 'denied';
    const selection = await selectFiles({ accept: 'image/*', multiple: source === 'library' });
    return Promise.all(selection.slice(0, limit).map(resizePhoto));
  },
  recoverPendingPhotos: async () => [],
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await selectFiles({});
    return file ? { name: file.name, sizeBytes: file.size, uploadPart: file } : null;
  },
};
