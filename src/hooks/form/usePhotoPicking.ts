import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { StorageWriteError } from '@/lib/errors';
import type { Photo } from '@/lib/photo';
import type { PhotoSource } from '@/services/device/files';

import { useAccount } from '../useAccount';
import { useAdapters } from '../useServices';

interface PhotoPickingOptions {
  /** Tells apart the photo fields of one screen. */
  fieldName: string;
  photos: readonly Photo[];
  maxCount: number;
  onChange: (photos: Photo[]) => void;
  onBusyChange?: (isBusy: boolean) => void;
}

interface PhotoPicking {
  isBusy: boolean;
  problem: 'cameraDenied' | 'storageFull' | 'unreadable' | null;
  pickPhotos(source: PhotoSource): Promise<void>;
  /** Stops waiting for the running pick, and ignores its photos. */
  cancelPick(): void;
}

type PickResult = Pick<PhotoPicking, 'problem'> & { addedPhotos: Photo[] };

/** The same after a restart. Other parameters than `id` only prefill a form, so they are left out. */
function useFieldId(fieldName: string): string {
  const { name, params } = useRoute();
  return JSON.stringify([name, params && 'id' in params ? params.id : null, fieldName]);
}

/** Moves picked photos into the account's directory, also those of a pick that a kill cut off. */
export function usePhotoPicking(options: PhotoPickingOptions): PhotoPicking {
  const { system } = useAdapters();
  const { photoDirectory, photoPicks } = useAccount();
  const fieldId = useFieldId(options.fieldName);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoPicking['problem']>(null);
  const cancelCount = useRef(0);
  // A pick takes seconds, during which the form may change.
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  function reportBusy(isNowBusy: boolean): void {
    setIsBusy(isNowBusy);
    latestOptions.current.onBusyChange?.(isNowBusy);
  }

  async function importPhotos(uris: string[] | 'denied'): Promise<PickResult> {
    const addedPhotos: Photo[] = [];
    if (uris === 'denied') {
      return { addedPhotos, problem: 'cameraDenied' };
    }
    try {
      for (const uri of uris) {
        const fileName = `${system.createId()}.jpg`;
        await photoDirectory.importFile(uri, fileName);
        addedPhotos.push({ fileName, key: null });
      }
    } catch {
      return { addedPhotos, problem: 'storageFull' };
    }
    return { addedPhotos, problem: null };
  }

  function applyResult(result: PickResult): void {
    const { photos, maxCount, onChange } = latestOptions.current;
    setProblem(result.problem);
    if (result.addedPhotos.length > 0) {
      onChange([...photos, ...result.addedPhotos].slice(0, maxCount));
    }
  }

  const recoverPhotos = useEffectEvent(() =>
    photoPicks.recoverPhotos(fieldId).then(importPhotos, convertErrorToResult).then(applyResult),
  );
  useEffect(() => {
    void recoverPhotos();
  }, []);

  return {
    isBusy,
    problem,
    pickPhotos: async (source) => {
      const startCancelCount = cancelCount.current;
      setProblem(null);
      reportBusy(true);
      const result = await photoPicks
        .pickPhotos(fieldId, source, options.maxCount - options.photos.length)
        .then(importPhotos, convertErrorToResult);
      if (cancelCount.current === startCancelCount) {
        applyResult(result);
        reportBusy(false);
      }
    },
    cancelPick: () => {
      cancelCount.current += 1;
      reportBusy(false);
    },
  };
}

function convertErrorToResult(error: unknown): PickResult {
  const problem = error instanceof StorageWriteError ? 'storageFull' : 'unreadable';
  return { addedPhotos: [], problem };
}
