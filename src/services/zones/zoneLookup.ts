import type { Bounds, Coordinates } from '@/lib/coordinates';
import { compareZones, type Zone } from '@/lib/zone';
import { createPointTest, type PointTest } from '@/lib/zoneBands';
import { coversPoint, selectBoxesAt, selectBoxesInView } from '@/lib/zoneGeometry';
import type { KeyValueStorage } from '@/services/device/storage';

import { readZoneShape, type ZoneBox, type ZoneShape } from './zoneStorage';

const MAX_SHAPES_IN_MEMORY = 1000;

export interface ZoneLookup {
  /** Strictest first, with ties going to the lowest ID. Includes zones that are out of season. */
  findZonesAt(coordinates: Coordinates): Promise<Zone[]>;
  loadShapesInView(bounds: Bounds): Promise<ZoneShape[]>;
  loadShape(zoneId: string): Promise<ZoneShape | undefined>;
}

/** Reads a zone's geometry only when its box matches, and then keeps it parsed. */
export function createZoneLookup(storage: KeyValueStorage, boxes: readonly ZoneBox[]): ZoneLookup {
  const shapesByBox = new Map<ZoneBox, Promise<ZoneShape>>();
  const testedShapes = new WeakSet<ZoneShape>();
  const pointTests = new WeakMap<ZoneShape, PointTest>();

  /** Bands cost more to build than one plain test, so only a second test of a zone builds them. */
  function isPointInShape(shape: ZoneShape, coordinates: Coordinates): boolean {
    if (!testedShapes.has(shape)) {
      testedShapes.add(shape);
      return coversPoint(shape.polygons, coordinates);
    }
    const pointTest = pointTests.get(shape) ?? createPointTest(shape.polygons, shape.zone.bbox);
    pointTests.set(shape, pointTest);
    return pointTest(coordinates);
  }

  function loadBoxShape(box: ZoneBox): Promise<ZoneShape> {
    let shape = shapesByBox.get(box);
    if (!shape) {
      if (shapesByBox.size >= MAX_SHAPES_IN_MEMORY) {
        shapesByBox.clear();
      }
      shape = readZoneShape(storage, box);
      shapesByBox.set(box, shape);
      shape.catch(() => shapesByBox.delete(box));
    }
    return shape;
  }

  return {
    findZonesAt: async (coordinates) => {
      const candidates = await Promise.all(selectBoxesAt(boxes, coordinates).map(loadBoxShape));
      return candidates
        .filter((shape) => isPointInShape(shape, coordinates))
        .map(({ zone }) => zone)
        .sort(compareZones);
    },
    loadShapesInView: (bounds) => Promise.all(selectBoxesInView(boxes, bounds).map(loadBoxShape)),
    loadShape: async (zoneId) => {
      const box = boxes.find(({ id }) => id === zoneId);
      return box && loadBoxShape(box);
    },
  };
}
