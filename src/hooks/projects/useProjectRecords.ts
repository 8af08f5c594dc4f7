import { useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/useAccount';
import type { ProjectRecord } from '@/lib/project';

/** The user's records of all projects, the latest first. */
export function useProjectRecords(): readonly ProjectRecord[] {
  const { store } = useAccount().projects.collection;
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useProjectRecord(id: string): ProjectRecord | undefined {
  const { collection } = useAccount().projects;
  return useSyncExternalStore(collection.store.subscribe, () => collection.getRecord(id));
}
