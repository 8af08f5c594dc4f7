import { pairs, sum } from 'd3-array';

import { OVERSCAN_PX, projectVisiblePolygons, traceSplitOutline } from './mapShapes';
import { fitViewport } from './mapViewport';

const size = { width: 400, height: 400 };
const viewport = fitViewport([-1, -1, 1, 1], size);

function createRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

test('a polygon out of view is left out', () => {
  expect(projectVisiblePolygons([[createRing(10, 10, 11, 11)]], viewport)).toEqual([]);
});

test('a hole is kept', () => {
  const polygon = [createRing(-1, -1, 1, 1), createRing(-0.5, -0.5, 0.5, 0.5)];
  expect(projectVisiblePolygons([polygon], viewport)[0]).toHaveLength(2);
});

test.each([
  ['counter-clockwise', createRing(-50, -50, 50, 50)],
  ['clockwise', createRing(-50, -50, 50, 50).reverse()],
])('a %s ring around the view is clipped to the overscan area', (_winding, ring) => {
  const [[points]] = projectVisiblePolygons([[ring]], viewport);
  const values = new Set(points.flat().map(Math.round));
  expect(values).toEqual(new Set([-OVERSCAN_PX, size.width + OVERSCAN_PX]));
});

test('both halves of a zone split at 180° are drawn side by side', () => {
  const halves = [[createRing(179.5, 0, 180, 0.5)], [createRing(-180, 0, -179.5, 0.5)]];
  const polygons = projectVisiblePolygons(halves, fitViewport([179, -1, -179, 1], size));
  expect(polygons.map(([ring]) => Math.round(ring[0][0]))).toEqual([100, 200]);
});

test('the outline of a zone split at 180° has no edge along the split', () => {
  const halves = [[createRing(179.5, 0, 180, 0.5)], [createRing(-180, 0, -179.5, 0.5)]];
  const splitViewport = fitViewport([179, -1, -179, 1], size);
  const lines = traceSplitOutline(projectVisiblePolygons(halves, splitViewport), splitViewport);
  const length = sum(
    lines.flatMap((line) => pairs(line)),
    ([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]),
  );
  // The perimeter of the joined 200 × 100 px rectangle.
  expect(length).toBeCloseTo(600, 0);
});

test('a zone away from 180° has no split outline', () => {
  const polygons = projectVisiblePolygons([[createRing(0, 0, 0.5, 0.5)]], viewport);
  expect(traceSplitOutline(polygons, viewport)).toBeNull();
});

test('a ring of 105,000 vertices is thinned to fewer than its length in pixels', () => {
  const ring = Array.from({ length: 105_000 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 105_000;
    return [Math.cos(angle), Math.sin(angle)];
  });
  const [[points]] = projectVisiblePolygons([[ring]], viewport);
  expect(points.length).toBeLessThan(Math.PI * size.width);
  expect(points.length).toBeGreaterThan(size.width);
});
