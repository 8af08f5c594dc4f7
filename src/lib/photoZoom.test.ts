import { NO_ZOOM, panPhoto, zoomPhoto } from './photoZoom';

const FRAME = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('zooming keeps the point under the fingers where it is', () => {
  expect(zoomPhoto(NO_ZOOM, 2, { x: 300, y: 200 }, FRAME)).toEqual({ scale: 2, x: -100, y: 100 });
});

test.each([
  [0.2, 1],
  [50, 5],
])('a scale change of %d stops at %d', (scaleChange, expectedScale) => {
  expect(zoomPhoto(NO_ZOOM, scaleChange, CENTER, FRAME).scale).toBe(expectedScale);
});

test('panning stops at the edge of the photo', () => {
  expect(panPhoto({ ...NO_ZOOM, scale: 2 }, { x: 999, y: -999 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
