import { geoDistance, geoMercator } from 'd3-geo';

import { clamp } from './clamp';
import type { Bounds, Coordinates } from './coordinates';

export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** `center` is in world units: the Web Mercator square from 0 to 1, with y pointing south. */
export interface Viewport extends Size {
  center: Point;
  zoom: number;
}

/** The world's width in pixels at zoom 0, as in Google Maps. */
export const TILE_SIZE = 256;
const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

const MAX_LATITUDE = 85.0511;
const EARTH_RADIUS_M = 6_371_008.8;

const mercator = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function getWorldSize(viewport: Viewport): number {
  return TILE_SIZE * 2 ** viewport.zoom;
}

export function projectToWorld(lng: number, lat: number): Point {
  return mercator([lng, clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)])!;
}

export function unprojectFromWorld([x, y]: Point): Coordinates {
  const [lng, lat] = mercator.invert!([x - Math.floor(x), clamp(y, 0, 1)])!;
  return { lat, lng };
}

/** The offset from the viewport's centre to the nearest copy of `point`, in world units. */
export function getOffsetFromCenter([x, y]: Point, { center }: Viewport): Point {
  const offsetX = x - center[0];
  return [offsetX - Math.round(offsetX), y - center[1]];
}

export function projectToScreen({ lat, lng }: Coordinates, viewport: Viewport): Point {
  const [offsetX, offsetY] = getOffsetFromCenter(projectToWorld(lng, lat), viewport);
  const worldSize = getWorldSize(viewport);
  return [viewport.width / 2 + offsetX * worldSize, viewport.height / 2 + offsetY * worldSize];
}

export function convertScreenToWorld([x, y]: Point, viewport: Viewport): Point {
  const worldSize = getWorldSize(viewport);
  return [
    viewport.center[0] + (x - viewport.width / 2) / worldSize,
    viewport.center[1] + (y - viewport.height / 2) / worldSize,
  ];
}

export function unprojectFromScreen(point: Point, viewport: Viewport): Coordinates {
  return unprojectFromWorld(convertScreenToWorld(point, viewport));
}

export function constrainViewport({ center, zoom, width, height }: Viewport): Viewport {
  return {
    center: [center[0] - Math.floor(center[0]), clamp(center[1], 0, 1)],
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
    width,
    height,
  };
}

export function fitViewport([west, south, east, north]: Bounds, size: Size): Viewport {
  const [left, top] = projectToWorld(west, north);
  const [right, bottom] = projectToWorld(east, south);
  const spanX = right - left + (west > east ? 1 : 0);
  const spanY = bottom - top;
  return constrainViewport({
    ...size,
    center: [left + spanX / 2, top + spanY / 2],
    zoom: Math.log2(Math.min(size.width / spanX, size.height / spanY) / TILE_SIZE),
  });
}

export function getViewportBounds(viewport: Viewport, marginPx = 0): Bounds {
  const { width, height } = viewport;
  const northWest = unprojectFromScreen([-marginPx, -marginPx], viewport);
  const southEast = unprojectFromScreen([width + marginPx, height + marginPx], viewport);
  return width + 2 * marginPx >= getWorldSize(viewport)
    ? [-180, southEast.lat, 180, northWest.lat]
    : [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** Moves the map's content by `deltaX` and `deltaY` pixels. */
export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  const center: Point = [viewport.width / 2 - deltaX, viewport.height / 2 - deltaY];
  return constrainViewport({ ...viewport, center: convertScreenToWorld(center, viewport) });
}

/** Zooms so that the content under `focus` stays there. */
export function zoomViewport(viewport: Viewport, zoomDelta: number, focus: Point): Viewport {
  const focused = constrainViewport({
    ...viewport,
    center: convertScreenToWorld(focus, viewport),
    zoom: viewport.zoom + zoomDelta,
  });
  return panViewport(focused, focus[0] - viewport.width / 2, focus[1] - viewport.height / 2);
}

/** Interpolates the scale linearly, so that the content moves in straight lines on screen. */
export function interpolateViewport(start: Viewport, end: Viewport, progress: number): Viewport {
  const [offsetX, offsetY] = getOffsetFromCenter(end.center, start);
  const unitsPerPixel = 2 ** -start.zoom * (1 - progress) + 2 ** -end.zoom * progress;
  return constrainViewport({
    ...end,
    center: [start.center[0] + offsetX * progress, start.center[1] + offsetY * progress],
    zoom: -Math.log2(unitsPerPixel),
  });
}

/** The transform, about the view's centre, that shows a layer drawn for `drawn` in `current`. */
export function getLayerTransform(
  drawn: Viewport,
  current: Viewport,
): { translateX: number; translateY: number; scale: number } {
  const [offsetX, offsetY] = getOffsetFromCenter(drawn.center, current);
  const worldSize = getWorldSize(current);
  return {
    translateX: offsetX * worldSize,
    translateY: offsetY * worldSize,
    scale: 2 ** (current.zoom - drawn.zoom),
  };
}

export function getMetresPerPixel(viewport: Viewport): number {
  const { lat } = unprojectFromWorld(viewport.center);
  return geoDistance([0, lat], [360 / getWorldSize(viewport), lat]) * EARTH_RADIUS_M;
}
