import type { Coordinates, PositionFix } from '@/lib/coordinates';
import type { Zone } from '@/lib/zone';
import { selectZonesInForce } from '@/lib/zoneRules';
import type { ZoneShape } from '@/services/zones/zoneStorage';

import { useCurrentTime } from '../useCurrentTime';
import { usePosition } from '../usePosition';
import { useZonesAt } from './useZonesAt';
import { useZonesAtUser } from './useZonesAtUser';
import { useZoneShape } from './useZoneShape';

interface ZoneSurroundings {
  /** `undefined` until the geometry has been read. */
  shape: ZoneShape | undefined;
  fix: PositionFix | null;
  isUserInside: boolean;
  /** The other zones in force at the tapped spot, else at the user, else at the zone's centre. */
  otherZones: Zone[];
}

export function useZoneSurroundings(zone: Zone, tappedSpot: Coordinates | null): ZoneSurroundings {
  const { fix } = usePosition();
  const now = useCurrentTime();
  const shape = useZoneShape(zone.id);
  const includesZone = (zones: readonly Zone[]): boolean => zones.some(({ id }) => id === zone.id);

  const [west, south, east, north] = zone.bbox;
  const zonesAtUser = useZonesAtUser();
  const zonesAtTap = useZonesAt(tappedSpot);
  const zonesAtCenter = useZonesAt({ lat: (south + north) / 2, lng: (west + east) / 2 });
  const zonesAtSpot = [zonesAtTap, zonesAtUser, zonesAtCenter].find(includesZone) ?? [];

  return {
    shape,
    fix,
    isUserInside: includesZone(zonesAtUser),
    otherZones: selectZonesInForce(zonesAtSpot, new Date(now)).filter(({ id }) => id !== zone.id),
  };
}
