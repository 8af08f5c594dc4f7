import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { createEntry, createFormValues } from '../../tests/support/entryForm';
import type { Entry } from './entry';
import type { EntryFormValues } from './entryForm';
import { findClosureToConfirm, getCatchAdvice } from './entryFormAdvice';

const TIME = { observedAt: '2027-01-10T20:00:00.000Z', utcOffsetMinutes: -480 };
const LIMITED_ZONE = createZone({
  type: 'general',
  speciesLimits: [{ speciesId: SPECIES.kelpBass.id, minLengthCm: 35.6, bagLimit: 5 }],
});
const WINTER_CLOSURE = createZone({
  type: 'seasonal',
  seasonStart: '2027-01-01',
  seasonEnd: '2027-01-31',
});

function listBreaches(values: Partial<EntryFormValues>, entries: Entry[] = []) {
  const context = { time: TIME, zones: [LIMITED_ZONE], entries };
  return getCatchAdvice(createFormValues(values), context).breaches;
}

test('a fish under the minimum length is a breach', () => {
  expect(listBreaches({ lengthCm: '35,5' })).toEqual(['Under the 35.6 cm minimum here.']);
});

test('a fish at the minimum length is no breach', () => {
  expect(listBreaches({ lengthCm: '35.6' })).toEqual([]);
});

test('the day’s other kept fish count towards the bag limit', () => {
  const entries = [createEntry({ ...TIME, fate: 'kept', count: 4 })];
  expect(listBreaches({ fate: 'kept', count: '2' }, entries)).toEqual([
    '6 kept this day, over the limit of 5.',
  ]);
});

test.each<[string, Partial<Entry>]>([
  ['released fish', { fate: 'released' }],
  ['another species', { speciesId: SPECIES.lingcod.id }],
  ['the previous local day', { observedAt: '2027-01-10T07:00:00.000Z' }],
  ['the saved version of the entry', { id: 'edited' }],
])('the bag limit leaves out %s', (_name, overrides) => {
  const entries = [createEntry({ ...TIME, fate: 'kept', count: 4, ...overrides })];
  expect(listBreaches({ id: 'edited', fate: 'kept', count: '5' }, entries)).toEqual([]);
});

test('limits that the catch keeps to are reminders', () => {
  const context = { time: TIME, zones: [LIMITED_ZONE], entries: [] };
  expect(getCatchAdvice(createFormValues(), context).reminders).toEqual([
    'Minimum 35.6 cm here.',
    'Limit 5 a day.',
  ]);
});

test('an active closure leaves out the reminders of the surrounding zone', () => {
  const context = { time: TIME, zones: [WINTER_CLOSURE, LIMITED_ZONE], entries: [] };
  expect(getCatchAdvice(createFormValues(), context).reminders).toEqual([]);
});

test('a catch in an active closure must be confirmed', () => {
  expect(findClosureToConfirm(createEntry(TIME), undefined, [WINTER_CLOSURE])).toBe(WINTER_CLOSURE);
});

test.each<[string, Partial<Entry>]>([
  ['a sighting', { kind: 'sighting' }],
  ['a catch out of season', { observedAt: '2026-12-20T20:00:00.000Z' }],
])('%s needs no confirmation', (_name, overrides) => {
  const entry = createEntry({ ...TIME, ...overrides });
  expect(findClosureToConfirm(entry, undefined, [WINTER_CLOSURE])).toBeUndefined();
});

test('editing only the note does not warn again', () => {
  const entry = createEntry(TIME);
  expect(findClosureToConfirm({ ...entry, note: 'Calm' }, entry, [WINTER_CLOSURE])).toBeUndefined();
});
