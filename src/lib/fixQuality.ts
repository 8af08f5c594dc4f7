import type { PositionFix } from './coordinates';

const MAX_FIX_AGE_MS = 120_000;
/** About the distance between background checks. A looser fix cannot tell a boundary's sides apart. */
const MAX_FIX_INACCURACY_M = 250;

export function isFixAccurate({ accuracyM }: PositionFix): boolean {
  return accuracyM === null || accuracyM <= MAX_FIX_INACCURACY_M;
}

export function isFixRecent({ timestamp }: PositionFix, now: number): boolean {
  return now - timestamp <= MAX_FIX_AGE_MS;
}
