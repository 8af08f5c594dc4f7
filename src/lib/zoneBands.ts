/**
 * A point-in-polygon test looks only at edges that reach the point's latitude. So a zone with
 * tens of thousands of positions is cut once into latitude bands, each a small polygon that gives
 * the same answer as the whole zone for every point in that band.
 */
import { range } from 'd3-array';

import { clamp } from './clamp';
import type { Coordinates } from './coordinates';
import type { Zone, ZonePolygons } from './zone';
import { coversPoint } from './zoneGeometry';

const BAND_COUNT = 256;

type Ring = number[][];
export type PointTest = (coordinates: Coordinates) => boolean;

/** Keeps a position in each band that one of its two edges reaches. Returns open rings. */
function splitRing(ring: Ring, getBand: (lat: number) => number): Map<number, Ring> {
  const positions = ring.slice(0, -1);
  const bands = positions.map((position) => getBand(position[1]!));
  const ringsByBand = new Map<number, Ring>();
  positions.forEach((position, index) => {
    const previousBand = bands[(index + bands.length - 1) % bands.length]!;
    const nextBand = bands[(index + 1) % bands.length]!;
    const firstBand = Math.min(previousBand, bands[index]!, nextBand);
    const lastBand = Math.max(previousBand, bands[index]!, nextBand);
    for (let band = firstBand; band <= lastBand; band += 1) {
      const bandRing = ringsByBand.get(band);
      if (bandRing) bandRing.push(position);
      else ringsByBand.set(band, [position]);
    }
  });
  return ringsByBand;
}

/** Equals `coversPoint` on `polygons`, whose bounding box is `bbox`. */
export function createPointTest(polygons: ZonePolygons, bbox: Zone['bbox']): PointTest {
  const [, south, , north] = bbox;
  const bandsPerDegree = BAND_COUNT / (north - south);
  const getBand = (lat: number): number =>
    clamp(Math.floor((lat - south) * bandsPerDegree), 0, BAND_COUNT - 1);

  const polygonsByBand = range(BAND_COUNT).map((): ZonePolygons => []);
  for (const rings of polygons) {
    const splitRings = rings.map((ring) => splitRing(ring, getBand));
    for (const band of splitRings[0]?.keys() ?? []) {
      const openRings = splitRings.map((ringsByBand) => ringsByBand.get(band) ?? []);
      polygonsByBand[band]!.push(
        openRings.filter((ring) => ring.length > 0).map((ring) => [...ring, ring[0]!]),
      );
    }
  }
  return (coordinates) => coversPoint(polygonsByBand[getBand(coordinates.lat)]!, coordinates);
}
