import {
  createMarkerIndex,
  getExpandedViewport,
  listClusterMarkers,
  selectVisibleMarkers,
} from './mapClusters';
import { fitViewport } from './mapViewport';

const size = { width: 430, height: 932 };
const viewport = fitViewport([-1, -2, 1, 2], size);
const gridMarkers = Array.from({ length: 10_000 }, (_, index) => ({
  lat: Math.floor(index / 100) / 20 - 2.5,
  lng: (index % 100) / 20 - 2.5,
}));

test('10,000 markers give fewer than 150 to mount at every zoom', () => {
  const index = createMarkerIndex(gridMarkers);
  for (let zoom = 1; zoom <= 18; zoom += 0.25) {
    const { markers, clusters } = selectVisibleMarkers(index, { ...viewport, zoom });
    expect(markers.length + clusters.length).toBeLessThan(150);
  }
});

test('a cluster still lists its markers after another zoom level was shown', () => {
  const markers = [
    { lat: 0, lng: 0 },
    { lat: 0.01, lng: 0.01 },
    { lat: 1, lng: 0.5 },
  ];
  const index = createMarkerIndex(markers);
  const [cluster] = selectVisibleMarkers(index, viewport).clusters;

  selectVisibleMarkers(index, { ...viewport, zoom: 3 });

  expect(new Set(listClusterMarkers(index, cluster.id))).toEqual(new Set(markers.slice(0, 2)));
});

test('markers on both sides of 180° are in view, and others are not', () => {
  const markers = [
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
    { lat: 0, lng: 0 },
  ];
  const visible = selectVisibleMarkers(
    createMarkerIndex(markers),
    fitViewport([179, -1, -179, 1], size),
  );
  expect(visible.markers).toEqual(markers.slice(0, 2));
});

test('the expanded viewport separates the markers of a cluster', () => {
  const markers = [
    { lat: 0, lng: 0 },
    { lat: 0.01, lng: 0.01 },
  ];
  const visible = selectVisibleMarkers(
    createMarkerIndex(markers),
    getExpandedViewport(markers, viewport),
  );
  expect(visible.markers).toHaveLength(2);
});

test('markers a few metres apart have no expanded viewport', () => {
  expect(
    getExpandedViewport(
      [
        { lat: 0, lng: 0 },
        { lat: 0.00005, lng: 0 },
      ],
      viewport,
    ),
  ).toBeNull();
});
