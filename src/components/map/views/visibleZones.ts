import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinates } from '@/lib/coordinates';
import { projectVisiblePolygons, type ScreenPolygon } from '@/lib/mapShapes';
import type { Viewport } from '@/lib/mapViewport';
import type { MapViewProps, MapZone } from '@/services/device/mapView';

export const ZONE_Z_INDEX = { general: 0, seasonal: 1, restricted: 2, no_take: 3 } as const;
export const ZONE_FILL_OPACITY = 0.8;
export const ZONE_OUTLINE_WIDTH = 2;

export interface VisibleZone {
  zone: MapZone;
  screenPolygons: ScreenPolygon[];
}

/** In drawing order, so the strictest zone is last. */
export function selectVisibleZones(zones: readonly MapZone[], viewport: Viewport): VisibleZone[] {
  return zones
    .map((zone) => ({ zone, screenPolygons: projectVisiblePolygons(zone.polygons, viewport) }))
    .filter(({ screenPolygons }) => screenPolygons.length > 0)
    .sort((first, second) => ZONE_Z_INDEX[first.zone.type] - ZONE_Z_INDEX[second.zone.type]);
}

function findTopZone(
  visibleZones: readonly VisibleZone[],
  { lat, lng }: Coordinates,
): MapZone | undefined {
  return visibleZones
    .map(({ zone }) => zone)
    .reverse()
    .find((zone) =>
      booleanPointInPolygon([lng, lat], { type: 'MultiPolygon', coordinates: zone.polygons }),
    );
}

/** A tap places the pin if the map has a movable one, and otherwise presses the strictest zone. */
export function dispatchMapTap(
  coordinates: Coordinates,
  visibleZones: readonly VisibleZone[],
  { onPinChange, onZonePress }: Pick<MapViewProps, 'onPinChange' | 'onZonePress'>,
): void {
  if (onPinChange) {
    onPinChange(coordinates);
    return;
  }
  const zone = findTopZone(visibleZones, coordinates);
  if (zone) onZonePress?.(zone.id, coordinates);
}
