import { extent } from 'd3-array';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinates } from './coordinates';
import {
  constrainViewport,
  getOffsetFromCenter,
  getViewportBounds,
  MAX_ZOOM,
  projectToWorld,
  TILE_SIZE,
  type Viewport,
} from './mapViewport';

interface MarkerIndex<Marker> {
  /** The clusters of `zoom`, which is a whole number. */
  getLevel(zoom: number): Supercluster<{ marker: Marker }>;
}

interface Cluster extends Coordinates {
  /** The zoom level and the cluster's ID within it, as `12/345`. */
  id: string;
  count: number;
}

const MAX_MOUNTED_MARKERS = 149;
const CLUSTER_RADIUS_PX = 56;
const VIEW_MARGIN_PX = 48;
/** A tapped cluster's markers spread over this fraction of the view; controls cover the rest. */
const EXPANDED_VIEW_RATIO = 0.55;

/** Clusters a zoom level when it is first shown: all levels at once cost ten times as much. */
export function createMarkerIndex<Marker extends Coordinates>(
  markers: readonly Marker[],
): MarkerIndex<Marker> {
  const points = markers.map((marker): PointFeature<{ marker: Marker }> => ({
    type: 'Feature',
    properties: { marker },
    geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
  }));
  const levelsByZoom = new Map<number, Supercluster<{ marker: Marker }>>();

  function getLevel(zoom: number): Supercluster<{ marker: Marker }> {
    const level =
      levelsByZoom.get(zoom) ??
      new Supercluster<{ marker: Marker }>({
        radius: CLUSTER_RADIUS_PX,
        extent: TILE_SIZE,
        minZoom: zoom,
        // Merging the clusters of the next level, not the points, keeps the discs from overlapping.
        maxZoom: zoom + 1,
      }).load(points);
    levelsByZoom.set(zoom, level);
    return level;
  }

  return { getLevel };
}

/** The single markers and the clusters in view, at most `MAX_MOUNTED_MARKERS` together. */
export function selectVisibleMarkers<Marker>(
  index: MarkerIndex<Marker>,
  viewport: Viewport,
): { markers: Marker[]; clusters: Cluster[] } {
  const bounds = getViewportBounds(viewport, VIEW_MARGIN_PX);
  let zoom = Math.round(viewport.zoom);
  let features = index.getLevel(zoom).getClusters([...bounds], zoom);
  while (features.length > MAX_MOUNTED_MARKERS && zoom > 0) {
    zoom -= 1;
    features = index.getLevel(zoom).getClusters([...bounds], zoom);
  }

  const markers: Marker[] = [];
  const clusters: Cluster[] = [];
  for (const { properties, geometry } of features) {
    if ('cluster' in properties) {
      const [lng, lat] = geometry.coordinates as [number, number];
      const id = `${zoom}/${properties.cluster_id}`;
      clusters.push({ id, count: properties.point_count, lat, lng });
    } else {
      markers.push(properties.marker);
    }
  }
  return { markers, clusters };
}

export function listClusterMarkers<Marker>(
  index: MarkerIndex<Marker>,
  clusterId: Cluster['id'],
  limit = Infinity,
): Marker[] {
  const [zoom, idInLevel] = clusterId.split('/').map(Number) as [number, number];
  return index
    .getLevel(zoom)
    .getLeaves(idInLevel, limit)
    .map((leaf) => leaf.properties.marker);
}

/** The viewport that spreads a cluster's markers out, or `null` if no zoom can separate them. */
export function getExpandedViewport(
  markers: readonly Coordinates[],
  viewport: Viewport,
): Viewport | null {
  const offsets = markers.map(({ lat, lng }) =>
    getOffsetFromCenter(projectToWorld(lng, lat), viewport),
  );
  const [left = 0, right = 0] = extent(offsets, (offset) => offset[0]);
  const [top = 0, bottom = 0] = extent(offsets, (offset) => offset[1]);
  const maxSpreadPx = Math.hypot(right - left, bottom - top) * TILE_SIZE * 2 ** MAX_ZOOM;
  if (maxSpreadPx <= CLUSTER_RADIUS_PX || Math.round(viewport.zoom) >= MAX_ZOOM) return null;

  const fittedWorldSize =
    Math.min(viewport.width / (right - left), viewport.height / (bottom - top)) *
    EXPANDED_VIEW_RATIO;
  return constrainViewport({
    ...viewport,
    center: [viewport.center[0] + (left + right) / 2, viewport.center[1] + (top + bottom) / 2],
    zoom: Math.max(Math.log2(fittedWorldSize / TILE_SIZE), viewport.zoom + 1),
  });
}
