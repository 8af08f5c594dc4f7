import { useMemo, type ReactElement } from 'react';

import { useAdminZoneShape } from '@/hooks/adminZones/useAdminZoneShape';
import type { Zone, ZoneType } from '@/lib/zone';
import { getPolygonBounds } from '@/lib/zoneGeometry';

import { ZoneMapPreview } from '../ZoneMapPreview';

/** Draws the zone in the colour of `type`, the type that the form holds now. */
export function BoundaryMap({ zone, type }: { zone: Zone; type: ZoneType }): ReactElement {
  const { id, name, bbox } = zone;
  const polygons = useAdminZoneShape(id);
  const zones = useMemo(
    () => (polygons ? [{ id, name, type, polygons }] : []),
    [id, name, type, polygons],
  );
  const bounds = useMemo(() => (polygons ? getPolygonBounds(polygons) : bbox), [polygons, bbox]);
  return <ZoneMapPreview title={name} zones={zones} bounds={bounds} height={150} />;
}
