export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  accuracyM: number | null;
  /** When the fix was taken, in epoch milliseconds. */
  timestamp: number;
}

/** Degrees. `west` is greater than `east` when the box crosses 180°. */
export type Bounds = readonly [west: number, south: number, east: number, north: number];

export function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

export function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

export function createBoundsAround({ lat, lng }: Coordinates, radiusDegrees: number): Bounds {
  return [
    wrapLongitude(lng - radiusDegrees),
    Math.max(lat - radiusDegrees, -90),
    wrapLongitude(lng + radiusDegrees),
    Math.min(lat + radiusDegrees, 90),
  ];
}
