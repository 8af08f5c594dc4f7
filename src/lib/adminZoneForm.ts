import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';

import type { ZoneUpdateRequest } from '@/services/api/generated';

import { createNumberInputSchema, formatNumberInput } from './numberInput';
import { ZONE_TYPES, type Zone } from './zone';

export const MAX_ZONE_NAME_LENGTH = 200;
export const MAX_RULE_LENGTH = 500;
export const MAX_RULE_COUNT = 30;
export const MAX_SPECIES_LIMIT_COUNT = 200;
const DAYS_PER_LEAP_YEAR = 366;

/** Dates are `yyyy-MM-dd`, inclusive. */
const seasonSchema = z.object({
  start: z.string().nullable(),
  end: z.string().nullable(),
  isAnnual: z.boolean(),
});

type Season = z.infer<typeof seasonSchema>;

export const NO_SEASON: Season = { start: null, end: null, isAnnual: false };

const speciesLimitSchema = z
  .object({
    speciesId: z.number(),
    minLengthCm: createNumberInputSchema({ min: 0.1, max: 5000, unit: 'cm' }),
    bagLimit: createNumberInputSchema({ isInteger: true, min: 0, max: 100_000 }),
  })
  .refine(({ minLengthCm, bagLimit }) => minLengthCm !== null || bagLimit !== null, {
    path: ['minLengthCm'],
    message: 'Enter a length, a bag limit or both',
  });

function findSeasonError({ start, end, isAnnual }: Season): string | null {
  if (start === null || end === null) {
    return start === end ? null : 'Choose both the first and the last day';
  }
  const durationDays = differenceInCalendarDays(parseISO(end), parseISO(start));
  if (isAnnual) {
    return durationDays < DAYS_PER_LEAP_YEAR ? null : 'A yearly season lasts a year at most';
  }
  return durationDays >= 0 ? null : 'The last day is before the first day';
}

/** Gives the request body. Blank rules are dropped, and only a seasonal zone keeps its season. */
export const zoneFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter the zone’s name').max(MAX_ZONE_NAME_LENGTH),
    type: z.enum(ZONE_TYPES),
    rules: z.array(z.object({ text: z.string().trim().max(MAX_RULE_LENGTH) })).max(MAX_RULE_COUNT),
    season: seasonSchema,
    speciesLimits: z.array(speciesLimitSchema).max(MAX_SPECIES_LIMIT_COUNT),
  })
  .superRefine(({ type, season }, context) => {
    const message = type === 'seasonal' ? findSeasonError(season) : null;
    if (message !== null) {
      context.addIssue({ code: 'custom', path: ['season'], message });
    }
  })
  .transform(({ rules, season, ...fields }): ZoneUpdateRequest => {
    const { start, end, isAnnual } = fields.type === 'seasonal' ? season : NO_SEASON;
    return {
      ...fields,
      rules: rules.map(({ text }) => text).filter((text) => text !== ''),
      seasonStart: start,
      seasonEnd: end,
      isAnnual,
    };
  });

export type ZoneFormValues = z.input<typeof zoneFormSchema>;

export function createZoneFormValues(zone: Zone): ZoneFormValues {
  return {
    name: zone.name,
    type: zone.type,
    rules: (zone.rules.length > 0 ? zone.rules : ['']).map((text) => ({ text })),
    season: { start: zone.seasonStart, end: zone.seasonEnd, isAnnual: zone.isAnnual },
    speciesLimits: zone.speciesLimits.map(({ speciesId, minLengthCm, bagLimit }) => ({
      speciesId,
      minLengthCm: formatNumberInput(minLengthCm),
      bagLimit: formatNumberInput(bagLimit),
    })),
  };
}
