import { z } from 'zod';

/** Strictest first. */
export const ZONE_TYPES = ['no_take', 'restricted', 'seasonal', 'general'] as const;

export const zoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(ZONE_TYPES),
  /** West, south, east, north. A zone across 180° spans -180 to 180. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** The main rule comes first. */
  rules: z.array(z.string()),
  /** `yyyy-MM-dd`, inclusive. */
  seasonStart: z.string().nullable(),
  seasonEnd: z.string().nullable(),
  /** Only the month and day of the season count. */
  isAnnual: z.boolean(),
  speciesLimits: z.array(
    z.object({
      speciesId: z.number(),
      minLengthCm: z.number().nullable(),
      bagLimit: z.number().nullable(),
    }),
  ),
  updatedAt: z.string(),
});

/** A zone without its geometry, which is loaded only where it is needed. */
export type Zone = z.infer<typeof zoneSchema>;
export type ZoneType = Zone['type'];

/** GeoJSON MultiPolygon coordinates, split at 180°. */
export type ZonePolygons = number[][][][];

export const ZONE_TYPE_LABELS: Record<ZoneType, string> = {
  no_take: 'No-take',
  restricted: 'Restricted',
  seasonal: 'Seasonal closure',
  general: 'General',
};

export const ZONE_TYPE_DESCRIPTIONS: Record<ZoneType, string> = {
  no_take: 'No fishing or collecting.',
  restricted: 'Some fishing or gear is not allowed.',
  seasonal: 'Closed for part of the year.',
  general: 'General rules apply.',
};

/** Strictest first, with ties going to the lowest ID, as on the server. */
export function compareZones(first: Zone, second: Zone): number {
  const typeOrder = ZONE_TYPES.indexOf(first.type) - ZONE_TYPES.indexOf(second.type);
  return typeOrder || (first.id < second.id ? -1 : 1);
}
