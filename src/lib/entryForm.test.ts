import { createEntry, createFormValues } from '../../tests/support/entryForm';
import {
  createNewValues,
  hasUserChanges,
  listChoices,
  listSpeciesSuggestions,
  needsPositionCheck,
  STANDARD_CHOICES,
} from './entryForm';
import { createEntryTime } from './entryFormTime';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const FIX_LOCATION = { lat: 34, lng: -119, accuracyM: 8, isPinned: false };

function createBackdatedValues(minutesAgo: number, location = FIX_LOCATION) {
  const time = createEntryTime(new Date(NOW - minutesAgo * 60_000));
  return createFormValues({ time, location, locatedAt: null });
}

test('a new entry has the last kind, and the gear of the last catch', () => {
  const entries = [
    createEntry({ gear: 'Net', updatedAt: '2027-01-01T00:00:00.000Z' }),
    createEntry({ kind: 'sighting', updatedAt: '2027-01-03T00:00:00.000Z' }),
    createEntry({ gear: 'Spear', updatedAt: '2027-01-02T00:00:00.000Z' }),
  ];
  expect(createNewValues('id', entries, null)).toMatchObject({ kind: 'sighting', gear: 'Spear' });
});

test('a fix is not a change by the user', () => {
  const values = createNewValues('id', [], null);
  expect(hasUserChanges({ ...values, location: FIX_LOCATION }, values)).toBe(false);
});

test('a placed pin is a change by the user', () => {
  const values = createNewValues('id', [], null);
  const location = { ...FIX_LOCATION, isPinned: true };
  expect(hasUserChanges({ ...values, location }, values)).toBe(true);
});

test('another kind is a change to a saved entry', () => {
  const values = createFormValues();
  expect(hasUserChanges({ ...values, kind: 'sighting' }, values)).toBe(true);
});

test.each([
  [10, false],
  [60, true],
])('backdating by %p minutes needs a position check: %p', (minutesAgo, expected) => {
  expect(needsPositionCheck(createBackdatedValues(minutesAgo), NOW)).toBe(expected);
});

test('a placed pin needs no position check', () => {
  const values = createBackdatedValues(60, { ...FIX_LOCATION, isPinned: true });
  expect(needsPositionCheck(values, NOW)).toBe(false);
});

test('suggestions of the form’s kind come first', () => {
  const entries = [createEntry({ speciesId: 1 }), createEntry({ speciesId: 2, kind: 'sighting' })];
  const suggestions = listSpeciesSuggestions(entries, 'sighting');
  expect(suggestions.map(({ speciesId }) => speciesId)).toEqual([2, 1]);
});

test('the user’s own words follow the standard choices', () => {
  const entries = [createEntry({ gear: 'Hoop net' }), createEntry({ gear: 'Trap' })];
  expect(listChoices('gear', entries)).toEqual([...STANDARD_CHOICES.gear, 'Hoop net']);
});
