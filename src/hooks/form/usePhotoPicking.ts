import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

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
    await photoDirectory.importFile(uri, fileName);
    return { fileName, key: null };
  }

  async function addPhotos(uris: string[] | 'denied'): Promise<void> {
    if (uris === 'denied') {
      setProblem('cameraDenied');
      return;
    }
    const addedPhotos: Photo[] = [];
    try {
      for (const uri of uris) {
        addedPhotos.push(await importPhoto(uri));
      }
    } catch {
      setProblem('storageFull');
    }
    if (addedPhotos.length > 0) {
      latest.current.onChange([...latest.current.photos, ...addedPhotos].slice(0, maxCount));
    }
  }

  const addRecoveredPhotos = useEffectEvent(addPhotos);
  useEffect(() => {
    photoPicker.recoverPendingPhotos().then(
      (uris) => addRecoveredPhotos(uris),
      () => setProblem('unreadable'),
    );
  }, [photoPicker]);

  return {
    isBusy,
    problem,
    pickPhotos: async (source) => {
      setProblem(null);
      setIsBusy(true);
      await photoPicker
        .pickPhotos(source, maxCount - photos.length)
        .then(addPhotos, () => setProblem('unreadable'));
      setIsBusy(false);
    },
  };
}
