import { isFixAccurate, isFixRecent } from '@/lib/fixQuality';
import type { Zone } from '@/lib/zone';

import { useCurrentTime } from '../useCurrentTime';
import { usePosition } from '../usePosition';
import { useZonesAt } from './useZonesAt';

/** The zones at the phone's position; none while its fix is old or approximate. */
export function useZonesAtUser(): readonly Zone[] {
  const { fix } = usePosition();
  const now = useCurrentTime();
  return useZonesAt(fix && isFixRecent(fix, now) && isFixAccurate(fix) ? fix : null);
}
