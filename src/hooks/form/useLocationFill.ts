import { useEffect, useEffectEvent, useState } from 'react';

import { getFreshLocation, MAX_FORM_FIX_AGE_MS, type FormLocation } from '@/lib/formLocation';

import { useServices } from '../useServices';

/**
 * Keeps a form's location at the phone's fresh fix, and sets it to `null` when that fix grows old.
 * It never moves a pinned location, nor one that the form had at mount (an edit or a draft).
 */
export function useLocationFill(
  location: FormLocation | null,
  onChange: (location: FormLocation | null) => void,
): void {
  const { store } = useServices().position;
  const [hadLocationAtMount] = useState(location !== null);
  const isFollowing = !hadLocationAtMount && !location?.isPinned;

  const applyFix = useEffectEvent(() => {
    const fresh = getFreshLocation(store.getState().fix, Date.now());
    const isUnchanged =
      fresh?.lat === location?.lat &&
      fresh?.lng === location?.lng &&
      fresh?.accuracyM === location?.accuracyM;
    if (isFollowing && !isUnchanged) {
      onChange(fresh);
    }
  });

  useEffect(() => {
    if (!isFollowing) {
      return;
    }
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    function handleFix(): void {
      applyFix();
      clearTimeout(expiryTimer);
      const expiryTime = (store.getState().fix?.timestamp ?? 0) + MAX_FORM_FIX_AGE_MS;
      if (expiryTime > Date.now()) {
        expiryTimer = setTimeout(handleFix, expiryTime - Date.now());
      }
    }
    handleFix();
    const unsubscribe = store.subscribe(handleFix);
    return () => {
      unsubscribe();
      clearTimeout(expiryTimer);
    };
  }, [isFollowing, store]);
}
