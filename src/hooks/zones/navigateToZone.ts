import { router } from 'expo-router';

import type { Coordinates } from '@/lib/coordinates';

/** `spot` is the point on the map that the user tapped. */
export function navigateToZone(zoneId: string, spot?: Coordinates): void {
  const spotParams = spot && { lat: spot.lat.toFixed(6), lng: spot.lng.toFixed(6) };
  router.navigate({ pathname: '/zones/[id]', params: { id: zoneId, ...spotParams } });
}
