import { getGraticule, getScaleBar } from './mapScale';
import {
  fitViewport,
  getLayerTransform,
  getViewportBounds,
  MAX_ZOOM,
  panViewport,
  projectToScreen,
  unprojectFromScreen,
  zoomViewport,
} from './mapViewport';

const size = { width: 400, height: 400 };
const equator = fitViewport([-1, -1, 1, 1], size);
const antimeridian = fitViewport([179, -1, -179, 1], size);

test('bounds across 180° are fitted the short way round', () => {
  const [west, , east] = getViewportBounds(antimeridian);
  expect([west, east]).toEqual([expect.closeTo(179), expect.closeTo(-179)]);
});

test('a position just past 180° is drawn to the right of it', () => {
  expect(projectToScreen({ lat: 0, lng: -179.5 }, antimeridian)[0]).toBeCloseTo(300, 1);
});

test('bounds of a single point are fitted at the maximum zoom', () => {
  expect(fitViewport([5, 5, 5, 5], size).zoom).toBe(MAX_ZOOM);
});

test('a view wider than the world reports every longitude', () => {
  const [west, , east] = getViewportBounds({ ...equator, width: 900, zoom: 1 });
  expect([west, east]).toEqual([-180, 180]);
});

test('zooming keeps the content under the focus in position', () => {
  const focus = unprojectFromScreen([50, 300], equator);
  const [x, y] = projectToScreen(focus, zoomViewport(equator, 2, [50, 300]));
  expect([x, y]).toEqual([expect.closeTo(50), expect.closeTo(300)]);
});

test('the layer transform follows a pan across 180°', () => {
  const transform = getLayerTransform(antimeridian, panViewport(antimeridian, 30, -20));
  expect(transform).toEqual({
    translateX: expect.closeTo(30),
    translateY: expect.closeTo(-20),
    scale: 1,
  });
});

test('the scale bar shows a round distance at its true length', () => {
  const metresPerPixel = (2 * 111_195) / size.width;
  expect(getScaleBar(equator)).toEqual({
    label: '20 km',
    widthPx: expect.closeTo(20_000 / metresPerPixel, 1),
  });
});

test('meridian labels change hemisphere at 180°', () => {
  const labels = getGraticule(antimeridian).meridians.map((meridian) => meridian.label);
  expect(labels.join()).toContain('179.5° E,180.0°,179.5° W');
});
