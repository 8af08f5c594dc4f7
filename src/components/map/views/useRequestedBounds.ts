import { useImperativeHandle, useState } from 'react';

import type { Bounds } from '@/lib/coordinates';
import type { MapViewProps } from '@/services/device/mapView';

/**
 * Implements `MapHandle` as state, so that a request made before the map is ready is not lost.
 * Each request gives a new array, also for equal bounds.
 */
export function useRequestedBounds(ref: MapViewProps['ref']): Bounds | null {
  const [requestedBounds, setRequestedBounds] = useState<Bounds | null>(null);
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setRequestedBounds([...bounds]) }), []);
  return requestedBounds;
}
