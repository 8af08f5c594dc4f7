import { useCallback } from 'react';

import type { Bounds } from '@/lib/coordinates';
import { padBounds } from '@/lib/zoneGeometry';
import type { MapZone } from '@/services/device/mapView';
import type { ZoneLookup } from '@/services/zones/zoneLookup';
import type { ZoneShape } from '@/services/zones/zoneStorage';

import { useZoneQuery } from './useZoneQuery';

/** Zones this fraction of the view beyond its edge are loaded too, so that a pan reveals them. */
const PRELOAD_RATIO = 0.3;
const NO_ZONES: readonly MapZone[] = [];

export function convertToMapZone({ zone: { id, name, type }, polygons }: ZoneShape): MapZone {
  return { id, name, type, polygons };
}

/** The map's `zones` for the `bounds` that its `onBoundsChange` reported. */
export function useMapZones(bounds: Bounds | null | undefined): readonly MapZone[] {
  // By value, so that a caller need not memoise `bounds`.
  const serializedBounds = bounds && JSON.stringify(padBounds(bounds, PRELOAD_RATIO));
  const loadMapZones = useCallback(
    async (lookup: ZoneLookup) =>
      serializedBounds
        ? (await lookup.loadShapesInView(JSON.parse(serializedBounds) as Bounds)).map(
            convertToMapZone,
          )
        : NO_ZONES,
    [serializedBounds],
  );
  return useZoneQuery(loadMapZones) ?? NO_ZONES;
}
