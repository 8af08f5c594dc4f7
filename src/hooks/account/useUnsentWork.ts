import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import type { ProfileChanges } from '@/lib/profile';
import { createUnsentRecordsView, type UnsentRecord } from '@/stores/account/unsentRecords';

interface UnsentWork {
  records: readonly UnsentRecord[];
  profileChanges: ProfileChanges | null;
  /** All profile changes count as one item. */
  itemCount: number;
}

export function useUnsentWork(): UnsentWork {
  const { outbox, profile } = useAccount();
  const view = useMemo(() => createUnsentRecordsView(outbox.channels), [outbox]);
  const records = useSyncExternalStore(view.subscribe, view.listRecords);
  const profileChanges = useStore(profile.store, (state) => state.pendingChanges);
  return { records, profileChanges, itemCount: records.length + (profileChanges ? 1 : 0) };
}
