import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a document of unknown type still has a type to upload with', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a', name: 'a.geojson', size: 9 }],
  });
  expect(await documentPicker.pickDocument()).toEqual({
    name: 'a.geojson',
    sizeBytes: 9,
    uploadPart: { uri: 'file:///a', name: 'a.geojson', type: 'application/octet-stream' },
  });
});

test('cancelling gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});
