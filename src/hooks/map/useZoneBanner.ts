import { getZoneBannerState, type ZoneBannerState } from '@/lib/zoneBanner';
import { isLocationGranted } from '@/stores/position';

import { useCurrentTime } from '../useCurrentTime';
import { usePosition } from '../usePosition';
import { useZoneDownload } from '../zones/useZoneDownload';
import { useOptionalZonesAt } from '../zones/useZonesAt';

export function useZoneBanner(): ZoneBannerState {
  const { permission, isUnavailable, fix } = usePosition();
  const zonesAtFix = useOptionalZonesAt(fix);
  const { isDownloaded } = useZoneDownload();
  const now = useCurrentTime();

  return getZoneBannerState({
    isLocationOff: isUnavailable || (permission !== null && !isLocationGranted(permission)),
    areZonesDownloaded: isDownloaded,
    fix,
    zonesAtFix,
    now,
  });
}
