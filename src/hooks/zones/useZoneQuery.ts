import { useEffect, useState } from 'react';

import type { ZoneLookup } from '@/services/zones/zoneLookup';

import { useServices } from '../useServices';
import { useZones } from './useZones';

/**
 * Runs the memoised `query` again when it or the cache changes, and keeps the previous result
 * meanwhile. Returns `undefined` until the first result.
 */
export function useZoneQuery<Result>(
  query: (lookup: ZoneLookup) => Promise<Result>,
): Result | undefined {
  const lookup = useServices().zones;
  const zones = useZones();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    let isCurrent = true;
    void query(lookup).then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [lookup, query, zones]);

  return result;
}
