import type { Camera, LatLng, Region } from 'react-native-maps';

import { wrapLongitude, type Coordinates } from '@/lib/coordinates';
import {
  fitViewport,
  getViewportBounds,
  getWorldSize,
  unprojectFromWorld,
  type Size,
  type Viewport,
} from '@/lib/mapViewport';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function convertToCamera(viewport: Viewport): Partial<Camera> {
  return { center: convertToLatLng(unprojectFromWorld(viewport.center)), zoom: viewport.zoom };
}

export function convertToRegion(viewport: Viewport): Region {
  const [, south, , north] = getViewportBounds(viewport);
  return {
    latitude: (south + north) / 2,
    longitude: unprojectFromWorld(viewport.center).lng,
    latitudeDelta: north - south,
    longitudeDelta: (360 * viewport.width) / getWorldSize(viewport),
  };
}

export function convertFromRegion(region: Region, size: Size): Viewport {
  // The native map reports a negative longitudeDelta for a region across 180°.
  const halfWidth = ((region.longitudeDelta + 360) % 360) / 2;
  const halfHeight = region.latitudeDelta / 2;
  return fitViewport(
    [
      wrapLongitude(region.longitude - halfWidth),
      region.latitude - halfHeight,
      wrapLongitude(region.longitude + halfWidth),
      region.latitude + halfHeight,
    ],
    size,
  );
}
