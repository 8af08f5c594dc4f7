import { useStore } from 'zustand';

import type { Zone } from '@/lib/zone';

import { useServices } from '../useServices';

/** Every cached zone, without geometry. Empty until the first download. */
export function useZones(): readonly Zone[] {
  return useStore(useServices().zones.store, (state) => state.zones);
}

export function useZone(zoneId: string | null | undefined): Zone | undefined {
  return useZones().find(({ id }) => id === zoneId);
}
