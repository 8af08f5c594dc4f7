import { useCallback } from 'react';

import type { ZoneShape } from '@/services/zones/zoneStorage';

import { useZoneQuery } from './useZoneQuery';

/** `undefined` until the geometry has been read, and for a zone that is not cached. */
export function useZoneShape(zoneId: string | undefined): ZoneShape | undefined {
  return useZoneQuery(
    useCallback(async (lookup) => (zoneId ? lookup.loadShape(zoneId) : undefined), [zoneId]),
  );
}
