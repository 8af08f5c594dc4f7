import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import type { Bounds, Coordinates } from '@/lib/coordinates';
import { padBounds } from '@/lib/zoneGeometry';

const MARGIN_SHARE = 0.25;
/** The summary card covers the lower edge of the map. */
const SOUTH_MARGIN_SHARE = 0.4;

interface ZoneMapHeaderProps {
  zoneName: string;
  zoneBounds: Bounds;
  position: Coordinates | null;
}

/** A picture of the zone among its neighbours, which fills its parent. */
export function ZoneMapHeader({
  zoneName,
  zoneBounds,
  position,
}: ZoneMapHeaderProps): ReactElement {
  const { MapView } = useAdapters();
  const initialBounds = padBounds(zoneBounds, MARGIN_SHARE, SOUTH_MARGIN_SHARE);
  const [visibleBounds, setVisibleBounds] = useState(initialBounds);
  return (
    <MapView
      accessibilityLabel={`Map of ${zoneName}`}
      isInteractive={false}
      initialBounds={initialBounds}
      zones={useMapZones(visibleBounds)}
      position={position}
      onBoundsChange={setVisibleBounds}
    />
  );
}
