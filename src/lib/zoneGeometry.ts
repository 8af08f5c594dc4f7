import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { extent } from 'd3-array';

import { wrapLongitude, type Bounds, type Coordinates } from './coordinates';
import type { Zone, ZonePolygons } from './zone';

type BoxedItem = Pick<Zone, 'bbox'>;

/** A zone narrower than this fraction of the view would be under a pixel wide. */
const MIN_VISIBLE_RATIO = 1 / 500;
const MAX_ZONES_IN_VIEW = 300;

/** The boundary counts as inside, as in PostGIS's `ST_Intersects`. */
export function coversPoint(polygons: ZonePolygons, { lat, lng }: Coordinates): boolean {
  return booleanPointInPolygon([lng, lat], { type: 'MultiPolygon', coordinates: polygons });
}

export function selectBoxesAt<Item extends BoxedItem>(
  items: readonly Item[],
  { lat, lng }: Coordinates,
): Item[] {
  // Indexed, because destructuring an array allocates an iterator on Hermes.
  return items.filter(
    ({ bbox }) => lng >= bbox[0] && lng <= bbox[2] && lat >= bbox[1] && lat <= bbox[3],
  );
}

function getLongitudeSpan([west, , east]: Bounds): number {
  return east - west + (west > east ? 360 : 0);
}

function getBoxSpan({ bbox }: BoxedItem): number {
  return Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]);
}

/** The largest `MAX_ZONES_IN_VIEW` boxes that overlap `bounds` and are large enough to see. */
export function selectBoxesInView<Item extends BoxedItem>(
  items: readonly Item[],
  bounds: Bounds,
): Item[] {
  const [west, south, east, north] = bounds;
  const minimumSpan = getLongitudeSpan(bounds) * MIN_VISIBLE_RATIO;
  const overlapsView = ({ bbox }: Item): boolean =>
    bbox[1] <= north &&
    bbox[3] >= south &&
    (west > east ? bbox[2] >= west || bbox[0] <= east : bbox[2] >= west && bbox[0] <= east);
  return items
    .filter((item) => overlapsView(item) && getBoxSpan(item) >= minimumSpan)
    .sort((first, second) => getBoxSpan(second) - getBoxSpan(first))
    .slice(0, MAX_ZONES_IN_VIEW);
}

/** Unlike `bbox`, the result is narrow for a zone across 180°. */
export function getPolygonBounds(polygons: ZonePolygons): Bounds {
  const positions = polygons.flatMap((rings) => rings[0] ?? []);
  const [south = -90, north = 90] = extent(positions, (position) => position[1]);
  const [west = -180, east = 180] = extent(positions, (position) => position[0]);
  if (west > -180 || east < 180) {
    return [west, south, east, north];
  }
  const [shiftedWest = 0, shiftedEast = 0] = extent(positions, ([lng = 0]) => (lng + 360) % 360);
  const crossesAntimeridian = shiftedWest < 180 && shiftedEast > 180;
  return crossesAntimeridian
    ? [shiftedWest, south, shiftedEast - 360, north]
    : [west, south, east, north];
}

/** Widens each side by a fraction of the height or the width, up to the whole world. */
export function padBounds(bounds: Bounds, ratio: number): Bounds {
  const [west, south, east, north] = bounds;
  const width = getLongitudeSpan(bounds);
  const height = north - south;
  const paddedSouth = Math.max(south - height * ratio, -90);
  const paddedNorth = Math.min(north + height * ratio, 90);
  if (width * (1 + 2 * ratio) >= 360) {
    return [-180, paddedSouth, 180, paddedNorth];
  }
  return [
    wrapLongitude(west - width * ratio),
    paddedSouth,
    wrapLongitude(east + width * ratio),
    paddedNorth,
  ];
}
