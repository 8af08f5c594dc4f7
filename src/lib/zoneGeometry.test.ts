import { createZone } from '../../dev/inMemoryServer/zones';
import { getPolygonBounds, padBounds, selectBoxesInView } from './zoneGeometry';

const eastern = createZone({ bbox: [178, -20, 180, -18] });
const western = createZone({ bbox: [-180, -20, -179, -18] });

test('a view across 180° selects zones on both sides and no others', () => {
  const zones = [eastern, western, createZone({ bbox: [0, -20, 2, -18] })];
  expect(selectBoxesInView(zones, [170, -30, -170, 0])).toEqual([eastern, western]);
});

test('a zone that is too small to see is not selected', () => {
  expect(selectBoxesInView([createZone({ bbox: [0, 0, 0.01, 0.01] })], [-90, -45, 90, 45])).toEqual(
    [],
  );
});

test('the bounds of a zone across 180° are narrow', () => {
  const polygons = [...eastern.geometry.coordinates, ...western.geometry.coordinates];
  expect(getPolygonBounds(polygons)).toEqual([178, -20, -179, -18]);
});

test('padding stops at the whole world', () => {
  expect(padBounds([-170, -80, 170, 80], 0.5)).toEqual([-180, -90, 180, 90]);
});
