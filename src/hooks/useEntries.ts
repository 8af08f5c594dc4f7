import { useSyncExternalStore } from 'react';

import type { Entry } from '@/lib/entry';

import { useAccount } from './useAccount';

/** The diary, newest first. */
export function useEntries(): readonly Entry[] {
  const { diary } = useAccount();
  return useSyncExternalStore(diary.collection.store.subscribe, diary.listEntries);
}
