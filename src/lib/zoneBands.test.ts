import * as fc from 'fast-check';

import { createPointTest } from './zoneBands';
import { coversPoint } from './zoneGeometry';

// A small grid puts many points exactly on edges and corners.
const coordinate = fc.integer({ min: 0, max: 16 });
const ring = fc
  .array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 30 })
  .map((positions) => [...positions, positions[0]!]);
const square = [
  [0, 0],
  [16, 0],
  [16, 16],
  [0, 16],
  [0, 0],
];
const polygon = fc.oneof(fc.tuple(ring), fc.tuple(fc.constant(square), ring, ring));
const pointCoordinate = fc.integer({ min: -2, max: 34 }).map((value) => value / 2);

test('the bands give the same answer as the whole zone', () => {
  fc.assert(
    fc.property(
      fc.array(polygon, { minLength: 1, maxLength: 3 }),
      fc.array(fc.record({ lat: pointCoordinate, lng: pointCoordinate }), { minLength: 30 }),
      (polygons, points) => {
        const pointTest = createPointTest(polygons, [0, 0, 16, 16]);
        expect(points.map(pointTest)).toEqual(points.map((point) => coversPoint(polygons, point)));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
