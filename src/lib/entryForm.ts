/** What the entry form holds, and how it starts. `entryValidation.ts` turns it into an entry. */
import { greatest } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Entry } from './entry';
import { createEntryTime, entryTimeSchema } from './entryFormTime';
import { formLocationSchema } from './formLocation';
import { formatNumberInput } from './numberInput';
import { photoSchema } from './photo';
import type { SpeciesReference } from './species';
import { listDistinctSpecies } from './speciesSearch';

export const STANDARD_CHOICES = {
  gear: ['Rod and line', 'Handline', 'Spear', 'Trap', 'Net', 'Longline', 'By hand'],
  behaviour: ['Feeding', 'Travelling', 'Resting', 'Socialising', 'Breaching', 'With young'],
};

const MAX_OWN_CHOICE_COUNT = 5;
const MAX_SUGGESTION_COUNT = 30;
/** A boat moves little in this time, so a smaller correction keeps its position unasked. */
const BACKDATING_TOLERANCE_MS = 15 * millisecondsInMinute;

export const entryFormValuesSchema = z.object({
  /** Fixed when the form opens, so that saving twice makes one entry. */
  id: z.string(),
  kind: z.enum(['sighting', 'catch']),
  species: z
    .object({ speciesId: z.number().nullable(), speciesText: z.string().nullable() })
    .nullable(),
  count: z.string(),
  /** `null` means the time of saving. */
  time: entryTimeSchema.nullable(),
  location: formLocationSchema.nullable(),
  /** When the phone was at an unpinned `location`, in epoch milliseconds. `null` means now. */
  locatedAt: z.number().nullable(),
  gear: z.string(),
  lengthCm: z.string(),
  weightKg: z.string(),
  fate: z.enum(['kept', 'released']).nullable(),
  behaviour: z.string(),
  distanceM: z.string(),
  photos: z.array(photoSchema),
  note: z.string(),
});

export const entryDraftSchema = z.object({ values: entryFormValuesSchema, savedAt: z.number() });

export type EntryFormValues = z.infer<typeof entryFormValuesSchema>;
type EntryDraft = z.infer<typeof entryDraftSchema>;
export type ChoiceName = keyof typeof STANDARD_CHOICES;

function findLastSaved(entries: readonly Entry[]): Entry | undefined {
  return greatest(entries, (entry) => entry.updatedAt);
}

/** Starts with the kind and the gear that were saved last. */
export function createNewValues(
  id: string,
  entries: readonly Entry[],
  species: SpeciesReference | null,
): EntryFormValues {
  return {
    id,
    kind: findLastSaved(entries)?.kind ?? 'sighting',
    species,
    count: '1',
    time: null,
    location: null,
    locatedAt: null,
    gear: findLastSaved(entries.filter(({ kind }) => kind === 'catch'))?.gear ?? '',
    lengthCm: '',
    weightKg: '',
    fate: null,
    behaviour: '',
    distanceM: '',
    photos: [],
    note: '',
  };
}

export function convertToFormValues(entry: Entry): EntryFormValues {
  return {
    id: entry.id,
    kind: entry.kind,
    species: { speciesId: entry.speciesId, speciesText: entry.speciesText },
    count: formatNumberInput(entry.count),
    time: { observedAt: entry.observedAt, utcOffsetMinutes: entry.utcOffsetMinutes },
    location: {
      lat: entry.lat,
      lng: entry.lng,
      accuracyM: entry.locationAccuracyM,
      isPinned: false,
    },
    locatedAt: Date.parse(entry.observedAt),
    gear: entry.gear ?? '',
    lengthCm: formatNumberInput(entry.lengthCm),
    weightKg: formatNumberInput(entry.weightKg),
    fate: entry.fate,
    behaviour: entry.behaviour ?? '',
    distanceM: formatNumberInput(entry.distanceM),
    photos: entry.photos,
    note: entry.note ?? '',
  };
}

/** A draft keeps the time and the position of its logging, not those of its reopening. */
export function restoreDraftValues({ values, savedAt }: EntryDraft): EntryFormValues {
  return {
    ...values,
    time: values.time ?? createEntryTime(new Date(savedAt)),
    locatedAt: values.locatedAt ?? (values.location && savedAt),
  };
}

/** A GPS fix is not the user's input, and neither is the kind of an otherwise empty new entry. */
export function hasUserChanges(values: EntryFormValues, initialValues: EntryFormValues): boolean {
  const isNew = initialValues.time === null;
  const ignoredNames = ['location', 'locatedAt', ...(isNew ? ['kind'] : [])];
  const hasChangedField = entryFormValuesSchema
    .keyof()
    .options.filter((name) => !ignoredNames.includes(name))
    .some((name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]));
  return hasChangedField || values.location?.isPinned === true;
}

/** The entry was backdated, and its position is still where the phone was later. */
export function needsPositionCheck(
  { time, location, locatedAt }: EntryFormValues,
  now: number,
): boolean {
  if (!time || !location || location.isPinned) {
    return false;
  }
  return (locatedAt ?? now) - Date.parse(time.observedAt) > BACKDATING_TOLERANCE_MS;
}

/** The user's species, most recent first, with those logged as `kind` before the others. */
export function listSpeciesSuggestions(
  entries: readonly Entry[],
  kind: Entry['kind'],
): SpeciesReference[] {
  const entriesOfKind = entries.filter((entry) => entry.kind === kind);
  return listDistinctSpecies([...entriesOfKind, ...entries]).slice(0, MAX_SUGGESTION_COUNT);
}

/** The standard choices, then the user's most recent own words. */
export function listChoices(name: ChoiceName, entries: readonly Entry[]): string[] {
  const standardChoices = STANDARD_CHOICES[name];
  const choices = new Set([...standardChoices, ...entries.flatMap((entry) => entry[name] ?? [])]);
  return [...choices].slice(0, standardChoices.length + MAX_OWN_CHOICE_COUNT);
}
