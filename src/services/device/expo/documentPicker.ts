import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../files';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: phones have no MIME type for .geojson, and would hide those files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // Android cannot upload a part that has no type.
    const type = asset.mimeType ?? 'application/octet-stream';
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      uploadPart: { uri: asset.uri, name: asset.name, type },
    };
  },
};
