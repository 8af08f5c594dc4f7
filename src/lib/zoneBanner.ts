import type { PositionFix } from './coordinates';
import { isFixAccurate, isFixRecent } from './fixQuality';
import type { Zone } from './zone';
import { selectZonesInForce } from './zoneRules';

export type ZoneBannerState =
  | { kind: 'locationOff' }
  | { kind: 'zonesMissing' }
  | { kind: 'locating' }
  | { kind: 'noZone' }
  /** `zone` is the strictest at the doubtful position. */
  | { kind: 'oldPosition' | 'approximatePosition'; fix: PositionFix; zone: Zone | undefined }
  /** `otherZones` also limit fishing here, and must not be hidden by `zone`. */
  | { kind: 'inZone'; zone: Zone; otherZones: Zone[] }
  | { kind: 'outOfSeason'; zone: Zone };

interface ZoneBannerInput {
  isLocationOff: boolean;
  areZonesDownloaded: boolean;
  fix: PositionFix | null;
  /** `undefined` while `fix` is being looked up. */
  zonesAtFix: readonly Zone[] | undefined;
  now: number;
}

/** Says "no known zone" only when a good position and the downloaded zones both show it. */
export function getZoneBannerState({
  isLocationOff,
  areZonesDownloaded,
  fix,
  zonesAtFix,
  now,
}: ZoneBannerInput): ZoneBannerState {
  if (isLocationOff) return { kind: 'locationOff' };
  if (!areZonesDownloaded && !zonesAtFix?.length) return { kind: 'zonesMissing' };
  if (!fix || !zonesAtFix) return { kind: 'locating' };

  const [zone, ...otherZones] = selectZonesInForce(zonesAtFix, new Date(now));
  if (!isFixRecent(fix, now)) return { kind: 'oldPosition', fix, zone };
  if (!isFixAccurate(fix)) return { kind: 'approximatePosition', fix, zone };
  if (zone) {
    return {
      kind: 'inZone',
      zone,
      otherZones: otherZones.filter(({ type }) => type !== 'general'),
    };
  }
  return zonesAtFix[0] ? { kind: 'outOfSeason', zone: zonesAtFix[0] } : { kind: 'noZone' };
}
