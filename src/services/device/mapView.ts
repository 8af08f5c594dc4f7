import type { Ref } from 'react';

import type { Bounds, Coordinates } from '@/lib/coordinates';
import type { speciesGroupColors, zoneColors } from '@/theme';

export interface MapZone {
  id: string;
  name: string;
  type: keyof typeof zoneColors;
  /** GeoJSON MultiPolygon coordinates, split at 180°. */
  polygons: number[][][][];
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  group: keyof typeof speciesGroupColors;
}

export interface MapHandle {
  fitBounds(bounds: Bounds): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  /** `false` makes the map a picture that takes no gestures. */
  isInteractive?: boolean;
  /** The height that the screen covers at the bottom. The map's logo and scale stay above it. */
  bottomInset?: number;
  /** Drawn so that a stricter or smaller zone is never hidden. */
  zones?: readonly MapZone[];
  /** Any number: the map clusters them and mounts only those in view. */
  markers?: readonly MapMarker[];
  position?: Coordinates | null;
  pin?: Coordinates | null;
  /** Makes the pin draggable, and makes a tap on the map place it. */
  onPinChange?: (pin: Coordinates) => void;
  /** Called with the visible bounds after layout and after each move. */
  onBoundsChange?: (bounds: Bounds) => void;
  onZonePress?: (zoneId: string, spot: Coordinates) => void;
  /** Several IDs mean markers at one spot, which zooming cannot separate. */
  onMarkersPress?: (markerIds: string[]) => void;
}
