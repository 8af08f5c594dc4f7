import { useIsLocationOff } from '@/hooks/useIsLocationOff';
import { getZoneBannerState, type ZoneBannerState } from '@/lib/zoneBanner';

import { useCurrentTime } from '../useCurrentTime';
import { usePosition } from '../usePosition';
import { useZoneDownload } from '../zones/useZoneDownload';
import { useOptionalZonesAt } from '../zones/useZonesAt';

export function useZoneBanner(): ZoneBannerState {
  const { fix } = usePosition();
  const isLocationOff = useIsLocationOff();
  const zonesAtFix = useOptionalZonesAt(fix);
  const { isDownloaded } = useZoneDownload();
  const now = useCurrentTime();

  return getZoneBannerState({
    isLocationOff,
    areZonesDownloaded: isDownloaded,
    fix,
    zonesAtFix,
    now,
  });
}
