import { fireEvent, screen } from '@testing-library/react-native';

import type { MapMarker, MapZone } from '@/services/device/mapView';

/** After `layOutMap`, 0°, 0° is at pixel 200, 200 and a degree is 200 pixels. */
export const baseMapProps = { accessibilityLabel: 'Map', initialBounds: [-1, -1, 1, 1] } as const;

export function layOutMap({ width, height } = { width: 400, height: 400 }): void {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout } });
}

export function createSquareZone(type: MapZone['type'], lng = 0): MapZone {
  const ring = [
    [lng - 0.5, -0.5],
    [lng + 0.5, -0.5],
    [lng + 0.5, 0.5],
    [lng - 0.5, 0.5],
    [lng - 0.5, -0.5],
  ];
  return { id: type, name: type, type, polygons: [[ring]] };
}

export function createMarker(id: string, lng = 0, lat = 0): MapMarker {
  return { id, label: `Entry ${id}`, group: 'fish', lat, lng };
}
