import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { StorageWriteError } from '@/lib/errors';
import type { Photo } from '@/lib/photo';
import type { PhotoSource } from '@/services/device/files';

import { useAccount } from '../useAccount';
import { useAdapters } from '../useServices';

export interface PhotoPicking {
  isBusy: boolean;
  problem: 'cameraDenied' | 'storageFull' | 'unreadable' | null;
  pickPhotos(source: PhotoSource): Promise<void>;
}

/** Moves picked photos into the account's directory, also those of a pick that a kill cut off. */
export function usePhotoPicking(
  photos: readonly Photo[],
  maxCount: number,
  onChange: (photos: Photo[]) => void,
): PhotoPicking {
  const { photoPicker, system } = useAdapters();
  const { photoDirectory } = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoPicking['problem']>(null);
  // A pick takes seconds, during which the form may change.
  const latest = useRef({ photos, onChange });
  useLayoutEffect(() => {
    latest.current = { photos, onChange };
  });

  async function importPhoto(uri: string): Promise<Photo> {
    const fileName = `${system.createId()}.jpg`;
    try {
      await photoDirectory.importFile(uri, fileName);
    } catch (cause) {
      throw new StorageWriteError(`Importing photo ${fileName} failed`, { cause });
    }
    return { fileName, key: null };
  }

  async function addPhotos(pick: Promise<string[] | 'denied'>): Promise<void> {
    const addedPhotos: Photo[] = [];
    try {
      const uris = await pick;
      if (uris === 'denied') {
        setProblem('cameraDenied');
        return;
      }
      for (const uri of uris) {
        addedPhotos.push(await importPhoto(uri));
      }
    } catch (error) {
      setProblem(error instanceof StorageWriteError ? 'storageFull' : 'unreadable');
    }
    if (addedPhotos.length > 0) {
      latest.current.onChange([...latest.current.photos, ...addedPhotos].slice(0, maxCount));
    }
  }

  const recoverPhotos = useEffectEvent(() => addPhotos(photoPicker.recoverPendingPhotos()));
  useEffect(() => void recoverPhotos(), []);

  return {
    isBusy,
    problem,
    pickPhotos: async (source) => {
      setProblem(null);
      setIsBusy(true);
      await addPhotos(photoPicker.pickPhotos(source, maxCount - photos.length));
      setIsBusy(false);
    },
  };
}
