import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  baseMapProps,
  createMarker,
  createSquareZone,
  layOutMap,
} from '../../../../tests/support/mapFixtures';
import { PlainMapView } from './PlainMapView';

// Reanimated's own mock lacks useReducedMotion.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

const hidden = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());

function renderMap(props) {
  render(<PlainMapView {...baseMapProps} {...props} />);
  layOutMap();
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(1000));
}

function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  finishAnimation();
}

function fireTap(testId, point) {
  fireGesture(testId, [point, point]);
}

function matchBounds(...bounds) {
  return bounds.map((value) => expect.closeTo(value));
}

test('draws only the zones in view, the strictest last', () => {
  renderMap({
    zones: [
      createSquareZone('no_take'),
      createSquareZone('general'),
      createSquareZone('seasonal', 40),
    ],
  });
  const testIds = screen.getAllByTestId(/^zone-/, hidden).map((path) => path.props.testID);
  expect(testIds).toEqual(['zone-general', 'zone-no_take']);
});

test('a tap on overlapping zones presses the strictest', () => {
  const onZonePress = jest.fn();
  renderMap({ zones: [createSquareZone('no_take'), createSquareZone('general')], onZonePress });
  fireTap('map-tap', { x: 200, y: 200 });
  expect(onZonePress.mock.calls).toEqual([['no_take', expect.any(Object)]]);
});

test('a tap places a movable pin, also inside a zone', () => {
  const onPinChange = jest.fn();
  renderMap({ zones: [createSquareZone('no_take')], onPinChange });
  fireTap('map-tap', { x: 250, y: 200 });
  expect(onPinChange).toHaveBeenCalledWith({ lat: expect.closeTo(0), lng: expect.closeTo(0.25) });
});

test('dragging the pin moves it by the drag', () => {
  const onPinChange = jest.fn();
  renderMap({ pin: { lat: 0, lng: 0 }, onPinChange });
  fireGesture('pin-drag', [{ translationX: 0 }, { translationX: -100, translationY: 0 }]);
  expect(onPinChange).toHaveBeenCalledWith({ lat: expect.closeTo(0), lng: expect.closeTo(-0.5) });
});

test('a double tap zooms in one level', () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });
  fireTap('map-double-tap', { x: 200, y: 200 });
  expect(onBoundsChange).toHaveBeenLastCalledWith(matchBounds(-0.5, -0.5, 0.5, 0.5));
});

test('a pinch zooms about its focus', () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });
  const focus = { focalX: 0, focalY: 0 };
  fireGesture('map-pinch', [
    { ...focus, scale: 1 },
    { ...focus, scale: 1 },
    { ...focus, scale: 2 },
  ]);
  expect(onBoundsChange).toHaveBeenLastCalledWith(matchBounds(-1, 0, 0, 1));
});

test('a press on a marker reports it', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a')], onMarkersPress });
  fireEvent.press(screen.getByRole('button', { name: 'Entry a' }));
  expect(onMarkersPress).toHaveBeenCalledWith(['a']);
});

test('the release of a pan that began on a marker does not press it', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a')], onMarkersPress });
  act(() => fireGestureHandler(getByGestureTestId('map-pan'), [{}, { translationX: 10 }]));
  fireEvent.press(screen.getByRole('button', { name: 'Entry a' }));
  expect(onMarkersPress).not.toHaveBeenCalled();
});

test('a marker can be pressed after a pan', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a')], onMarkersPress });
  fireGesture('map-pan', [{}, { translationX: 10 }]);
  fireEvent.press(screen.getByRole('button', { name: 'Entry a' }));
  expect(onMarkersPress).toHaveBeenCalledTimes(1);
});

test('a press on a cluster zooms in to its markers', () => {
  renderMap({ markers: [createMarker('a'), createMarker('b', 0.01)] });
  fireEvent.press(screen.getByRole('button', { name: '2 entries' }));
  finishAnimation();
  expect(screen.getAllByRole('button', { name: /^Entry/ })).toHaveLength(2);
});

test('a press on a cluster at one spot reports all its markers', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a'), createMarker('b')], onMarkersPress });
  fireEvent.press(screen.getByRole('button', { name: '2 entries' }));
  expect(onMarkersPress).toHaveBeenCalledWith(['a', 'b']);
});

test('fitBounds before layout takes effect', () => {
  const ref = createRef();
  const onBoundsChange = jest.fn();
  render(<PlainMapView {...baseMapProps} ref={ref} onBoundsChange={onBoundsChange} />);
  act(() => ref.current.fitBounds([9, -1, 11, 1]));
  layOutMap();
  expect(onBoundsChange).toHaveBeenLastCalledWith(matchBounds(9, -1, 11, 1));
});

test.each([
  [true, 1],
  [false, 0],
])('isInteractive %s shows %i scale bars', (isInteractive, count) => {
  renderMap({ isInteractive });
  expect(screen.queryAllByLabelText(/^Scale bar/)).toHaveLength(count);
});
