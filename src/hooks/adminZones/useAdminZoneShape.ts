import { useEffect } from 'react';

import { useZoneShape } from '@/hooks/zones/useZoneShape';
import type { ZonePolygons } from '@/lib/zone';

import { useRefreshZones } from './useAdminZones';

/** Reads the phone's cache, and refreshes it: another admin may have imported the zone today. */
export function useAdminZoneShape(zoneId: string): ZonePolygons | undefined {
  const refreshZones = useRefreshZones();
  useEffect(refreshZones, [refreshZones]);
  return useZoneShape(zoneId)?.polygons;
}
