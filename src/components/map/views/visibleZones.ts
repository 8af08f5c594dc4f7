import { extent, sort } from 'd3-array';

import type { Coordinates } from '@/lib/coordinates';
import { projectVisiblePolygons, traceSplitOutline, type ScreenPolygon } from '@/lib/mapShapes';
import type { Point, Viewport } from '@/lib/mapViewport';
import { coversPoint } from '@/lib/zoneGeometry';
import type { MapViewProps, MapZone } from '@/services/device/mapView';
import { zoneColors } from '@/theme';

/** A seasonal closure often lies inside a restricted zone, and the reverse, so they share a layer. */
const ZONE_LAYERS = { general: 0, seasonal: 1, restricted: 1, no_take: 2 } as const;

export interface VisibleZone {
  zone: MapZone;
  screenPolygons: ScreenPolygon[];
  /** Replaces the polygons' own outline where the zone is split at 180°. */
  splitOutline: Point[][] | null;
}

interface ZoneStyle {
  fill: string;
  fillOpacity: number;
  outline: string;
  outlineWidth: number;
}

/** A general zone can cover the whole view, so it is only a tint behind the stricter zones. */
export function getZoneStyle(type: MapZone['type']): ZoneStyle {
  return type === 'general'
    ? { ...zoneColors[type], fillOpacity: 0.3, outlineWidth: 1.25 }
    : { ...zoneColors[type], fillOpacity: 0.9, outlineWidth: 2 };
}

function getBoxArea(screenPolygons: ScreenPolygon[]): number {
  const points = screenPolygons.flatMap((rings) => rings[0] ?? []);
  const [left = 0, right = 0] = extent(points, (point) => point[0]);
  const [top = 0, bottom = 0] = extent(points, (point) => point[1]);
  return (right - left) * (bottom - top);
}

/** In drawing order: stricter layers last, and within a layer smaller zones last. */
export function selectVisibleZones(zones: readonly MapZone[], viewport: Viewport): VisibleZone[] {
  const visibleZones = zones
    .map((zone) => ({ zone, screenPolygons: projectVisiblePolygons(zone.polygons, viewport) }))
    .filter(({ screenPolygons }) => screenPolygons.length > 0)
    .map(({ zone, screenPolygons }) => ({
      zone,
      screenPolygons,
      splitOutline: traceSplitOutline(screenPolygons, viewport),
    }));
  return sort(
    visibleZones,
    ({ zone }) => ZONE_LAYERS[zone.type],
    ({ screenPolygons }) => -getBoxArea(screenPolygons),
  );
}

function findTopZone(
  visibleZones: readonly VisibleZone[],
  coordinates: Coordinates,
): MapZone | undefined {
  return visibleZones
    .map(({ zone }) => zone)
    .reverse()
    .find((zone) => coversPoint(zone.polygons, coordinates));
}

/** A tap places the pin if the map has a movable one, and otherwise presses the top zone. */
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
