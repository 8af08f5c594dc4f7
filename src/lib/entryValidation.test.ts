import { addMinutes, subYears } from 'date-fns';

import validationCases from '../../test-cases/entry-validation.json';
import { createEntry, createFormValues } from '../../tests/support/entryForm';
import type { Entry } from './entry';
import { convertToFormValues } from './entryForm';
import { createEntrySchema } from './entryValidation';

const FORM_FIELDS_BY_API_FIELD: Record<string, string> = {
  speciesText: 'species',
  observedAt: 'time',
  utcOffsetMinutes: 'time',
  lat: 'location',
  lng: 'location',
  locationAccuracyM: 'location',
  photoKeys: 'photos',
};

function listInvalidFields(values: unknown, savedObservedAt: string | null = null) {
  const issues = createEntrySchema(savedObservedAt).safeParse(values).error?.issues ?? [];
  return issues.map(({ path }) => path[0]);
}

test.each(validationCases.cases)('$name agrees with the server', ({ changes, invalidField }) => {
  const { observedAt, photoKeys, ...fields } = { ...validationCases.base, ...changes };
  const values = convertToFormValues({
    ...fields,
    observedAt: addMinutes(new Date(), observedAt).toISOString(),
    photos: photoKeys.map((key) => ({ key, fileName: null })),
  } as unknown as Entry);

  const expected = invalidField ? [FORM_FIELDS_BY_API_FIELD[invalidField] ?? invalidField] : [];
  expect(listInvalidFields(values)).toEqual(expected);
});

test('an unedited entry comes out of the form as it went in', () => {
  const entry = createEntry({ lengthCm: 38.5, weightKg: 1.125, gear: 'Trap', note: 'Calm' });
  const { updatedAt, deleted, delivery, zoneId, ...content } = entry;
  expect(createEntrySchema(null).parse(convertToFormValues(entry))).toEqual(content);
});

test('every invalid field is reported at once', () => {
  const values = createFormValues({ species: null, count: '0', location: null, weightKg: '12abc' });
  expect(listInvalidFields(values)).toEqual(['species', 'count', 'location', 'weightKg']);
});

test('a sighting drops what was typed for a catch', () => {
  const values = createFormValues({
    kind: 'sighting',
    lengthCm: '12abc',
    gear: 'Net',
    fate: 'kept',
  });
  expect(createEntrySchema(null).parse(values)).toMatchObject({
    lengthCm: null,
    gear: null,
    fate: null,
  });
});

describe('an entry from three years ago', () => {
  const observedAt = subYears(new Date(), 3).toISOString();

  test('stays valid with its date', () => {
    const values = createFormValues({ time: { observedAt, utcOffsetMinutes: 0 } });
    expect(listInvalidFields(values, observedAt)).toEqual([]);
  });

  test('cannot move to another date that old', () => {
    const time = { observedAt: addMinutes(observedAt, 60).toISOString(), utcOffsetMinutes: 0 };
    expect(listInvalidFields(createFormValues({ time }), observedAt)).toEqual(['time']);
  });
});
