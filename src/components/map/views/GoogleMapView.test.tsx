import '../../../../tests/support/setUpGoogleMaps';

import { useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import NativeMapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import Supercluster from 'react-native-map-clustering/node_modules/supercluster';

import {
  baseMapProps,
  createMarker,
  createSquareZone,
  layOutMap,
} from '../../../../tests/support/mapFixtures';
import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ useNetInfo: jest.fn() }));

beforeEach(() => useNetInfo.mockReturnValue({ isConnected: true }));

const getMap = () => screen.UNSAFE_getByType(NativeMapView);
const getMarkers = () => screen.UNSAFE_queryAllByType(Marker);

function renderMap(props, size) {
  render(<GoogleMapView {...baseMapProps} {...props} />);
  layOutMap(size);
  const nativeMap = getMap().findAll((node) => node.props.customMapStyleString)[0];
  fireEvent(nativeMap, 'mapReady', { nativeEvent: {} });
}

test('draws only the zones in view, the strictest on top', () => {
  renderMap({
    zones: [
      createSquareZone('no_take'),
      createSquareZone('general'),
      createSquareZone('seasonal', 40),
    ],
  });
  expect(screen.UNSAFE_getAllByType(Polygon).map((polygon) => polygon.props.zIndex)).toEqual([
    0, 1,
  ]);
});

test("keeps Google's logo above the covered area", () => {
  renderMap({ bottomInset: 72 });
  expect(getMap().props.mapPadding).toEqual({ top: 72, bottom: 72, left: 0, right: 0 });
});

test('sends no padding before the native map is ready', () => {
  render(<GoogleMapView {...baseMapProps} bottomInset={72} />);
  layOutMap();
  expect(getMap().props.mapPadding).toBeUndefined();
});

test('outlines a zone at 180° with lines instead of a stroke', () => {
  renderMap({ zones: [createSquareZone('no_take', 179.5)], initialBounds: [179, -1, -179, 1] });
  expect(screen.UNSAFE_getByType(Polygon).props.strokeColor).toMatch(/^#\w{6}00$/);
  expect(screen.UNSAFE_getAllByType(Polyline)).not.toHaveLength(0);
});

test('a cluster stops tracking view changes when its image has loaded', () => {
  renderMap({ markers: [createMarker('a'), createMarker('b')] });
  expect(getMarkers()[0].props.tracksViewChanges).toBe(true);
  fireEvent(screen.UNSAFE_getByType(Image), 'loadEnd');
  expect(getMarkers()[0].props.tracksViewChanges).toBe(false);
});

test('uses the plain background while offline', () => {
  useNetInfo.mockReturnValue({ isConnected: false });
  renderMap();
  expect(getMap().props.mapType).toBe('none');
});

test('a tap on overlapping zones presses the strictest', () => {
  const onZonePress = jest.fn();
  renderMap({ zones: [createSquareZone('no_take'), createSquareZone('general')], onZonePress });
  fireEvent(getMap(), 'press', { nativeEvent: { coordinate: { latitude: 0, longitude: 0 } } });
  expect(onZonePress.mock.calls).toEqual([['no_take', expect.any(Object)]]);
});

test('reports bounds across 180° from a negative longitudeDelta', () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });
  const region = { latitude: 0, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 };
  fireEvent(getMap(), 'regionChangeComplete', region);
  expect(onBoundsChange).toHaveBeenLastCalledWith(
    [179, -1, -179, 1].map((value) => expect.closeTo(value)),
  );
});

test('mounts fewer than 150 of 10,000 markers', () => {
  const markers = Array.from({ length: 10_000 }, (_, index) =>
    createMarker(String(index), (index % 100) / 20 - 2.5, Math.floor(index / 100) / 20 - 2.5),
  );
  // These bounds are just above a whole zoom level, where clusters are densest.
  renderMap({ markers, initialBounds: [-0.585, -1, 0.585, 1] }, Dimensions.get('window'));
  expect(getMarkers().length).toBeGreaterThan(0);
  expect(getMarkers().length).toBeLessThan(150);
});

test('a new position does not reindex the markers', () => {
  const markers = [createMarker('a')];
  renderMap({ markers });
  const load = jest.spyOn(Supercluster.prototype, 'load');
  screen.rerender(
    <GoogleMapView {...baseMapProps} markers={markers} position={{ lat: 0, lng: 0 }} />,
  );
  expect(getMarkers()).toHaveLength(2);
  expect(load).not.toHaveBeenCalled();
});

test('a press on a marker reports it', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a')], onMarkersPress });
  fireEvent(getMap(), 'markerPress', { nativeEvent: { id: getMarkers()[0].props.identifier } });
  expect(onMarkersPress).toHaveBeenCalledWith(['a']);
});

test('a press on a cluster at one spot reports all its markers', () => {
  const onMarkersPress = jest.fn();
  renderMap({ markers: [createMarker('a'), createMarker('b')], onMarkersPress });
  fireEvent.press(getMarkers()[0]);
  expect(onMarkersPress).toHaveBeenCalledWith(['a', 'b']);
});

test('dragging the pin reports where it ends', () => {
  const onPinChange = jest.fn();
  renderMap({ pin: { lat: 0, lng: 0 }, onPinChange });
  fireEvent(getMarkers()[0], 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onPinChange).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
