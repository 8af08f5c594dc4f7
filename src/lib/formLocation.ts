import { z } from 'zod';

import type { Coordinates, PositionFix } from './coordinates';
import { parseDecimal } from './numberInput';

/** An older fix is never used for a form. */
export const MAX_FORM_FIX_AGE_MS = 120_000;
export const MAX_PRECISE_ACCURACY_M = 200;

export const formLocationSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** `null` for a pin or typed coordinates. */
  accuracyM: z.number().nullable(),
  /** The user chose or confirmed it, so no fix may move it. */
  isPinned: z.boolean(),
});

export type FormLocation = z.infer<typeof formLocationSchema>;

/** Receivers without a fix report 0,0, and nobody fishes there. */
export function isNullIsland({ lat, lng }: Coordinates): boolean {
  return lat === 0 && lng === 0;
}

export function createPinnedLocation({ lat, lng }: Coordinates): FormLocation {
  return { lat, lng, accuracyM: null, isPinned: true };
}

/** `null` unless `fix` is recent and real. */
export function getFreshLocation(fix: PositionFix | null, now: number): FormLocation | null {
  if (!fix || isNullIsland(fix) || now - fix.timestamp >= MAX_FORM_FIX_AGE_MS) {
    return null;
  }
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, isPinned: false };
}

export function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000
    ? `± ${Math.max(Math.round(accuracyM), 1)} m`
    : `± ${(accuracyM / 1000).toFixed(1)} km`;
}

const AXES = {
  lat: { limit: 90, hemispheres: 'NS' },
  lng: { limit: 180, hemispheres: 'EW' },
};
/** Degrees, then optional minutes, then an optional hemisphere letter. */
const DEGREES_PATTERN = /^([^\s°NSEW]+)[\s°]*(?:([\d.,]+)['’′]?)?\s*([NSEW])?$/;

/** Reads `-119.5`, `119,5 W` or a chart plotter's `119 30.0 W`. `null` if invalid or out of range. */
export function parseDegrees(text: string, axis: keyof Coordinates): number | null {
  const { limit, hemispheres } = AXES[axis];
  const [, degreesText = '', minutesText, hemisphere] =
    DEGREES_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const degrees = parseDecimal(degreesText);
  const minutes = parseDecimal(minutesText ?? '0');
  if (degrees === null || minutes === null || minutes >= 60) {
    return null;
  }
  const hasMinus = /^[-\u2212]/.test(degreesText);
  const hasBadMinutes = minutesText !== undefined && !Number.isInteger(degrees);
  const hasBadHemisphere =
    hemisphere !== undefined && (hasMinus || !hemispheres.includes(hemisphere));
  const magnitude = Math.abs(degrees) + minutes / 60;
  if (hasBadMinutes || hasBadHemisphere || magnitude > limit) {
    return null;
  }
  return hasMinus || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}
