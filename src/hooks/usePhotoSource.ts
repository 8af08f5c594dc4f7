import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Photo } from '@/lib/photo';
import { getPhotoUrl } from '@/services/api/media';

import { useAccount } from './useAccount';

/** The photo's file on the phone, else its address on the server. */
export function usePhotoSource({ fileName, key }: Photo): ImageSource | null {
  const { client, credentials, photoDirectory } = useAccount();
  const token = useStore(credentials.store, (state) => state.token);
  return useMemo(() => {
    if (fileName !== null) {
      return { uri: photoDirectory.getUri(fileName) };
    }
    return key !== null && token !== null
      ? { uri: getPhotoUrl(client, key), headers: { Authorization: `Bearer ${token}` } }
      : null;
  }, [client, fileName, key, photoDirectory, token]);
}
