import { useMemo, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useServices';
import { convertToMapZone } from '@/hooks/zones/useMapZones';
import type { Coordinates } from '@/lib/coordinates';
import { getPolygonBounds, padBounds } from '@/lib/zoneGeometry';
import type { ZoneShape } from '@/services/zones/zoneStorage';

/** Keeps the zone clear of the status bar, the back button and the summary card. */
const MARGIN_RATIO = 0.4;

interface ZoneMapHeaderProps {
  shape: ZoneShape;
  position: Coordinates | null;
  bottomInset: number;
}

/** A picture of the zone alone, which fills its parent. */
export function ZoneMapHeader({ shape, position, bottomInset }: ZoneMapHeaderProps): ReactElement {
  const { MapView } = useAdapters();
  const zones = useMemo(() => [convertToMapZone(shape)], [shape]);
  const bounds = useMemo(() => getPolygonBounds(shape.polygons), [shape]);
  return (
    <MapView
      accessibilityLabel={`Map of ${shape.zone.name}`}
      isInteractive={false}
      initialBounds={padBounds(bounds, MARGIN_RATIO)}
      bottomInset={bottomInset}
      zones={zones}
      position={position}
    />
  );
}
