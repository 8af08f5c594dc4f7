import type { Coordinates } from '@/lib/coordinates';

/** Positions in the demo area, the Santa Barbara Channel. */
export const POSITIONS = {
  openWater: { label: 'East of Scorpion (default)', lat: 34.085, lng: -119.5 },
  noTake: { label: 'Scorpion Marine Reserve', lat: 34.08, lng: -119.57 },
  restricted: { label: 'Anacapa Conservation Area', lat: 34.045, lng: -119.43 },
  seasonal: { label: 'Anacapa pelican closure', lat: 34.0125, lng: -119.4145 },
  outsideZones: { label: 'Off Ventura Harbor', lat: 34.24, lng: -119.32 },
} as const satisfies Record<string, Coordinates & { label: string }>;
