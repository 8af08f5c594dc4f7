import { createBoundsAround, type Bounds, type Coordinates } from './coordinates';
import type { Zone } from './zone';
import { padBounds } from './zoneGeometry';

/** About 20 km to each side: an hour in a small boat. */
const NEARBY_RADIUS_DEGREES = 0.18;
const ZONES_MARGIN_RATIO = 0.1;
const WORLD_BOUNDS: Bounds = [-180, -60, 180, 70];

interface HomeView {
  source: 'position' | 'entry' | 'zones' | 'world';
  bounds: Bounds;
}

export function createNearbyBounds(coordinates: Coordinates): Bounds {
  return createBoundsAround(coordinates, NEARBY_RADIUS_DEGREES);
}

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** The position, else the newest entry, else all zones, else the world. */
export function getHomeView(
  position: Coordinates | null,
  newestEntry: Coordinates | undefined,
  zones: readonly Zone[],
): HomeView {
  if (position) return { source: 'position', bounds: createNearbyBounds(position) };
  if (newestEntry) return { source: 'entry', bounds: createNearbyBounds(newestEntry) };
  if (zones.length === 0) return { source: 'world', bounds: WORLD_BOUNDS };
  const zoneBounds = zones.map(({ bbox }): Bounds => bbox).reduce(mergeBounds);
  return { source: 'zones', bounds: padBounds(zoneBounds, ZONES_MARGIN_RATIO) };
}
