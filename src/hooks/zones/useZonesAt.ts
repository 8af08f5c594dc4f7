import { useCallback } from 'react';

import type { Coordinates } from '@/lib/coordinates';
import type { Zone } from '@/lib/zone';
import type { ZoneLookup } from '@/services/zones/zoneLookup';

import { useZoneQuery } from './useZoneQuery';

const NO_ZONES: readonly Zone[] = [];

/** As `useZonesAt`, but `undefined` until `coordinates` have been looked up. */
export function useOptionalZonesAt(
  coordinates: Coordinates | null | undefined,
): readonly Zone[] | undefined {
  const lat = coordinates?.lat;
  const lng = coordinates?.lng;
  return useZoneQuery(
    useCallback(
      async (lookup: ZoneLookup) =>
        lat === undefined || lng === undefined ? undefined : lookup.findZonesAt({ lat, lng }),
      [lat, lng],
    ),
  );
}

/** Strictest first, with zones that are out of season. A save awaits `findZonesAt` instead. */
export function useZonesAt(coordinates: Coordinates | null | undefined): readonly Zone[] {
  return useOptionalZonesAt(coordinates) ?? NO_ZONES;
}
