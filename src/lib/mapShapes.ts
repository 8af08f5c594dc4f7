import {
  getWorldSize,
  projectToScreen,
  projectToWorld,
  type Point,
  type Viewport,
} from './mapViewport';

/** GeoJSON Polygon coordinates: the outer ring, then its holes. */
type Polygon = number[][][];

/** The outer ring, then its holes, in screen pixels. */
export type ScreenPolygon = Point[][];

interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Shapes are drawn this far beyond the view, so that a pan reveals no empty edge. */
export const OVERSCAN_PX = 128;

const TOLERANCE_PX = 1.5;

const boxCache = new WeakMap<Polygon, WorldBox>();
const ringCache = new WeakMap<Polygon, Float64Array[]>();

function getWorldBox(polygon: Polygon): WorldBox {
  const cachedBox = boxCache.get(polygon);
  if (cachedBox) return cachedBox;

  let [west, south, east, north] = [180, 90, -180, -90];
  for (const position of polygon[0] ?? []) {
    west = Math.min(west, position[0]!);
    east = Math.max(east, position[0]!);
    south = Math.min(south, position[1]!);
    north = Math.max(north, position[1]!);
  }
  const [left, top] = projectToWorld(west, north);
  const [right, bottom] = projectToWorld(east, south);
  const box = { left, top, right, bottom };
  boxCache.set(polygon, box);
  return box;
}

/** Each ring as alternating x and y in world units. */
function getWorldRings(polygon: Polygon): Float64Array[] {
  const cachedRings = ringCache.get(polygon);
  if (cachedRings) return cachedRings;

  const rings = polygon.map((ring) => {
    const values = new Float64Array(ring.length * 2);
    ring.forEach((position, index) => {
      values.set(projectToWorld(position[0]!, position[1]!), index * 2);
    });
    return values;
  });
  ringCache.set(polygon, rings);
  return rings;
}

/** Converts to pixels, dropping each vertex within `TOLERANCE_PX` of the last one kept. */
function simplifyRing(ring: Float64Array, origin: Point, worldSize: number): Point[] {
  const points: Point[] = [];
  let lastX = Infinity;
  let lastY = Infinity;
  for (let index = 0; index < ring.length; index += 2) {
    const x = (ring[index]! - origin[0]) * worldSize;
    const y = (ring[index + 1]! - origin[1]) * worldSize;
    if (Math.abs(x - lastX) < TOLERANCE_PX && Math.abs(y - lastY) < TOLERANCE_PX) continue;
    points.push([x, y]);
    lastX = x;
    lastY = y;
  }
  return points;
}

/** One Sutherland–Hodgman pass. Unlike d3's clipping, it does not depend on the ring's winding. */
function clipRingToEdge(ring: Point[], getInset: (point: Point) => number): Point[] {
  const clipped: Point[] = [];
  ring.forEach((point, index) => {
    const previous = ring[index === 0 ? ring.length - 1 : index - 1]!;
    const inset = getInset(point);
    const previousInset = getInset(previous);
    if (inset >= 0 !== previousInset >= 0) {
      const ratio = previousInset / (previousInset - inset);
      clipped.push([
        previous[0] + (point[0] - previous[0]) * ratio,
        previous[1] + (point[1] - previous[1]) * ratio,
      ]);
    }
    if (inset >= 0) clipped.push(point);
  });
  return clipped;
}

function clipRing(ring: Point[], { width, height }: Viewport): Point[] {
  const edges: ((point: Point) => number)[] = [
    (point) => point[0] + OVERSCAN_PX,
    (point) => point[1] + OVERSCAN_PX,
    (point) => width + OVERSCAN_PX - point[0],
    (point) => height + OVERSCAN_PX - point[1],
  ];
  return edges.reduce(clipRingToEdge, ring);
}

/** The parts of a MultiPolygon that are in view, simplified to the pixel scale and clipped. */
export function projectVisiblePolygons(polygons: Polygon[], viewport: Viewport): ScreenPolygon[] {
  const worldSize = getWorldSize(viewport);
  const viewLeft = viewport.center[0] - viewport.width / 2 / worldSize;
  const viewTop = viewport.center[1] - viewport.height / 2 / worldSize;
  const margin = OVERSCAN_PX / worldSize;
  const viewRight = viewLeft + viewport.width / worldSize;
  const viewBottom = viewTop + viewport.height / worldSize;

  const visiblePolygons: ScreenPolygon[] = [];
  for (const polygon of polygons) {
    const box = getWorldBox(polygon);
    if (box.bottom < viewTop - margin || box.top > viewBottom + margin) continue;
    // The world repeats east and west, so a view across 180° shows parts of two copies.
    const firstCopy = Math.ceil(viewLeft - margin - box.right);
    const lastCopy = Math.floor(viewRight + margin - box.left);
    for (let copy = firstCopy; copy <= lastCopy; copy += 1) {
      const [outerRing = [], ...holes] = getWorldRings(polygon).map((ring) =>
        clipRing(simplifyRing(ring, [viewLeft - copy, viewTop], worldSize), viewport),
      );
      if (outerRing.length < 3) continue;
      visiblePolygons.push([outerRing, ...holes.filter((hole) => hole.length >= 3)]);
    }
  }
  return visiblePolygons;
}

/**
 * The outline of polygons that are split at 180°, as open lines without the edges along the split.
 * Returns `null` when no polygon touches that meridian.
 */
export function traceSplitOutline(polygons: ScreenPolygon[], viewport: Viewport): Point[][] | null {
  const [splitX] = projectToScreen({ lat: 0, lng: 180 }, viewport);
  const isOnSplit = (point: Point): boolean => Math.abs(point[0] - splitX) <= TOLERANCE_PX;
  const rings = polygons.flat();
  if (!rings.some((ring) => ring.some(isOnSplit))) return null;

  const lines: Point[][] = [];
  for (const ring of rings) {
    let previous = ring.at(-1)!;
    lines.push([previous]);
    for (const point of ring) {
      if (isOnSplit(previous) && isOnSplit(point)) lines.push([point]);
      else lines.at(-1)!.push(point);
      previous = point;
    }
  }
  return lines.filter((line) => line.length > 1);
}

export function formatSvgLine(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function formatSvgPath(polygons: ScreenPolygon[]): string {
  return polygons
    .flat()
    .map((ring) => `${formatSvgLine(ring)}Z`)
    .join('');
}
