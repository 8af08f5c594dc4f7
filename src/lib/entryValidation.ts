/** The rules of an entry. The server applies the same ones: see test-cases/entry-validation.json. */
import { addMinutes, subYears } from 'date-fns';
import { z } from 'zod';

import type { EntryContent } from './entry';
import { entryFormValuesSchema, type EntryFormValues } from './entryForm';
import { createEntryTime, entryTimeSchema, MAX_ENTRY_AGE_YEARS } from './entryFormTime';
import { formatNumber } from './formatting';
import { formLocationSchema, isNullIsland } from './formLocation';
import { createNumberInputSchema, type NumberRules } from './numberInput';
import { MAX_PHOTO_COUNT } from './photo';
import { MAX_SPECIES_TEXT_LENGTH } from './speciesSearch';

export const MAX_CHOICE_LENGTH = 50;
export const MAX_NOTE_LENGTH = 2000;
const FUTURE_TOLERANCE_MINUTES = 5;

export const NUMBER_RULES = {
  count: { isInteger: true, isRequired: true, min: 1, max: 10_000 },
  lengthCm: { min: 0.5, max: 500, unit: 'cm' },
  weightKg: { min: 0, max: 1000, unit: 'kg' },
  distanceM: { isInteger: true, min: 0, max: 50_000, unit: 'm' },
} satisfies Record<string, NumberRules>;

/** An entry before its zone has been looked up. */
export type ValidatedEntry = Omit<EntryContent, 'zoneId'>;

const SPECIES_MESSAGE = 'Choose a species, or type its name';
const POSITION_MESSAGE = 'No position yet. Tap to place a pin.';
const NUL_MESSAGE = 'Remove the hidden character from this text';

function createTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`)
    .refine((text) => !text.includes('\0'), NUL_MESSAGE)
    .transform((text) => text || null);
}

/** A field of the other kind keeps its text in the form, but is neither checked nor saved. */
const unusedFieldSchema = z.unknown().transform(() => null);

const speciesSchema = entryFormValuesSchema.shape.species
  .refine((species) => !species?.speciesText?.includes('\0'), NUL_MESSAGE)
  .refine(
    (species) => (species?.speciesText?.length ?? 0) <= MAX_SPECIES_TEXT_LENGTH,
    `Use at most ${MAX_SPECIES_TEXT_LENGTH} characters`,
  )
  .transform((species) => ({
    speciesId: species?.speciesId ?? null,
    speciesText: species?.speciesText?.trim() || null,
  }))
  .refine(({ speciesId, speciesText }) => speciesId !== null || speciesText, SPECIES_MESSAGE);

const locationSchema = z
  .object(formLocationSchema.shape, POSITION_MESSAGE)
  .refine(
    ({ lat, lng, accuracyM }) =>
      Math.abs(lat) <= 90 &&
      Math.abs(lng) <= 180 &&
      !isNullIsland({ lat, lng }) &&
      (accuracyM ?? 0) >= 0,
    POSITION_MESSAGE,
  );

/**
 * Reads the clock each time it parses. The time limits skip `savedObservedAt`, so that an entry
 * stays editable when it is old, and on a phone whose clock is behind it.
 */
export function createEntrySchema(
  savedObservedAt: string | null,
): z.ZodType<ValidatedEntry, EntryFormValues> {
  const commonSchema = entryFormValuesSchema.omit({ locatedAt: true }).extend({
    species: speciesSchema,
    count: createNumberInputSchema(NUMBER_RULES.count).pipe(z.number()),
    time: entryTimeSchema
      .nullable()
      .transform((time) => time ?? createEntryTime(new Date()))
      .refine(
        ({ observedAt }) =>
          observedAt === savedObservedAt ||
          new Date(observedAt) <= addMinutes(new Date(), FUTURE_TOLERANCE_MINUTES),
        'The time can’t be in the future',
      )
      .refine(
        ({ observedAt }) =>
          observedAt === savedObservedAt ||
          new Date(observedAt) >= subYears(new Date(), MAX_ENTRY_AGE_YEARS),
        'The date can’t be more than 2 years ago',
      ),
    location: locationSchema,
    photos: entryFormValuesSchema.shape.photos.max(
      MAX_PHOTO_COUNT,
      `Keep at most ${MAX_PHOTO_COUNT} photos`,
    ),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
  const catchSchema = commonSchema.extend({
    kind: z.literal('catch'),
    gear: createTextSchema(MAX_CHOICE_LENGTH),
    lengthCm: createNumberInputSchema(NUMBER_RULES.lengthCm),
    weightKg: createNumberInputSchema(NUMBER_RULES.weightKg),
    behaviour: unusedFieldSchema,
    distanceM: unusedFieldSchema,
  });
  const sightingSchema = commonSchema.extend({
    kind: z.literal('sighting'),
    gear: unusedFieldSchema,
    lengthCm: unusedFieldSchema,
    weightKg: unusedFieldSchema,
    fate: unusedFieldSchema,
    behaviour: createTextSchema(MAX_CHOICE_LENGTH),
    distanceM: createNumberInputSchema(NUMBER_RULES.distanceM),
  });
  return z
    .custom<EntryFormValues>()
    .transform((values): unknown => values)
    .pipe(z.discriminatedUnion('kind', [catchSchema, sightingSchema]))
    .transform(({ species, time, location, ...fields }) => ({
      ...fields,
      ...species,
      ...time,
      lat: location.lat,
      lng: location.lng,
      locationAccuracyM: location.accuracyM,
    }));
}
