import { useCallback, useEffect } from 'react';

import { useZoneQuery } from '@/hooks/zones/useZoneQuery';
import type { ZonePolygons } from '@/lib/zone';
import type { ZoneLookup } from '@/services/zones/zoneLookup';

import { useRefreshZones } from './useAdminZones';

/** Reads the phone's cache, and refreshes it: another admin may have imported the zone today. */
export function useAdminZoneShape(zoneId: string): ZonePolygons | undefined {
  const refreshZones = useRefreshZones();
  useEffect(refreshZones, [refreshZones]);
  const loadShape = useCallback((lookup: ZoneLookup) => lookup.loadShape(zoneId), [zoneId]);
  return useZoneQuery(loadShape)?.polygons;
}
