import { useStore } from 'zustand';

import { getSyncState, type OutboxRecord, type SyncState } from '@/lib/delivery';

import { useAccount } from './useAccount';

export function useSyncState(record: OutboxRecord): SyncState {
  const isInFlight = useStore(useAccount().outbox.inFlightIds, (ids) => ids.has(record.id));
  return getSyncState(record, isInFlight);
}
